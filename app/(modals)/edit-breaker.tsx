import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditBreakerForm } from '@/components/breakerForm/EditBreakerForm';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useCircuit } from '@/hooks/useCircuit';
import type { BreakerPath } from '@/services/panel/records';

export default function EditBreakerRoute(): ReactElement {
  const circuit = useCircuit(useLocalSearchParams<BreakerPath>());
  return circuit ? <EditBreakerForm {...circuit} /> : <NotFoundScreen recordName="circuit" />;
}
