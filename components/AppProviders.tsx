import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppStoreContext } from '@/hooks/useAppStore';
import { useFlushOnBackground } from '@/hooks/useFlushOnBackground';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';
import { OverlayHost } from './common/Overlay';
import { AppThemeProvider } from './theme/AppThemeProvider';
import { MotionProvider } from './theme/MotionProvider';

/** Owns the store. It is above the router's error boundary, so a render error loses no edit. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  const [appStore] = useState(() => createAppStore(services));
  useFlushOnBackground(appStore.actions.flushChanges);
  return (
    <AppStoreContext value={appStore}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <MotionProvider>
            <AppThemeProvider>
              <OverlayHost>{children}</OverlayHost>
            </AppThemeProvider>
          </MotionProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppStoreContext>
  );
}
