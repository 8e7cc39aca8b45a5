import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeDetailsForm } from '@/components/homeReview/HomeDetailsForm';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanel } from '@/hooks/usePanel';

export default function HomeDetailsRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const panel = usePanel(panelId);
  return panel ? <HomeDetailsForm panel={panel} /> : <NotFoundScreen recordName="panel" />;
}
