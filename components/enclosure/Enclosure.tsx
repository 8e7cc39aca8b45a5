import { type ReactElement, type ReactNode, useDeferredValue, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PanelOutline } from '@/hooks/usePanel';
import { calculateGridGeometry, type GridGeometry } from '@/services/panel/gridGeometry';
import type { Placement, Side } from '@/services/panel/placement';
import { LIST_BOTTOM_PADDING, SPACING } from '../theme/metrics';
import { BreakerColumn } from './BreakerColumn';
import { BUS_LEAD_HEIGHT, BusBar } from './BusBar';
import { MainBreaker } from './MainBreaker';
import { Recess, SteelPlate } from './SteelPlate';
import { useEnclosureMetrics } from './useEnclosureMetrics';

/** The least height that the header, summary, main breaker and tab bar take from the grid. */
const RESERVED_HEIGHT = 300;

interface EnclosureProps {
  panel: PanelOutline;
  /** Scrolled into view when the enclosure appears. */
  initialPlacement?: Placement;
  /** Dims the tiles and makes them ignore taps, so that only the overlay responds. */
  isDisabled?: boolean;
  /** Draws `GridCell`s above the tiles of one side. */
  renderOverlay?: (side: Side, geometry: GridGeometry) => ReactNode;
}

export function Enclosure({
  panel,
  initialPlacement,
  isDisabled = false,
  renderOverlay,
}: EnclosureProps): ReactElement {
  const metrics = useEnclosureMetrics();
  const { height: windowHeight } = useWindowDimensions();
  const geometry = calculateGridGeometry(panel, metrics);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  // The first frame renders only the tiles on screen. The others follow in a background render.
  const renderedHeight = useDeferredValue(Infinity, initialPlacement ? Infinity : windowHeight - RESERVED_HEIGHT);

  function scrollToInitialPlacement({ nativeEvent }: LayoutChangeEvent): void {
    if (!initialPlacement || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const tileOffset = nativeEvent.layout.y + geometry.getFrames(initialPlacement)[0].top;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, tileOffset - windowHeight / 4), animated: false });
  }

  function renderSide(side: Side): ReactElement {
    return (
      <View style={[styles.side, { height: geometry.height }]}>
        <BreakerColumn
          panel={panel}
          side={side}
          geometry={geometry}
          renderedHeight={renderedHeight}
          isDisabled={isDisabled}
        />
        {renderOverlay?.(side, geometry)}
      </View>
    );
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <SteelPlate
        style={[styles.plate, { marginHorizontal: metrics.borderWidth, paddingHorizontal: metrics.borderWidth }]}
      >
        <MainBreaker panel={panel} />
        <Recess onLayout={scrollToInitialPlacement} style={styles.grid}>
          {renderSide('left')}
          <BusBar width={metrics.busWidth} rowFrames={geometry.rowFrames.filter(({ top }) => top < renderedHeight)} />
          {renderSide('right')}
        </Recess>
      </SteelPlate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING + SPACING.lg },
  plate: { paddingTop: 14, paddingBottom: 34 },
  grid: { flexDirection: 'row', marginTop: BUS_LEAD_HEIGHT },
  side: { flex: 1, zIndex: 1 },
});
