import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that records a tap, and returns whether it was the second tap of a double tap. */
export function useDoubleTapGuard(): () => boolean {
  const lastTapTimeRef = useRef(-Infinity);
  return () => {
    const elapsedMs = performance.now() - lastTapTimeRef.current;
    lastTapTimeRef.current = performance.now();
    return elapsedMs < DOUBLE_TAP_INTERVAL_MS;
  };
}
