import { Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useNavigationTheme } from '@/components/theme/useNavigationTheme';

export { ErrorScreen as ErrorBoundary } from '@/components/screen/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

/** Every route in `(modals)` is presented above the tabs. */
export default function RootLayout(): ReactElement {
  const navigationTheme = useNavigationTheme();
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, presentation: 'modal' }}>
        <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
        <Stack.Screen name="+not-found" options={{ presentation: 'card' }} />
      </Stack>
    </ThemeProvider>
  );
}
