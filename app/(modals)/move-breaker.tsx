import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveBreakerScreen } from '@/components/breakerMove/MoveBreakerScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useCircuit } from '@/hooks/useCircuit';
import type { BreakerPath } from '@/services/panel/records';

export default function MoveBreakerRoute(): ReactElement {
  const circuit = useCircuit(useLocalSearchParams<BreakerPath>());
  return circuit ? <MoveBreakerScreen {...circuit} /> : <NotFoundScreen recordName="circuit" />;
}
