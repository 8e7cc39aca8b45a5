import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CircuitListScreen } from '@/components/circuit/CircuitListScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelExists } from '@/hooks/usePanel';

export default function CircuitListRoute(): ReactElement {
  const { panelId, status } = useLocalSearchParams<{ panelId: string; status?: string }>();
  if (!usePanelExists(panelId)) return <NotFoundScreen recordName="panel" />;
  if (status !== 'red' && status !== 'yellow') return <NotFoundScreen />;
  return <CircuitListScreen panelId={panelId} status={status} />;
}
