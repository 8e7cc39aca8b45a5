import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { HARDWARE_COLORS } from '../theme/hardware';
import { Material } from './Material';

interface ScrewProps {
  size?: number;
  angleDegrees: number;
  style?: StyleProp<ViewStyle>;
}

export function Screw({ size = 12, angleDegrees, style }: ScrewProps): ReactElement {
  return (
    <View style={[styles.head, { width: size, height: size }, style]}>
      <Material gradient="screw" shadow="screw" borderRadius={size / 2} />
      <View style={[styles.slot, { transform: [{ rotate: `${angleDegrees}deg` }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', justifyContent: 'center' },
  slot: { width: '70%', height: 2, backgroundColor: HARDWARE_COLORS.screwSlot },
});
