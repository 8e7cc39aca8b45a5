import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { MAX_CHROME_FONT_SCALE, SPACING } from '../theme/metrics';

const ACTION_WIDTH = 46;
const BACK_LABEL_WIDTH = 72;

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back arrow with a text button. */
  backLabel?: string;
  actions?: ReactNode;
  /** The number of buttons in `actions`, by default 1. */
  actionCount?: number;
}

export function ScreenHeader({ title, backLabel, actions, actionCount = 1 }: ScreenHeaderProps): ReactElement {
  const { goBack } = useScreenNavigation();
  // Equal sides keep the title centered.
  const sideStyle = { width: backLabel === undefined ? actionCount * ACTION_WIDTH : BACK_LABEL_WIDTH };
  return (
    <View style={styles.header}>
      <View style={[styles.leading, sideStyle, backLabel !== undefined && styles.leadingText]}>
        {backLabel === undefined ? (
          <IconButton icon="chevron-left" iconSize={32} label="Back" onPress={goBack} />
        ) : (
          <TextButton label={backLabel} isSecondary onPress={goBack} />
        )}
      </View>
      <AppText
        role="heading"
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.trailing, sideStyle]}>{actions}</View>
    </View>
  );
}

/** The header of a tab's first screen. */
export function LargeHeader({ title, actions }: Pick<ScreenHeaderProps, 'title' | 'actions'>): ReactElement {
  return (
    <View style={styles.largeHeader}>
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.largeTitle}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  // A long title takes the empty space beside the back arrow before it is truncated.
  leading: { flexShrink: 100, minWidth: ACTION_WIDTH, alignItems: 'flex-start', left: -SPACING.sm },
  leadingText: { flexShrink: 0, left: 6 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: 'center' },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  largeHeader: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 20,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  largeTitle: { flex: 1 },
});
