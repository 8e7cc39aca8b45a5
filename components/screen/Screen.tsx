import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { NoticeOutlet } from './NoticeOutlet';

// The tab bar covers the bottom inset.
const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays below the content, usually a `ScreenFooter`. */
  footer?: ReactNode;
  /** Floats over the bottom of the content, below any notice. */
  toolbar?: ReactNode;
  safeAreaEdges?: Edge[];
}

export function Screen({
  header,
  footer,
  toolbar,
  safeAreaEdges = TAB_SCREEN_EDGES,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={safeAreaEdges} style={styles.screen}>
      <View style={styles.column}>
        {header}
        <View style={styles.body}>
          {children}
          <View style={styles.overlay}>
            <NoticeOutlet />
            {toolbar}
          </View>
        </View>
        {footer}
      </View>
    </SafeAreaView>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: 14,
    backgroundColor: colors.background,
    // Fades out the content that scrolls beneath.
    boxShadow: `0 -6px 6px ${colors.background}`,
  },
}));
