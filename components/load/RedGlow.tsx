import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMotion } from '../theme/MotionProvider';
import { HARDWARE_SHADOWS } from '../theme/hardware';

interface RedGlowProps {
  borderRadius: number;
}

function PulsingGlow({ borderRadius }: RedGlowProps): ReactElement {
  const { pulseOpacity, subscribeToPulse } = useMotion();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));
  useEffect(() => subscribeToPulse(), [subscribeToPulse]);
  return <Animated.View style={[styles.glow, { borderRadius }, pulseStyle]} />;
}

/** Surrounds its parent with a glow that pulses at 1 Hz, or is steady under reduce motion. */
export function RedGlow({ borderRadius }: RedGlowProps): ReactElement {
  const { isReduceMotionEnabled } = useMotion();
  // Screens below the top one stay mounted, and their glows would be updated in every frame.
  const isFocused = useIsFocused();
  return isReduceMotionEnabled || !isFocused ? (
    <View style={[styles.glow, { borderRadius }]} />
  ) : (
    <PulsingGlow borderRadius={borderRadius} />
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none', boxShadow: HARDWARE_SHADOWS.redGlow },
});
