import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useBreakerSelector } from '@/hooks/useCircuit';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { findVoltageMismatch } from '@/services/devices/presets';
import { isOutletRating } from '@/services/panel/breakerEdits';
import { PROTECTION_DESCRIPTIONS } from '@/services/panel/breakerLabels';
import type { BreakerPath } from '@/services/panel/records';
import { Callout } from '../common/Callout';
import { TextButton } from '../common/TextButton';
import { getEditBreakerHref } from '../screen/routes';
import { SPACING } from '../theme/metrics';

/** The notes below a circuit's devices. */
export function CircuitNotes({ path }: { path: BreakerPath }): ReactElement | null {
  const notes = useBreakerSelector(path, ({ isPlanned, protectionType, rating, voltage, devices }) => ({
    isPlanned,
    protectionType,
    mayFeedOutlets:
      isOutletRating(rating) && devices.some(({ presetKey }) => findVoltageMismatch(presetKey, voltage) === 120),
  }));
  const { markBreakerInstalled } = useActions();
  const { openRoute } = useScreenNavigation();
  if (!notes) return null;
  return (
    <View style={styles.notes}>
      {notes.isPlanned && (
        <Callout
          icon="clipboard-check-outline"
          title="Planned"
          message="This breaker isn’t installed yet. It counts in the simulation and in later plans."
        >
          <TextButton label="Mark as installed" onPress={() => markBreakerInstalled(path)} />
        </Callout>
      )}
      {notes.mayFeedOutlets && (
        <Callout
          icon="power-socket-us"
          message="On a 240 V circuit, 120 V devices show half their real load. If they plug into ordinary outlets, turn on this option of the breaker:"
        >
          <TextButton label="This feeds ordinary outlets" onPress={() => openRoute(getEditBreakerHref(path))} />
        </Callout>
      )}
      {notes.protectionType !== 'none' && (
        <Callout icon="shield-check-outline" message={PROTECTION_DESCRIPTIONS[notes.protectionType]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACING.md, paddingTop: SPACING.md } });
