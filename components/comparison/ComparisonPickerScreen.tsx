import type { ReactElement } from 'react';
import { useActions, useAppSelector } from '@/hooks/useAppStore';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { formatPanelSize } from '@/services/load/panelSummary';
import { listPanelsByHome } from '@/services/panel/subpanels';
import { formatDayAndTime } from '@/services/text/dates';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconLabel } from '../common/IconLabel';
import { ListRow } from '../common/ListRow';
import { GroupedList } from '../screen/GroupedList';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';

export function ComparisonPickerScreen({ panelId, panelName }: { panelId: string; panelName: string }): ReactElement {
  const otherPanels = useAppSelector(({ panelsById }) =>
    listPanelsByHome(panelsById)
      .filter((panel) => panel.id !== panelId)
      .map((panel) => ({
        id: panel.id,
        name: panel.name,
        sizeText: formatPanelSize(panel),
        updatedAt: panel.updatedAt,
      })),
  );
  const { duplicatePanel } = useActions();
  const isDoubleTap = useDoubleTapGuard();
  const { openRoute } = useScreenNavigation();

  function openComparison(otherPanelId: string): void {
    openRoute({ pathname: '/panel/[panelId]/compare/[otherPanelId]', params: { panelId, otherPanelId } });
  }

  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      <GroupedList
        groups={[{ key: 'panels', title: `Compare ${panelName} with`, rows: otherPanels }]}
        getRowKey={(panel) => panel.id}
        renderRow={({ id, name, sizeText, updatedAt }) => (
          <ListRow
            icon="view-grid-outline"
            title={name}
            subtitle={sizeText}
            detail={<IconLabel icon="pencil-outline" label={formatDayAndTime(new Date(updatedAt), new Date())} />}
            hasChevron
            onPress={() => openComparison(id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="compare-horizontal"
            title="Nothing to compare with"
            message="Duplicate this panel and change the copy to try another layout."
          >
            <Button
              label="Duplicate"
              icon="content-copy"
              variant="tonal"
              onPress={() => {
                if (!isDoubleTap()) duplicatePanel(panelId);
              }}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
