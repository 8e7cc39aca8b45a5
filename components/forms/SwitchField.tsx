import type { ReactElement } from 'react';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';

interface SwitchFieldProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, description, isOn, onChange }: SwitchFieldProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={description}
      controls={<Toggle label={label} isOn={isOn} onToggle={() => onChange(!isOn)} />}
    />
  );
}

export function SwitchField(props: SwitchFieldProps): ReactElement {
  return (
    <ListGroup>
      <SwitchRow {...props} />
    </ListGroup>
  );
}
