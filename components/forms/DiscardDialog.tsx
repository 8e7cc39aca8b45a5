import type { ReactElement } from 'react';
import type { ModalForm } from '@/hooks/useModalForm';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function DiscardDialog({ form }: { form: ModalForm }): ReactElement | null {
  if (!form.isDiscardPending) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={form.confirmDiscard}
      onCancel={form.cancelDiscard}
    />
  );
}
