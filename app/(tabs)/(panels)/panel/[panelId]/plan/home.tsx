import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeReviewScreen } from '@/components/homeReview/HomeReviewScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useHomeReview } from '@/hooks/usePlan';

export default function HomeReviewRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const review = useHomeReview(panelId);
  return review ? <HomeReviewScreen review={review} /> : <NotFoundScreen recordName="panel" />;
}
