const darkColors = {
  background: '#0E1114',
  surface: '#181C21',
  surfaceRaised: '#232930',
  border: '#2B323A',
  text: '#F2F4F7',
  textMuted: '#9BA6B2',
  accent: '#7DB8FF',
  onAccent: '#06203F',
  accentTint: '#16283E',
  track: '#2B323A',
  switchOn: '#2F81F7',
  switchOff: '#3A424C',
  switchThumb: '#FFFFFF',
  green: '#3DD68C',
  yellow: '#FFC53D',
  yellowFill: '#FFC53D',
  red: '#FF6B61',
  greenTint: '#12291F',
  yellowTint: '#2D2510',
  redTint: '#331817',
  backdrop: '#000000B3',
  shadow: '#000000AA',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const lightColors: Colors = {
  background: '#F2F4F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E8ECF1',
  border: '#DDE2E8',
  text: '#12161B',
  textMuted: '#566270',
  accent: '#0B5FD0',
  onAccent: '#FFFFFF',
  accentTint: '#E1EDFD',
  track: '#E1E6EC',
  switchOn: '#2F81F7',
  switchOff: '#C9D1DA',
  switchThumb: '#FFFFFF',
  green: '#0B7A45',
  yellow: '#8F6200',
  yellowFill: '#E5A100',
  red: '#C62A21',
  greenTint: '#DFF5E9',
  yellowTint: '#FFF2CC',
  redTint: '#FDE6E4',
  backdrop: '#12161B80',
  shadow: '#12161B55',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
