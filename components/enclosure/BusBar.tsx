import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Frame } from '@/services/panel/gridGeometry';
import { GRADIENTS, HARDWARE_COLORS } from '../theme/hardware';
import { RECESS_PADDING } from './useEnclosureMetrics';

/** The length of bus bar that shows between the main breaker and the grid. */
export const BUS_LEAD_HEIGHT = 16;
const STAB_HEIGHT = 9;

/** Two copper rails, one per leg. Each row's stab is riveted to the rail of its leg. */
export function BusBar({ width, rowFrames }: { width: number; rowFrames: Frame[] }): ReactElement {
  return (
    <View style={{ width }}>
      <LinearGradient {...GRADIENTS.busBar} style={[styles.rail, styles.leg1Rail]} />
      <LinearGradient {...GRADIENTS.busBar} style={[styles.rail, styles.leg2Rail]} />
      {rowFrames.map(({ top, height }, rowIndex) => (
        <LinearGradient
          key={rowIndex}
          {...GRADIENTS.busStab}
          style={[styles.stab, { top: top + (height - STAB_HEIGHT) / 2 }]}
        >
          <View style={[styles.rivet, rowIndex % 2 === 1 && styles.leg2Rivet]} />
        </LinearGradient>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: -BUS_LEAD_HEIGHT - RECESS_PADDING, bottom: -RECESS_PADDING, width: '32%' },
  leg1Rail: { left: '9%' },
  leg2Rail: { right: '9%' },
  stab: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: STAB_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  rivet: { width: 5, height: 5, borderRadius: 3, backgroundColor: HARDWARE_COLORS.rivet },
  leg2Rivet: { alignSelf: 'flex-end' },
});
