import type { ReactElement } from 'react';
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from '@/services/panel/limits';
import type { PanelSettings } from '@/services/panel/panelEdits';
import { SLOTS_PER_ROW } from '@/services/panel/placement';
import { COMMON_MAIN_RATINGS, COMMON_SLOT_COUNTS, OTHER_MAIN_RATINGS } from '@/services/panel/sizes';
import { Section } from '../common/Section';
import { Disclosure } from '../forms/Disclosure';
import { Grid } from '../forms/Grid';
import { Option } from '../forms/Option';
import { SlotCountStepper } from '../forms/SlotCountStepper';
import { SwitchField } from '../forms/SwitchField';

// Frequent sizes, so that no other slot count is many steps away.
const SHORTCUT_SLOT_COUNTS = [8, 12, 16, 20, 32, 42, 60, 84];

interface PanelSizeFieldsProps {
  settings: PanelSettings;
  slotCountError: string | null;
  onChange: (patch: Partial<PanelSettings>) => void;
}

export function PanelSizeFields({ settings, slotCountError, onChange }: PanelSizeFieldsProps): ReactElement {
  const { hasMainBreaker } = settings;
  const isCommonSlotCount = COMMON_SLOT_COUNTS.some((slotCount) => slotCount === settings.slotCount);
  const isCommonRating = COMMON_MAIN_RATINGS.some((rating) => rating === settings.mainRating);

  function renderSlotCountOption(slotCount: number, description?: string): ReactElement {
    return (
      <Option
        key={slotCount}
        title={String(slotCount)}
        description={description}
        isSelected={slotCount === settings.slotCount}
        onSelect={() => onChange({ slotCount })}
      />
    );
  }

  function renderRatingOption(mainRating: PanelSettings['mainRating']): ReactElement {
    return (
      <Option
        key={mainRating}
        title={`${mainRating} A`}
        isSelected={mainRating === settings.mainRating}
        onSelect={() => onChange({ mainRating })}
      />
    );
  }

  return (
    <>
      <Section
        title="Slots"
        hint="Count every position behind the door, blank covers too."
        error={isCommonSlotCount ? slotCountError : null}
      >
        <Grid columnCount={3}>
          {COMMON_SLOT_COUNTS.map((slotCount) =>
            renderSlotCountOption(slotCount, `${slotCount / SLOTS_PER_ROW} per side`),
          )}
        </Grid>
      </Section>
      <Section
        title={hasMainBreaker ? 'Main breaker' : 'Panel rating'}
        hint={
          hasMainBreaker
            ? 'The number on the biggest switch, usually at the top.'
            : 'The most amps the panel can carry, from the label inside its door.'
        }
      >
        <Grid columnCount={4}>{COMMON_MAIN_RATINGS.map(renderRatingOption)}</Grid>
      </Section>
      <Disclosure label="Other sizes" containsSelection={!isCommonSlotCount || !isCommonRating || !hasMainBreaker}>
        <Section
          title="Other slot counts"
          hint={`Any even number from ${MIN_SLOT_COUNT} to ${MAX_SLOT_COUNT}.`}
          error={isCommonSlotCount ? null : slotCountError}
        >
          <Grid columnCount={4}>{SHORTCUT_SLOT_COUNTS.map((slotCount) => renderSlotCountOption(slotCount))}</Grid>
          <SlotCountStepper slotCount={settings.slotCount} onChange={(slotCount) => onChange({ slotCount })} />
        </Section>
        <Section title="Other ratings">
          <Grid columnCount={3}>{OTHER_MAIN_RATINGS.map(renderRatingOption)}</Grid>
        </Section>
        <SwitchField
          label="No main breaker"
          description="Common in subpanels, and where the shutoff is outside by the meter."
          isOn={!hasMainBreaker}
          onChange={(isOn) => onChange({ hasMainBreaker: !isOn })}
        />
      </Disclosure>
    </>
  );
}
