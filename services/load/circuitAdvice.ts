import { isContinuousLoad } from '../devices/continuousLoad';
import { findPreset, findVoltageMismatch } from '../devices/presets';
import { isOutletCircuit } from '../panel/breakerEdits';
import type { Breaker, Device, PanelsById } from '../panel/panelSchema';
import { findSubpanel } from '../panel/subpanels';
import { formatList, formatWatts } from '../text/formatting';
import { calculateCircuitLoad, type CircuitLoad } from './circuitLoad';
import { formatLoadPct, getLoadStatus, RED_THRESHOLD_PCT, YELLOW_THRESHOLD_PCT } from './loadStatus';

const CONTINUOUS_LIMIT_PCT = 80;
const MAX_NAME_LIST_LENGTH = 50;

/** Switching one of these off can spoil food, flood a basement or freeze pipes. */
const ESSENTIAL_PRESET_KEYS: (string | null)[] = ['refrigerator', 'freezer', 'sumpPump', 'gasFurnace'];

interface CircuitAdvice {
  sentence: string;
  /** The device that `sentence` suggests plugging in elsewhere. */
  movableDeviceId?: string;
}

function getCapacityWatts(breaker: Breaker): number {
  return breaker.rating * breaker.voltage;
}

function sumWatts(devices: readonly Device[]): number {
  return devices.reduce((sum, device) => sum + device.watts, 0);
}

/** Returns the fewest of `descendingDevices` that add up to `excessWatts`, ending with the smallest that suffices. */
function selectDevicesToSwitchOff(descendingDevices: readonly Device[], excessWatts: number): Device[] {
  let remainingWatts = excessWatts;
  for (const [index, device] of descendingDevices.entries()) {
    if (device.watts >= remainingWatts) {
      const smallestDevice = descendingDevices.findLast(({ watts }) => watts >= remainingWatts) ?? device;
      return [...descendingDevices.slice(0, index), smallestDevice];
    }
    remainingWatts -= device.watts;
  }
  return [...descendingDevices];
}

function formatDeviceNames(devices: readonly Device[]): string {
  const names = formatList(devices.map((device) => device.name));
  return names.length <= MAX_NAME_LIST_LENGTH || devices.length === 1
    ? `the ${names}`
    : `${devices.length} devices, starting with the ${devices[0]?.name},`;
}

function adviseRedCircuit(breaker: Breaker, load: CircuitLoad): CircuitAdvice {
  const capacityWatts = getCapacityWatts(breaker);
  const devices = breaker.devices.filter((device) => device.on).sort((first, second) => second.watts - first.watts);
  const oversizedDevice = devices.find((device) => getLoadStatus(device.watts, capacityWatts) === 'red');
  if (oversizedDevice) {
    return {
      sentence: `The ${oversizedDevice.name} alone is too much: check the watts on its label, and ask an electrician about a circuit for it.`,
    };
  }

  const excessWatts = load.circuitWatts - (capacityWatts * RED_THRESHOLD_PCT) / 100;
  const optionalDevices = devices.filter((device) => !ESSENTIAL_PRESET_KEYS.includes(device.presetKey));
  const candidates = sumWatts(optionalDevices) >= excessWatts ? optionalDevices : devices;
  const selectedDevices = selectDevicesToSwitchOff(candidates, excessWatts);
  const resultPct = formatLoadPct(((load.circuitWatts - sumWatts(selectedDevices)) * 100) / capacityWatts);
  const instruction = `Switch off ${formatDeviceNames(selectedDevices)} to bring this circuit down to ${resultPct}`;
  const onlyDevice = selectedDevices.length === 1 ? selectedDevices[0] : undefined;
  if (onlyDevice && findPreset(onlyDevice.presetKey)?.isPortable && isOutletCircuit(breaker)) {
    return { sentence: `${instruction}, or plug it in somewhere else.`, movableDeviceId: onlyDevice.id };
  }
  return { sentence: `${instruction}.` };
}

function describeFeeder(breaker: Breaker, load: CircuitLoad, panelsById: PanelsById): string {
  if (!findSubpanel(breaker, panelsById) || load.status === 'unknown') {
    return 'A subpanel on this breaker could not be read, so its real load is unknown.';
  }
  if (load.status === 'red') return 'Switch off devices in the subpanel to bring this breaker’s load down.';
  return 'This breaker carries the whole subpanel, measured on the busier of its two supply wires.';
}

function exceedsContinuousLimit(breaker: Breaker): boolean {
  const continuousDevices = breaker.devices.filter((device) => device.on && isContinuousLoad(device));
  return sumWatts(continuousDevices) * 100 > getCapacityWatts(breaker) * CONTINUOUS_LIMIT_PCT;
}

/** A 240 V circuit serves its own appliance, so its spare watts are not advertised. */
function describeApplianceCircuit(breaker: Breaker, load: CircuitLoad): string {
  if (breaker.devices.length === 0) return 'Add the appliance that this breaker feeds to see its load.';
  if (breaker.devices.some((device) => findVoltageMismatch(device.presetKey, breaker.voltage))) {
    return 'A 120 V device shows half its real load on a 240 V circuit, so check this breaker’s type.';
  }
  return load.status === 'yellow'
    ? 'This load is common for an appliance on its own circuit, but add nothing else to it.'
    : 'This 240 V circuit is for its own appliance, and the load is within its rating.';
}

function describeSpareWatts(breaker: Breaker, load: CircuitLoad): string {
  const capacityWatts = getCapacityWatts(breaker);
  if (load.status === 'yellow') {
    const spareWatts = (capacityWatts * RED_THRESHOLD_PCT) / 100 - load.circuitWatts;
    if (spareWatts === 0) return 'Anything more turns this circuit red.';
    return `This circuit can take ${formatWatts(spareWatts)} more before it turns red.`;
  }
  // Exactly 70% is already yellow.
  const spareWatts = (capacityWatts * YELLOW_THRESHOLD_PCT) / 100 - 1 - load.circuitWatts;
  if (spareWatts === 0) return 'Anything more turns this circuit yellow.';
  return `This circuit can take ${formatWatts(spareWatts)} more and stay green.`;
}

/** Returns the one sentence that says what the load means, or what to do about it. */
export function getCircuitAdvice(breaker: Breaker, panelsById: PanelsById): CircuitAdvice {
  if (!breaker.switchOn)
    return { sentence: 'This breaker is off in the app, so nothing on it counts toward the load.' };
  if (breaker.isSpare) return { sentence: 'This breaker is a spare, so nothing is wired to it.' };
  const load = calculateCircuitLoad(breaker, panelsById);
  if (breaker.subpanelId !== null) return { sentence: describeFeeder(breaker, load, panelsById) };
  if (load.status === 'red') return adviseRedCircuit(breaker, load);
  if (exceedsContinuousLimit(breaker)) {
    return {
      sentence: `A load that runs for hours should stay within ${CONTINUOUS_LIMIT_PCT}%: check the watts on its label, and ask an electrician.`,
    };
  }
  return {
    sentence: breaker.poles === 2 ? describeApplianceCircuit(breaker, load) : describeSpareWatts(breaker, load),
  };
}
