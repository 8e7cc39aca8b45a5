import * as fc from 'fast-check';
import { saveBreakerDraft } from '@/services/panel/breakerDraft';
import { listBreakerDestinations, moveBreaker } from '@/services/panel/breakerMoves';
import { updatePanel } from '@/services/panel/panelEdits';
import { parsePanel, serializePanel } from '@/services/panel/panelFile';
import { findPlacementConflict } from '@/services/panel/placement';
import { RefusedEditError } from '@/services/panel/refusedEditError';
import {
  createDraftArbitrary,
  createPlacementArbitrary,
  panelArbitrary,
  panelSettingsArbitrary,
  PROPERTY_OPTIONS,
} from '@/test/support/arbitraries';
import { buildBreaker, buildPanelsById, createTestId } from '@/test/support/factories';
import { listSlotViolations, listViolations } from '@/test/support/invariants';

// The placements reach one row past the end of the panel.
const scenarioArbitrary = panelArbitrary.chain((panel) =>
  fc.record({
    panel: fc.constant(panel),
    breaker: fc.constantFrom(...panel.breakers),
    placement: createPlacementArbitrary(panel.slotCount + 2),
    draft: createDraftArbitrary(panel.slotCount + 2),
    settings: panelSettingsArbitrary,
  }),
);

function assertProperty(checkScenario) {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), PROPERTY_OPTIONS);
}

function getPath(breaker) {
  return { panelId: 'home', breakerId: breaker.id };
}

function addUncheckedBreaker(panel, placement) {
  return { ...panel, breakers: [...panel.breakers, buildBreaker(placement)] };
}

/** Returns null if `edit` is refused. */
function attemptEdit(edit, panelsById, scenario) {
  try {
    return edit(panelsById, scenario);
  } catch (error) {
    if (error instanceof RefusedEditError) return null;
    throw error;
  }
}

describe.each([
  ['adding a breaker', (panels, { draft }) => saveBreakerDraft(panels, { panelId: 'home' }, draft, createTestId)],
  [
    'editing a breaker',
    (panels, { breaker, draft }) => saveBreakerDraft(panels, getPath(breaker), draft, createTestId),
  ],
  [
    'moving a breaker',
    (panels, { breaker, placement }) => moveBreaker(panels, getPath(breaker), { ...placement, poles: breaker.poles }),
  ],
  ['changing the panel settings', (panels, { settings }) => updatePanel(panels, 'home', settings)],
])('%s', (_, edit) => {
  test('keeps the invariants when it is applied', () => {
    assertProperty((scenario) => {
      const result = attemptEdit(edit, buildPanelsById(scenario.panel), scenario);
      fc.pre(result !== null);

      expect(listViolations(result)).toEqual([]);
    });
  });

  test('changes nothing when it is refused', () => {
    assertProperty((scenario) => {
      const panelsById = buildPanelsById(scenario.panel);
      const originalJson = JSON.stringify(panelsById);
      fc.pre(attemptEdit(edit, panelsById, scenario) === null);

      expect(JSON.stringify(panelsById)).toBe(originalJson);
    });
  });
});

test('a placement is accepted exactly when it violates no slot rule', () => {
  assertProperty(({ panel, placement }) => {
    const isValid = listSlotViolations(addUncheckedBreaker(panel, placement)).length === 0;

    expect(findPlacementConflict(panel, placement) === null).toBe(isValid);
  });
});

test('every offered destination of a breaker gives a valid panel', () => {
  assertProperty(({ panel, breaker }) => {
    const movedPanels = listBreakerDestinations(panel, breaker).map(
      ({ placement }) => moveBreaker(buildPanelsById(panel), getPath(breaker), placement).home,
    );

    expect(movedPanels.flatMap(listSlotViolations)).toEqual([]);
  });
});

test('a file that violates a slot rule is refused', () => {
  assertProperty(({ panel, placement }) => {
    const invalidPanel = addUncheckedBreaker(panel, placement);
    fc.pre(listSlotViolations(invalidPanel).length > 0);

    expect(() => parsePanel(JSON.stringify(invalidPanel))).toThrow(/slot \d+/i);
  });
});

test('a panel saved as UTF-8 loads unchanged', () => {
  assertProperty(({ panel }) => {
    const bytes = Buffer.from(serializePanel(panel));

    expect(parsePanel(bytes.toString())).toEqual(panel);
  });
});
