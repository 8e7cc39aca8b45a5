import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CircuitScreen } from '@/components/circuit/CircuitScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useCircuitOutline } from '@/hooks/useCircuit';
import type { BreakerPath } from '@/services/panel/records';

export default function CircuitRoute(): ReactElement {
  const { panelId, breakerId } = useLocalSearchParams<BreakerPath>();
  const circuit = useCircuitOutline({ panelId, breakerId });
  return circuit ? <CircuitScreen circuit={circuit} /> : <NotFoundScreen recordName="circuit" />;
}
