import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DeviceDraft, formatPower } from '@/services/devices/deviceDraft';
import type { Voltage } from '@/services/panel/panelSchema';
import type { FieldResult } from '@/services/text/fieldInput';
import { formatAmps, formatWatts } from '@/services/text/formatting';
import { TextButton } from '../common/TextButton';
import { TextField } from '../forms/TextField';
import { SPACING } from '../theme/metrics';

const UNIT_FIELDS = {
  watts: { label: 'Watts', unit: 'W', inputMode: 'numeric' },
  amps: { label: 'Amps', unit: 'A', inputMode: 'decimal' },
} as const;

interface PowerFieldProps {
  draft: DeviceDraft;
  watts: FieldResult<number>;
  voltage: Voltage;
  onChange: (patch: Partial<DeviceDraft>) => void;
}

export function PowerField({ draft, watts, voltage, onChange }: PowerFieldProps): ReactElement {
  const otherUnit = draft.powerUnit === 'watts' ? 'amps' : 'watts';
  const hint =
    watts.value === null
      ? 'Printed on the device’s label, often on the back or bottom.'
      : `${formatWatts(watts.value)} is ${formatAmps(watts.value / voltage)} at ${voltage} V.`;

  function switchUnit(): void {
    onChange({
      powerUnit: otherUnit,
      power: watts.value === null ? draft.power : formatPower(watts.value, otherUnit, voltage),
    });
  }

  return (
    <View>
      <TextField
        {...UNIT_FIELDS[draft.powerUnit]}
        selectTextOnFocus
        value={draft.power}
        onChangeText={(power) => onChange({ power })}
        hint={hint}
        error={watts.error}
      />
      <View style={styles.unitSwitch}>
        <TextButton label={`Enter ${otherUnit} instead`} onPress={switchUnit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unitSwitch: { alignItems: 'flex-start', marginBottom: -SPACING.md, paddingHorizontal: SPACING.xs },
});
