import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddDeviceScreen } from '@/components/deviceForm/AddDeviceScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useBreaker } from '@/hooks/useCircuit';
import type { BreakerPath } from '@/services/panel/records';

export default function AddDeviceRoute(): ReactElement {
  const path = useLocalSearchParams<BreakerPath>();
  const breaker = useBreaker(path);
  return breaker ? <AddDeviceScreen path={path} breaker={breaker} /> : <NotFoundScreen recordName="circuit" />;
}
