import { memoizeByReference } from '../memoizeByReference';
import type { Breaker, Panel, PanelsById } from './panelSchema';
import { comparePlacements } from './placement';
import { type Circuit, getBreakerPath, patchBreaker, sortNewestFirst } from './records';

/** Why a breaker cannot feed a panel. */
export type LinkConflict = 'cycle' | 'secondFeeder';

export interface InvalidFeeder extends Circuit {
  conflict: LinkConflict;
}

export function findSubpanel(breaker: Breaker, panelsById: PanelsById): Panel | undefined {
  return breaker.subpanelId === null ? undefined : panelsById[breaker.subpanelId];
}

function listFeeders(panels: readonly Panel[]): (Circuit & { subpanelId: string })[] {
  return panels.flatMap((panel) =>
    panel.breakers.flatMap((breaker) =>
      breaker.subpanelId === null ? [] : { panel, breaker, subpanelId: breaker.subpanelId },
    ),
  );
}

const indexFeeders = memoizeByReference(
  (panelsById: PanelsById) =>
    new Map(listFeeders(Object.values(panelsById)).map(({ subpanelId, ...circuit }) => [subpanelId, circuit])),
);

/** Returns the circuit that feeds `panelId`. A panel has at most one. */
export function findFeeder(panelId: string, panelsById: PanelsById): Circuit | undefined {
  return indexFeeders(panelsById).get(panelId);
}

export function findTopLevelPanel(panel: Panel, panelsById: PanelsById): Panel {
  const feeder = findFeeder(panel.id, panelsById);
  return feeder ? findTopLevelPanel(feeder.panel, panelsById) : panel;
}

/** Returns whether every feeder between `ancestorId` and `panelId` is switched on. */
export function isSuppliedFrom(panelId: string, ancestorId: string, panelsById: PanelsById): boolean {
  if (panelId === ancestorId) return true;
  const feeder = findFeeder(panelId, panelsById);
  return feeder !== undefined && feeder.breaker.switchOn && isSuppliedFrom(feeder.panel.id, ancestorId, panelsById);
}

/** Returns `panel`, then its readable subpanels at every depth. */
export function listPanelTree(panel: Panel, panelsById: PanelsById): Panel[] {
  const subpanels = panel.breakers.flatMap((breaker) => findSubpanel(breaker, panelsById) ?? []);
  return [panel, ...subpanels.flatMap((subpanel) => listPanelTree(subpanel, panelsById))];
}

/** Returns the part of `listPanelTree` that no switched-off feeder separates from `panel`. */
export function listSuppliedPanels(panel: Panel, panelsById: PanelsById): Panel[] {
  const subpanels = panel.breakers
    .filter((breaker) => breaker.switchOn)
    .flatMap((breaker) => findSubpanel(breaker, panelsById) ?? []);
  return [panel, ...subpanels.flatMap((subpanel) => listSuppliedPanels(subpanel, panelsById))];
}

/** Returns every panel: the most recently edited home first, each followed by its subpanels. */
export function listPanelsByHome(panelsById: PanelsById): Panel[] {
  const topLevelPanels = sortNewestFirst(Object.values(panelsById)).map((panel) =>
    findTopLevelPanel(panel, panelsById),
  );
  return [...new Set(topLevelPanels)].flatMap((panel) => listPanelTree(panel, panelsById));
}

/** Returns the circuits of `panel` and of its subpanels, each panel's in slot order. */
export function listTreeCircuits(panel: Panel, panelsById: PanelsById): Circuit[] {
  return listPanelTree(panel, panelsById).flatMap((treePanel) =>
    [...treePanel.breakers].sort(comparePlacements).map((breaker) => ({ panel: treePanel, breaker })),
  );
}

function checkLink(parentIds: Map<string, string>, panelId: string, subpanelId: string): LinkConflict | null {
  for (let id: string | undefined = panelId; id !== undefined; id = parentIds.get(id)) {
    if (id === subpanelId) return 'cycle';
  }
  return parentIds.has(subpanelId) ? 'secondFeeder' : null;
}

/** Returns why a new feeder in `panelId` cannot feed `subpanelId`, or null if it can. */
export function findLinkConflict(panelsById: PanelsById, panelId: string, subpanelId: string): LinkConflict | null {
  const feeders = listFeeders(Object.values(panelsById));
  return checkLink(new Map(feeders.map((feeder) => [feeder.subpanelId, feeder.panel.id])), panelId, subpanelId);
}

/** Returns each feeder whose link conflicts with a link earlier in `panels`. */
export function findInvalidFeeders(panels: readonly Panel[]): InvalidFeeder[] {
  const parentIds = new Map<string, string>();
  const invalidFeeders: InvalidFeeder[] = [];
  for (const { panel, breaker, subpanelId } of listFeeders(panels)) {
    const conflict = checkLink(parentIds, panel.id, subpanelId);
    if (conflict) invalidFeeders.push({ panel, breaker, conflict });
    else parentIds.set(subpanelId, panel.id);
  }
  return invalidFeeders;
}

export function disconnectFeeder(panelsById: PanelsById, feeder: Circuit): PanelsById {
  return patchBreaker(panelsById, getBreakerPath(feeder), { subpanelId: null });
}
