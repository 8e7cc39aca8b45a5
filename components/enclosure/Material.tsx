import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADIENTS, HARDWARE_SHADOWS } from '../theme/hardware';

interface MaterialProps {
  gradient: keyof typeof GRADIENTS;
  shadow: keyof typeof HARDWARE_SHADOWS;
  borderRadius: number;
}

/** Fills its parent with a gradient. The shadow is a separate layer, because a native gradient covers its own. */
export function Material({ gradient, shadow, borderRadius }: MaterialProps): ReactElement {
  return (
    <>
      <LinearGradient {...GRADIENTS[gradient]} style={[styles.layer, { borderRadius }]} />
      <View style={[styles.layer, { borderRadius, boxShadow: HARDWARE_SHADOWS[shadow] }]} />
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
