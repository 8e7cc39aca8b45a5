import { MAX_DEVICE_WATTS } from '../panel/limits';
import type { Voltage } from '../panel/panelSchema';
import { acceptValue, type FieldResult, parseDecimalNumber, parseWholeNumber } from '../text/fieldInput';

export const AMPS_PATTERN = /(a|amps?)$/i;
const MIN_DEVICE_AMPS = 0.01;

export function parseWatts(text: string): FieldResult<number> {
  return parseWholeNumber(text, { noun: 'watts', min: 1, max: MAX_DEVICE_WATTS, unitPattern: /(w|watts?)$/i });
}

/** The maximum is the whole number of amps that stays within `MAX_DEVICE_WATTS` at `voltage`. */
function parseAmps(text: string, voltage: Voltage): FieldResult<number> {
  const max = Math.floor(MAX_DEVICE_WATTS / voltage);
  return parseDecimalNumber(text, { noun: 'amps', min: MIN_DEVICE_AMPS, max, unitPattern: AMPS_PATTERN });
}

export function parseAmpsAsWatts(text: string, voltage: Voltage): FieldResult<number> {
  const amps = parseAmps(text, voltage);
  return amps.error === null ? acceptValue(Math.round(amps.value * voltage)) : amps;
}
