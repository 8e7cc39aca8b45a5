import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RenamePanelForm } from '@/components/panelForm/RenamePanelForm';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelOutline } from '@/hooks/usePanel';

export default function RenamePanelRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const panel = usePanelOutline(panelId);
  return panel ? <RenamePanelForm panel={panel} /> : <NotFoundScreen recordName="panel" />;
}
