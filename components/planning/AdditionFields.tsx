import type { ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '@/services/panel/limits';
import type { AdditionDraft } from '@/services/planning/additionDraft';
import { type NumberFieldName, parseAdditionName, parseNumberField } from '@/services/planning/additionFields';
import { CHARGER_SETTINGS } from '@/services/planning/plan';
import { Section } from '../common/Section';
import { Grid } from '../forms/Grid';
import { Option } from '../forms/Option';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';

const NUMBER_FIELDS: Record<NumberFieldName, { label: string; unit: string; hint?: string }> = {
  watts: { label: 'Watts', unit: 'W', hint: 'From its label or spec sheet. 1 kW is 1,000 W.' },
  amps: { label: 'Charging amps', unit: 'A', hint: 'What it delivers to the car, not the size of its breaker.' },
  mca: { label: 'Minimum circuit amps', unit: 'A', hint: 'Marked MCA on the outdoor unit’s label or spec sheet.' },
  mocp: { label: 'Maximum breaker size', unit: 'A', hint: 'Marked MOCP or “max fuse” on the same label.' },
  blowerWatts: { label: 'Blower watts', unit: 'W' },
  backupHeatWatts: { label: 'Backup heat watts', unit: 'W' },
};

const SWITCH_FIELDS = {
  isPlugIn: { label: 'Plugs into an outlet', description: 'Leave this off for a charger that is wired in.' },
  hasBlower: { label: 'Ducted', description: 'Its indoor blower gets its own breaker.' },
  hasBackupHeat: { label: 'Backup heat', description: 'Electric heat strips for the coldest days.' },
  isContinuous: { label: 'Runs for hours', description: 'Three hours or more at a time, or any pump.' },
  isSpaceHeating: { label: 'Heats a room', description: 'Built-in heat counts differently.' },
  isOutdoor: { label: 'Outdoors', description: 'Outdoor wire runs in a pipe called conduit.' },
};

interface AdditionFieldsProps {
  draft: AdditionDraft;
  onChange: (patch: Partial<AdditionDraft>) => void;
}

function DraftNumberField({ name, draft, onChange }: AdditionFieldsProps & { name: NumberFieldName }): ReactElement {
  return (
    <TextField
      {...NUMBER_FIELDS[name]}
      inputMode={name === 'mca' ? 'decimal' : 'numeric'}
      selectTextOnFocus
      value={draft[name]}
      onChangeText={(text) => onChange({ [name]: text })}
      error={parseNumberField(draft, name).error}
    />
  );
}

function DraftSwitchField({
  name,
  draft,
  onChange,
}: AdditionFieldsProps & { name: keyof typeof SWITCH_FIELDS }): ReactElement {
  return <SwitchField {...SWITCH_FIELDS[name]} isOn={draft[name]} onChange={(isOn) => onChange({ [name]: isOn })} />;
}

function ChargerFields(props: AdditionFieldsProps): ReactElement {
  const { draft, onChange } = props;
  return (
    <>
      <Section title="Common settings · more amps charge faster">
        <Grid columnCount={4}>
          {CHARGER_SETTINGS.map(String).map((amps) => (
            <Option
              key={amps}
              title={`${amps} A`}
              isSelected={amps === draft.amps}
              onSelect={() => onChange({ amps })}
            />
          ))}
        </Grid>
      </Section>
      <DraftNumberField {...props} name="amps" />
      <DraftSwitchField {...props} name="isPlugIn" />
    </>
  );
}

function CompressorFields(props: AdditionFieldsProps): ReactElement {
  const { kind, hasBlower, hasBackupHeat } = props.draft;
  return (
    <>
      <DraftNumberField {...props} name="mca" />
      <DraftNumberField {...props} name="mocp" />
      {kind === 'heatPump' && (
        <>
          <DraftSwitchField {...props} name="hasBlower" />
          {hasBlower && <DraftNumberField {...props} name="blowerWatts" />}
          <DraftSwitchField {...props} name="hasBackupHeat" />
          {hasBackupHeat && <DraftNumberField {...props} name="backupHeatWatts" />}
        </>
      )}
    </>
  );
}

function CustomFields(props: AdditionFieldsProps): ReactElement {
  const { draft, onChange } = props;
  return (
    <>
      <TextField
        label="Name"
        placeholder="Sauna, kiln…"
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
        characterLimit={MAX_NAME_LENGTH}
        error={parseAdditionName(draft).error}
      />
      <DraftNumberField {...props} name="watts" />
      <Section title="Volts">
        <Grid columnCount={2}>
          {([120, 240] as const).map((voltage) => (
            <Option
              key={voltage}
              title={`${voltage} V`}
              isSelected={voltage === draft.voltage}
              onSelect={() => onChange({ voltage })}
            />
          ))}
        </Grid>
      </Section>
      <DraftSwitchField {...props} name="isContinuous" />
      <DraftSwitchField {...props} name="isSpaceHeating" />
      <DraftSwitchField {...props} name="isOutdoor" />
    </>
  );
}

export function AdditionFields(props: AdditionFieldsProps): ReactElement {
  switch (props.draft.kind) {
    case 'evCharger':
      return <ChargerFields {...props} />;
    case 'heatPump':
    case 'airConditioner':
      return <CompressorFields {...props} />;
    case 'custom':
      return <CustomFields {...props} />;
    default:
      return <DraftNumberField {...props} name="watts" />;
  }
}
