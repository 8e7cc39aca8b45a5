import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CircuitScreen } from '@/components/circuit/CircuitScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { useCircuitOutline } from '@/hooks/useCircuit';
import { useCloseWhenDeleted } from '@/hooks/useCloseWhenDeleted';
import type { BreakerPath } from '@/services/panel/records';

export default function CircuitRoute(): ReactElement {
  const { panelId, breakerId } = useLocalSearchParams<BreakerPath>();
  const circuit = useCircuitOutline({ panelId, breakerId });
  const isClosing = useCloseWhenDeleted(circuit !== undefined);
  if (isClosing) return <Screen />;
  return circuit ? <CircuitScreen circuit={circuit} /> : <NotFoundScreen recordName="circuit" />;
}
