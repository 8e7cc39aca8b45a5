import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { useContext } from 'react';
import { ColorSchemeContext, useColors } from './useTheme';

export function useNavigationTheme(): Theme {
  const baseTheme = useContext(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, text, border, red } = useColors();
  return { ...baseTheme, colors: { primary: accent, background, card: background, text, border, notification: red } };
}
