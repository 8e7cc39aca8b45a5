import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';

/** Lays its children out in equal columns. Large text halves `columnCount`. */
export function Grid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>): ReactElement {
  const { isLargeText } = useContentSize();
  // Slightly under 100, so that rounding never wraps the last column.
  const widthPct = 99.99 / (isLargeText ? Math.ceil(columnCount / 2) : columnCount);
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: `${widthPct}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
