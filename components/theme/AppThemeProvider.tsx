import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from 'react-native-paper';
import { COLORS_BY_SCHEME, type ColorScheme } from './colors';
import { ContentSizeContext, getContentSize } from './useContentSize';
import { ColorSchemeContext } from './useTheme';

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS_BY_SCHEME[scheme];
  const inverseColors = COLORS_BY_SCHEME[scheme === 'dark' ? 'light' : 'dark'];
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.surfaceRaised,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.border,
      error: colors.red,
      backdrop: colors.backdrop,
      inverseSurface: inverseColors.surfaceRaised,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
    },
  };
}

/** Applies the system's color scheme and text size to the app's components and to Paper. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const windowSize = useWindowDimensions();
  return (
    <ColorSchemeContext value={scheme}>
      <ContentSizeContext value={getContentSize(windowSize)}>
        <PaperProvider theme={createPaperTheme(scheme)}>
          <StatusBar style="auto" />
          {children}
        </PaperProvider>
      </ContentSizeContext>
    </ColorSchemeContext>
  );
}
