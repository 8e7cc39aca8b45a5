import { createContext, type PropsWithChildren, type ReactElement, useContext, useRef } from 'react';
import {
  cancelAnimation,
  type CSSTransitionProperties,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useReduceMotion } from '@/hooks/useReduceMotion';

const PULSE_PERIOD_MS = 1000;
const MIN_PULSE_OPACITY = 0.25;
const TRANSITION_DURATION_MS = 180;

interface Motion {
  isReduceMotionEnabled: boolean;
  /** Drives every red glow, so that they pulse together on the UI thread. */
  pulseOpacity: SharedValue<number>;
  /** Runs the pulse until the last subscriber calls the returned function. */
  subscribeToPulse(): () => void;
}

const MotionContext = createContext<Motion | null>(null);

export function MotionProvider({ children }: PropsWithChildren): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const pulseOpacity = useSharedValue(1);
  const subscriberCountRef = useRef(0);

  function subscribeToPulse(): () => void {
    subscriberCountRef.current += 1;
    if (subscriberCountRef.current === 1) {
      // Reanimated reads the reduce-motion setting only at launch, so the subscribers apply it instead.
      const fadeOut = withTiming(MIN_PULSE_OPACITY, {
        duration: PULSE_PERIOD_MS / 2,
        reduceMotion: ReduceMotion.Never,
      });
      pulseOpacity.set(1);
      pulseOpacity.set(withRepeat(fadeOut, -1, true, undefined, ReduceMotion.Never));
    }
    return () => {
      subscriberCountRef.current -= 1;
      if (subscriberCountRef.current === 0) cancelAnimation(pulseOpacity);
    };
  }

  return <MotionContext value={{ isReduceMotionEnabled, pulseOpacity, subscribeToPulse }}>{children}</MotionContext>;
}

export function useMotion(): Motion {
  const motion = useContext(MotionContext);
  if (!motion) throw new Error('useMotion requires a MotionProvider');
  return motion;
}

/** Returns the style that animates changes of `transform` on the UI thread. */
export function useTransitionStyle(): CSSTransitionProperties {
  const { isReduceMotionEnabled } = useMotion();
  return {
    transitionProperty: 'transform',
    transitionDuration: isReduceMotionEnabled ? 0 : TRANSITION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  };
}
