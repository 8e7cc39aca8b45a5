import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

interface ListCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** The surface behind one row. A virtualized list uses it directly, because its rows have no common parent. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst ? styles.first : styles.divided, isLast && styles.last]}>{children}</View>;
}

/** Draws its rows as one rounded card, with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
