import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
      {title}
    </AppText>
  );
}

/** A titled group of content or one form field, with an optional line of help below it. */
export function Section({ title, hint, error, children }: SectionProps): ReactElement {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.content}>{children}</View>
      {note !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'red' : 'textMuted'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.sm },
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
