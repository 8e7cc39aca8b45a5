import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { popRoute } from './useScreenNavigation';

/** Closes the calling screen when it regains focus after its record was deleted. Returns whether it is closing. */
export function useCloseWhenDeleted(recordExists: boolean): boolean {
  const [existedAtMount] = useState(recordExists);
  const isFocused = useIsFocused();
  const isDeleted = existedAtMount && !recordExists;
  useEffect(() => {
    if (isDeleted && isFocused) popRoute();
  }, [isDeleted, isFocused]);
  return isDeleted;
}
