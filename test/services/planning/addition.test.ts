import { parseNumberField } from '@/services/planning/additionFields';
import { listCircuitRequirements } from '@/services/planning/planRequirements';
import { buildAddition, buildDraft } from '../../support/planningFactories';

function listRequirementTitles(addition) {
  return addition.circuits.flatMap(listCircuitRequirements).map((requirement) => requirement.title);
}

test.each([
  ['evCharger', 60],
  ['airConditioner', 30],
  ['range', 40],
  ['dryer', 30],
  ['waterHeater', 30],
  ['hotTub', 50],
])('plans a typical %s with a %i A breaker', (kind, expectedAmps) => {
  expect(buildAddition(kind).circuits[0].sizing.breakerAmps).toBe(expectedAmps);
});

test('gives the blower and the backup heat of a heat pump their own breakers', () => {
  const { circuits } = buildAddition('heatPump', { hasBackupHeat: true });

  expect(circuits.map(({ name, sizing }) => `${name} ${sizing.breakerAmps}`)).toEqual([
    'Heat pump 40',
    'Indoor blower 15',
    'Backup heat 60',
  ]);
});

test('sizes a range below 8,750 VA as an ordinary appliance', () => {
  expect(buildAddition('range', { watts: '6000' }).circuits[0].sizing.breakerAmps).toBe(30);
});

test('shows both wire sizes for indoor equipment', () => {
  expect(listRequirementTitles(buildAddition('evCharger'))).toContain(
    'At least 4 AWG copper as indoor cable, or 6 AWG in conduit',
  );
});

test('requires conduit, a GFCI and a disconnect for a hot tub', () => {
  expect(listRequirementTitles(buildAddition('hotTub'))).toEqual([
    '50 A double-pole breaker',
    'At least 8 AWG copper, in conduit',
    'GFCI protection',
    'A disconnect',
  ]);
});

test('requires a GFCI for a plug-in charger', () => {
  expect(listRequirementTitles(buildAddition('evCharger', { amps: '32', isPlugIn: true }))).toContain(
    'GFCI protection',
  );
});

test('ignores an invalid value in a field that is switched off', () => {
  expect(buildAddition('heatPump', { hasBlower: false, blowerWatts: 'none' }).circuits).toHaveLength(1);
});

describe.each([
  ['heatPump', { mca: '30', mocp: '25' }, 'mocp', /below the minimum circuit amps/],
  ['heatPump', { mca: '26', mocp: '28' }, 'mocp', /No standard breaker/],
  ['hotTub', { watts: '20001' }, 'watts', /1 to 20,000/],
  ['evCharger', { amps: '48', isPlugIn: true }, 'amps', /limited to 40 A/],
  ['custom', { name: 'Kiln', watts: '20000', voltage: 120 }, 'watts', /No 120 V breaker/],
])('a %s with %j', (kind, values, fieldName, expectedError) => {
  test('has a message for the field', () => {
    expect(parseNumberField(buildDraft(kind, values), fieldName).error).toMatch(expectedError);
  });

  test('is not an addition', () => {
    expect(buildAddition(kind, values)).toBeNull();
  });
});
