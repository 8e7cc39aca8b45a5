import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type KeyboardAwareScrollViewRef, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ModalForm } from '@/hooks/useModalForm';
import { TextButton } from '../common/TextButton';
import { ModalScreen } from '../screen/ModalScreen';
import { ScreenFooter } from '../screen/Screen';
import { contentStyles } from '../screen/ScrollContent';
import { DiscardDialog } from './DiscardDialog';
import { KeyboardScrollView } from './KeyboardScrollView';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  cancelLabel?: string;
  form: ModalForm;
  canSave: boolean;
  onSave: () => void;
  footer?: ReactNode;
  isFooterAboveKeyboard?: boolean;
  /** The form scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
}

/** Save is in the header, because the iOS number pad has no return key. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const {
    title,
    cancelLabel,
    form,
    canSave,
    onSave,
    footer,
    isFooterAboveKeyboard = false,
    scrollResetKey,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [scrollResetKey]);

  function saveOnce(): void {
    if (!form.isClosed()) onSave();
  }

  return (
    <ModalScreen
      title={title}
      cancelLabel={cancelLabel}
      actions={<TextButton label="Save" isDisabled={!canSave} onPress={saveOnce} />}
      footer={
        footer && (
          <KeyboardStickyView enabled={isFooterAboveKeyboard} offset={{ opened: insets.bottom }}>
            <ScreenFooter>{footer}</ScreenFooter>
          </KeyboardStickyView>
        )
      }
    >
      <KeyboardScrollView ref={scrollViewRef} contentContainerStyle={contentStyles.stack}>
        {children}
      </KeyboardScrollView>
      <DiscardDialog form={form} />
    </ModalScreen>
  );
}
