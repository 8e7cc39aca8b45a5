import { memo, type ReactElement } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useBreaker, useCircuitLoad } from '@/hooks/useCircuit';
import type { Frame } from '@/services/panel/gridGeometry';
import type { BreakerPath } from '@/services/panel/records';
import { RedGlow } from '../load/RedGlow';
import { BreakerFace } from './BreakerFace';
import { GridCell } from './GridCell';
import { TILE_RADIUS } from './useEnclosureMetrics';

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
    <>
      <GridCell top={top} height={height}>
        <BreakerFace
          breaker={breaker}
          load={load}
          isContinuation={isContinuation}
          onOpen={() => onOpen(path)}
          onToggle={() => toggleBreaker(path)}
        />
      </GridCell>
      {/* Raising the tile itself would reorder it, and a screen reader would lose its focus. */}
      {load.status === 'red' && (
        <GridCell top={top} height={height} isRaised>
          <RedGlow borderRadius={TILE_RADIUS} />
        </GridCell>
      )}
    </>
  );
});
