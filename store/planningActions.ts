import { markBreakerSpare } from '@/services/panel/breakerEdits';
import type { BreakerPath } from '@/services/panel/records';
import type { Addition } from '@/services/planning/addition';
import type { UnmappedLoadPath } from '@/services/planning/homeReview';
import { insertPlan, insertPlanIntoCopy } from '@/services/planning/planEdits';
import {
  type EquipmentTarget,
  moveUnmappedLoad,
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
  moveUnmappedLoad(source: UnmappedLoadPath, destination: BreakerPath): boolean;
  markBreakerSpare(path: BreakerPath): boolean;
  /** Returns the first planned breaker, or undefined if the edit is refused. */
  addPlan(panelId: string, addition: Addition, destination: 'panel' | 'copy'): BreakerPath | undefined;
}

export function createPlanningActions({ applyEdit, createId }: EditContext): PlanningActions {
  return {
    updateHomeAnswers: (panelId, patch) => applyEdit((panels) => updateHomeAnswers(panels, panelId, patch)),
    saveEquipment: (target, equipment) => applyEdit((panels) => saveEquipment(panels, target, equipment, createId)),
    deleteUnmappedLoad: (path) => applyEdit((panels) => removeUnmappedLoad(panels, path)),
    moveUnmappedLoad: (source, destination) =>
      applyEdit((panels) => moveUnmappedLoad(panels, source, destination, createId)),
    markBreakerSpare: (path) => applyEdit((panels) => markBreakerSpare(panels, path)),

    addPlan(panelId, addition, destination) {
      const applyPlan = destination === 'copy' ? insertPlanIntoCopy : insertPlan;
      let plannedPath: BreakerPath | undefined;
      applyEdit((panels) => {
        const { panelsById, path } = applyPlan(panels, panelId, addition, createId);
        plannedPath = path;
        return panelsById;
      });
      return plannedPath;
    },
  };
}
