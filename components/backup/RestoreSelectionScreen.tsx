import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useModalForm } from '@/hooks/useModalForm';
import { useRemainingPanelCount } from '@/hooks/usePanel';
import { describeMissingSubpanels, selectInitialPanelIds } from '@/services/backup/restoreSelection';
import { MAX_PANEL_COUNT, PANEL_LIMIT_MESSAGE } from '@/services/panel/limits';
import type { Panel } from '@/services/panel/panelSchema';
import { indexPanelsById } from '@/services/panel/records';
import { listPanelsByHome } from '@/services/panel/subpanels';
import { formatCount } from '@/services/text/formatting';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { ModalScreen } from '../screen/ModalScreen';
import { ScreenFooter } from '../screen/Screen';
import { ScrollContent } from '../screen/ScrollContent';
import { BackupPanelRow } from './BackupPanelRow';

function describeLimit(remainingCount: number): string {
  if (remainingCount === 0) return PANEL_LIMIT_MESSAGE;
  return `Loadline keeps up to ${MAX_PANEL_COUNT} panels, so there is room for ${remainingCount} of these. Choose which to restore.`;
}

export function RestoreSelectionScreen({ backupPanels }: { backupPanels: readonly Panel[] }): ReactElement {
  const { restorePanels, showNotice } = useActions();
  const { isClosed, closeForm } = useModalForm(false);
  // Fixed at mount, so that the restore does not change the screen while it slides away.
  const [remainingCount] = useState(useRemainingPanelCount());
  const backupPanelsById = indexPanelsById(backupPanels);
  const [selectedIds, setSelectedIds] = useState(() => selectInitialPanelIds(backupPanelsById, remainingCount));
  const excessCount = selectedIds.length - remainingCount;
  const selectionText = formatCount(selectedIds.length, 'panel');

  function togglePanel(panelId: string): void {
    setSelectedIds((ids) => (ids.includes(panelId) ? ids.filter((id) => id !== panelId) : [...ids, panelId]));
  }

  function restoreSelection(): void {
    if (isClosed() || !restorePanels(backupPanels.filter(({ id }) => selectedIds.includes(id)))) return;
    closeForm();
    showNotice(`Restored ${selectionText}.`);
  }

  return (
    <ModalScreen
      title="Restore"
      footer={
        <ScreenFooter>
          {excessCount > 0 && (
            <AppText role="alert" variant="caption" color="red" isCentered>
              {`Over the limit: switch off ${formatCount(excessCount, 'panel')}.`}
            </AppText>
          )}
          <Button
            label={selectedIds.length === 0 ? 'No panels chosen' : `Restore ${selectionText}`}
            isDisabled={selectedIds.length === 0 || excessCount > 0}
            onPress={restoreSelection}
          />
        </ScreenFooter>
      }
    >
      <ScrollContent>
        {backupPanels.length > remainingCount && <Callout message={describeLimit(remainingCount)} />}
        <Section
          title={`In this file · ${formatCount(backupPanels.length, 'panel')}`}
          hint="Each one is added as a new panel, even if you already have one with its name."
        >
          <ListGroup>
            {listPanelsByHome(backupPanelsById).map((panel) => (
              <BackupPanelRow
                key={panel.id}
                panel={panel}
                backupPanelsById={backupPanelsById}
                isSelected={selectedIds.includes(panel.id)}
                warning={describeMissingSubpanels(panel, selectedIds)}
                onToggle={() => togglePanel(panel.id)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </ModalScreen>
  );
}
