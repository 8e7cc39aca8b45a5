import type { CreateId } from '../services';
import { truncateText } from '../text/userText';
import { MAX_NAME_LENGTH } from './limits';
import type { Panel, PanelsById } from './panelSchema';
import { listPanelTree } from './subpanels';

const COPY_SUFFIX = ' (copy)';

/**
 * Returns `panels` in the same order, with new ids for every record and with the links among them remapped.
 * A link to a panel outside `panels` gets an unused id, so its feeder reports a missing subpanel instead of no load.
 */
export function assignNewIds(panels: readonly Panel[], createId: CreateId): Panel[] {
  const newPanelIds = new Map(panels.map((panel) => [panel.id, createId()]));
  const mapPanelId = (panelId: string): string => newPanelIds.get(panelId) ?? createId();
  return panels.map((panel) => ({
    ...panel,
    id: mapPanelId(panel.id),
    breakers: panel.breakers.map((breaker) => ({
      ...breaker,
      id: createId(),
      subpanelId: breaker.subpanelId === null ? null : mapPanelId(breaker.subpanelId),
      devices: breaker.devices.map((device) => ({ ...device, id: createId() })),
    })),
  }));
}

/** Returns copies of `panel` and its subpanels, in the order of `listPanelTree`. */
export function copyPanelTree(panel: Panel, panelsById: PanelsById, createId: CreateId): Panel[] {
  const now = new Date().toISOString();
  return assignNewIds(listPanelTree(panel, panelsById), createId).map((copy) => ({
    ...copy,
    name: truncateText(copy.name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
    createdAt: now,
    updatedAt: now,
  }));
}
