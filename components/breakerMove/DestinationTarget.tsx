import type { ReactElement } from 'react';
import { formatSlots, getCircuitName } from '@/services/panel/breakerLabels';
import type { BreakerDestination } from '@/services/panel/breakerMoves';
import type { GridGeometry } from '@/services/panel/gridGeometry';
import { Touchable } from '../common/Touchable';
import { EnclosureText } from '../enclosure/EnclosureText';
import { GridCell } from '../enclosure/GridCell';
import { TILE_RADIUS } from '../enclosure/useEnclosureMetrics';
import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

interface DestinationTargetProps {
  destination: BreakerDestination;
  geometry: GridGeometry;
  onPress: () => void;
}

export function DestinationTarget({ destination, geometry, onPress }: DestinationTargetProps): ReactElement {
  const styles = useStyles();
  const { placement, swappedBreaker } = destination;
  // Free double-pole destinations overlap each other, so each one is drawn on its top slot only.
  const [frame] = geometry.getFrames(swappedBreaker ? placement : { ...placement, poles: 1 });
  const action = `${swappedBreaker ? 'Swap with' : 'Move to'} ${formatSlots(placement)}`;
  const occupant = swappedBreaker ? getCircuitName(swappedBreaker) : 'Empty';
  return (
    <GridCell {...frame} isRaised>
      <Touchable
        label={`${action}, ${occupant}`}
        onPress={onPress}
        style={[styles.target, swappedBreaker && styles.swapTarget]}
      >
        <EnclosureText variant="tileFigure" color="accent" adjustsFontSizeToFit>
          {action}
        </EnclosureText>
        <EnclosureText color={swappedBreaker ? 'text' : 'textMuted'} numberOfLines={2} isCentered>
          {occupant}
        </EnclosureText>
      </Touchable>
    </GridCell>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.accentTint,
  },
  swapTarget: { borderStyle: 'dashed', backgroundColor: colors.surface },
}));
