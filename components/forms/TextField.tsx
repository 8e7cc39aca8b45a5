import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { countCharacters, normalizeText } from '@/services/text/userText';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends Omit<InputBoxProps, 'error' | 'trailing' | 'onBlur'> {
  /** For an empty field, shown only after the user has typed in it or left it. */
  error: string | null;
  hint?: string;
  /** Shows a character counter. Longer text is kept, and reported through `error`. */
  characterLimit?: number;
  unit?: string;
}

export function TextField({ error, hint, characterLimit, unit, ...inputProps }: TextFieldProps): ReactElement {
  const { label, value, onChangeText } = inputProps;
  const [isTouched, setIsTouched] = useState(false);
  const visibleError = isTouched || value !== '' ? error : null;
  const suffix = characterLimit ? `${countCharacters(normalizeText(value))} / ${characterLimit}` : unit;
  return (
    <Section title={label} hint={hint} error={visibleError}>
      <InputBox
        {...inputProps}
        error={visibleError !== null}
        onBlur={() => setIsTouched(true)}
        onChangeText={(text) => {
          setIsTouched(true);
          onChangeText(text);
        }}
        trailing={
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.15} aria-hidden style={styles.suffix}>
            {suffix}
          </AppText>
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: 12, pointerEvents: 'none' } });
