import { type PanelSummary, summarizePanel } from '@/services/load/panelSummary';
import type { Panel, PanelsById } from '@/services/panel/panelSchema';
import { indexPanelsById } from '@/services/panel/records';
import { findTopLevelPanel, listPanelTree } from '@/services/panel/subpanels';
import { useDeferredWhileHidden } from './useDeferredWhileHidden';
import { usePanelSelector } from './usePanel';

/** A summary depends on the panels of the same home, and on those with the same name. */
function selectRelatedPanels(panel: Panel, panelsById: PanelsById): PanelsById {
  const homePanels = listPanelTree(findTopLevelPanel(panel, panelsById), panelsById);
  return indexPanelsById([...homePanels, ...Object.values(panelsById).filter(({ name }) => name === panel.name)]);
}

export function usePanelSummary(panelId: string): PanelSummary | undefined {
  const relatedPanels = useDeferredWhileHidden(usePanelSelector(panelId, selectRelatedPanels));
  const panel = relatedPanels?.[panelId];
  return panel && summarizePanel(panel, relatedPanels);
}
