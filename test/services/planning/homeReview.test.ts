import { reviewHome } from '@/services/planning/homeReview';
import { listMissingAnswers } from '@/services/planning/missingAnswers';
import { buildBreaker, buildDevice, buildPanel, buildPanelsById } from '../../support/factories';
import { buildAnswers, buildApplianceBreaker, buildReviewedPanel } from '../../support/planningFactories';

function reviewPanel(overrides, ...otherPanels) {
  const panel = buildReviewedPanel(overrides);
  return reviewHome(panel, buildPanelsById(panel, ...otherPanels));
}

describe('listed loads', () => {
  test.each([
    ['the range preset at its nameplate', 2, { presetKey: 'electricRange', watts: 5000 }, 'cooking', 12_000],
    ['a device that is switched off', 2, { presetKey: 'dryer', watts: 5000, on: false }, 'dryer', 5000],
    ['a portable preset on 240 V', 2, { presetKey: 'toaster', watts: 1100 }, 'appliance', 1100],
    ['a small custom device on 240 V', 2, { watts: 300 }, 'appliance', 300],
    ['a custom 120 V device of 1,000 W', 1, { watts: 1000 }, 'appliance', 1000],
    ['the overrides of a device', 2, { watts: 3000, loadCategory: 'evse', nameplateVa: 9600 }, 'evse', 9600],
  ])('counts %s', (_title, poles, deviceFields, category, va) => {
    const review = reviewPanel({ breakers: [buildBreaker({ poles, devices: [buildDevice(deviceFields)] })] });

    expect(review.loads).toMatchObject([{ category, va }]);
  });

  test.each([
    { presetKey: 'refrigerator' },
    { presetKey: 'washer' },
    { presetKey: 'spaceHeater', watts: 1500 },
    { watts: 999 },
  ])('leaves %j on 120 V to the base load', (deviceFields) => {
    expect(reviewPanel({ breakers: [buildBreaker({ devices: [buildDevice(deviceFields)] })] }).loads).toEqual([]);
  });

  test('includes the loads of subpanels', () => {
    const subpanel = buildPanel({ breakers: [buildApplianceBreaker(1, { name: 'Kiln' })] });

    const review = reviewPanel({ breakers: [buildBreaker({ poles: 2, subpanelId: subpanel.id })] }, subpanel);

    expect(review.loads).toMatchObject([{ name: 'Kiln' }]);
  });
});

describe('missing answers', () => {
  test.each([
    ['the floor area', { serviceLoadInput: buildAnswers({ floorAreaSqFt: null }) }, /floor area/],
    ['whether the panel serves the home', { serviceLoadInput: buildAnswers({ servesWholeHome: null }) }, /whole home/],
    [
      'the feeder of an unlinked subpanel',
      { serviceLoadInput: buildAnswers({ servesWholeHome: false }) },
      /that feeds/,
    ],
    ['the disconnect of a panel without a main', { hasMainBreaker: false }, /main shutoff/],
    ['what an empty double-pole breaker feeds', { breakers: [buildBreaker({ poles: 2 })] }, /1 double-pole breaker/],
    [
      'an unreadable subpanel',
      { breakers: [buildBreaker({ poles: 2, subpanelId: 'missing' })] },
      /unreadable subpanel/,
    ],
    ['the kind of the HVAC preset', { breakers: [buildApplianceBreaker(1, { presetKey: 'hvac' })] }, /What kind/],
    ['the kind of a large custom 240 V device', { breakers: [buildApplianceBreaker(1, { watts: 9600 })] }, /What kind/],
  ])('asks for %s', (_title, panelFields, expectedText) => {
    expect(listMissingAnswers(reviewPanel(panelFields))).toEqual([expect.stringMatching(expectedText)]);
  });

  test('asks for the load of a subpanel that has no breakers', () => {
    const subpanel = buildPanel({ name: 'Garage' });

    const review = reviewPanel({ breakers: [buildBreaker({ poles: 2, subpanelId: subpanel.id })] }, subpanel);

    expect(listMissingAnswers(review)).toEqual(['The breakers in Garage']);
  });

  test('accepts a double-pole breaker that is marked spare', () => {
    expect(listMissingAnswers(reviewPanel({ breakers: [buildBreaker({ poles: 2, isSpare: true })] }))).toEqual([]);
  });
});

describe('topics', () => {
  test.each([
    ['a heat pump', buildApplianceBreaker(1, { presetKey: 'heatPump' }), ['cooling']],
    ['a wall oven', buildApplianceBreaker(1, { presetKey: 'oven', watts: 3500 }), []],
    ['a range', buildApplianceBreaker(1, { presetKey: 'electricRange' }), ['cooking']],
    ['a window air conditioner', buildBreaker({ devices: [buildDevice({ presetKey: 'windowAc' })] }), []],
    ['a planned dryer', buildApplianceBreaker(1, { presetKey: 'dryer' }, { isPlanned: true }), []],
    ['a hot tub', buildApplianceBreaker(1, { presetKey: 'hotTub' }), []],
  ])('finds the topics that %s answers', (_title, breaker, expectedTypes) => {
    expect(reviewPanel({ breakers: [breaker] }).foundTopics).toEqual(expectedTypes);
  });

  test('leaves every topic of a new panel unanswered', () => {
    expect(reviewPanel({ serviceLoadInput: null }).unansweredTopics).toHaveLength(6);
  });
});
