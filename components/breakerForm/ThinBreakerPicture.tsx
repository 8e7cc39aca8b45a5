import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Material } from '../enclosure/Material';
import { HARDWARE_COLORS } from '../theme/hardware';

const HANDLE_HEIGHT = 7;
const HANDLE_GAP = 3;
const HANDLE_PITCH = HANDLE_HEIGHT + HANDLE_GAP;

/** Draws one thin handle per entry of `activeHandles`. The active ones are bright, and a tie bar joins a pair. */
export function ThinBreakerPicture({ activeHandles }: { activeHandles: boolean[] }): ReactElement {
  const firstIndex = activeHandles.indexOf(true);
  const tieLength = (activeHandles.lastIndexOf(true) - firstIndex) * HANDLE_PITCH;
  return (
    <View style={styles.body}>
      <Material gradient="thumbnail" shadow="bevel" borderRadius={8} />
      <View style={styles.handles}>
        {activeHandles.map((isActive, index) => (
          <View key={index} style={[styles.handle, isActive && styles.active]} />
        ))}
        {tieLength > 0 && (
          <View
            style={[styles.tie, styles.active, { top: firstIndex * HANDLE_PITCH, height: tieLength + HANDLE_HEIGHT }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { width: 52, alignItems: 'center', paddingVertical: 7 },
  handles: { gap: HANDLE_GAP },
  handle: { width: 30, height: HANDLE_HEIGHT, borderRadius: 2, backgroundColor: HARDWARE_COLORS.recess },
  active: { backgroundColor: HARDWARE_COLORS.testButton },
  tie: { position: 'absolute', right: 0, width: 5, borderRadius: 2 },
});
