import { type ReactElement, useDeferredValue, useState } from 'react';
import { groupPresets } from '@/services/devices/presetGroups';
import type { Preset } from '@/services/devices/presets';
import type { Voltage } from '@/services/panel/panelSchema';
import { formatWatts } from '@/services/text/formatting';
import { normalizeText } from '@/services/text/userText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { getDeviceIcon } from '../devices/deviceIcons';
import { Grid } from '../forms/Grid';
import { KeyboardScrollView } from '../forms/KeyboardScrollView';
import { PickerTile } from '../forms/PickerTile';
import { SearchField } from '../forms/SearchField';
import { ModalScreen } from '../screen/ModalScreen';
import { contentStyles } from '../screen/ScrollContent';

interface DevicePickerProps {
  voltage: Voltage;
  /** `preset` is absent for a custom device. */
  onPick: (name: string, preset?: Preset) => void;
}

export function DevicePicker({ voltage, onPick }: DevicePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const groups = groupPresets(voltage, useDeferredValue(query));
  const hasMatch = groups.length > 0;
  return (
    <ModalScreen title="Add device">
      <KeyboardScrollView keyboardDismissMode="on-drag" contentContainerStyle={contentStyles.stack}>
        <SearchField label="Search devices" placeholder="Search devices" value={query} onChangeText={setQuery} />
        <Section hint={hasMatch ? undefined : 'Nothing in the list matches. Tap Custom to add it yourself.'}>
          <ListGroup>
            <ListRow
              icon="pencil-outline"
              title="Custom"
              subtitle="Enter any name and wattage"
              hasChevron
              onPress={() => onPick(hasMatch ? '' : normalizeText(query))}
            />
          </ListGroup>
        </Section>
        {groups.map(({ title, presets }) => (
          <Section key={title} title={title}>
            <Grid columnCount={3}>
              {presets.map((preset) => (
                <PickerTile
                  key={preset.key}
                  icon={getDeviceIcon(preset.key)}
                  title={preset.name}
                  description={formatWatts(preset.watts)}
                  onPress={() => onPick(preset.name, preset)}
                />
              ))}
            </Grid>
          </Section>
        ))}
      </KeyboardScrollView>
    </ModalScreen>
  );
}
