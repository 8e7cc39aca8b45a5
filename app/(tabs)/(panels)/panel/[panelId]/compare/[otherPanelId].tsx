import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ComparisonScreen } from '@/components/comparison/ComparisonScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelSelector } from '@/hooks/usePanel';
import { comparePanels } from '@/services/comparison/panelComparison';

export default function ComparisonRoute(): ReactElement {
  const { panelId, otherPanelId } = useLocalSearchParams<{ panelId: string; otherPanelId: string }>();
  const comparison = usePanelSelector(panelId, (panel, panelsById) => {
    const otherPanel = panelsById[otherPanelId];
    return otherPanel && comparePanels(panel, otherPanel, panelsById);
  });
  return comparison ? <ComparisonScreen comparison={comparison} /> : <NotFoundScreen recordName="panel" />;
}
