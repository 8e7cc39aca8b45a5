import { ADDITIONAL_PRESETS, COMMON_PRESETS, describeVoltageMismatch, findPreset } from '@/services/devices/presets';
import { deviceSchema } from '@/services/panel/panelSchema';
import { buildDevice } from '@/test/support/factories';

const ALL_PRESETS = [...COMMON_PRESETS, ...ADDITIONAL_PRESETS];

test('has the 20 common presets, under the keys that saved devices refer to', () => {
  expect(COMMON_PRESETS.map(({ key, name, watts, suggestedVoltage }) => [key, name, watts, suggestedVoltage])).toEqual([
    ['refrigerator', 'Refrigerator', 700, 120],
    ['freezer', 'Freezer', 500, 120],
    ['microwave', 'Microwave', 1200, 120],
    ['dishwasher', 'Dishwasher', 1800, 120],
    ['electricRange', 'Electric range', 5000, 240],
    ['oven', 'Oven', 3500, 240],
    ['dryer', 'Dryer', 5000, 240],
    ['washer', 'Washer', 1200, 120],
    ['waterHeater', 'Water heater', 4500, 240],
    ['hvac', 'HVAC', 3500, 240],
    ['evCharger', 'EV charger', 7200, 240],
    ['spaceHeater', 'Space heater', 1500, 120],
    ['windowAc', 'Window AC', 1000, 120],
    ['hairDryer', 'Hair dryer', 1500, 120],
    ['toaster', 'Toaster', 1100, 120],
    ['coffeeMaker', 'Coffee maker', 1000, 120],
    ['tv', 'TV', 150, 120],
    ['computer', 'Computer', 300, 120],
    ['lighting', 'Lighting', 600, 120],
    ['garbageDisposal', 'Garbage disposal', 600, 120],
  ]);
});

test('offers more devices beyond the common presets', () => {
  expect(ADDITIONAL_PRESETS.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Air fryer', 'Electric kettle', 'Sump pump', 'Heat pump', 'Hot tub', 'Gas furnace']),
  );
});

test.each(['key', 'name'])('no two presets share a %s', (field) => {
  expect(new Set(ALL_PRESETS.map((preset) => preset[field])).size).toBe(ALL_PRESETS.length);
});

test('every preset makes a valid device', () => {
  const invalidPresets = ALL_PRESETS.filter(
    ({ name, watts }) => !deviceSchema.safeParse(buildDevice({ name, watts })).success,
  );

  expect(invalidPresets).toEqual([]);
});

test.each([null, 'addedInLaterVersion', 'constructor'])('finds no preset for the key %j', (presetKey) => {
  expect(findPreset(presetKey)).toBeUndefined();
});

test.each([
  ['dryer', 120, 'normally a 240 V appliance'],
  ['toaster', 240, 'normally a 120 V appliance'],
  ['dryer', 240, undefined],
  ['toaster', 120, undefined],
  [null, 240, undefined],
])('the voltage hint for preset %j at %d V is %j', (presetKey, voltage, expected) => {
  expect(describeVoltageMismatch(presetKey, voltage)).toBe(expected);
});
