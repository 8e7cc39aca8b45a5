import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { HARDWARE_SHADOWS } from '@/components/theme/hardware';
import { advanceTime } from './renderApp';

/** A glow is decorative and has no accessible name, so it is identified by its shadow. */
export function listRedGlows(container = screen.root) {
  return container.findAll(
    ({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.boxShadow === HARDWARE_SHADOWS.redGlow,
  );
}

/** Returns the opacity of the first glow in `container`, to one decimal, every 500 ms for two seconds. */
export async function sampleGlowOpacity(container = screen.root) {
  const samples = [];
  for (let elapsedMs = 0; elapsedMs <= 2000; elapsedMs += 500) {
    const [glow] = listRedGlows(container);
    const { opacity = 1 } = getAnimatedStyle(glow);
    samples.push(Math.round(opacity * 10) / 10);
    await advanceTime(500);
  }
  return samples;
}
