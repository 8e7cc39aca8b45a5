import type { ReactElement } from 'react';
import { useBreakerSelector } from '@/hooks/useCircuit';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { summarizeCircuit } from '@/services/load/circuitSummary';
import { type BreakerPath, requirePanel } from '@/services/panel/records';
import { CircuitRow } from '../circuit/CircuitRow';
import { getHighlightHref } from '../screen/routes';

export function BreakerResultRow({
  path,
  currentPanelId,
}: {
  path: BreakerPath;
  currentPanelId: string;
}): ReactElement | null {
  const circuit = useBreakerSelector(path, (breaker, panelsById) =>
    summarizeCircuit({ panel: requirePanel(panelsById, path.panelId), breaker }, currentPanelId, panelsById),
  );
  const { openRoute } = useScreenNavigation();
  return circuit ? <CircuitRow circuit={circuit} onPress={() => openRoute(getHighlightHref(path))} /> : null;
}
