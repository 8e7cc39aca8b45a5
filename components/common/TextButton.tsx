import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSecondary?: boolean;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, icon, isSecondary, isDisabled }: TextButtonProps): ReactElement {
  const color = isDisabled ? 'textMuted' : 'accent';
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText
        variant={isSecondary ? 'body' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
