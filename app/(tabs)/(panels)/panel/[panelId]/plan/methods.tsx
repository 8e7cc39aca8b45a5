import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MethodsScreen } from '@/components/planning/MethodsScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { type PlanParams, usePlan } from '@/hooks/usePlan';

export default function MethodsRoute(): ReactElement {
  const plan = usePlan(useLocalSearchParams<PlanParams>());
  return plan?.capacity ? <MethodsScreen plan={plan} capacity={plan.capacity} /> : <NotFoundScreen />;
}
