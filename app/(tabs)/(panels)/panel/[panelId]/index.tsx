import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PanelScreen } from '@/components/panel/PanelScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelOutline } from '@/hooks/usePanel';

export default function PanelRoute(): ReactElement {
  const { panelId, highlightedBreakerId } = useLocalSearchParams<{ panelId: string; highlightedBreakerId?: string }>();
  const panel = usePanelOutline(panelId);
  if (!panel) return <NotFoundScreen recordName="panel" />;
  return <PanelScreen panel={panel} highlightedBreakerId={highlightedBreakerId} />;
}
