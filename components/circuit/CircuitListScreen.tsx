import type { ReactElement } from 'react';
import { usePanelSelector } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { listCircuitsWithStatus, summarizeCircuit } from '@/services/load/circuitSummary';
import { getStatusLabel } from '@/services/load/loadStatus';
import { formatCount } from '@/services/text/formatting';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../screen/GroupedList';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { getCircuitHref } from '../screen/routes';
import { CircuitRow, getCircuitRowKey } from './CircuitRow';

/** The circuits behind a count of the summary strip. */
export function CircuitListScreen({ panelId, status }: { panelId: string; status: 'red' | 'yellow' }): ReactElement {
  const circuits =
    usePanelSelector(panelId, (panel, panelsById) =>
      listCircuitsWithStatus(panel, panelsById, status).map((circuit) =>
        summarizeCircuit(circuit, panelId, panelsById),
      ),
    ) ?? [];
  const { openRoute } = useScreenNavigation();
  return (
    <Screen header={<ScreenHeader title={getStatusLabel(status)} />}>
      <GroupedList
        groups={[{ key: status, title: formatCount(circuits.length, 'circuit'), rows: circuits }]}
        getRowKey={getCircuitRowKey}
        renderRow={(circuit) => (
          <CircuitRow circuit={circuit} onPress={() => openRoute(getCircuitHref(circuit.path))} />
        )}
        ListEmptyComponent={
          <EmptyState illustration="check" title="All clear" message={`No circuit is ${status} right now.`} />
        }
      />
    </Screen>
  );
}
