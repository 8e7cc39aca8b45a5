import type { TileHeights } from '@/services/panel/gridGeometry';
import { MIN_TOUCH_SIZE, TEXT_STYLES } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';

/** Above this scale, a single word no longer fits the width of a tile. */
export const MAX_ENCLOSURE_FONT_SCALE = 1.5;
export const RECESS_PADDING = 4;
export const TILE_GAP = 3;
export const TILE_RADIUS = 7;
export const TILE_TEXT_PADDING = 8;

// Widths of tile text at the default text size.
const TYPICAL_LABEL_WIDTH = 215;
const READOUT_WIDTH = 84;

interface EnclosureMetrics extends TileHeights {
  /** The margin around the enclosure, and the width of its steel border. */
  borderWidth: number;
  busWidth: number;
  labelLineCount: number;
  /** True when the amps and the volts do not fit on one line. */
  isReadoutStacked: boolean;
}

/** Derives tile heights from the screen width and the text size, so that the grid needs no measuring pass. */
export function useEnclosureMetrics(): EnclosureMetrics {
  const { width, fontScale, isCompact } = useContentSize();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_ENCLOSURE_FONT_SCALE);
  const borderWidth = isCompact ? 4 : 7;
  const busWidth = isCompact ? 16 : 22;
  const tileWidth = (width - busWidth) / 2 - 2 * borderWidth - RECESS_PADDING;
  const textWidth = (tileWidth - MIN_TOUCH_SIZE - TILE_TEXT_PADDING) / textScale;

  const labelLineCount = Math.max(2, Math.ceil(TYPICAL_LABEL_WIDTH / textWidth));
  const isReadoutStacked = textWidth < READOUT_WIDTH;
  const labelHeight = labelLineCount * TEXT_STYLES.tileLabel.lineHeight;
  const readoutHeight = (isReadoutStacked ? 2 : 1) * TEXT_STYLES.tileFigure.lineHeight;
  const textHeight = Math.ceil((labelHeight + readoutHeight) * textScale);
  return {
    borderWidth,
    busWidth,
    labelLineCount,
    isReadoutStacked,
    fullHeight: textHeight + 22,
    thinHeight: textHeight + 14,
    gap: TILE_GAP,
  };
}
