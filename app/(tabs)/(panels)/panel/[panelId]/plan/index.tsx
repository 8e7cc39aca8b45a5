import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AdditionPickerScreen } from '@/components/planning/AdditionPickerScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelExists } from '@/hooks/usePanel';

export default function AdditionPickerRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  return usePanelExists(panelId) ? <AdditionPickerScreen panelId={panelId} /> : <NotFoundScreen recordName="panel" />;
}
