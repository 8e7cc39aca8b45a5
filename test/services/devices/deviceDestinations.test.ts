import { listDeviceDestinations } from '@/services/devices/deviceDestinations';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice } from '@/test/support/factories';

const DEVICE_PATH = { panelId: 'home', breakerId: 'source', deviceId: 'moved' };

function buildSource({ poles = 1, ...deviceFields } = {}) {
  return buildBreaker({
    id: 'source',
    slot: 21,
    poles,
    devices: [buildDevice({ id: 'moved', watts: 1200, ...deviceFields })],
  });
}

function listDestinations(breakersByPanelId) {
  return listDeviceDestinations(buildPanelsWithBreakers(breakersByPanelId), DEVICE_PATH);
}

function listDestinationIds(breakersByPanelId) {
  return listDestinations(breakersByPanelId).map(({ path }) => path.breakerId);
}

test.each([
  [1, ['single']],
  [2, ['double']],
])('from a %d-pole breaker, lists the other circuits of the same voltage', (poles, expectedIds) => {
  const home = [
    buildSource({ poles }),
    buildBreaker({ id: 'single' }),
    buildBreaker({ id: 'double', slot: 2, poles: 2 }),
  ];

  expect(listDestinationIds({ home })).toEqual(expectedIds);
});

test('excludes feeders', () => {
  expect(listDestinations({ home: [buildSource({ poles: 2 }), buildFeeder('garage')], garage: [] })).toEqual([]);
});

test('covers every panel of the same home, and no other home', () => {
  const destinationIds = listDestinationIds({
    parent: [buildFeeder('home'), buildBreaker({ id: 'inParent', slot: 2 })],
    home: [buildSource(), buildFeeder('garage')],
    garage: [buildBreaker({ id: 'inSubpanel' })],
    cabin: [buildBreaker({ id: 'inOtherHome' })],
  });

  expect(destinationIds).toEqual(['inParent', 'inSubpanel']);
});

test.each([true, false])('gives the load with the device running, when its switch is %j', (on) => {
  expect(listDestinations({ home: [buildSource({ on }), buildLoadedBreaker(600)] })).toMatchObject([
    { loadPct: 75, status: 'yellow' },
  ]);
});

test('orders by the same room, then the lowest load, with switched-off breakers last', () => {
  const home = [
    buildSource({ room: 'Kitchen' }),
    buildBreaker({ id: 'off', slot: 1, switchOn: false }),
    buildLoadedBreaker(500, { id: 'higherLoad', slot: 2 }),
    buildLoadedBreaker(100, { id: 'lowerLoad', slot: 3 }),
    buildBreaker({ id: 'sameRoom', slot: 4, devices: [buildDevice({ watts: 900, room: 'kitchen' })] }),
  ];

  expect(listDestinationIds({ home })).toEqual(['sameRoom', 'lowerLoad', 'higherLoad', 'off']);
});

test('two devices without a room are not in the same room', () => {
  expect(listDestinations({ home: [buildSource(), buildLoadedBreaker(100)] })).toMatchObject([{ isSameRoom: false }]);
});

test('names an unlabelled circuit without the moved device', () => {
  const home = [buildSource(), buildBreaker({ devices: [buildDevice({ name: 'Lamp' })] })];

  expect(listDestinations({ home })).toMatchObject([{ name: 'Lamp' }]);
});

test.each([
  [{ rating: 15 }, true],
  [{ rating: 20 }, true],
  [{ rating: 30 }, false],
  [{ isSpare: true }, false],
  [{ isPlanned: true }, false],
  [{ devices: [buildDevice({ presetKey: 'dishwasher' })] }, false],
])('for a breaker with %j, hasOutlets is %j', (fields, hasOutlets) => {
  expect(listDestinations({ home: [buildSource(), buildBreaker(fields)] })).toMatchObject([{ hasOutlets }]);
});

test('lists nothing for a device that no longer exists', () => {
  expect(listDestinations({ home: [buildBreaker()] })).toEqual([]);
});
