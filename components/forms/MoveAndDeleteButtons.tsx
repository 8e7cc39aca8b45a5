import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { Grid } from './Grid';

interface MoveAndDeleteButtonsProps {
  isDirty: boolean;
  canSave: boolean;
  /** Must save the form first if it is dirty. */
  onMove: () => void;
  onDelete: () => void;
}

/** The footer of the breaker editor and of the device editor. */
export function MoveAndDeleteButtons({ isDirty, canSave, onMove, onDelete }: MoveAndDeleteButtonsProps): ReactElement {
  return (
    <Grid columnCount={2}>
      <Button
        label={isDirty ? 'Save and move' : 'Move'}
        icon={isDirty ? undefined : 'swap-horizontal'}
        variant="tonal"
        isDisabled={!canSave}
        onPress={onMove}
      />
      <Button label="Delete" icon="trash-can-outline" variant="destructive" onPress={onDelete} />
    </Grid>
  );
}
