import type { Frame } from '../../panel/gridGeometry';
import type { DirectoryDevice, DirectoryRoom } from '../directory';

export const LINE_HEIGHT = 18;
const SUBPANEL_NOTE_HEIGHT = 9;
const ROOM_GAP = 14;
const MIN_DEVICES_BELOW_HEADING = 4;

/** A room's heading, or one of its devices. */
export type RoomRow = Frame & ({ heading: string } | { device: DirectoryDevice });

function getDeviceHeight({ subpanelName }: DirectoryDevice): number {
  return subpanelName === null ? LINE_HEIGHT : LINE_HEIGHT + SUBPANEL_NOTE_HEIGHT;
}

/** Returns the height of a heading and of the devices that must stay in its column. */
function getMinRoomHeight(devices: readonly DirectoryDevice[]): number {
  return devices
    .slice(0, MIN_DEVICES_BELOW_HEADING)
    .reduce((sum, device) => sum + getDeviceHeight(device), LINE_HEIGHT);
}

/** Fills columns of `maxHeight`. Every column starts with a heading, and none ends with one. */
export function splitIntoColumns(rooms: readonly DirectoryRoom[], maxHeight: number): RoomRow[][] {
  const fullColumns: RoomRow[][] = [];
  let column: RoomRow[] = [];
  let top = 0;
  for (const { name, devices } of rooms) {
    for (const [index, device] of devices.entries()) {
      const isFirstDevice = index === 0;
      const height = getDeviceHeight(device);
      if (top + (isFirstDevice ? getMinRoomHeight(devices) : height) > maxHeight) {
        fullColumns.push(column);
        column = [];
        top = 0;
      }
      if (isFirstDevice || column.length === 0) {
        column.push({ top, height: LINE_HEIGHT, heading: isFirstDevice ? name : `${name} (continued)` });
        top += LINE_HEIGHT;
      }
      column.push({ top, height, device });
      top += height;
    }
    top += ROOM_GAP;
  }
  return column.length === 0 ? fullColumns : [...fullColumns, column];
}
