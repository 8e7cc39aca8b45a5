import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useAppSelector } from '@/hooks/useAppStore';
import type { Notice } from '@/store/appState';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

const NOTICE_DURATION_MS = 8000;

function NoticeSnackbar({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const { dismissNotice } = useActions();
  const { id, channel, message } = notice;
  const action = notice.action ?? { label: 'Dismiss', onPress: () => dismissNotice(id) };
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      // A storage notice stays until the user acts on it or a save succeeds.
      duration={channel === 'storage' ? Infinity : NOTICE_DURATION_MS}
      onDismiss={() => dismissNotice(id)}
      action={{ ...action, labelStyle: TEXT_STYLES.bodyStrong, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

/** Every screen has its own outlet, because one at the root would render behind an iOS modal. */
export function NoticeOutlet(): ReactElement | null {
  const styles = useStyles();
  const notices = useAppSelector((state) => state.notices);
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isFocused || notices.length === 0) return null;
  return (
    <View style={[styles.outlet, isKeyboardVisible && styles.aboveKeyboard]}>
      {notices.map((notice) => (
        <NoticeSnackbar key={notice.id} notice={notice} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  outlet: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  aboveKeyboard: { justifyContent: 'flex-start' },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: SPACING.sm },
  snackbar: {
    minHeight: CONTROL_HEIGHT,
    marginTop: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
  action: { minHeight: MIN_TOUCH_SIZE },
}));
