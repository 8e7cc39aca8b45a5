import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { DisplayStatus } from '@/services/load/loadStatus';
import { useTransitionStyle } from '../theme/MotionProvider';
import { HARDWARE_COLORS } from '../theme/hardware';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { STATUS_APPEARANCE } from './statusAppearance';

interface LoadBarProps {
  loadPct: number;
  status: DisplayStatus;
  height?: number;
  trackColor?: string;
}

/** Filled to `loadPct`, capped at 100. The defaults suit a bar inside the enclosure. */
export function LoadBar({ loadPct, status, height = 5, trackColor }: LoadBarProps): ReactElement {
  const colors = useColors();
  const transitionStyle = useTransitionStyle();
  const backgroundColor = colors[STATUS_APPEARANCE[status].fill];
  // Sliding a full-width fill needs no layout pass in each frame, as animating its width would.
  const transform = [{ translateX: `${Math.min(loadPct, 100) - 100}%` as const }];
  return (
    <View style={[styles.track, { height, backgroundColor: trackColor ?? HARDWARE_COLORS.recess }]}>
      <Animated.View style={[styles.fill, transitionStyle, { transform, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
