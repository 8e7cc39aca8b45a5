import type { Panel, PanelsById } from '../panel/panelSchema';
import { findBreaker } from '../panel/records';
import { type ReviewedLoad, reviewHome } from './homeReview';
import { getTypicalVa, LOAD_CATEGORIES } from './loadCategories';
import type { EquipmentTarget } from './reviewEdits';
import { type LoadCategory, loadCategorySchema } from './serviceLoadSchema';

/** The values of the equipment form, as typed. */
export interface EquipmentDraft {
  name: string;
  category: LoadCategory | null;
  watts: string;
}

/** Names a listed load to edit, a breaker to identify, or the topic of a new unmapped load. */
export type EquipmentRequest = { loadKey?: string; breakerId?: string; topic?: string };

export interface EquipmentEdit {
  target: EquipmentTarget;
  draft: EquipmentDraft;
  categoryChoices: LoadCategory[];
  breakerRating: number | null;
  isNew: boolean;
}

const EMPTY_DRAFT: EquipmentDraft = { name: '', category: null, watts: '' };

function getTypicalDraft(category: LoadCategory | null): EquipmentDraft {
  if (category === null) return EMPTY_DRAFT;
  const { label, presetKey } = LOAD_CATEGORIES[category];
  return { name: label, category, watts: presetKey ? String(getTypicalVa(presetKey)) : '' };
}

function createDraftFromLoad({ name, category, va, presetKey }: ReviewedLoad): EquipmentDraft {
  // The HVAC preset's watts are not a nameplate, so they give way to the typical figure of the chosen category.
  const hasGenericWatts = category === null && presetKey === 'hvac' && va === getTypicalVa('hvac');
  return { name, category, watts: hasGenericWatts ? '' : String(Math.round(va)) };
}

/** Fills in the typical name and watts of `category`, except where the user has entered their own. */
export function selectCategory(draft: EquipmentDraft, category: LoadCategory): EquipmentDraft {
  const previousDefaults = getTypicalDraft(draft.category);
  const defaults = getTypicalDraft(category);
  return {
    category,
    name: draft.name === previousDefaults.name ? defaults.name : draft.name,
    watts: draft.watts === previousDefaults.watts ? defaults.watts : draft.watts,
  };
}

/** Returns undefined if what `request` names does not exist. */
export function startEquipmentEdit(
  panel: Panel,
  panelsById: PanelsById,
  request: EquipmentRequest,
): EquipmentEdit | undefined {
  const { loadKey, breakerId, topic } = request;
  const allCategories = loadCategorySchema.options;
  if (breakerId !== undefined) {
    const target = { panelId: panel.id, breakerId };
    const breaker = findBreaker(panelsById, target);
    return (
      breaker && {
        target,
        draft: { ...EMPTY_DRAFT, name: breaker.label },
        categoryChoices: allCategories,
        breakerRating: breaker.rating,
        isNew: true,
      }
    );
  }

  const review = reviewHome(panel, panelsById);
  if (loadKey !== undefined) {
    const load = review.loads.find(({ key }) => key === loadKey);
    return (
      load && {
        target: load.path,
        draft: createDraftFromLoad(load),
        categoryChoices: allCategories,
        breakerRating: load.breakerRating,
        isNew: false,
      }
    );
  }

  const categoryChoices = allCategories.filter((category) => LOAD_CATEGORIES[category].topic === topic);
  const onlyCategory = categoryChoices.length === 1 ? categoryChoices[0] : undefined;
  if (categoryChoices.length === 0) return undefined;
  return {
    target: { panelId: review.panelId, unmappedIndex: review.answers.unmappedLoads.length },
    draft: getTypicalDraft(onlyCategory ?? null),
    categoryChoices: topic === 'other' ? allCategories : categoryChoices,
    breakerRating: null,
    isNew: true,
  };
}
