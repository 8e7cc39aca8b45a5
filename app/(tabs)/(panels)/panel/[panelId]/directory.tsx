import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DirectoryScreen } from '@/components/directory/DirectoryScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelSelector } from '@/hooks/usePanel';
import { buildDirectory } from '@/services/directory/directory';

export default function DirectoryRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const directory = usePanelSelector(panelId, buildDirectory);
  if (!directory) return <NotFoundScreen recordName="panel" />;
  return <DirectoryScreen panelId={panelId} directory={directory} />;
}
