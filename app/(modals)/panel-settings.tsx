import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PanelForm } from '@/components/panelForm/PanelForm';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelOutline } from '@/hooks/usePanel';

export default function PanelSettingsRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const panel = usePanelOutline(panelId);
  return panel ? <PanelForm panel={panel} /> : <NotFoundScreen recordName="panel" />;
}
