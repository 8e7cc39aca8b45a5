import { useDeferredValue } from 'react';
import { type PanelSummary, summarizePanel } from '@/services/load/panelSummary';
import type { Panel, PanelsById } from '@/services/panel/panelSchema';
import { indexPanelsById } from '@/services/panel/records';
import { findTopLevelPanel, listPanelTree } from '@/services/panel/subpanels';
import { usePanelSelector } from './usePanel';

/** A summary depends on the panels of the same home, and on those with the same name. */
function selectRelatedPanels(panel: Panel, panelsById: PanelsById): PanelsById {
  const homePanels = listPanelTree(findTopLevelPanel(panel, panelsById), panelsById);
  return indexPanelsById([...homePanels, ...Object.values(panelsById).filter(({ name }) => name === panel.name)]);
}

/** Deferred, because the list stays mounted below the screen where the user toggles, and must not delay its frame. */
export function usePanelSummary(panelId: string): PanelSummary | undefined {
  const relatedPanels = useDeferredValue(usePanelSelector(panelId, selectRelatedPanels));
  const panel = relatedPanels?.[panelId];
  return panel && summarizePanel(panel, relatedPanels);
}
