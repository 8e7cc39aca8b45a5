import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calculateCardLayout, type CardLayout } from '@/services/directory/cardLayout';
import type { Directory } from '@/services/directory/directory';
import type { Side } from '@/services/panel/placement';
import { AppText } from '../common/AppText';
import { GridCell } from '../enclosure/GridCell';
import { MAX_ENCLOSURE_FONT_SCALE, useEnclosureMetrics } from '../enclosure/useEnclosureMetrics';
import { RADIUS, SPACING } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { createStylesHook } from '../theme/useTheme';
import { DirectoryEntryText } from './DirectoryEntryText';

interface ColumnProps {
  layout: CardLayout;
  side: Side;
}

/** Hidden from a screen reader, which hears the slot with each entry. */
function SlotColumn({ layout, side }: ColumnProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useContentSize();
  const cells = layout.slotCells.filter((cell) => cell.side === side);
  return (
    <View aria-hidden style={[styles.slotColumn, isLargeText && styles.wideSlotColumn]}>
      {cells.map(({ top, height, text }) => (
        <GridCell key={top} top={top} height={height}>
          <View style={styles.cell}>
            <AppText variant="tileFigure" isCentered maxFontSizeMultiplier={MAX_ENCLOSURE_FONT_SCALE}>
              {text}
            </AppText>
          </View>
        </GridCell>
      ))}
    </View>
  );
}

function EntryColumn({ layout, side }: ColumnProps): ReactElement {
  const styles = useStyles();
  const cells = layout.entryCells.filter((cell) => cell.side === side);
  return (
    <View style={styles.entryColumn}>
      {cells.map(({ top, height, entry }) => (
        <GridCell key={top} top={top} height={height}>
          <View style={styles.cell}>
            <DirectoryEntryText entry={entry} />
          </View>
        </GridCell>
      ))}
    </View>
  );
}

/** The printed card, resized for a phone: every circuit gets at least the height of an enclosure tile. */
export function DirectoryCard({ directory }: { directory: Directory }): ReactElement {
  const styles = useStyles();
  const { fullHeight } = useEnclosureMetrics();
  const layout = calculateCardLayout(directory, fullHeight, fullHeight);
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {directory.panelName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {directory.subtitle}
        </AppText>
      </View>
      <View style={[styles.grid, { height: layout.height }]}>
        <EntryColumn layout={layout} side="left" />
        <SlotColumn layout={layout} side="left" />
        <View style={styles.centerLine} />
        <SlotColumn layout={layout} side="right" />
        <EntryColumn layout={layout} side="right" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  heading: { gap: 2, padding: SPACING.md },
  grid: { flexDirection: 'row' },
  entryColumn: { flex: 1 },
  slotColumn: { width: 32, backgroundColor: colors.surfaceRaised },
  wideSlotColumn: { width: 42 },
  centerLine: { width: 1, backgroundColor: colors.switchOff },
  cell: { flex: 1, justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.switchOff },
}));
