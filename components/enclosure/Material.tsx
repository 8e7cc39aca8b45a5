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

/** A cheaper material for the parts of a tile: the parent's background shows as its top edge, with no shadow layer. */
export function BeveledMaterial({ gradient, borderRadius }: Omit<MaterialProps, 'shadow'>): ReactElement {
  return <LinearGradient {...GRADIENTS[gradient]} style={[styles.layer, styles.belowEdge, { borderRadius }]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  belowEdge: { top: 1 },
});
