import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useModalForm } from '@/hooks/useModalForm';
import type { PanelOutline } from '@/hooks/usePanel';
import { MAX_NAME_LENGTH } from '@/services/panel/limits';
import { parseName } from '@/services/text/fieldInput';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

export function RenamePanelForm({ panel }: { panel: PanelOutline }): ReactElement {
  const [nameText, setNameText] = useState(panel.name);
  const form = useModalForm(nameText !== panel.name);
  const { updatePanel } = useActions();
  const { value: name, error } = parseName(nameText, MAX_NAME_LENGTH);

  function saveName(): void {
    if (name !== null && updatePanel(panel.id, { name })) form.closeForm();
  }

  return (
    <FormScreen title="Rename panel" form={form} canSave={error === null} onSave={saveName}>
      <TextField
        label="Name"
        autoFocus

        value={nameText}
        onChangeText={setNameText}
        characterLimit={MAX_NAME_LENGTH}
        error={error}
      />
    </FormScreen>
  );
}
