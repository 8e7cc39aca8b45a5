import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DevicesScreen } from '@/components/devices/DevicesScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelExists } from '@/hooks/usePanel';

export default function DevicesRoute(): ReactElement {
  const { panelId, focus } = useLocalSearchParams<{ panelId: string; focus?: string }>();
  if (!usePanelExists(panelId)) return <NotFoundScreen recordName="panel" />;
  return <DevicesScreen panelId={panelId} isSearchFocused={focus === 'search'} />;
}
