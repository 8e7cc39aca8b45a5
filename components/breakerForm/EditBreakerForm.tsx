import { dequal } from 'dequal/lite';
import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useModalForm } from '@/hooks/useModalForm';
import { createDraftFromBreaker, findLabelError } from '@/services/panel/breakerDraft';
import { formatSlots } from '@/services/panel/breakerLabels';
import type { Breaker } from '@/services/panel/panelSchema';
import { omitBreaker } from '@/services/panel/placement';
import { type Circuit, getBreakerPath } from '@/services/panel/records';
import { formatCount } from '@/services/text/formatting';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FormScreen } from '../forms/FormScreen';
import { MoveAndDeleteButtons } from '../forms/MoveAndDeleteButtons';
import { BreakerFields } from './BreakerFields';

function describeDeletion(breaker: Breaker): string {
  const sentences = [`Slot ${formatSlots(breaker)} becomes empty.`];
  if (breaker.devices.length > 0)
    sentences.push(`This also deletes its ${formatCount(breaker.devices.length, 'device')}.`);
  if (breaker.subpanelId !== null) sentences.push('Its subpanel stays in your list, disconnected.');
  return sentences.join(' ');
}

export function EditBreakerForm({ panel, breaker }: Circuit): ReactElement {
  const savedDraft = createDraftFromBreaker(breaker);
  const [draft, setDraft] = useState(savedDraft);
  const [isDeletePending, setIsDeletePending] = useState(false);
  const isDirty = !dequal(draft, savedDraft);
  const form = useModalForm(isDirty);
  const { saveBreaker, deleteBreaker, showNotice } = useActions();
  const path = getBreakerPath({ panel, breaker });
  const canSave = findLabelError(draft) === null;

  function saveChanges(): boolean {
    if (form.isClosed() || (isDirty && !saveBreaker(path, draft))) return false;
    if (draft.rating > breaker.rating) {
      showNotice(`The wire must be sized for ${draft.rating} A. That is an electrician’s job.`);
    }
    return true;
  }

  function saveAndClose(): void {
    if (saveChanges()) form.closeForm();
  }

  function saveAndMove(): void {
    if (saveChanges()) form.closeForm({ pathname: '/move-breaker', params: path });
  }

  function confirmDelete(): void {
    if (deleteBreaker(path)) form.closeForm();
  }

  return (
    <FormScreen
      title="Edit breaker"
      form={form}
      canSave={canSave}
      onSave={saveAndClose}
      footer={
        <MoveAndDeleteButtons
          isDirty={isDirty}
          canSave={canSave}
          onMove={saveAndMove}
          onDelete={() => setIsDeletePending(true)}
        />
      }
    >
      <BreakerFields
        panel={omitBreaker(panel, breaker.id)}
        origin={savedDraft.placement}
        savedBreaker={breaker}
        draft={draft}
        onChange={setDraft}
      />
      {isDeletePending && (
        <ConfirmDialog
          title="Delete this breaker?"
          message={describeDeletion(breaker)}
          confirmLabel="Delete breaker"
          onConfirm={confirmDelete}
          onCancel={() => setIsDeletePending(false)}
        />
      )}
    </FormScreen>
  );
}
