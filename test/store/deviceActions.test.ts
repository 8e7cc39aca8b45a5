import { buildFeeder } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice, buildPanel } from '@/test/support/factories';
import { launchHomeStore } from '@/test/support/testStore';

jest.useFakeTimers();

const DEN_PATH = { panelId: 'home', breakerId: 'den' };
const SPARE_PATH = { panelId: 'home', breakerId: 'spare' };
const BENCH_PATH = { panelId: 'garage', breakerId: 'bench' };
const CABIN_PATH = { panelId: 'cabin', breakerId: 'lights' };
const TV_PATH = { ...DEN_PATH, deviceId: 'tv' };
const FAN_PATH = { ...DEN_PATH, deviceId: 'fan' };
const SETTINGS = { name: 'Toaster', watts: 900, room: 'Kitchen', presetKey: 'toaster' };

const tv = buildDevice({ id: 'tv', name: 'TV', on: true });
const fan = buildDevice({ id: 'fan', name: 'Fan', on: false });
const saw = buildDevice({ name: 'Saw', on: true });

let store;

beforeEach(() => {
  store = launchHomeStore(
    [
      buildBreaker({ id: 'den', devices: [tv, fan] }),
      buildBreaker({ id: 'spare', slot: 3, isSpare: true }),
      buildFeeder('garage', { slot: 2 }),
    ],
    [
      buildPanel({ id: 'garage', breakers: [buildBreaker({ id: 'bench', devices: [saw] })] }),
      buildPanel({ id: 'cabin', breakers: [buildBreaker({ id: 'lights', devices: [buildDevice({ on: true })] })] }),
    ],
  );
});

function getBreaker({ panelId, breakerId }) {
  return store.getPanelsById()[panelId].breakers.find(({ id }) => id === breakerId);
}

function listDevices(...paths) {
  return paths.flatMap((path) => getBreaker(path).devices);
}

test('addDevice appends a device that is switched on', () => {
  store.actions.addDevice(DEN_PATH, SETTINGS);

  expect(listDevices(DEN_PATH)).toMatchObject([tv, fan, { ...SETTINGS, on: true }]);
});

test('addDevice clears isSpare', () => {
  store.actions.addDevice(SPARE_PATH, SETTINGS);

  expect(getBreaker(SPARE_PATH).isSpare).toBe(false);
});

test('updateDevice changes the settings and keeps the switch', () => {
  store.actions.updateDevice(FAN_PATH, SETTINGS);

  expect(listDevices(DEN_PATH)).toEqual([tv, { ...fan, ...SETTINGS, on: false }]);
});

test('toggleDevice switches only the given device', () => {
  store.actions.toggleDevice(TV_PATH);

  expect(listDevices(DEN_PATH)).toEqual([{ ...tv, on: false }, fan]);
});

describe('deleteDevice', () => {
  beforeEach(() => {
    store.actions.deleteDevice(TV_PATH);
  });

  test('removes the device', () => {
    expect(listDevices(DEN_PATH)).toEqual([fan]);
  });

  test('keeps its notice when it is called twice', () => {
    store.actions.deleteDevice(TV_PATH);

    expect(store.listMessages()).toEqual(['TV deleted']);
  });

  test('Undo restores the device at its index', () => {
    store.findNoticeAction('Undo').onPress();

    expect(listDevices(DEN_PATH)).toEqual([tv, fan]);
  });

  test('Undo keeps the edits made since', () => {
    store.actions.toggleDevice(FAN_PATH);

    store.findNoticeAction('Undo').onPress();

    expect(listDevices(DEN_PATH)).toEqual([tv, { ...fan, on: true }]);
  });
});

describe('moveDevice', () => {
  test('moves the device to the end of a circuit in another panel', () => {
    store.actions.moveDevice(TV_PATH, BENCH_PATH);

    expect([listDevices(DEN_PATH), listDevices(BENCH_PATH)]).toEqual([[fan], [saw, tv]]);
  });

  test('Undo returns the device to its index', () => {
    store.actions.moveDevice(TV_PATH, BENCH_PATH);

    store.findNoticeAction('Undo').onPress();

    expect([listDevices(DEN_PATH), listDevices(BENCH_PATH)]).toEqual([[tv, fan], [saw]]);
  });

  test('Undo makes a spare destination spare again', () => {
    store.actions.moveDevice(TV_PATH, SPARE_PATH);

    store.findNoticeAction('Undo').onPress();

    expect(getBreaker(SPARE_PATH).isSpare).toBe(true);
  });

  test('Undo does not make a destination spare that got another device since', () => {
    store.actions.moveDevice(TV_PATH, SPARE_PATH);
    store.actions.addDevice(SPARE_PATH, SETTINGS);

    store.findNoticeAction('Undo').onPress();

    expect(getBreaker(SPARE_PATH).isSpare).toBe(false);
  });

  test('keeps the device when the destination no longer exists', () => {
    store.actions.moveDevice(TV_PATH, { panelId: 'home', breakerId: 'deleted' });

    expect(listDevices(DEN_PATH)).toEqual([tv, fan]);
  });
});

describe('switchAllDevices', () => {
  test.each([true, false])('sets on to %j in the panel and its subpanels', (on) => {
    store.actions.switchAllDevices('home', on);

    expect(listDevices(DEN_PATH, BENCH_PATH)).toMatchObject([{ on }, { on }, { on }]);
  });

  test('leaves other homes unchanged', () => {
    store.actions.switchAllDevices('home', false);

    expect(listDevices(CABIN_PATH)).toMatchObject([{ on: true }]);
  });

  test.each([true, false])('Undo restores each switch after on was set to %j', (on) => {
    store.actions.switchAllDevices('home', on);

    store.findNoticeAction('Undo').onPress();

    expect(listDevices(DEN_PATH, BENCH_PATH)).toEqual([tv, fan, saw]);
  });
});
