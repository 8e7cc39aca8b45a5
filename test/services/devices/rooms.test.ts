import { getLastUsedRoom, listRoomChoices, resolveRoom } from '@/services/devices/rooms';
import { buildFeeder, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice } from '@/test/support/factories';

function buildBreakerInRooms(...rooms) {
  return buildBreaker({ slot: 2, devices: rooms.map((room) => buildDevice({ room })) });
}

function listHomeRooms(breakersByPanelId) {
  const panelsById = buildPanelsWithBreakers(breakersByPanelId);
  return listRoomChoices(panelsById.home, panelsById);
}

describe('listRoomChoices', () => {
  test('offers common rooms in an empty panel', () => {
    expect(listHomeRooms({ home: [] })).toEqual(expect.arrayContaining(['Kitchen', 'Bedroom', 'Garage']));
  });

  test('appends the rooms in use', () => {
    expect(listHomeRooms({ home: [buildBreakerInRooms('Attic', 'Porch')] }).slice(-2)).toEqual(['Attic', 'Porch']);
  });

  test('offers one spelling of each room', () => {
    const rooms = listHomeRooms({ home: [buildBreakerInRooms('KITCHEN', 'Salón', 'salon')] });

    expect(rooms.filter((room) => /kitchen|sal.n/i.test(room))).toEqual(['Kitchen', 'Salón']);
  });

  test('offers no empty room', () => {
    expect(listHomeRooms({ home: [buildBreakerInRooms('')] })).not.toContain('');
  });

  test('includes the rooms of the panel that feeds this one', () => {
    expect(listHomeRooms({ home: [], parent: [buildFeeder('home'), buildBreakerInRooms('Attic')] })).toContain('Attic');
  });

  test('excludes the rooms of another home', () => {
    expect(listHomeRooms({ home: [], cabin: [buildBreakerInRooms('Sauna')] })).not.toContain('Sauna');
  });
});

test.each([
  ['kitchen ', 'Kitchen'],
  ['salon', 'Salón'],
  [' Sun  room ', 'Sun room'],
  [' ', ''],
])('resolves the typed room %j to %j', (text, expected) => {
  expect(resolveRoom(text, ['Kitchen', 'Salón'])).toBe(expected);
});

test.each([
  [['Kitchen', 'Garage'], 'Garage'],
  [['Kitchen', ''], 'Kitchen'],
  [[], ''],
])('the last used room of %j is %j', (rooms, expected) => {
  expect(getLastUsedRoom(buildBreakerInRooms(...rooms))).toBe(expected);
});
