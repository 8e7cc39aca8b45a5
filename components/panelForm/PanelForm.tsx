import { dequal } from 'dequal/lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useModalForm } from '@/hooks/useModalForm';
import type { PanelOutline } from '@/hooks/usePanel';
import { MAX_NAME_LENGTH } from '@/services/panel/limits';
import { findShrinkConflict, type PanelSettings } from '@/services/panel/panelEdits';
import { listSlots } from '@/services/panel/placement';
import { parseName } from '@/services/text/fieldInput';
import { PanelThumbnail, type ThumbnailTile } from '../enclosure/PanelThumbnail';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { getPanelHref } from '../screen/routes';
import { SPACING } from '../theme/metrics';
import { PanelSizeFields } from './PanelSizeFields';

const DEFAULT_SETTINGS: PanelSettings = { name: '', slotCount: 30, mainRating: 200, hasMainBreaker: true };

/** Edits the settings of `panel` or, without one, creates a panel. */
export function PanelForm({ panel }: { panel?: PanelOutline }): ReactElement {
  const { name, slotCount, mainRating, hasMainBreaker } = panel ?? DEFAULT_SETTINGS;
  const initialSettings = { name, slotCount, mainRating, hasMainBreaker };
  const [settings, setSettings] = useState(initialSettings);
  const form = useModalForm(!dequal(settings, initialSettings));
  const { addPanel, updatePanel } = useActions();

  const breakers = panel?.breakers ?? [];
  const parsedName = parseName(settings.name, MAX_NAME_LENGTH);
  const shrinkConflict = findShrinkConflict(breakers, settings.slotCount);
  const previewTiles = breakers
    .filter((breaker) => listSlots(breaker).every((slot) => slot <= settings.slotCount))
    .map((breaker): ThumbnailTile => ({ ...breaker, status: 'off' }));

  function changeSettings(patch: Partial<PanelSettings>): void {
    setSettings({ ...settings, ...patch });
  }

  function savePanel(): void {
    if (parsedName.value === null) return;
    const savedSettings = { ...settings, name: parsedName.value };
    if (panel) {
      if (updatePanel(panel.id, savedSettings)) form.closeForm();
    } else {
      const panelId = addPanel(savedSettings);
      if (panelId) form.closeForm(getPanelHref(panelId));
    }
  }

  return (
    <FormScreen
      title={panel ? 'Panel settings' : 'New panel'}
      form={form}
      canSave={parsedName.error === null && shrinkConflict === null}
      onSave={savePanel}
    >
      <View style={styles.preview}>
        <PanelThumbnail layout={{ slotCount: settings.slotCount, breakers: previewTiles }} width={80} height={170} />
      </View>
      <TextField
        label="Name"
        placeholder="Main house, cabin…"
        value={settings.name}
        onChangeText={(text) => changeSettings({ name: text })}
        characterLimit={MAX_NAME_LENGTH}
        error={parsedName.error}
      />
      <PanelSizeFields settings={settings} slotCountError={shrinkConflict} onChange={changeSettings} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', paddingTop: SPACING.xs } });
