import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ComparisonPickerScreen } from '@/components/comparison/ComparisonPickerScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelSelector } from '@/hooks/usePanel';

export default function ComparisonPickerRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const panelName = usePanelSelector(panelId, (panel) => panel.name);
  if (panelName === undefined) return <NotFoundScreen recordName="panel" />;
  return <ComparisonPickerScreen panelId={panelId} panelName={panelName} />;
}
