import { createBreaker, insertBreaker } from '../panel/breakerEdits';
import { MAX_LABEL_LENGTH } from '../panel/limits';
import { copyPanelTree } from '../panel/panelCopies';
import { insertPanels } from '../panel/panelEdits';
import type { Breaker, PanelsById } from '../panel/panelSchema';
import { type BreakerPath, requirePanel } from '../panel/records';
import { RefusedEditError } from '../panel/refusedEditError';
import { listPanelTree } from '../panel/subpanels';
import type { CreateId } from '../services';
import { truncateText } from '../text/userText';
import type { Addition } from './addition';
import { createEquipmentDevice } from './equipmentDevice';
import { listAnsweredTopics, reviewHome } from './homeReview';
import { listReplacedLoads, placeCircuits, type PlacedCircuit, removeLoads } from './planSpace';
import { updateHomeAnswers } from './reviewEdits';

function createPlannedBreaker({ circuit, placement }: PlacedCircuit, createId: CreateId): Breaker {
  return createBreaker({
    ...placement,
    id: createId(),
    rating: circuit.sizing.breakerAmps,
    label: truncateText(circuit.name, MAX_LABEL_LENGTH),
    protectionType: circuit.needsGfci ? 'gfci' : 'none',
    isPlanned: true,
    devices: [createEquipmentDevice(createId(), circuit, circuit.presetKey)],
  });
}

interface AppliedPlan {
  panelsById: PanelsById;
  /** The first planned breaker. */
  path: BreakerPath;
}

/** Adds the planned breakers to `panelId`. A plan that replaces equipment is refused: it would erase the real map. */
export function insertPlan(
  panelsById: PanelsById,
  panelId: string,
  addition: Addition,
  createId: CreateId,
): AppliedPlan {
  if (addition.replacedLoadKeys.length > 0) {
    throw new RefusedEditError('A plan that replaces equipment goes into a copy.');
  }
  const placedCircuits = placeCircuits(requirePanel(panelsById, panelId), addition.circuits) ?? [];
  const breakers = placedCircuits.map((placedCircuit) => createPlannedBreaker(placedCircuit, createId));
  if (!breakers[0]) throw new RefusedEditError('This panel doesn’t have the free slots for it.');
  return {
    panelsById: breakers.reduce((result, breaker) => insertBreaker(result, panelId, breaker), panelsById),
    path: { panelId, breakerId: breakers[0].id },
  };
}

/** Copies the whole home without the replaced equipment, and adds the planned breakers to the copy of `panelId`. */
export function insertPlanIntoCopy(
  panelsById: PanelsById,
  panelId: string,
  addition: Addition,
  createId: CreateId,
): AppliedPlan {
  const review = reviewHome(requirePanel(panelsById, panelId), panelsById);
  const replacedLoads = listReplacedLoads(review, addition);
  // A topic that only a replaced load answered stays answered.
  const answeredTopics = [...new Set([...review.answers.answeredTopics, ...replacedLoads.flatMap(listAnsweredTopics)])];
  const sourcePanels = updateHomeAnswers(removeLoads(panelsById, replacedLoads), review.panelId, {
    answeredTopics,
  });

  const topLevelPanel = requirePanel(sourcePanels, review.panelId);
  const copies = copyPanelTree(topLevelPanel, sourcePanels, createId);
  const copy = copies[listPanelTree(topLevelPanel, sourcePanels).findIndex((panel) => panel.id === panelId)];
  if (!copy) throw new Error(`panelId ${panelId} is not in the tree of its top-level panel`);
  return insertPlan(insertPanels(panelsById, copies), copy.id, { ...addition, replacedLoadKeys: [] }, createId);
}
