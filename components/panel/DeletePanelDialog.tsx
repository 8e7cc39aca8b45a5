import type { ReactElement } from 'react';
import { usePanelSelector } from '@/hooks/usePanel';
import { formatSlots } from '@/services/panel/breakerLabels';
import type { Panel, PanelsById } from '@/services/panel/panelSchema';
import { findFeeder, findSubpanel } from '@/services/panel/subpanels';
import { formatList } from '@/services/text/formatting';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeletePanelDialogProps {
  panelId: string;
  panelName: string;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeDeletion(panel: Panel, panelsById: PanelsById): string {
  const sentences = ['Its breakers and devices are deleted too. This can’t be undone.'];
  const feeder = findFeeder(panel.id, panelsById);
  if (feeder) {
    sentences.push(
      `The breaker that feeds it, in slot ${formatSlots(feeder.breaker)} of ${feeder.panel.name}, is disconnected.`,
    );
  }
  const subpanelNames = panel.breakers.flatMap((breaker) => findSubpanel(breaker, panelsById)?.name ?? []);
  if (subpanelNames.length > 0) sentences.push(`${formatList(subpanelNames)} will stay in your list, disconnected.`);
  return sentences.join(' ');
}

export function DeletePanelDialog({ panelId, panelName, onConfirm, onCancel }: DeletePanelDialogProps): ReactElement {
  const message = usePanelSelector(panelId, describeDeletion) ?? '';
  return (
    <ConfirmDialog
      title={`Delete ${panelName}?`}
      message={message}
      confirmLabel="Delete panel"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
