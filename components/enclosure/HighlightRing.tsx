import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Frame } from '@/services/panel/gridGeometry';
import { HARDWARE_COLORS, HARDWARE_SHADOWS } from '../theme/hardware';
import { createStylesHook } from '../theme/useTheme';
import { GridCell } from './GridCell';
import { TILE_RADIUS } from './useEnclosureMetrics';

/** Marks the tile that a search result points to. Taps pass through it. */
export function HighlightRing({ frames }: { frames: Frame[] }): ReactElement[] {
  const styles = useStyles();
  return frames.map((frame) => (
    <GridCell key={frame.top} {...frame} isRaised>
      <View style={styles.ring} />
    </GridCell>
  ));
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    flex: 1,
    margin: -2,
    pointerEvents: 'none',
    borderWidth: 2.5,
    borderColor: colors.accent,
    borderRadius: TILE_RADIUS + 2,
    backgroundColor: HARDWARE_COLORS.highlightFill,
    boxShadow: HARDWARE_SHADOWS.accentGlow,
  },
}));
