import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { formatSlots, getCircuitName } from '@/services/panel/breakerLabels';
import { listBreakerDestinations } from '@/services/panel/breakerMoves';
import { getSide, type Placement } from '@/services/panel/placement';
import { type Circuit, getBreakerPath } from '@/services/panel/records';
import { Callout } from '../common/Callout';
import { EmptyState } from '../common/EmptyState';
import { Enclosure } from '../enclosure/Enclosure';
import { ModalScreen } from '../screen/ModalScreen';
import { ScrollContent } from '../screen/ScrollContent';
import { SPACING } from '../theme/metrics';
import { DestinationTarget } from './DestinationTarget';

export function MoveBreakerScreen({ panel, breaker }: Circuit): ReactElement {
  const { moveBreaker } = useActions();
  const { isFocused, goBack } = useScreenNavigation();
  const destinations = listBreakerDestinations(panel, breaker);

  function selectDestination(placement: Placement): void {
    if (isFocused() && moveBreaker(getBreakerPath({ panel, breaker }), placement)) goBack();
  }

  if (destinations.length === 0) {
    return (
      <ModalScreen title="Move breaker">
        <ScrollContent>
          <EmptyState
            illustration="swap-horizontal"
            title="Nowhere to move it"
            message="No free slot fits this breaker, and there is none of the same size to swap with."
          />
        </ScrollContent>
      </ModalScreen>
    );
  }

  return (
    <ModalScreen title="Move breaker">
      <View style={styles.instruction}>
        <Callout
          icon="gesture-tap"
          title={`${getCircuitName(breaker)}, slot ${formatSlots(breaker)}`}
          message="Tap a highlighted slot. Its devices move with it."
        />
      </View>
      <Enclosure
        panel={panel}
        initialPlacement={breaker}
        isDisabled
        renderOverlay={(side, geometry) =>
          destinations
            .filter(({ placement }) => getSide(placement.slot) === side)
            .map((destination) => (
              <DestinationTarget
                key={formatSlots(destination.placement)}
                destination={destination}
                geometry={geometry}
                onPress={() => selectDestination(destination.placement)}
              />
            ))
        }
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ instruction: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm } });
