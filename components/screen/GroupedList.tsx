import type { ReactElement } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ListCell } from '../common/ListGroup';
import { SectionTitle } from '../common/Section';
import { KeyboardScrollView } from '../forms/KeyboardScrollView';
import { SPACING } from '../theme/metrics';
import { contentStyles } from './ScrollContent';

const MIN_ROW_HEIGHT = 60;

export interface RowGroup<Row> {
  key: string;
  title: string | ReactElement;
  rows: readonly Row[];
}

/** `rowIndex` is -1 for the group's title. */
interface ListItem<Row> {
  group: RowGroup<Row>;
  rowIndex: number;
}

interface GroupedListProps<Row> extends Pick<
  FlatListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  /** A group without rows is omitted. */
  groups: readonly RowGroup<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** The least height that the rest of the screen takes, which decides how many rows the first frame needs. */
  reservedHeight?: number;
  /** Keeps the content clear of the keyboard, on a screen with a text field. */
  isKeyboardAware?: boolean;
}

function flattenGroups<Row>(groups: readonly RowGroup<Row>[]): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  for (const group of groups.filter(({ rows }) => rows.length > 0)) {
    for (let rowIndex = -1; rowIndex < group.rows.length; rowIndex += 1) items.push({ group, rowIndex });
  }
  return items;
}

function renderKeyboardScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScrollView {...props} />;
}

/** A virtualized list of titled cards. */
export function GroupedList<Row>({
  groups,
  getRowKey,
  renderRow,
  reservedHeight = 200,
  isKeyboardAware,
  ...listProps
}: GroupedListProps<Row>): ReactElement {
  const { height } = useWindowDimensions();

  function getItemKey({ group, rowIndex }: ListItem<Row>): string {
    const row = group.rows[rowIndex];
    return row === undefined ? `title:${group.key}` : getRowKey(row);
  }

  function renderItem({ item: { group, rowIndex } }: { item: ListItem<Row> }): ReactElement {
    const { title, rows } = group;
    const row = rows[rowIndex];
    if (row === undefined) {
      return <View style={styles.title}>{typeof title === 'string' ? <SectionTitle title={title} /> : title}</View>;
    }
    return (
      <ListCell isFirst={rowIndex === 0} isLast={rowIndex === rows.length - 1}>
        {renderRow(row)}
      </ListCell>
    );
  }

  return (
    <FlatList
      {...listProps}
      data={flattenGroups(groups)}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      initialNumToRender={Math.max(2, Math.ceil((height - reservedHeight) / MIN_ROW_HEIGHT))}
      windowSize={3}
      maxToRenderPerBatch={5}
      renderScrollComponent={isKeyboardAware ? renderKeyboardScrollView : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.list}
    />
  );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACING.md } });
