import { dequal } from 'dequal/lite';
import { type ReactElement, useRef, useState } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions } from '@/hooks/useAppStore';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useModalForm } from '@/hooks/useModalForm';
import {
  type BreakerDraft,
  createEmptyDraft,
  findLabelError,
  listDraftPlacements,
} from '@/services/panel/breakerDraft';
import { formatSlots } from '@/services/panel/breakerLabels';
import type { Panel } from '@/services/panel/panelSchema';
import type { Placement } from '@/services/panel/placement';
import { findNextVacancy } from '@/services/panel/vacancies';
import { Button } from '../common/Button';
import { IconLabel } from '../common/IconLabel';
import { FormScreen } from '../forms/FormScreen';
import { BreakerFields } from './BreakerFields';

const DEFAULT_RATING = 20;

export function AddBreakerForm({ panel, firstVacancy }: { panel: Panel; firstVacancy: Placement }): ReactElement {
  const [emptyDraft, setEmptyDraft] = useState(() => createEmptyDraft(firstVacancy, DEFAULT_RATING));
  const [draft, setDraft] = useState(emptyDraft);
  const [confirmation, setConfirmation] = useState<string | null>(null);
  useAnnouncement(confirmation);
  const isDirty = !dequal(draft, emptyDraft);
  const form = useModalForm(isDirty);
  const isDoubleTap = useDoubleTapGuard();
  const savedDraftRef = useRef<BreakerDraft>(null);
  const { saveBreaker } = useActions();

  const origin = emptyDraft.placement;
  const canSave = findLabelError(draft) === null;
  const layoutAfterSave = { ...panel, breakers: [...panel.breakers, ...listDraftPlacements(draft)] };
  const nextVacancy = findNextVacancy(layoutAfterSave, origin.slot);

  function saveAndClose(): void {
    if (saveBreaker({ panelId: panel.id }, draft)) form.closeForm();
  }

  function saveAndAddNext(): void {
    // The second tap of a double tap would save the same draft again, or the next, still untouched one.
    const isRepeatedTap = isDoubleTap() && (draft === savedDraftRef.current || !isDirty);
    if (isRepeatedTap || form.isClosed()) return;
    if (!nextVacancy) return saveAndClose();
    if (!saveBreaker({ panelId: panel.id }, draft)) return;
    savedDraftRef.current = draft;
    const nextDraft = createEmptyDraft(nextVacancy, draft.rating);
    setEmptyDraft(nextDraft);
    setDraft(nextDraft);
    setConfirmation(`Saved slot ${formatSlots(draft.placement)}. Next is slot ${formatSlots(nextVacancy)}.`);
  }

  return (
    <FormScreen
      title="Add breaker"
      cancelLabel={confirmation !== null && !isDirty ? 'Done' : undefined}
      form={form}
      canSave={canSave}
      onSave={saveAndClose}
      footer={
        <>
          {confirmation !== null && <IconLabel icon="check" label={confirmation} />}
          <Button
            label={nextVacancy ? 'Save and add next' : 'Save and finish'}
            variant="tonal"
            isDisabled={!canSave}
            onPress={saveAndAddNext}
          />
        </>
      }
      isFooterAboveKeyboard
      scrollResetKey={formatSlots(origin)}
    >
      <BreakerFields panel={panel} origin={origin} draft={draft} onChange={setDraft} />
    </FormScreen>
  );
}
