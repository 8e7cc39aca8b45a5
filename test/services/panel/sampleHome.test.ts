import { listDeviceDestinations } from '@/services/devices/deviceDestinations';
import { findVoltageMismatch } from '@/services/devices/presets';
import { getCircuitAdvice } from '@/services/load/circuitAdvice';
import { calculateCircuitLoad } from '@/services/load/circuitLoad';
import { listCircuitsWithStatus } from '@/services/load/circuitSummary';
import { calculatePanelLoad } from '@/services/load/panelLoad';
import { moveDevice } from '@/services/panel/deviceEdits';
import { parsePanel, serializePanel } from '@/services/panel/panelFile';
import { getBreakerPath } from '@/services/panel/records';
import { createSampleHome } from '@/services/panel/sampleHome';
import { buildPanelsById, createTestId } from '@/test/support/factories';

const home = createSampleHome(createTestId);
const panelsById = buildPanelsById(home);

test('can be saved and read back', () => {
  expect(parsePanel(serializePanel(home))).toEqual(home);
});

test('has green, yellow and red circuits', () => {
  const statuses = home.breakers.map((breaker) => calculateCircuitLoad(breaker, panelsById).status);

  expect(new Set(statuses)).toEqual(new Set(['green', 'yellow', 'red']));
});

test('has every device on a circuit of its usual voltage', () => {
  const mismatchedDevices = home.breakers.flatMap(({ devices, voltage }) =>
    devices.filter(({ presetKey }) => findVoltageMismatch(presetKey, voltage)),
  );

  expect(mismatchedDevices).toEqual([]);
});

test('has no red circuit after the advised device moves to the first destination', () => {
  const [circuit] = listCircuitsWithStatus(home, panelsById, 'red');
  const source = {
    ...getBreakerPath(circuit),
    deviceId: getCircuitAdvice(circuit.breaker, panelsById).movableDeviceId,
  };
  const [destination] = listDeviceDestinations(panelsById, source);

  const result = moveDevice(panelsById, source, destination.path);

  expect(calculatePanelLoad(result[home.id], result).redCircuitCount).toBe(0);
});
