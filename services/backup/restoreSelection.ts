import { getStatusLabel } from '../load/loadStatus';
import { formatSlots } from '../panel/breakerLabels';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { comparePlacements } from '../panel/placement';
import { findFeeder, listPanelsByHome, listPanelTree } from '../panel/subpanels';
import { formatList } from '../text/formatting';

/** Returns the ids of the most recently edited homes that fit in `remainingCount`, each with all of its subpanels. */
export function selectInitialPanelIds(backupPanelsById: PanelsById, remainingCount: number): string[] {
  const topLevelPanels = listPanelsByHome(backupPanelsById).filter((panel) => !findFeeder(panel.id, backupPanelsById));
  const selectedIds: string[] = [];
  for (const panel of topLevelPanels) {
    const treeIds = listPanelTree(panel, backupPanelsById).map(({ id }) => id);
    if (selectedIds.length + treeIds.length <= remainingCount) selectedIds.push(...treeIds);
  }
  return selectedIds;
}

/** Returns the user-facing consequence of restoring `panel` without one of its subpanels, or null if none is missing. */
export function describeMissingSubpanels(panel: Panel, selectedIds: readonly string[]): string | null {
  const feeders = panel.breakers.filter(({ subpanelId }) => subpanelId !== null && !selectedIds.includes(subpanelId));
  if (feeders.length === 0) return null;
  const slots = formatList(feeders.sort(comparePlacements).map(formatSlots));
  const subject =
    feeders.length === 1
      ? `its subpanel, the breaker in slot ${slots}`
      : `their subpanels, the breakers in slots ${slots}`;
  return `Without ${subject} will show “${getStatusLabel('unknown')}”.`;
}
