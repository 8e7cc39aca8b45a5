import type { ReactElement } from 'react';
import type { CircuitSummary } from '@/services/load/circuitSummary';
import { describeLoad } from '@/services/load/loadStatus';
import { ListRow } from '../common/ListRow';
import { LoadPctBadge } from '../load/StatusBadge';

interface CircuitRowProps {
  circuit: CircuitSummary;

  onPress: () => void;
}

export function getCircuitRowKey({ path }: CircuitSummary): string {
  return `${path.panelId}:${path.breakerId}`;
}

export function CircuitRow({ circuit, onPress }: CircuitRowProps): ReactElement {
  const { name, location, status, loadPct } = circuit;
  return (
    <ListRow
      title={name}
      subtitle={location}
      accessory={<LoadPctBadge status={status} loadPct={loadPct} />}
      onPress={onPress}
      touchableProps={{ label: `${name}, ${location}, ${describeLoad(status, loadPct)}` }}
    />
  );
}
