import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { MAX_CHROME_FONT_SCALE, SPACING } from '../theme/metrics';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back arrow with a text button. */
  backLabel?: string;
  actions?: ReactNode;
}

/** The sides share the space beside the title equally, which centers it for as long as it fits. */
export function ScreenHeader({ title, backLabel, actions }: ScreenHeaderProps): ReactElement {
  const { goBack } = useScreenNavigation();
  return (
    <View style={styles.header}>
      <View style={[styles.leading, backLabel !== undefined && styles.leadingText]}>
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
      <View style={[styles.trailing, Boolean(actions) && styles.trailingActions]}>{actions}</View>
    </View>
  );
}

/** The header of a tab's first screen. */
export function LargeHeader({ title, actions }: Omit<ScreenHeaderProps, 'backLabel'>): ReactElement {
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
  leading: { flex: 1, minWidth: 44, alignItems: 'flex-start', left: -SPACING.sm },
  leadingText: { minWidth: 76, left: 6 },
  title: { flexShrink: 1 },
  trailing: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  trailingActions: { minWidth: 88 },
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
