import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Android stops timers in the background, and iOS can end an inactive app, so both states save at once. */
export function useFlushOnBackground(flushChanges: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') flushChanges();
    });
    return () => subscription.remove();
  }, [flushChanges]);
}
