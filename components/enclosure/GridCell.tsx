import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Frame } from '@/services/panel/gridGeometry';

interface GridCellProps extends Frame, PropsWithChildren {
  /** Draws the cell above its neighbors, so that they do not cover its glow. */
  isRaised?: boolean;
}

export function GridCell({ top, height, isRaised, children }: GridCellProps): ReactElement {
  return <View style={[styles.cell, { top, height }, isRaised && styles.raised]}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  raised: { zIndex: 1 },
});
