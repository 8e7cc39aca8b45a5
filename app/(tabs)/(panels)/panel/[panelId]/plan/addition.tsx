import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AdditionScreen } from '@/components/planning/AdditionScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useHomeReview } from '@/hooks/usePlan';
import { additionKindSchema } from '@/services/planning/additionDraft';

export default function AdditionRoute(): ReactElement {
  const params = useLocalSearchParams<{ panelId: string; kind: string }>();
  const review = useHomeReview(params.panelId);
  const kind = additionKindSchema.safeParse(params.kind).data;
  if (!review) return <NotFoundScreen recordName="panel" />;
  return kind ? <AdditionScreen panelId={params.panelId} kind={kind} loads={review.loads} /> : <NotFoundScreen />;
}
