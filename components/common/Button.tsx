import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { ColorName } from '../theme/colors';
import { CONTROL_HEIGHT, MAX_CHROME_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  tonal: { fill: 'accentTint', text: 'accent' },
  destructive: { fill: 'redTint', text: 'red' },
  neutral: { fill: 'surfaceRaised', text: 'text' },
  /** Looks disabled but accepts a press, so that the handler can say why the action is unavailable. */
  unavailable: { fill: 'surfaceRaised', text: 'textMuted' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, text } = VARIANT_COLORS[isDisabled ? 'unavailable' : variant];
  return (
    <PaperButton
      mode="contained"
      onPress={onPress}
      disabled={isDisabled || isLoading}
      loading={isLoading}
      accessibilityLabel={label}
      icon={icon && (() => <Icon name={icon} color={text} size={20} />)}
      buttonColor={colors[fill]}
      textColor={colors[text]}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={[TEXT_STYLES.button, !icon && !isLoading && styles.plainLabel]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button },
  // Paper's default margins would truncate the label of a half-width button.
  plainLabel: { marginHorizontal: SPACING.sm },
  content: { minHeight: CONTROL_HEIGHT },
});
