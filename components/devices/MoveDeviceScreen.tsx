import type { ReactElement } from 'react';
import { useActions, useAppSelector } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { listDeviceDestinations } from '@/services/devices/deviceDestinations';
import type { Device } from '@/services/panel/panelSchema';
import type { BreakerPath, DevicePath } from '@/services/panel/records';
import { formatWatts } from '@/services/text/formatting';
import { CircuitRow, getCircuitRowKey } from '../circuit/CircuitRow';
import { Callout } from '../common/Callout';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../screen/GroupedList';
import { ModalScreen } from '../screen/ModalScreen';
import { getDeviceIcon } from './deviceIcons';

interface MoveDeviceScreenProps {
  path: DevicePath;
  device: Device;
  /** Lists only the circuits that a portable device can be plugged into. */
  isOutletsOnly: boolean;
}

export function MoveDeviceScreen({ path, device, isOutletsOnly }: MoveDeviceScreenProps): ReactElement {
  const destinations = useAppSelector(({ panelsById }) =>
    listDeviceDestinations(panelsById, path).filter(({ hasOutlets }) => hasOutlets || !isOutletsOnly),
  );
  const { moveDevice } = useActions();
  const { goBack } = useScreenNavigation();
  const sameRoomRows = destinations.filter(({ isSameRoom }) => isSameRoom);
  const otherRows = destinations.filter(({ isSameRoom }) => !isSameRoom);

  function selectDestination(destination: BreakerPath): void {
    if (moveDevice(path, destination)) goBack();
  }

  return (
    <ModalScreen title="Move device">
      <GroupedList
        groups={[
          { key: 'sameRoom', title: `Same room · ${device.room}`, rows: sameRoomRows },
          { key: 'other', title: sameRoomRows.length > 0 ? 'Other circuits' : 'Circuits', rows: otherRows },
        ]}
        getRowKey={getCircuitRowKey}
        renderRow={(circuit) => <CircuitRow circuit={circuit} onPress={() => selectDestination(circuit.path)} />}
        ListHeaderComponent={
          destinations.length > 0 ? (
            <Callout
              icon={getDeviceIcon(device.presetKey)}
              title={`${device.name} · ${formatWatts(device.watts)}`}
              message="Each circuit shows the load it would have with this device switched on."
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="swap-horizontal"
            title="Nowhere to move it"
            message="No other circuit of the same voltage can take it. Add more of your breakers, or ask an electrician about a new circuit."
          />
        }
      />
    </ModalScreen>
  );
}
