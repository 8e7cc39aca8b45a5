import type { Breaker, Panel, PanelsById } from '../panel/panelSchema';
import { findTopLevelPanel, listTreeCircuits } from '../panel/subpanels';
import { foldText, normalizeText } from '../text/userText';

const COMMON_ROOMS = [
  'Kitchen',
  'Living room',
  'Dining room',
  'Bedroom',
  'Bathroom',
  'Office',
  'Laundry',
  'Garage',
  'Basement',
  'Outdoors',
];

export function isSameRoom(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}

/** Returns the common rooms, then the other rooms used anywhere in the home that `panel` belongs to. */
export function listRoomChoices(panel: Panel, panelsById: PanelsById): string[] {
  const circuits = listTreeCircuits(findTopLevelPanel(panel, panelsById), panelsById);
  const usedRooms = new Set(circuits.flatMap(({ breaker }) => breaker.devices.map((device) => device.room)));
  const roomsByKey = new Map<string, string>();
  for (const room of [...COMMON_ROOMS, ...usedRooms]) {
    const key = foldText(room);
    if (key !== '' && !roomsByKey.has(key)) roomsByKey.set(key, room);
  }
  return [...roomsByKey.values()];
}

/** Returns the spelling in `knownRooms` of the room that the user typed, so that "kitchen " becomes "Kitchen". */
export function resolveRoom(text: string, knownRooms: readonly string[]): string {
  return knownRooms.find((room) => isSameRoom(room, text)) ?? normalizeText(text);
}

export function getLastUsedRoom(breaker: Breaker): string {
  return breaker.devices.findLast((device) => device.room !== '')?.room ?? '';
}
