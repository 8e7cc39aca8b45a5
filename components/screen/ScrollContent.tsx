import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LIST_BOTTOM_PADDING, SPACING } from '../theme/metrics';

const LIST_CONTENT = { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: LIST_BOTTOM_PADDING };

/** Values for `contentContainerStyle`: `list` for a virtualized list, `stack` for evenly spaced cards and sections. */
export const contentStyles = StyleSheet.create({
  list: LIST_CONTENT,
  stack: { ...LIST_CONTENT, gap: SPACING.md },
});

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={contentStyles.stack}>{children}</ScrollView>;
}
