import { getCircuitAdvice } from '@/services/load/circuitAdvice';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice } from '@/test/support/factories';

function buildDevices(wattsByName) {
  return Object.entries(wattsByName).map(([name, watts]) => buildDevice({ name, watts }));
}

function getSentence(breakerFields) {
  return getCircuitAdvice(buildBreaker(breakerFields), {}).sentence;
}

test.each([
  [1200, 'This circuit can take 479 W more and stay green.'],
  [1679, 'Anything more turns this circuit yellow.'],
  [1680, 'This circuit can take 480 W more before it turns red.'],
  [2160, 'Anything more turns this circuit red.'],
])('at %d W on a 20 A, 120 V circuit: "%s"', (watts, sentence) => {
  expect(getCircuitAdvice(buildLoadedBreaker(watts), {})).toEqual({ sentence });
});

describe('a red circuit', () => {
  test('names the smallest device that clears red, and the resulting percentage', () => {
    const devices = buildDevices({ Heater: 1500, Mixer: 600, Fan: 300, Lamp: 60 });

    expect(getSentence({ devices })).toBe('Switch off the Fan to bring this circuit down to 90%.');
  });

  test('names the fewest devices when one is not enough', () => {
    const devices = buildDevices({ Heater: 1500, Kettle: 1400, Mixer: 600, Fan: 300, Lamp: 60 });

    expect(getSentence({ devices })).toBe('Switch off the Heater and Fan to bring this circuit down to 86%.');
  });

  test('counts the devices when their names are too long to list', () => {
    const devices = buildDevices({
      'Heater under the workbench': 1500,
      'Heater beside the back door': 1300,
      Kettle: 1400,
    });

    expect(getSentence({ devices })).toBe(
      'Switch off 2 devices, starting with the Heater under the workbench, to bring this circuit down to 58%.',
    );
  });

  test('ignores devices that are already off', () => {
    const devices = [...buildDevices({ Heater: 1500, Mixer: 900 }), buildDevice({ watts: 300, on: false })];

    expect(getSentence({ devices })).toBe('Switch off the Mixer to bring this circuit down to 63%.');
  });

  test('refers a device that is red on its own to its label and to an electrician', () => {
    expect(getSentence({ devices: buildDevices({ Lamp: 60, Welder: 2200 }) })).toBe(
      'The Welder alone is too much: check the watts on its label, and ask an electrician about a circuit for it.',
    );
  });

  test.each([15, 20])('of %d A suggests another outlet for a portable device', (rating) => {
    const devices = [buildDevice({ watts: 1200 }), buildDevice({ id: 'toaster', watts: 1100, presetKey: 'toaster' })];

    expect(getCircuitAdvice(buildBreaker({ rating, devices }), {})).toEqual({
      sentence: expect.stringContaining('or plug it in somewhere else.'),
      movableDeviceId: 'toaster',
    });
  });

  test.each([
    ['a fixed appliance', 'dishwasher', { rating: 20 }],
    ['a custom device', null, { rating: 20 }],
    ['a 30 A circuit', 'toaster', { rating: 30 }],
    ['a 240 V circuit', 'toaster', { rating: 15, poles: 2 }],
  ])('suggests no other outlet for %s', (_, presetKey, breakerFields) => {
    const devices = [buildDevice({ watts: 2000 }), buildDevice({ name: 'Unit', watts: 1500, presetKey })];

    expect(getCircuitAdvice(buildBreaker({ ...breakerFields, devices }), {})).toEqual({
      sentence: expect.stringMatching(/^Switch off the Unit to bring this circuit down to \d+%\.$/),
    });
  });
});

describe('a 240 V circuit', () => {
  function get40AmpSentence(deviceFields) {
    return getSentence({ poles: 2, rating: 40, devices: [buildDevice(deviceFields)] });
  }

  test.each([3000, 7200])('advertises no spare watts at %d W', (watts) => {
    expect(get40AmpSentence({ watts })).not.toMatch(/\d W/);
  });

  test.each([
    { presetKey: 'evCharger' },
    { presetKey: 'waterHeater' },
    { presetKey: 'baseboardHeater' },
    { loadCategory: 'evse' },
  ])('warns when the continuous load %j passes 80 percent', (deviceFields) => {
    expect(get40AmpSentence({ ...deviceFields, watts: 7681 })).toContain('should stay within 80%');
  });

  test.each([
    ['a continuous load of exactly 80%', { presetKey: 'evCharger', watts: 7680 }],
    ['a continuous load that is off', { presetKey: 'evCharger', watts: 7681, on: false }],
    ['a load that is not continuous', { presetKey: 'dryer', watts: 7681 }],
  ])('does not warn about %s', (_, deviceFields) => {
    expect(get40AmpSentence(deviceFields)).not.toContain('80%');
  });
});

test.each([
  ['a switched-off breaker', 'is off in the app', buildLoadedBreaker(3000, { switchOn: false })],
  ['a spare', 'is a spare', buildBreaker({ isSpare: true })],
  ['an empty 240 V circuit', 'Add the appliance', buildBreaker({ poles: 2 })],
  ['a green feeder', 'carries the whole subpanel', buildFeeder('garage', { rating: 60 })],
  ['a red feeder', 'Switch off devices in the subpanel', buildFeeder('garage', { rating: 30 })],
  ['the feeder of an unreadable subpanel', 'could not be read', buildFeeder('unreadable')],
])('the advice for %s says "%s"', (_, expected, breaker) => {
  const panelsById = buildPanelsWithBreakers({ garage: [buildLoadedBreaker(3600)] });

  expect(getCircuitAdvice(breaker, panelsById).sentence).toContain(expected);
});

test('names a larger device instead of a refrigerator', () => {
  const devices = [
    buildDevice({ name: 'Refrigerator', presetKey: 'refrigerator', watts: 700 }),
    buildDevice({ name: 'Grill', watts: 1200 }),
  ];

  expect(getCircuitAdvice(buildBreaker({ rating: 15, devices }), {}).sentence).toMatch(/^Switch off the Grill/);
});

test('warns about a continuous 120 V load above 80%', () => {
  const devices = [buildDevice({ presetKey: 'bathFanHeater', watts: 1545 })];

  expect(getCircuitAdvice(buildBreaker({ rating: 15, devices }), {}).sentence).toMatch(/within 80%/);
});

test('says that a 240 V circuit halves the load of a 120 V device', () => {
  const devices = [buildDevice({ presetKey: 'toaster' })];

  expect(getCircuitAdvice(buildBreaker({ poles: 2, devices }), {}).sentence).toMatch(/half its real load/);
});
