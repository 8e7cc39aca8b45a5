import type { DeviceSettings } from '../panel/deviceEdits';
import { MAX_NAME_LENGTH, MAX_ROOM_LENGTH } from '../panel/limits';
import type { Voltage } from '../panel/panelSchema';
import { type FieldResult, parseName, parseOptionalText } from '../text/fieldInput';
import { parseAmpsAsWatts, parseWatts } from './powerInput';
import { resolveRoom } from './rooms';

/** The values of the device form, as typed. */
export interface DeviceDraft {
  name: string;
  power: string;
  powerUnit: 'watts' | 'amps';
  room: string;
  presetKey: string | null;
}

interface ParsedDeviceDraft {
  name: FieldResult<string>;
  watts: FieldResult<number>;
  room: FieldResult<string>;
  /** Null unless every field is valid. */
  settings: DeviceSettings | null;
}

export function parseDeviceDraft(
  draft: DeviceDraft,
  voltage: Voltage,
  knownRooms: readonly string[],
): ParsedDeviceDraft {
  const name = parseName(draft.name, MAX_NAME_LENGTH);
  const watts = draft.powerUnit === 'watts' ? parseWatts(draft.power) : parseAmpsAsWatts(draft.power, voltage);
  const room = parseOptionalText(resolveRoom(draft.room, knownRooms), MAX_ROOM_LENGTH);
  if (name.error !== null || watts.error !== null || room.error !== null) return { name, watts, room, settings: null };
  return {
    name,
    watts,
    room,
    settings: { name: name.value, watts: watts.value, room: room.value, presetKey: draft.presetKey },
  };
}

/** Returns `watts` as the text of the power field. Three decimals of amps convert back to the same watts. */
export function formatPower(watts: number, unit: DeviceDraft['powerUnit'], voltage: Voltage): string {
  return String(unit === 'watts' ? watts : Number((watts / voltage).toFixed(3)));
}
