import * as fc from 'fast-check';
import { COMMON_BREAKER_RATINGS, MAIN_RATINGS, OTHER_BREAKER_RATINGS } from '@/services/panel/sizes';
import { createAddition } from '@/services/planning/addition';
import { additionKindSchema, createAdditionDraft } from '@/services/planning/additionDraft';
import { loadCategorySchema, reviewTopicSchema } from '@/services/planning/serviceLoadSchema';
import { parseName, parseOptionalText } from '@/services/text/fieldInput';
import { buildBreaker, buildDevice, buildPanel } from './factories';
import { listSlotViolations } from './invariants';

/** A fixed seed makes every run test the same cases. */
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

/** Generates every text that a form accepts through `parseText`. */
function createTextArbitrary(parseText, maxLength) {
  return fc
    .string({ unit: 'binary', maxLength, size: 'max' })
    .map((text) => parseText(text, maxLength).value)
    .filter((value) => value !== null);
}

export function createPlacementArbitrary(maxSlot) {
  return fc.record({
    slot: fc.integer({ min: 1, max: maxSlot }),
    poles: fc.constantFrom(1, 2),
    slotPosition: fc.constantFrom(null, 'A', 'B'),
  });
}

export const panelSettingsArbitrary = fc.record({
  name: createTextArbitrary(parseName, 40),
  slotCount: fc.integer({ min: 2, max: 42 }).map((rowCount) => rowCount * 2),
  mainRating: fc.constantFrom(...MAIN_RATINGS),
  hasMainBreaker: fc.boolean(),
});

export const deviceSettingsArbitrary = fc.record({
  name: createTextArbitrary(parseName, 40),
  watts: fc.integer({ min: 1, max: 20_000 }),
  room: createTextArbitrary(parseOptionalText, 30),
  presetKey: fc.constantFrom(null, 'toaster', 'evCharger'),
});

export const homeAnswersArbitrary = fc.record({
  floorAreaSqFt: fc.option(fc.integer({ min: 100, max: 20_000 })),
  servesWholeHome: fc.option(fc.boolean()),
  answeredTopics: fc.subarray(reviewTopicSchema.options),
});

export const equipmentArbitrary = fc.record({
  name: createTextArbitrary(parseName, 40),
  category: fc.constantFrom(...loadCategorySchema.options),
  va: fc.integer({ min: 1, max: 20_000 }),
});

export const additionArbitrary = fc
  .tuple(fc.constantFrom(...additionKindSchema.options), equipmentArbitrary, fc.constantFrom(120, 240))
  .map(([kind, { name, va }, voltage]) =>
    createAddition({ ...createAdditionDraft(kind, []), name, watts: String(va), voltage }),
  )
  .filter((addition) => addition !== null);

const breakerSettingArbitraries = {
  // 15 A and 20 A get half of the cases, because only they can feed ordinary outlets.
  rating: fc.oneof(fc.constantFrom(15, 20), fc.constantFrom(...COMMON_BREAKER_RATINGS, ...OTHER_BREAKER_RATINGS)),
  label: createTextArbitrary(parseOptionalText, 30),
  protectionType: fc.constantFrom('none', 'gfci', 'afci', 'dual'),
};

export function createDraftArbitrary(maxSlot) {
  return fc.record({
    ...breakerSettingArbitraries,
    placement: createPlacementArbitrary(maxSlot),
    isSpare: fc.boolean(),
    feedsOutlets: fc.boolean(),
    subpanel: fc.constantFrom({ kind: 'none' }, { kind: 'new', slotCount: 8 }),
  });
}

const deviceArbitrary = fc
  .tuple(deviceSettingsArbitrary, fc.boolean())
  .map(([settings, on]) => buildDevice({ ...settings, on }));

function createBreakerArbitrary(slotCount) {
  const fieldsArbitrary = fc.record({
    ...breakerSettingArbitraries,
    switchOn: fc.boolean(),
    isPlanned: fc.boolean(),
    devices: fc.array(deviceArbitrary, { maxLength: 3 }),
  });
  return fc
    .tuple(createPlacementArbitrary(slotCount), fieldsArbitrary)
    .map(([placement, fields]) => buildBreaker({ ...placement, ...fields }));
}

function addBreakerIfValid(panel, breaker) {
  const candidatePanel = { ...panel, breakers: [...panel.breakers, breaker] };
  return listSlotViolations(candidatePanel).length === 0 ? candidatePanel : panel;
}

/** Generates a valid panel whose id is "home", with at least one breaker. */
export const panelArbitrary = panelSettingsArbitrary
  .chain((settings) =>
    fc
      .array(createBreakerArbitrary(settings.slotCount), { maxLength: settings.slotCount, size: 'max' })
      .map((breakers) => breakers.reduce(addBreakerIfValid, buildPanel({ ...settings, id: 'home' }))),
  )
  .filter((panel) => panel.breakers.length > 0);
