import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Keeps a field's message, and a footer above the keyboard, clear of the focused field.
const FOCUSED_FIELD_OFFSET = 130;

/** The scroll view of every screen with a text field. Android edge-to-edge does not resize for the keyboard. */
export function KeyboardScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_OFFSET} keyboardShouldPersistTaps="handled" />;
}
