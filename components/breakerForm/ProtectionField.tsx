import type { ReactElement } from 'react';
import { PROTECTION_DESCRIPTIONS } from '@/services/panel/breakerLabels';
import type { Breaker } from '@/services/panel/panelSchema';
import { Section } from '../common/Section';
import { Grid } from '../forms/Grid';
import { Option } from '../forms/Option';

type ProtectionType = Breaker['protectionType'];

const PROTECTION_CHOICES: { value: ProtectionType; title: string }[] = [
  { value: 'none', title: 'None' },
  { value: 'gfci', title: 'GFCI' },
  { value: 'afci', title: 'AFCI' },
  { value: 'dual', title: 'Dual' },
];

interface ProtectionFieldProps {
  protectionType: ProtectionType;
  onChange: (protectionType: ProtectionType) => void;
}

export function ProtectionField({ protectionType, onChange }: ProtectionFieldProps): ReactElement {
  return (
    <Section title="Test button" hint={PROTECTION_DESCRIPTIONS[protectionType]}>
      <Grid columnCount={4}>
        {PROTECTION_CHOICES.map(({ value, title }) => (
          <Option key={value} title={title} isSelected={value === protectionType} onSelect={() => onChange(value)} />
        ))}
      </Grid>
    </Section>
  );
}
