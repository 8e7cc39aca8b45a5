import { insertPanels } from '@/services/panel/panelEdits';
import { type BreakerPath, patchBreaker } from '@/services/panel/records';
import type { Addition } from '@/services/planning/addition';
import type { UnmappedLoadPath } from '@/services/planning/homeReview';
import { copyHomeWithPlan, insertPlan } from '@/services/planning/planEdits';
import {
  type EquipmentTarget,
  removeUnmappedLoad,
  saveEquipment,
  updateHomeAnswers,
} from '@/services/planning/reviewEdits';
import type { Equipment, HomeAnswers } from '@/services/planning/serviceLoadSchema';
import type { EditContext } from './editContext';

export interface PlanningActions {
  updateHomeAnswers(panelId: string, patch: Partial<HomeAnswers>): boolean;
  saveEquipment(target: EquipmentTarget, equipment: Equipment): boolean;
  deleteUnmappedLoad(path: UnmappedLoadPath): boolean;
  markBreakerSpare(path: BreakerPath): boolean;
  addPlan(panelId: string, addition: Addition): boolean;
  /** Returns the id of the copy of `panelId`, or undefined if the edit is refused. */
  addPlanToCopy(panelId: string, addition: Addition): string | undefined;
}

export function createPlanningActions({ applyEdit, createId }: EditContext): PlanningActions {
  return {
    updateHomeAnswers: (panelId, patch) => applyEdit((panels) => updateHomeAnswers(panels, panelId, patch)),
    saveEquipment: (target, equipment) => applyEdit((panels) => saveEquipment(panels, target, equipment, createId)),
    deleteUnmappedLoad: (path) => applyEdit((panels) => removeUnmappedLoad(panels, path)),
    markBreakerSpare: (path) => applyEdit((panels) => patchBreaker(panels, path, { isSpare: true })),
    addPlan: (panelId, addition) => applyEdit((panels) => insertPlan(panels, panelId, addition, createId)),

    addPlanToCopy(panelId, addition) {
      let copiedPanelId: string | undefined;
      const isApplied = applyEdit((panels) => {
        const copy = copyHomeWithPlan(panels, panelId, addition, createId);
        copiedPanelId = copy.copiedPanelId;
        return insertPanels(panels, copy.copies);
      });
      return isApplied ? copiedPanelId : undefined;
    },
  };
}
