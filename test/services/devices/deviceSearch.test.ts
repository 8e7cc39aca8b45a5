import { buildCircuitIndex } from '@/services/devices/circuitIndex';
import { searchCircuits } from '@/services/devices/deviceSearch';
import { buildFeeder, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice } from '@/test/support/factories';

const panelsById = buildPanelsWithBreakers({
  home: [
    buildBreaker({
      slot: 1,
      label: 'Counter outlets',
      devices: [
        buildDevice({ id: 'lamp', name: 'Lamp' }),
        buildDevice({ id: 'crepeMaker', name: 'Crêpe maker', room: 'Kitchen' }),
      ],
    }),
    buildBreaker({ slot: 3, poles: 2, devices: [buildDevice({ id: 'dryer', name: 'Dryer', room: 'Laundry' })] }),
    buildBreaker({ slot: 9, slotPosition: 'A', devices: [buildDevice({ id: 'tv', name: 'TV', room: 'Den' })] }),
    buildBreaker({ slot: 9, slotPosition: 'B', devices: [buildDevice({ id: 'fan', name: 'Fan', room: 'Den' })] }),
    buildBreaker({ slot: 12, devices: [buildDevice({ id: 'dishwasher', name: 'Dishwasher', room: 'kitchen' })] }),
    buildBreaker({ id: 'alarms', slot: 14, label: 'Smoke alarms' }),
    buildFeeder('garage', { slot: 16 }),
  ],
  garage: [buildBreaker({ id: 'bench', slot: 2, devices: [buildDevice({ id: 'saw', name: 'Saw', room: 'Bay 3' })] })],
  cabin: [buildBreaker({ devices: [buildDevice({ name: 'Stove' })] })],
});

function searchHome(query) {
  return searchCircuits(buildCircuitIndex(panelsById.home, panelsById), query);
}

function listDeviceIds({ devicePaths }) {
  return devicePaths.map(({ deviceId }) => deviceId);
}

test('an empty query groups every device by room, with the devices that have no room last', () => {
  expect(searchHome(' ').roomGroups.map((group) => [group.room, listDeviceIds(group)])).toEqual([
    ['Kitchen', ['crepeMaker', 'dishwasher']],
    ['Laundry', ['dryer']],
    ['Den', ['tv', 'fan']],
    ['Bay 3', ['saw']],
    ['', ['lamp']],
  ]);
});

test.each([
  ['part of a name, ignoring case', 'DISH', ['dishwasher']],
  ['a name, ignoring its accents', 'crepe', ['crepeMaker']],
  ['a name, ignoring the accents of the query', 'drýer', ['dryer']],
  ['a room', 'kitchen', ['crepeMaker', 'dishwasher']],
  ['a breaker label', 'counter', ['crepeMaker', 'lamp']],
  ['a whole slot number only', '1', ['crepeMaker', 'lamp']],
  ['the lower slot of a double-pole breaker', '5', ['dryer']],
  ['both circuits of a tandem', '9', ['tv', 'fan']],
  ['one circuit of a tandem', '9b', ['fan']],
  ['a bare number as a slot or as text', '3', ['dryer', 'saw']],
  ['a number after "slot"', 'slot 12', ['dishwasher']],
  ['a number after "#"', '#12', ['dishwasher']],
  ['every term, across fields', 'counter kitchen', ['crepeMaker']],
])('matches %s', (_, query, expectedIds) => {
  expect(searchHome(query).roomGroups.flatMap(listDeviceIds)).toEqual(expectedIds);
});

test('gives the path of a device in a subpanel', () => {
  expect(searchHome('saw').roomGroups[0].devicePaths).toEqual([
    { panelId: 'garage', breakerId: 'bench', deviceId: 'saw' },
  ]);
});

test.each(['smoke', '14'])('finds a breaker without devices by %j', (query) => {
  expect(searchHome(query).breakerPaths).toEqual([{ panelId: 'home', breakerId: 'alarms' }]);
});

test.each([
  ['an empty query', ''],
  ['a breaker whose devices are listed', 'counter'],
])('has no breaker result for %s', (_, query) => {
  expect(searchHome(query).breakerPaths).toEqual([]);
});

test.each([
  ['a device of another home', 'stove'],
  ['regular expression syntax', '.*('],
])('finds nothing for %s', (_, query) => {
  expect(searchHome(query)).toEqual({ roomGroups: [], breakerPaths: [] });
});
