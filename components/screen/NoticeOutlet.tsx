import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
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

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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
export function NoticeOutlet(): ReactElement[] | null {
  const notices = useAppSelector((state) => state.notices);
  const isFocused = useIsFocused();
  return isFocused ? notices.map((notice) => <NoticeSnackbar key={notice.id} notice={notice} />) : null;
}

const useStyles = createStylesHook((colors) => ({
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
