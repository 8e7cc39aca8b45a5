import type { ReactElement } from 'react';
import { useActions } from '@/hooks/useAppStore';
import type { Device, Voltage } from '@/services/panel/panelSchema';
import type { DevicePath } from '@/services/panel/records';
import { DeviceForm } from './DeviceForm';

interface EditDeviceScreenProps {
  path: DevicePath;
  device: Device;
  voltage: Voltage;
}

export function EditDeviceScreen({ path, device, voltage }: EditDeviceScreenProps): ReactElement {
  const { updateDevice, deleteDevice } = useActions();
  const { name, watts, room, presetKey } = device;
  return (
    <DeviceForm
      title="Edit device"
      panelId={path.panelId}
      voltage={voltage}
      initialDraft={{ name, power: String(watts), powerUnit: 'watts', room, presetKey }}
      onSave={(settings) => updateDevice(path, settings)}
      savedDeviceActions={{ moveHref: { pathname: '/move-device', params: path }, onDelete: () => deleteDevice(path) }}
    />
  );
}
