import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

/** Screens below the top one stay mounted. Their updates must not delay the frame that answers a tap. */
export function useDeferredWhileHidden<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
