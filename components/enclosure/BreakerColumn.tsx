import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanelOutline } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { formatSlots } from '@/services/panel/breakerLabels';
import type { GridGeometry } from '@/services/panel/gridGeometry';
import { comparePlacements, getSide, type Placement, type Side } from '@/services/panel/placement';
import type { BreakerPath } from '@/services/panel/records';
import { listVacancies } from '@/services/panel/vacancies';
import { getCircuitHref } from '../screen/routes';
import { BlankCover } from './BlankCover';
import { BreakerTile } from './BreakerTile';
import { GridCell } from './GridCell';

interface BreakerColumnProps {
  panel: PanelOutline;
  side: Side;
  geometry: GridGeometry;
  /** Tiles that start below this offset are not rendered. */
  renderedHeight: number;
  isDisabled: boolean;
}

/** The tiles and blank covers of one side, from top to bottom, which is also the screen reader's order. */
export function BreakerColumn({ panel, side, geometry, renderedHeight, isDisabled }: BreakerColumnProps): ReactElement {
  const { openRoute } = useScreenNavigation();
  const placements: (Placement & { id?: string })[] = [...panel.breakers, ...listVacancies(panel)]
    .filter((placement) => getSide(placement.slot) === side && geometry.getFrames(placement)[0].top < renderedHeight)
    .sort(comparePlacements);

  function openCircuit(path: BreakerPath): void {
    openRoute(getCircuitHref(path));
  }

  function openAddBreaker(slot: number): void {
    openRoute({ pathname: '/add-breaker', params: { panelId: panel.id, slot } });
  }

  return (
    <View aria-hidden={isDisabled} style={[styles.column, isDisabled && styles.disabled]}>
      {placements.flatMap((placement) =>
        geometry.getFrames(placement).map((frame, frameIndex) =>
          placement.id === undefined ? (
            <GridCell key={formatSlots(placement)} {...frame}>
              <BlankCover vacancy={placement} onPress={() => openAddBreaker(placement.slot)} />
            </GridCell>
          ) : (
            <BreakerTile
              key={`${placement.id}:${frameIndex}`}
              {...frame}
              panelId={panel.id}
              breakerId={placement.id}
              isContinuation={frameIndex > 0}
              onOpen={openCircuit}
            />
          ),
        ),
      )}
      {isDisabled && <View style={styles.touchBlocker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, zIndex: 0 },
  disabled: { opacity: 0.35 },
  touchBlocker: { position: 'absolute', inset: 0, zIndex: 2 },
});
