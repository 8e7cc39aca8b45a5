import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { useColors } from '../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a live figure does not jitter. */
  isTabular?: boolean;
}

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize = 0, lineHeight = 0, ...otherStyles } = StyleSheet.flatten(style);
  return { ...otherStyles, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color = 'text', isCentered, isTabular, maxFontSizeMultiplier, style, ...textProps } = props;
  const colors = useColors();
  const { fontScale } = useContentSize();
  const textStyle = [
    styles[variant],
    { color: colors[color] },
    isCentered && styles.centered,
    isTabular && styles.tabular,
    style,
  ];
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height, so the cap is applied here.
  if (maxFontSizeMultiplier && fontScale > maxFontSizeMultiplier) {
    return <Text {...textProps} allowFontScaling={false} style={scaleTextStyle(textStyle, maxFontSizeMultiplier)} />;
  }
  return <Text {...textProps} style={textStyle} />;
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
