import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is visible while mounted; Android back cancels it. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // An open keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Overlay>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          style={{ maxHeight: height * 0.8 }}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: 300,
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: SPACING.sm, paddingHorizontal: 20, paddingBottom: 20 },
  message: { marginBottom: SPACING.md },
}));
