import { formatPower, parseDeviceDraft } from '@/services/devices/deviceDraft';

function buildDraft(overrides = {}) {
  return { name: 'Kettle', power: '1500', powerUnit: 'watts', room: '', presetKey: null, ...overrides };
}

test('turns the typed values into device settings', () => {
  const draft = buildDraft({ name: ' Kettle ', power: ' 1,500 ', room: 'kitchen ', presetKey: 'kettle' });

  expect(parseDeviceDraft(draft, 120, ['Kitchen']).settings).toEqual({
    name: 'Kettle',
    watts: 1500,
    room: 'Kitchen',
    presetKey: 'kettle',
  });
});

test('converts amps at the voltage of the circuit', () => {
  expect(parseDeviceDraft(buildDraft({ power: '30', powerUnit: 'amps' }), 240, []).settings.watts).toBe(7200);
});

test.each([
  ['name', { name: ' ' }, 'Enter a name.'],
  ['name', { name: 'a'.repeat(41) }, 'Use 40 characters or fewer.'],
  ['watts', { power: '' }, 'Enter the watts.'],
  ['room', { room: 'a'.repeat(31) }, 'Use 30 characters or fewer.'],
])('gives an error for %s, and no settings, for %j', (field, overrides, error) => {
  expect(parseDeviceDraft(buildDraft(overrides), 120, [])).toMatchObject({ [field]: { error }, settings: null });
});

describe.each([120, 240])('at %d V', (voltage) => {
  test.each([5, 700, 1127, 19919])('switching the unit to amps keeps %d W', (watts) => {
    const draft = buildDraft({ power: formatPower(watts, 'amps', voltage), powerUnit: 'amps' });

    expect(parseDeviceDraft(draft, voltage, []).watts.value).toBe(watts);
  });
});
