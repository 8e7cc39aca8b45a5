import { dequal } from 'dequal/lite';
import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useModalForm } from '@/hooks/useModalForm';
import type { Panel } from '@/services/panel/panelSchema';
import { MAIN_RATINGS } from '@/services/panel/sizes';
import { parseFloorArea } from '@/services/planning/floorArea';
import { getHomeAnswers } from '@/services/planning/homeReview';
import { Section } from '../common/Section';
import { FormScreen } from '../forms/FormScreen';
import { Grid } from '../forms/Grid';
import { Option } from '../forms/Option';
import { TextField } from '../forms/TextField';

export function HomeDetailsForm({ panel }: { panel: Panel }): ReactElement {
  const { floorAreaSqFt, servesWholeHome, disconnectRating } = getHomeAnswers(panel);
  const savedDraft = { floorArea: String(floorAreaSqFt ?? ''), servesWholeHome, disconnectRating };
  const [draft, setDraft] = useState(savedDraft);
  const form = useModalForm(!dequal(draft, savedDraft));
  const { updateHomeAnswers } = useActions();
  const floorArea = parseFloorArea(draft.floorArea);

  function saveAnswers(): void {
    const answers = {
      floorAreaSqFt: floorArea.value,
      servesWholeHome: draft.servesWholeHome,
      disconnectRating: draft.disconnectRating,
    };
    if (updateHomeAnswers(panel.id, answers)) form.closeForm();
  }

  return (
    <FormScreen title="Your home" form={form} canSave={floorArea.error === null} onSave={saveAnswers}>
      <TextField
        label="Floor area"
        unit="sq ft"
        inputMode="numeric"
        hint="All floors, with the garage and any basement that could be finished."
        value={draft.floorArea}
        onChangeText={(text) => setDraft({ ...draft, floorArea: text })}
        error={floorArea.error}
      />
      <Section
        title={`Does ${panel.name} serve the whole home?`}
        hint={
          draft.servesWholeHome === false
            ? 'The answer depends on the whole home. Add your main panel, and set the breaker that feeds this one to “Feeds a subpanel”.'
            : undefined
        }
      >
        <Grid columnCount={2}>
          <Option
            title="Yes"
            description="It’s the main panel"
            isSelected={draft.servesWholeHome === true}
            onSelect={() => setDraft({ ...draft, servesWholeHome: true })}
          />
          <Option
            title="No"
            description="It’s a subpanel"
            isSelected={draft.servesWholeHome === false}
            onSelect={() => setDraft({ ...draft, servesWholeHome: false })}
          />
        </Grid>
      </Section>
      {!panel.hasMainBreaker && draft.servesWholeHome !== false && (
        <Section
          title="Main shutoff"
          hint="This panel has no main breaker. Find the number on the shutoff switch, usually outside by the meter. If the panel’s own rating is lower, that is the limit."
        >
          <Grid columnCount={4}>
            {MAIN_RATINGS.map((rating) => (
              <Option
                key={rating}
                title={`${rating} A`}
                isSelected={rating === draft.disconnectRating}
                onSelect={() => setDraft({ ...draft, disconnectRating: rating })}
              />
            ))}
          </Grid>
        </Section>
      )}
    </FormScreen>
  );
}
