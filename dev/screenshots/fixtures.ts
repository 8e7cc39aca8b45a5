import { createBreaker } from '@/services/panel/breakerEdits';
import { createDevice } from '@/services/panel/deviceEdits';
import { createPanel } from '@/services/panel/panelEdits';
import type { Breaker, Device, Panel } from '@/services/panel/panelSchema';
import { createSampleHome } from '@/services/panel/sampleHome';

// A fixture breaker's id is its slot and position, such as "9A", so that a scenario can link to it.

export function buildDevice(name: string, watts: number, fields: Partial<Device> = {}): Device {
  return { ...createDevice(crypto.randomUUID(), { name, watts, room: '', presetKey: null }), ...fields };
}

export function buildBreaker(slot: number, label: string, fields: Partial<Breaker> = {}): Breaker {
  return createBreaker({ poles: 1, rating: 20, ...fields, id: `${slot}${fields.slotPosition ?? ''}`, slot, label });
}

export function buildPanel(id: string, name: string, fields: Partial<Panel> = {}): Panel {
  return { ...createPanel(id, { name, slotCount: 24, mainRating: 200, hasMainBreaker: true }), ...fields };
}

const sampleHome = createSampleHome(() => crypto.randomUUID());

export const HOME: Panel = {
  ...sampleHome,
  id: 'home',
  name: 'Main house',
  breakers: sampleHome.breakers.map((breaker) => buildBreaker(breaker.slot, breaker.label, breaker)),
};

export const EMPTY_PANEL = buildPanel('empty', 'Lake cabin', {
  mainRating: 100,
  updatedAt: '2026-08-02T12:00:00.000Z',
});

export const HOME_WITH_FEEDER: Panel = {
  ...HOME,
  breakers: [...HOME.breakers, buildBreaker(19, 'Workshop', { poles: 2, rating: 60, subpanelId: 'workshop' })],
};

export const WORKSHOP = buildPanel('workshop', 'Workshop', {
  slotCount: 12,
  mainRating: 100,
  hasMainBreaker: false,
  breakers: [
    buildBreaker(1, 'Heater', {
      poles: 2,
      slotPosition: 'A',
      devices: [buildDevice('Baseboard heater', 4000, { presetKey: 'baseboardHeater', room: 'Workshop' })],
    }),
    buildBreaker(1, 'Bench outlets', {
      poles: 2,
      slotPosition: 'B',
      devices: [buildDevice('Table saw', 1800, { presetKey: 'tableSaw', room: 'Workshop' })],
    }),
    buildBreaker(2, '', { protectionType: 'dual', devices: [buildDevice('Radio', 20), buildDevice('Drill', 700)] }),
    buildBreaker(4, 'Lights', {
      slotPosition: 'A',
      rating: 15,
      switchOn: false,
      devices: [buildDevice('Lighting', 600, { presetKey: 'lighting', room: 'Workshop' })],
    }),
    buildBreaker(6, '', { isSpare: true }),
  ],
});

const LONGEST_NAME = 'Commercial workshop dehumidifier model W';
const LONGEST_LABEL = 'Workshop outlets, attic lights';
const largestDevices = Array.from({ length: 50 }, () => buildDevice(LONGEST_NAME, 20_000, { room: LONGEST_LABEL }));

/** The longest names and the largest figures. */
export const EXTREME_PANEL = buildPanel('extreme', 'Grandmother’s lakeside guest house, west', {
  slotCount: 84,
  mainRating: 400,
  breakers: [
    buildBreaker(1, LONGEST_LABEL, { rating: 10, devices: largestDevices }),
    buildBreaker(2, LONGEST_LABEL, {
      poles: 2,
      rating: 125,
      protectionType: 'gfci',
      devices: largestDevices.slice(0, 1),
    }),
    buildBreaker(3, LONGEST_LABEL, { slotPosition: 'A', protectionType: 'afci' }),
    buildBreaker(83, LONGEST_LABEL),
  ],
});

export const UNEVEN_PANEL = buildPanel('uneven', 'Studio', {
  slotCount: 6,
  mainRating: 60,
  breakers: [1, 2, 5, 6].map((slot) =>
    buildBreaker(slot, 'Outlets', { devices: [buildDevice('Space heater', 1650, { presetKey: 'spaceHeater' })] }),
  ),
});

/** With one more panel, these reach the panel limit. */
export const NINE_PANELS = Array.from({ length: 9 }, (_, index) => ({
  ...EMPTY_PANEL,
  id: `unit-${index}`,
  name: `Unit ${index + 1}`,
}));
