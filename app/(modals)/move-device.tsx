import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveDeviceScreen } from '@/components/devices/MoveDeviceScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useDevice } from '@/hooks/useCircuit';
import type { DevicePath } from '@/services/panel/records';

export default function MoveDeviceRoute(): ReactElement {
  const { filter, ...path } = useLocalSearchParams<DevicePath & { filter?: string }>();
  const device = useDevice(path);
  if (!device) return <NotFoundScreen recordName="device" />;
  return <MoveDeviceScreen path={path} device={device} isOutletsOnly={filter === 'outlets'} />;
}
