import { formatLocation, formatSlots, getCircuitName } from '@/services/panel/breakerLabels';
import { buildPlacement } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice } from '@/test/support/factories';

function buildDevices(...names) {
  return names.map((name) => buildDevice({ name }));
}

test.each([
  ['7', buildPlacement(7)],
  ['3/5', buildPlacement(3, 2)],
  ['9A', buildPlacement(9, 1, 'A')],
  ['29B/31A', buildPlacement(29, 2, 'B')],
])('formats slots as "%s"', (expected, placement) => {
  expect(formatSlots(placement)).toBe(expected);
});

test.each([
  ['Left side, row 4', buildPlacement(7)],
  ['Right side, row 4', buildPlacement(8)],
  ['Right side, rows 2–3', buildPlacement(4, 2)],
])('formats a location as "%s"', (expected, placement) => {
  expect(formatLocation(placement)).toBe(expected);
});

test.each([
  ['a label', 'Kitchen', { label: 'Kitchen', devices: buildDevices('Toaster') }],
  ['devices and no label', 'TV, Lamp', { devices: buildDevices('TV', 'Lamp') }],
  ['more than three devices', 'TV, Lamp, Fan +2', { devices: buildDevices('TV', 'Lamp', 'Fan', 'Radio', 'Clock') }],
  ['a subpanel', 'Subpanel', { poles: 2, subpanelId: 'garage' }],
  ['the spare option', 'Spare', { isSpare: true }],
  ['nothing', 'No label', {}],
])('names a circuit with %s "%s"', (_, expected, fields) => {
  expect(getCircuitName(buildBreaker(fields))).toBe(expected);
});
