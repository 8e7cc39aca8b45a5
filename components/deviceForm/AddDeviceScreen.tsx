import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import type { DeviceDraft } from '@/services/devices/deviceDraft';
import type { Preset } from '@/services/devices/presets';
import { getLastUsedRoom } from '@/services/devices/rooms';
import type { Breaker } from '@/services/panel/panelSchema';
import type { BreakerPath } from '@/services/panel/records';
import { DeviceForm } from './DeviceForm';
import { DevicePicker } from './DevicePicker';

/** Shows the picker, then the editor for the chosen device. */
export function AddDeviceScreen({ path, breaker }: { path: BreakerPath; breaker: Breaker }): ReactElement {
  const [initialDraft, setInitialDraft] = useState<DeviceDraft | null>(null);
  const { addDevice } = useActions();

  function startDraft(name: string, preset?: Preset): void {
    setInitialDraft({
      name,
      power: String(preset?.watts ?? ''),
      powerUnit: 'watts',
      room: getLastUsedRoom(breaker),
      presetKey: preset?.key ?? null,
    });
  }

  if (!initialDraft) return <DevicePicker voltage={breaker.voltage} onPick={startDraft} />;
  return (
    <DeviceForm
      title="Add device"
      panelId={path.panelId}
      voltage={breaker.voltage}
      initialDraft={initialDraft}
      onSave={(settings) => addDevice(path, settings)}
      onChangeDevice={() => setInitialDraft(null)}
    />
  );
}
