import type { ReactElement } from 'react';
import { type BreakerType, getBreakerType, resolvePlacement } from '@/services/panel/breakerTypes';
import { findPlacementConflict, type Placement, type SlotLayout, SLOTS_PER_ROW } from '@/services/panel/placement';
import { Section } from '../common/Section';
import { Grid } from '../forms/Grid';
import { Option } from '../forms/Option';
import { ThinBreakerPicture } from './ThinBreakerPicture';

interface TypeFieldProps {
  layout: SlotLayout;
  origin: Placement;
  placement: Placement;
  onChange: (patch: { placement: Placement }) => void;
}

interface TypeOptionProps extends TypeFieldProps {
  type: BreakerType;
  title: string;
  description: string;
  picture?: ReactElement;
}

function TypeOption({ layout, origin, placement, onChange, type, ...optionProps }: TypeOptionProps): ReactElement {
  const candidate = resolvePlacement(layout, origin, type);
  const isSelected = getBreakerType(placement) === type;
  return (
    <Option
      {...optionProps}
      isSelected={isSelected}
      disabledReason={isSelected ? null : findPlacementConflict(layout, candidate)}
      onSelect={() => onChange({ placement: candidate })}
    />
  );
}

export function FullSizeTypeField(props: TypeFieldProps): ReactElement {
  const { slot } = props.origin;
  return (
    <Section
      title="Type · one handle, or two joined"
      hint={
        props.origin.slotPosition === null
          ? undefined
          : 'This is half of a slot. Thin switches are under “Other sizes and types”.'
      }
    >
      <Grid columnCount={2}>
        <TypeOption {...props} type="single" title="Single-pole" description={`120 V · slot ${slot}`} />
        <TypeOption
          {...props}
          type="double"
          title="Double-pole"
          description={`240 V · slots ${slot} and ${slot + SLOTS_PER_ROW}`}
        />
      </Grid>
    </Section>
  );
}

export function ThinTypeField(props: TypeFieldProps): ReactElement {
  return (
    <Section title="Thin switches" hint="Enter one circuit at a time. The rest of the slot stays free for the next.">
      <TypeOption
        {...props}
        type="tandem"
        title="Two thin switches in one slot"
        description="One half of a tandem · 120 V"
        picture={<ThinBreakerPicture activeHandles={[true, false]} />}
      />
      <TypeOption
        {...props}
        type="quadInner"
        title="Four thin switches: middle pair"
        description="Joined pair of a quad · 240 V"
        picture={<ThinBreakerPicture activeHandles={[false, true, true, false]} />}
      />
      <TypeOption
        {...props}
        type="quadOuter"
        title="Four thin switches: outer pair"
        description="Joined pair of a quad · 240 V"
        picture={<ThinBreakerPicture activeHandles={[true, false, false, true]} />}
      />
    </Section>
  );
}
