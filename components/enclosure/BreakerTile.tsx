import { memo, type ReactElement } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useBreaker, useCircuitLoad } from '@/hooks/useCircuit';
import type { Frame } from '@/services/panel/gridGeometry';
import type { BreakerPath } from '@/services/panel/records';
import { BreakerFace } from './BreakerFace';
import { GridCell } from './GridCell';

interface BreakerTileProps extends BreakerPath, Frame {
  isContinuation: boolean;
  onOpen: (path: BreakerPath) => void;
}

/** Subscribes to its own breaker, so that a toggle re-renders no other tile. */
export const BreakerTile = memo(function BreakerTile(props: BreakerTileProps): ReactElement | null {
  const { panelId, breakerId, top, height, isContinuation, onOpen } = props;
  const path = { panelId, breakerId };
  const breaker = useBreaker(path);
  const load = useCircuitLoad(path);
  const { toggleBreaker } = useActions();
  if (!breaker || !load) return null;
  return (
    <GridCell top={top} height={height} isRaised={load.status === 'red'}>
      <BreakerFace
        breaker={breaker}
        load={load}
        isContinuation={isContinuation}
        onOpen={() => onOpen(path)}
        onToggle={() => toggleBreaker(path)}
      />
    </GridCell>
  );
});
