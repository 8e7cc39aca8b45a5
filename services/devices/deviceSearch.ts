import { memoizeByReference } from '../memoizeByReference';
import { formatSlots } from '../panel/breakerLabels';
import { listSlots } from '../panel/placement';
import type { BreakerPath, DevicePath } from '../panel/records';
import { foldText } from '../text/userText';
import type { IndexedBreaker, IndexedCircuit, IndexedDevice } from './circuitIndex';
import { containsTerm, createSearchText } from './searchText';

// "slot 7", "breaker 7" and "#7" all mean 7.
const SLOT_PREFIX_PATTERN = /(?:\b(?:slots?|breaker) ?#?|#)(?=\d)/g;

interface RoomGroup {
  /** Empty for the devices that have no room. */
  room: string;
  devicePaths: DevicePath[];
}

interface SearchResult {
  /** In order of first appearance, with the devices that have no room last. */
  roomGroups: RoomGroup[];
  /** The breakers whose own label or slot matches, and that have no devices to stand for them. */
  breakerPaths: BreakerPath[];
}

const getDeviceText = memoizeByReference((device: IndexedDevice) =>
  createSearchText(`${device.name} ${device.room}`, device.presetKey),
);

const getBreakerKeys = memoizeByReference((breaker: IndexedBreaker) => {
  const slots = formatSlots(breaker).toLowerCase();
  return { label: foldText(breaker.label), slotNames: [slots, ...slots.split('/'), ...listSlots(breaker).map(String)] };
});

export function splitSearchTerms(query: string): string[] {
  return foldText(query)
    .replace(SLOT_PREFIX_PATTERN, '')
    .split(' ')
    .filter((term) => term !== '');
}

/** A slot number must match whole, so that "1" does not find slot 12. */
function matchesBreaker(breaker: IndexedBreaker, term: string): boolean {
  const { label, slotNames } = getBreakerKeys(breaker);
  return containsTerm(label, term) || slotNames.includes(term);
}

/** Merges the groups whose rooms differ only in case, accents or white space. */
function mergeRoomGroups(pathsByRoom: Map<string, DevicePath[]>): RoomGroup[] {
  const groupsByKey = new Map<string, RoomGroup>();
  for (const [room, devicePaths] of pathsByRoom) {
    const key = foldText(room);
    const group = groupsByKey.get(key) ?? { room, devicePaths: [] };
    groupsByKey.set(key, { ...group, devicePaths: [...group.devicePaths, ...devicePaths] });
  }
  return [...groupsByKey.values()].sort((first, second) => Number(first.room === '') - Number(second.room === ''));
}

/** Every term must match a device's name or room, or its breaker's label or slot. An empty query finds every device. */
export function searchCircuits(circuits: readonly IndexedCircuit[], query: string): SearchResult {
  const terms = splitSearchTerms(query);
  const pathsByRoom = new Map<string, DevicePath[]>();
  const breakerPaths: BreakerPath[] = [];
  for (const { panelId, breaker } of circuits) {
    const deviceTerms = terms.filter((term) => !matchesBreaker(breaker, term));
    const devices = breaker.devices.filter((device) =>
      deviceTerms.every((term) => containsTerm(getDeviceText(device), term)),
    );
    for (const device of devices) {
      const paths = pathsByRoom.get(device.room) ?? [];
      paths.push({ panelId, breakerId: breaker.id, deviceId: device.id });
      pathsByRoom.set(device.room, paths);
    }
    const isBreakerMatch = terms.length > 0 && deviceTerms.length === 0;
    if (isBreakerMatch && devices.length === 0) breakerPaths.push({ panelId, breakerId: breaker.id });
  }
  return { roomGroups: mergeRoomGroups(pathsByRoom), breakerPaths };
}
