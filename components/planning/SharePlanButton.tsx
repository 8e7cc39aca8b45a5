import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { CapacityFinding, Plan } from '@/services/planning/plan';
import { formatPlanReport } from '@/services/planning/planReport';
import { IconButton } from '../common/IconButton';

export function SharePlanButton({ plan, capacity }: { plan: Plan; capacity: CapacityFinding }): ReactElement {
  const { showNotice } = useActions();
  const isDoubleTap = useDoubleTapGuard();

  function shareReport(): void {
    if (isDoubleTap()) return;
    Share.share({ message: formatPlanReport(plan, capacity) }).catch(() => showNotice('Couldn’t share the result.'));
  }

  return <IconButton icon="share-variant-outline" label="Share the result" onPress={shareReport} />;
}
