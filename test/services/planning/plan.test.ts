import { reviewHome } from '@/services/planning/homeReview';
import { evaluatePlan } from '@/services/planning/plan';
import { listPlanOptions } from '@/services/planning/planOptions';
import { describeVerdict } from '@/services/planning/verdictText';
import { buildBreaker, buildDevice, buildPanel, buildPanelsById } from '../../support/factories';
import {
  buildAddition,
  buildAnswers,
  buildApplianceBreaker,
  buildReviewedPanel,
} from '../../support/planningFactories';

// With a 48 A charger, a reviewed panel without loads comes to 60 A (220.82), 55 A (220.83) and 80 A (120.82).
function evaluatePanel(panelFields, addition = buildAddition('evCharger')) {
  const panel = buildReviewedPanel(panelFields);
  return evaluatePlan(panel, buildPanelsById(panel), addition);
}

describe('capacity', () => {
  test.each([
    ['Likely fits', 100, 1500],
    ['Borderline', 60, 1500],
    ['Unlikely to fit', 60, 3000],
  ])('is "%s" with a %i A main and %i sq ft', (expectedLabel, mainRating, floorAreaSqFt) => {
    const plan = evaluatePanel({ mainRating, serviceLoadInput: buildAnswers({ floorAreaSqFt }) });

    expect(describeVerdict(plan).label).toBe(expectedLabel);
  });

  test('passes a method at exactly the service rating', () => {
    const plan = evaluatePanel({ mainRating: 70, serviceLoadInput: buildAnswers({ floorAreaSqFt: 390 }) });

    expect(plan.capacity.service.results[2]).toMatchObject({ totalVa: 16_800, isPassing: true });
  });

  test('has no verdict until the review is complete', () => {
    expect(evaluatePanel({ breakers: [buildBreaker({ poles: 2 })] }).capacity).toBeNull();
  });

  test('uses the disconnect rating of a panel without a main breaker', () => {
    const plan = evaluatePanel({ hasMainBreaker: false, serviceLoadInput: buildAnswers({ disconnectRating: 100 }) });

    expect(plan.capacity.service.rating).toBe(100);
  });

  test('limits a panel without a main breaker to its own rating', () => {
    const plan = evaluatePanel({
      hasMainBreaker: false,
      mainRating: 100,
      serviceLoadInput: buildAnswers({ disconnectRating: 200 }),
    });

    expect(plan.capacity.service.rating).toBe(100);
  });

  test('does not discount an electric furnace because of three room heaters', () => {
    const categories = ['centralResistanceHeat', 'roomResistanceHeat', 'roomResistanceHeat', 'roomResistanceHeat'];
    const devices = categories.map((loadCategory) => buildDevice({ loadCategory, watts: 2500 }));

    const { lineItems } = evaluatePanel({ breakers: [buildBreaker({ poles: 2, devices })] }).capacity.service
      .results[0];

    expect(lineItems.at(-1)).toMatchObject({ label: 'Electric heat at 65%', va: 6500 });
  });

  test('counts a small 240 V charger as 7,200 VA under the 2023 methods only', () => {
    const { results } = evaluatePanel({}, buildAddition('evCharger', { amps: '16' })).capacity.service;

    expect(results.map(({ lineItems }) => lineItems.find(({ label }) => label.startsWith('EV')).va)).toEqual([
      7200, 7200, 3840,
    ]);
  });

  test('counts an earlier planned heat pump as new equipment', () => {
    const plan = evaluatePanel({
      breakers: [buildApplianceBreaker(1, { presetKey: 'heatPump' }, { isPlanned: true })],
    });

    expect(plan.capacity.service.results[1].lineItems[0].section).toBe('220.83(B)');
  });

  test('finds the largest charger setting that passes all three methods', () => {
    expect(evaluatePanel({ mainRating: 70 }).capacity.largestChargerAmps).toBe(32);
  });

  test('says so when no charger setting passes', () => {
    const plan = evaluatePanel({ mainRating: 60, serviceLoadInput: buildAnswers({ floorAreaSqFt: 5000 }) });

    expect(listPlanOptions(plan).map((option) => option.title)).toEqual([
      'No charger setting passes every check',
      'Load management',
      'A larger service',
    ]);
  });
});

