import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Icon, type IconName } from '../common/Icon';
import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';

const INPUT_FONT_SIZE = 16;

export interface InputBoxProps extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'inputMode'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'error'
  | 'onBlur'
> {
  /** The name that a screen reader announces. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  leadingIcon?: IconName;
  /** A counter, unit or button inside the end of the box. */
  trailing?: ReactNode;
}

export function InputBox({ label, leadingIcon, trailing, ...inputProps }: InputBoxProps): ReactElement {
  const { fontScale } = useContentSize();
  const height = CONTROL_HEIGHT + INPUT_FONT_SIZE * (fontScale - 1);
  return (
    <View>
      <TextInput
        returnKeyType="done"
        {...inputProps}
        mode="outlined"
        accessibilityLabel={label}
        autoCorrect={false}
        style={{ height, fontSize: INPUT_FONT_SIZE }}
        outlineStyle={styles.outline}
        contentStyle={[styles.content, leadingIcon && styles.contentAfterIcon]}
      />
      {leadingIcon && (
        <View style={[styles.adornment, styles.leading]}>
          <Icon name={leadingIcon} color="textMuted" />
        </View>
      )}
      <View style={[styles.adornment, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  content: { marginRight: 54 },
  contentAfterIcon: { marginLeft: 30, marginRight: 30 },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  leading: { left: 14, pointerEvents: 'none' },
  trailing: { right: 2, pointerEvents: 'box-none' },
});
