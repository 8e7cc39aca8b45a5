import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlanResultScreen } from '@/components/planning/PlanResultScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { type PlanParams, usePlan } from '@/hooks/usePlan';

export default function PlanResultRoute(): ReactElement {
  const params = useLocalSearchParams<PlanParams>();
  const plan = usePlan(params);
  return plan ? <PlanResultScreen plan={plan} params={params} /> : <NotFoundScreen />;
}
