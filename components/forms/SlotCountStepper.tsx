import type { ReactElement } from 'react';
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from '@/services/panel/limits';
import { SLOTS_PER_ROW } from '@/services/panel/placement';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface SlotCountStepperProps {
  slotCount: number;
  onChange: (slotCount: number) => void;
}

export function SlotCountStepper({ slotCount, onChange }: SlotCountStepperProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title={`${slotCount} slots`}
        subtitle={`${slotCount / SLOTS_PER_ROW} per side`}
        controls={
          <>
            <IconButton
              icon="minus-circle"
              iconSize={32}
              label="Fewer slots"
              isDisabled={slotCount <= MIN_SLOT_COUNT}
              onPress={() => onChange(slotCount - SLOTS_PER_ROW)}
            />
            <IconButton
              icon="plus-circle"
              iconSize={32}
              label="More slots"
              isDisabled={slotCount >= MAX_SLOT_COUNT}
              onPress={() => onChange(slotCount + SLOTS_PER_ROW)}
            />
          </>
        }
      />
    </ListGroup>
  );
}
