import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../theme/MotionProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onToggle: () => void;
}

/** A switch with a full-size touch target, which the platform switches lack. */
export function Toggle({ label, isOn, onToggle }: ToggleProps): ReactElement {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle();
  return (
    <Touchable role="switch" label={label} aria-checked={isOn} onPress={onToggle} style={styles.target}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, transitionStyle, { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] }]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.switchOff },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
