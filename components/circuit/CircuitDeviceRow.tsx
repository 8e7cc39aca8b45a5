import { memo, type ReactElement } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useCircuit';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { describeVoltageMismatch } from '@/services/devices/presets';
import type { Voltage } from '@/services/panel/panelSchema';
import type { DevicePath } from '@/services/panel/records';
import { formatAmps, formatWatts } from '@/services/text/formatting';
import { IconLabel } from '../common/IconLabel';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';
import { getDeviceIcon } from '../devices/deviceIcons';
import { getEditDeviceHref } from '../screen/routes';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface DeviceRowContentProps extends DevicePath {
  voltage: Voltage;
  isSwiping: boolean;
}

/** Subscribes to its own device, so that a toggle re-renders neither another row nor the swipe gesture. */
function DeviceRowContent({ voltage, isSwiping, ...path }: DeviceRowContentProps): ReactElement | null {
  const device = useDevice(path);
  const { toggleDevice, deleteDevice } = useActions();
  const { openRoute } = useScreenNavigation();
  if (!device) return null;

  function openEditor(): void {
    if (!isSwiping) openRoute(getEditDeviceHref(path));
  }

  function switchDevice(): void {
    if (!isSwiping) toggleDevice(path);
  }

  const figures = `${formatWatts(device.watts)} · ${formatAmps(device.watts / voltage)}`;
  const voltageHint = describeVoltageMismatch(device.presetKey, voltage);
  return (
    <ListRow
      icon={getDeviceIcon(device.presetKey)}
      title={device.name}
      subtitle={figures}
      detail={voltageHint && <IconLabel icon="information-outline" label={voltageHint} />}
      onPress={openEditor}
      touchableProps={{
        label: [device.name, figures, voltageHint].filter(Boolean).join(', '),
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: () => deleteDevice(path),
      }}
      controls={<Toggle label={device.name} isOn={device.on} onToggle={switchDevice} />}
    />
  );
}

export const CircuitDeviceRow = memo(function CircuitDeviceRow({
  voltage,
  ...path
}: DevicePath & { voltage: Voltage }): ReactElement {
  const { deleteDevice } = useActions();
  return (
    <SwipeToDelete
      onDelete={() => deleteDevice(path)}
      renderRow={(isSwiping) => <DeviceRowContent {...path} voltage={voltage} isSwiping={isSwiping} />}
    />
  );
});
