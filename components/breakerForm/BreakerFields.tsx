import type { ReactElement } from 'react';
import { type BreakerDraft, canFeedOutlets, findLabelError, isFeederDraft } from '@/services/panel/breakerDraft';
import { MAX_LABEL_LENGTH } from '@/services/panel/limits';
import type { Breaker, Panel } from '@/services/panel/panelSchema';
import type { Placement } from '@/services/panel/placement';
import { COMMON_BREAKER_RATINGS, OTHER_BREAKER_RATINGS, VOLTAGE_BY_POLES } from '@/services/panel/sizes';
import { Disclosure } from '../forms/Disclosure';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { BreakerPreview } from './BreakerPreview';
import { FullSizeTypeField, ThinTypeField } from './BreakerTypeFields';
import { ProtectionField } from './ProtectionField';
import { RatingField } from './RatingField';
import { SubpanelField } from './SubpanelField';

interface BreakerFieldsProps {
  /** The panel without the breaker that is being edited. */
  panel: Panel;
  /** The vacancy that the user tapped, or the saved placement. */
  origin: Placement;
  savedBreaker?: Breaker;
  draft: BreakerDraft;
  onChange: (draft: BreakerDraft) => void;
}

function hasOtherOptions(draft: BreakerDraft): boolean {
  return (
    draft.placement.slotPosition !== null ||
    OTHER_BREAKER_RATINGS.some((rating) => rating === draft.rating) ||
    draft.protectionType !== 'none' ||
    draft.isSpare ||
    isFeederDraft(draft)
  );
}

export function BreakerFields({ panel, origin, savedBreaker, draft, onChange }: BreakerFieldsProps): ReactElement {
  const { placement } = draft;
  const canBeSpare = !isFeederDraft(draft) && (savedBreaker?.devices.length ?? 0) === 0;

  function changeDraft(patch: Partial<BreakerDraft>): void {
    onChange({ ...draft, ...patch });
  }

  const typeProps = { layout: panel, origin, placement, onChange: changeDraft };
  const ratingProps = { rating: draft.rating, savedRating: savedBreaker?.rating, onChange: changeDraft };
  return (
    <>
      <BreakerPreview draft={draft} savedBreaker={savedBreaker} />
      <TextField
        label="Label (optional)"
        placeholder="What it feeds"
        value={draft.label}
        onChangeText={(label) => changeDraft({ label })}
        characterLimit={MAX_LABEL_LENGTH}
        error={findLabelError(draft)}
      />
      <FullSizeTypeField {...typeProps} />
      <RatingField
        {...ratingProps}
        title="Rating · the number on the handle"
        choices={COMMON_BREAKER_RATINGS}
        voltage={VOLTAGE_BY_POLES[placement.poles]}
      />
      {canFeedOutlets(draft) && (
        <SwitchField
          label="This feeds ordinary outlets"
          description="Saves it as two 120 V circuits, so each shows its real load."
          isOn={draft.feedsOutlets}
          onChange={(feedsOutlets) => changeDraft({ feedsOutlets })}
        />
      )}
      <Disclosure label="Other sizes and types" containsSelection={hasOtherOptions(draft)}>
        <ThinTypeField {...typeProps} />
        <RatingField {...ratingProps} title="Other ratings" choices={OTHER_BREAKER_RATINGS} />
        <ProtectionField
          protectionType={draft.protectionType}
          onChange={(protectionType) => changeDraft({ protectionType })}
        />
        <SubpanelField
          panelId={panel.id}
          poles={placement.poles}
          savedSubpanelId={savedBreaker?.subpanelId ?? null}
          choice={draft.subpanel}
          onChange={(subpanel) => changeDraft({ subpanel })}
        />
        {canBeSpare && (
          <SwitchField
            label="Spare"
            description="Installed, but nothing is wired to it."
            isOn={draft.isSpare}
            onChange={(isSpare) => changeDraft({ isSpare })}
          />
        )}
      </Disclosure>
    </>
  );
}
