import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditDeviceScreen } from '@/components/deviceForm/EditDeviceScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useBreaker, useDevice } from '@/hooks/useCircuit';
import type { DevicePath } from '@/services/panel/records';

export default function EditDeviceRoute(): ReactElement {
  const path = useLocalSearchParams<DevicePath>();
  const breaker = useBreaker(path);
  const device = useDevice(path);
  if (!breaker || !device) return <NotFoundScreen recordName="device" />;
  return <EditDeviceScreen path={path} device={device} voltage={breaker.voltage} />;
}
