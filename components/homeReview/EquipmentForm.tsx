import { dequal } from 'dequal/lite';
import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useModalForm } from '@/hooks/useModalForm';
import { parseWatts } from '@/services/devices/powerInput';
import { MAX_NAME_LENGTH } from '@/services/panel/limits';
import { type EquipmentEdit, selectCategory } from '@/services/planning/equipmentDraft';
import { LOAD_CATEGORIES } from '@/services/planning/loadCategories';
import type { LoadCategory } from '@/services/planning/serviceLoadSchema';
import { parseName } from '@/services/text/fieldInput';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Chip, ChipGroup } from '../forms/Chip';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

export function EquipmentForm({ edit }: { edit: EquipmentEdit }): ReactElement {
  const { target, categoryChoices, breakerRating, isNew } = edit;
  const [draft, setDraft] = useState(edit.draft);
  const form = useModalForm(!dequal(draft, edit.draft));
  const { saveEquipment, deleteUnmappedLoad } = useActions();
  const name = parseName(draft.name, MAX_NAME_LENGTH);
  const watts = parseWatts(draft.watts);
  const equipment =
    draft.category !== null && name.error === null && watts.error === null
      ? { category: draft.category, name: name.value, va: watts.value }
      : null;
  const unmappedPath = !isNew && 'unmappedIndex' in target ? target : undefined;

  function changeCategory(category: LoadCategory): void {
    setDraft(isNew || edit.draft.category === null ? selectCategory(draft, category) : { ...draft, category });
  }

  function saveAndClose(): void {
    if (equipment && saveEquipment(target, equipment)) form.closeForm();
  }

  function deleteAndClose(): void {
    if (unmappedPath && !form.isClosed() && deleteUnmappedLoad(unmappedPath)) form.closeForm();
  }

  return (
    <FormScreen
      title="Equipment"
      form={form}
      canSave={equipment !== null}
      onSave={saveAndClose}
      footer={
        unmappedPath && (
          <Button label="Delete" icon="trash-can-outline" variant="destructive" onPress={deleteAndClose} />
        )
      }
    >
      {categoryChoices.length > 1 && (
        <Section
          title="What is it?"
          hint={draft.category === 'baseLoad' ? 'These are already allowed for, so it adds nothing.' : undefined}
        >
          <ChipGroup>
            {categoryChoices.map((category) => (
              <Chip
                key={category}
                label={LOAD_CATEGORIES[category].label}
                isSelected={category === draft.category}
                onPress={() => changeCategory(category)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <TextField
        label="Name"
        value={draft.name}
        onChangeText={(text) => setDraft({ ...draft, name: text })}
        characterLimit={MAX_NAME_LENGTH}
        error={name.error}
      />
      <TextField
        label="Nameplate watts"
        unit="W"
        inputMode="numeric"
        selectTextOnFocus
        hint={`The most it can draw, from its label: watts, or volts × amps.${breakerRating ? ` It is on a ${breakerRating} A breaker.` : ''}`}
        value={draft.watts}
        onChangeText={(text) => setDraft({ ...draft, watts: text })}
        error={watts.error}
      />
    </FormScreen>
  );
}
