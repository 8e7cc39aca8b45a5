import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '../common/EmptyState';
import { PanelThumbnail, type ThumbnailTile } from '../enclosure/PanelThumbnail';
import { SPACING } from '../theme/metrics';

const ILLUSTRATION_TILES: ThumbnailTile[] = [
  { slot: 1, poles: 1, slotPosition: null, status: 'green' },
  { slot: 2, poles: 1, slotPosition: null, status: 'green' },
  { slot: 3, poles: 1, slotPosition: null, status: 'green' },
  { slot: 4, poles: 1, slotPosition: null, status: 'yellow' },
  { slot: 5, poles: 1, slotPosition: null, status: 'red' },
  { slot: 7, poles: 1, slotPosition: null, status: 'green' },
];

export function EmptyPanelList(): ReactElement {
  const height = Math.min(useWindowDimensions().height * 0.24, 240);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={
          <PanelThumbnail
            layout={{ slotCount: 14, breakers: ILLUSTRATION_TILES }}
            width={height * 0.69}
            height={height}
          />
        }
        title="No panels yet"
        message="Copy your breaker panel, switch things on, and see which circuits could trip."
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
