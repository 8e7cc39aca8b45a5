import type { ReactElement } from 'react';
import type { IndexedCircuit } from '@/services/devices/circuitIndex';
import { searchCircuits } from '@/services/devices/deviceSearch';
import type { BreakerPath, DevicePath } from '@/services/panel/records';
import { EmptyState } from '../common/EmptyState';
import { GroupedList, type RowGroup } from '../screen/GroupedList';
import { BreakerResultRow } from './BreakerResultRow';
import { HomeDeviceRow } from './HomeDeviceRow';

/** The least height that the header, summary, search field and tab bar take from the list. */
const RESERVED_HEIGHT = 260;

interface DeviceListProps {
  panelId: string;
  circuits: IndexedCircuit[];
  query: string;
}

function getPathKey(path: DevicePath | BreakerPath): string {
  return Object.values(path).join(':');
}

export function DeviceList({ panelId, circuits, query }: DeviceListProps): ReactElement {
  const isSearching = query.trim() !== '';
  const { roomGroups, breakerPaths } = searchCircuits(circuits, query);
  const groups: RowGroup<DevicePath | BreakerPath>[] = [
    ...roomGroups.map(({ room, devicePaths }) => ({
      key: `room:${room}`,
      title: room || 'No room',
      rows: devicePaths,
    })),
    { key: 'breakers', title: 'Breakers', rows: breakerPaths },
  ];
  return (
    <GroupedList
      // A new query starts at the top, and renders one screen of rows instead of the whole window.
      key={query}
      groups={groups}
      getRowKey={getPathKey}
      renderRow={(path) =>
        'deviceId' in path ? (
          <HomeDeviceRow {...path} currentPanelId={panelId} isSearchResult={isSearching} />
        ) : (
          <BreakerResultRow path={path} currentPanelId={panelId} />
        )
      }
      isKeyboardAware
      reservedHeight={RESERVED_HEIGHT}
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            illustration="magnify"
            title="No match"
            message="Try a device, a room, a breaker’s label or a slot number."
          />
        ) : (
          <EmptyState
            illustration="power-plug-outline"
            title="No devices yet"
            message="Go back to the panel, tap a breaker and add what it powers. Everything appears here, room by room."
          />
        )
      }
    />
  );
}
