import { parsePanel } from '../panel/panelFile';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { indexPanelsById, sortNewestFirst } from '../panel/records';
import { disconnectFeeder, findInvalidFeeders } from '../panel/subpanels';
import type { PanelStore } from './panelStore';

interface LoadedPanels {
  panelsById: PanelsById;
  unreadablePanelCount: number;
}

function readPanel(panelStore: PanelStore, panelId: string): Panel | null {
  try {
    const panel = parsePanel(panelStore.read(panelId));
    // Saving a panel whose id differs from its file name would overwrite another file.
    return panel.id === panelId ? panel : null;
  } catch {
    return null;
  }
}

/** Reads every stored panel. An unreadable file is counted and left untouched. */
export function loadPanels(panelStore: PanelStore): LoadedPanels {
  const panelIds = panelStore.list();
  const panels = panelIds.map((panelId) => readPanel(panelStore, panelId)).filter((panel) => panel !== null);
  return {
    panelsById: indexPanelsById(panels),
    unreadablePanelCount: panelIds.length - panels.length,
  };
}

/** Files are saved one at a time, so a failed save can leave conflicting links. The most recently edited is kept. */
export function disconnectStaleFeeders(panelsById: PanelsById): PanelsById {
  const staleFeeders = findInvalidFeeders(sortNewestFirst(Object.values(panelsById)));
  return indexPanelsById(Object.values(staleFeeders.reduce(disconnectFeeder, panelsById)));
}
