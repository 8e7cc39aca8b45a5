import { copyPanelTree } from '@/services/panel/panelCopies';
import { createPanel, insertPanels, type PanelSettings, removePanel, updatePanel } from '@/services/panel/panelEdits';
import type { Panel } from '@/services/panel/panelSchema';
import { requirePanel } from '@/services/panel/records';
import { createSampleHome } from '@/services/panel/sampleHome';
import type { EditContext } from './editContext';

export interface PanelActions {
  /** Returns the new panel's id, or null at the panel limit. */
  addPanel(settings: PanelSettings): string | null;
  addSampleHome(): string | null;
  updatePanel(panelId: string, settings: Partial<PanelSettings>): boolean;
  duplicatePanel(panelId: string): boolean;
  deletePanel(panelId: string): boolean;
}

export function createPanelActions({ applyEdit, createId }: EditContext): PanelActions {
  function insertPanel(panel: Panel): string | null {
    return applyEdit((panels) => insertPanels(panels, [panel])) ? panel.id : null;
  }

  return {
    addPanel: (settings) => insertPanel(createPanel(createId(), settings)),
    addSampleHome: () => insertPanel(createSampleHome(createId)),
    updatePanel: (panelId, settings) => applyEdit((panels) => updatePanel(panels, panelId, settings)),
    duplicatePanel: (panelId) =>
      applyEdit((panels) => insertPanels(panels, copyPanelTree(requirePanel(panels, panelId), panels, createId))),
    deletePanel: (panelId) => applyEdit((panels) => removePanel(panels, panelId)),
  };
}
