import { screen } from '@testing-library/react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { layOutList } from '../support/listLayout';
import { listControlNames, renderPanel } from '../support/panelScreens';
import { sampleGlowOpacity } from '../support/redGlow';
import { advanceTime, tapControl } from '../support/renderApp';
import { recordRenders } from '../support/renderRecorder';

/** Builds 40 breakers. The third device in slot 1 has the id and the name "Lamp 1.3". */
function buildFullPanel(getDeviceCount, getDeviceFields = () => ({})) {
  const breakers = Array.from({ length: 40 }, (_, breakerIndex) => {
    const slot = breakerIndex + 1;
    const devices = Array.from({ length: getDeviceCount(slot) }, (_, index) => {
      const name = `Lamp ${slot}.${index + 1}`;
      // 50 of these are 71% of the breaker, so switching one off changes the status.
      return buildDevice({ id: name, name, watts: 34, ...getDeviceFields(slot, index) });
    });
    return buildBreaker({ id: `slot-${slot}`, slot, devices });
  });
  return { slotCount: 40, breakers };
}

/** Returns the value of `propName` for each render of `componentName`. */
function listRenderedIds(renders, componentName, propName) {
  return renders.filter((render) => render.componentName === componentName).map(({ props }) => props[propName]);
}

test('with 40 breakers and 50 devices on a circuit, a toggle renders its row, its tile and the totals once', async () => {
  await renderPanel({ id: 'home', ...buildFullPanel((slot) => (slot === 1 ? 50 : 1)) });
  await tapControl(/^Slot 1,/);
  await layOutList({ viewportHeight: 4000 });
  expect(listControlNames('switch', /^Lamp/)).toHaveLength(50);

  const renders = await recordRenders(() => tapControl('Lamp 1.3', 'switch'));

  expect(listRenderedIds(renders, 'DeviceRowContent', 'deviceId')).toEqual(['Lamp 1.3']);
  expect(listRenderedIds(renders, 'BreakerTile', 'breakerId')).toEqual(['slot-1']);
  expect(listRenderedIds(renders, 'SummaryStrip', 'panelId')).toEqual(['home']);
});

describe('with 2,000 devices', () => {
  beforeEach(async () => {
    // Each room has two devices of every circuit, so that the first rows belong to several circuits.
    await renderPanel(
      buildFullPanel(
        () => 50,
        (_slot, index) => ({ room: `Room ${Math.floor(index / 2)}` }),
      ),
    );
    await tapControl('Devices');
    await layOutList({ viewportHeight: 600 });
  });

  test('the Devices list mounts only the rows near the viewport', () => {
    const deviceNames = listControlNames('switch');

    expect(deviceNames.slice(0, 3)).toEqual(['Lamp 1.1', 'Lamp 1.2', 'Lamp 2.1']);
    expect(deviceNames.length).toBeLessThan(60);
  });

  test('a toggle renders only the rows of its circuit', async () => {
    const renders = await recordRenders(() => tapControl('Lamp 2.1', 'switch'));

    expect(listRenderedIds(renders, 'HomeDeviceRow', 'deviceId')).toEqual(['Lamp 2.1', 'Lamp 2.2']);
    expect(screen.getByLabelText('On now: 67,966 W')).toBeOnTheScreen();
  });
});

test('nothing renders while a red breaker pulses', async () => {
  await renderPanel({ breakers: [buildBreaker({ devices: [buildDevice({ watts: 2280 })] })] });
  await advanceTime(1000);

  const renders = await recordRenders(async () => {
    expect(await sampleGlowOpacity()).toEqual([1, 0.3, 1, 0.3, 1]);
  });

  expect(renders.map(({ componentName }) => componentName)).toEqual([]);
});
