import { createBreaker, insertBreaker } from '../panel/breakerEdits';
import { MAX_LABEL_LENGTH } from '../panel/limits';
import { copyPanelTree } from '../panel/panelCopies';
import type { Breaker, Panel, PanelsById } from '../panel/panelSchema';
import { requirePanel } from '../panel/records';
import { RefusedEditError } from '../panel/refusedEditError';
import { listPanelTree } from '../panel/subpanels';
import type { CreateId } from '../services';
import { truncateText } from '../text/userText';
import type { Addition } from './addition';
import { reviewHome } from './homeReview';
import { createEquipmentDevice } from './loadCategories';
import { listReplacedLoads, placeCircuits, type PlacedCircuit, removeLoads } from './planSpace';
import { updateHomeAnswers } from './reviewEdits';
import { loadTypeSchema } from './serviceLoadSchema';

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

/** Adds the planned breakers to `panelId`. An addition that replaces equipment is refused: it would erase the real map. */
export function insertPlan(
  panelsById: PanelsById,
  panelId: string,
  addition: Addition,
  createId: CreateId,
): PanelsById {
  if (addition.replacedLoadKeys.length > 0)
    throw new RefusedEditError('A plan that replaces equipment goes into a copy.');
  const placedCircuits = placeCircuits(requirePanel(panelsById, panelId), addition.circuits);
  if (!placedCircuits) throw new RefusedEditError('This panel doesn’t have the free slots for it.');
  return placedCircuits.reduce(
    (result, placed) => insertBreaker(result, panelId, createPlannedBreaker(placed, createId)),
    panelsById,
  );
}

/** Returns a copy of the whole home with the plan applied, and the id of the copy of `panelId`. */
export function copyHomeWithPlan(
  panelsById: PanelsById,
  panelId: string,
  addition: Addition,
  createId: CreateId,
): { copies: Panel[]; copiedPanelId: string | undefined } {
  const review = reviewHome(requirePanel(panelsById, panelId), panelsById);
  // A topic that only a replaced load answered stays answered.
  const answeredLoadTypes = loadTypeSchema.options.filter((loadType) => !review.unansweredLoadTypes.includes(loadType));

  let plannedPanels = removeLoads(panelsById, listReplacedLoads(review, addition));
  plannedPanels = updateHomeAnswers(plannedPanels, review.panelId, { answeredLoadTypes });
  plannedPanels = insertPlan(plannedPanels, panelId, { ...addition, replacedLoadKeys: [] }, createId);

  const topLevelPanel = requirePanel(plannedPanels, review.panelId);
  const copies = copyPanelTree(topLevelPanel, plannedPanels, createId);
  const panelIndex = listPanelTree(topLevelPanel, plannedPanels).findIndex((panel) => panel.id === panelId);
  return { copies, copiedPanelId: copies[panelIndex]?.id };
}