describe('space', () => {
  test('assigns the first two free slots on one side', () => {
    expect(evaluatePanel({ breakers: [buildBreaker({ slot: 3 })] }).space.assignedSlots).toEqual([2, 4]);
  });

  test('never counts the free half of a tandem', () => {
    const breakers = [buildBreaker({ slot: 1, slotPosition: 'A' }), buildBreaker({ slot: 2 })];

    expect(evaluatePanel({ slotCount: 4, breakers }).space).toMatchObject({ freeSlotCount: 2, assignedSlots: null });
  });

  test('does not say that there is room when only the capacity passes', () => {
    const plan = evaluatePanel({ slotCount: 4, breakers: [buildBreaker({ slot: 1 }), buildBreaker({ slot: 2 })] });

    expect(describeVerdict(plan).headline).toBe('Enough power for an EV charger, but the panel is short of slots');
  });
});

describe('replacement', () => {
  function replaceFirstLoad(devices, poles = 2) {
    const panel = buildReviewedPanel({
      slotCount: 4,
      breakers: [buildBreaker({ slot: 1, poles, devices }), buildBreaker({ slot: 2 })],
    });
    const panelsById = buildPanelsById(panel);
    const replacedLoadKeys = [reviewHome(panel, panelsById).loads[0].key];
    return evaluatePlan(panel, panelsById, buildAddition('dryer', { replacedLoadKeys }));
  }

  test('drops the replaced load', () => {
    const { capacity } = replaceFirstLoad([buildDevice({ presetKey: 'dryer', watts: 5000 })]);

    expect(capacity).toMatchObject({ ampsBefore: 49, service: { highestAmps: 49 } });
  });

  test('frees the slots of a dedicated breaker', () => {
    expect(replaceFirstLoad([buildDevice()]).space.assignedSlots).toEqual([1, 3]);
  });

  test('keeps the outlet circuit of a window air conditioner', () => {
    expect(replaceFirstLoad([buildDevice({ presetKey: 'windowAc' })], 1).space.assignedSlots).toBeNull();
  });

  test('does not replace another unmapped load after the chosen one is deleted', () => {
    const unmappedLoads = [
      { name: 'AC', category: 'cooling', va: 4800 },
      { name: 'Furnace', category: 'centralResistanceHeat', va: 15_000 },
    ];
    const original = buildReviewedPanel({ serviceLoadInput: buildAnswers({ unmappedLoads }) });
    const addition = buildAddition('heatPump', { replacedLoadKeys: [reviewHome(original, {}).loads[0].key] });

    const plan = evaluatePanel({ serviceLoadInput: buildAnswers({ unmappedLoads: unmappedLoads.slice(1) }) }, addition);

    expect(plan.replacedNames).toEqual([]);
  });

  test('keeps a breaker that serves another device', () => {
    expect(replaceFirstLoad([buildDevice(), buildDevice()]).space.assignedSlots).toBeNull();
  });
});

describe('from a subpanel', () => {
  function evaluateSubpanel(feederRating, subpanelFields = {}) {
    const subpanel = buildPanel({ mainRating: 100, breakers: [buildBreaker({ isSpare: true })], ...subpanelFields });
    const home = buildReviewedPanel({
      breakers: [buildBreaker({ poles: 2, rating: feederRating, subpanelId: subpanel.id })],
    });
    return evaluatePlan(subpanel, buildPanelsById(home, subpanel), buildAddition('evCharger'));
  }

  test('calculates the service on the top-level panel', () => {
    expect(evaluateSubpanel(60).capacity.service.rating).toBe(200);
  });

  test.each([
    [60, 'Likely fits'],
    [50, 'Unlikely to fit'],
  ])('checks the charger at 125%% against a %i A feeder', (feederRating, expectedLabel) => {
    expect(describeVerdict(evaluateSubpanel(feederRating)).label).toBe(expectedLabel);
  });

  test('counts switched-off devices on the higher leg', () => {
    const breakers = [buildBreaker({ switchOn: false, devices: [buildDevice({ watts: 600, on: false })] })];

    expect(evaluateSubpanel(100, { breakers }).capacity.feederChecks).toMatchObject([{ amps: 65 }]);
  });

  test('counts fixed equipment at its nameplate', () => {
    const breakers = [buildApplianceBreaker(1, { presetKey: 'electricRange', watts: 5000 })];

    expect(evaluateSubpanel(100, { breakers }).capacity.feederChecks).toMatchObject([{ amps: 110 }]);
  });

  test('allows 1,500 VA for a circuit whose devices are not mapped', () => {
    expect(evaluateSubpanel(100, { breakers: [buildBreaker()] }).capacity.feederChecks).toMatchObject([{ amps: 73 }]);
  });

  test('is limited by the subpanel’s own rating', () => {
    expect(evaluateSubpanel(100, { mainRating: 70 }).capacity.feederChecks).toMatchObject([{ limitAmps: 70 }]);
  });
});
