import { createDraftFromBreaker, findLabelError, saveBreakerDraft } from '@/services/panel/breakerDraft';
import { formatSlots } from '@/services/panel/breakerLabels';
import { buildBreakerDraft } from '@/test/support/breakerDrafts';
import {
  buildFeeder,
  buildLoadedBreaker,
  buildPanelsWithBreakers,
  buildPlacement,
} from '@/test/support/circuitFactories';
import { buildBreaker, createTestId } from '@/test/support/factories';

function addHomeBreaker(draftFields, breakersByPanelId = {}) {
  const panelsById = buildPanelsWithBreakers({ home: [], ...breakersByPanelId });
  return saveBreakerDraft(panelsById, { panelId: 'home' }, buildBreakerDraft(draftFields), createTestId);
}

function editBreaker(breaker, draftFields, otherBreakers = []) {
  const panelsById = buildPanelsWithBreakers({ home: [breaker, ...otherBreakers], garage: [] });
  const draft = { ...createDraftFromBreaker(breaker), ...draftFields };
  return saveBreakerDraft(panelsById, { panelId: 'home', breakerId: breaker.id }, draft, createTestId).home.breakers;
}

test.each([
  [30, null],
  [31, 'Use 30 characters or fewer.'],
])('the error for a label of %d characters is %j', (length, expected) => {
  expect(findLabelError(buildBreakerDraft({ label: 'a'.repeat(length) }))).toBe(expected);
});

describe('a new breaker', () => {
  test('is switched on and has no devices', () => {
    expect(addHomeBreaker({}).home.breakers).toMatchObject([{ switchOn: true, devices: [] }]);
  });

  test('has the values of the draft, with a trimmed label', () => {
    const { home } = addHomeBreaker({
      placement: buildPlacement(7),
      rating: 15,
      label: ' Bath ',
      protectionType: 'gfci',
    });

    expect(home.breakers).toMatchObject([{ slot: 7, rating: 15, label: 'Bath', protectionType: 'gfci' }]);
  });

  test.each([
    [1, 120],
    [2, 240],
  ])('with poles %d has voltage %d', (poles, voltage) => {
    expect(addHomeBreaker({ placement: buildPlacement(1, poles) }).home.breakers).toMatchObject([{ voltage }]);
  });

  test('is refused in an occupied slot', () => {
    expect(() => addHomeBreaker({}, { home: [buildBreaker()] })).toThrow('Slot 1 is in use.');
  });
});

describe('an existing breaker', () => {
  test.each([
    [
      'a branch circuit',
      buildLoadedBreaker(100, { label: 'Den', protectionType: 'dual', switchOn: false, isPlanned: true }),
    ],
    ['a spare', buildBreaker({ isSpare: true })],
    ['a feeder', buildFeeder('garage')],
    ['the feeder of an unreadable subpanel', buildFeeder('unreadable')],
  ])('that is %s is unchanged by its own draft', (_, breaker) => {
    expect(editBreaker(breaker, {})).toEqual([breaker]);
  });

  test.each([
    ['double-pole', buildPlacement(1, 2), 240],
    ['a tandem', buildPlacement(1, 1, 'A'), 120],
  ])('keeps its id and devices when it becomes %s', (_, placement, voltage) => {
    const breaker = buildLoadedBreaker(100);

    expect(editBreaker(breaker, { placement })).toEqual([{ ...breaker, ...placement, voltage }]);
  });

  test('cannot become a spare while it has devices', () => {
    expect(editBreaker(buildLoadedBreaker(100), { isSpare: true })).toMatchObject([{ isSpare: false }]);
  });

  test.each([
    [1, 'Slot 3 is in use.'],
    [23, 'Slot 23 is the last on this side.'],
  ])('in slot %d cannot become double-pole: "%s"', (slot, message) => {
    const placement = buildPlacement(slot, 2);

    expect(() => editBreaker(buildBreaker({ slot }), { placement }, [buildBreaker({ slot: 3 })])).toThrow(message);
  });
});

describe('"This feeds ordinary outlets"', () => {
  test.each([
    [null, ['1', '3']],
    ['B', ['1B', '3A']],
    ['A', ['1A', '3B']],
  ])('saves a double-pole breaker with slotPosition %j as the circuits %j', (slotPosition, expected) => {
    const { home } = addHomeBreaker({ placement: buildPlacement(1, 2, slotPosition), feedsOutlets: true });

    expect(home.breakers.map(formatSlots)).toEqual(expected);
  });

  test('keeps the devices of an existing breaker on the upper 120 V circuit', () => {
    const breaker = buildLoadedBreaker(100, { poles: 2, rating: 15 });

    expect(editBreaker(breaker, { feedsOutlets: true })).toMatchObject([
      { slot: 1, voltage: 120, id: breaker.id, devices: breaker.devices },
      { slot: 3, voltage: 120, devices: [] },
    ]);
  });

  test.each([
    ['a 30 A breaker', { rating: 30 }],
    ['a feeder', { subpanel: { kind: 'new', slotCount: 8 } }],
  ])('is ignored for %s', (_, draftFields) => {
    const { home } = addHomeBreaker({ placement: buildPlacement(1, 2), feedsOutlets: true, ...draftFields });

    expect(home.breakers).toMatchObject([{ voltage: 240 }]);
  });
});

describe('a feeder', () => {
  function addFeeder(subpanel, breakersByPanelId) {
    return addHomeBreaker({ placement: buildPlacement(1, 2), label: 'Workshop', subpanel }, breakersByPanelId);
  }

  test('links to an existing panel', () => {
    const { home } = addFeeder({ kind: 'existing', panelId: 'garage' }, { garage: [] });

    expect(home.breakers).toMatchObject([{ subpanelId: 'garage' }]);
  });

  test('creates a new subpanel, named after its label', () => {
    const panelsById = addFeeder({ kind: 'new', slotCount: 8 });

    expect(panelsById[panelsById.home.breakers[0].subpanelId]).toMatchObject({
      name: 'Workshop',
      slotCount: 8,
      breakers: [],
    });
  });

  test('cannot create a subpanel at the panel limit', () => {
    const otherPanels = Object.fromEntries(Array.from({ length: 9 }, () => [createTestId(), []]));

    expect(() => addFeeder({ kind: 'new', slotCount: 8 }, otherPanels)).toThrow('Limit of 10 panels reached');
  });

  test.each(['home', 'parent', 'grandparent'])('in panel "home" cannot form a cycle through %j', (panelId) => {
    const ancestors = { parent: [buildFeeder('home')], grandparent: [buildFeeder('parent')] };

    expect(() => addFeeder({ kind: 'existing', panelId }, ancestors)).toThrow('A panel can’t feed itself');
  });

  test('cannot feed a panel that has a feeder', () => {
    const otherPanels = { cabin: [buildFeeder('garage')], garage: [] };

    expect(() => addFeeder({ kind: 'existing', panelId: 'garage' }, otherPanels)).toThrow('already feeds that panel');
  });

  test('is disconnected when it becomes single-pole', () => {
    expect(editBreaker(buildFeeder('garage'), { placement: buildPlacement(1) })).toMatchObject([{ subpanelId: null }]);
  });

  test('is never a spare', () => {
    expect(editBreaker(buildFeeder('garage'), { isSpare: true })).toMatchObject([{ isSpare: false }]);
  });
});
