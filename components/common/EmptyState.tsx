import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IconName | ReactElement;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** Fills the space of missing content. `children` is an optional action. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {typeof illustration === 'string' ? <IconBox name={illustration} color="textMuted" isLarge /> : illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, paddingVertical: SPACING.xl },
  action: { minWidth: 180 },
  texts: { width: '100%', maxWidth: 330, gap: SPACING.sm },
});
