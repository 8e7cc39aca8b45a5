import type { ReactElement } from 'react';
import type { CircuitChange } from '@/services/comparison/circuitChanges';
import type { PanelComparison } from '@/services/comparison/panelComparison';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { GroupedList } from '../screen/GroupedList';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ComparisonTable } from './ComparisonTable';

const CHANGE_ICONS: Record<CircuitChange['kind'], IconName> = {
  added: 'plus',
  removed: 'minus',
  changed: 'swap-horizontal',
};
const CHANGE_TITLES: Record<CircuitChange['kind'], string> = { added: 'Added', removed: 'Removed', changed: 'Changed' };

/** The least height that the header, the table and the tab bar take from the list of changes. */
const RESERVED_HEIGHT = 560;

export function ComparisonScreen({ comparison }: { comparison: PanelComparison }): ReactElement {
  const groups = Object.entries(CHANGE_TITLES).map(([kind, title]) => ({
    key: kind,
    title: `${title} in ${comparison.summaries[1].name}`,
    rows: comparison.changes.filter((change) => change.kind === kind),
  }));
  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      <GroupedList
        groups={groups}
        getRowKey={(change) => change.key}
        renderRow={({ kind, name, location, details }) => (
          <ListRow
            icon={CHANGE_ICONS[kind]}
            title={name}
            subtitle={location}
            detail={<AppText variant="caption">{details.join('\n')}</AppText>}
          />
        )}
        reservedHeight={RESERVED_HEIGHT}
        ListHeaderComponent={<ComparisonTable comparison={comparison} />}
      />
    </Screen>
  );
}
