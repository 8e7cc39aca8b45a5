import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { HARDWARE_COLORS, HARDWARE_SHADOWS } from '../theme/hardware';
import { SPACING } from '../theme/metrics';
import { Material } from './Material';
import { Screw } from './Screw';

/** The main breaker's handle or, in a panel without one, the two lugs that the supply wires connect to. */
export function MainHandle({ rating, hasMainBreaker }: { rating: number; hasMainBreaker: boolean }): ReactElement {
  return (
    <View style={styles.well}>
      {hasMainBreaker ? (
        <View style={styles.handle}>
          <Material gradient="handle" shadow="handleBevel" borderRadius={4} />
          <AppText variant="button" allowFontScaling={false}>
            {rating} A
          </AppText>
        </View>
      ) : (
        <View style={styles.handle}>
          <Screw size={22} angleDegrees={60} />
          <Screw size={22} angleDegrees={-30} />
        </View>
      )}
      <AppText variant="footnote" color="textMuted" isCentered allowFontScaling={false} style={styles.caption}>
        {hasMainBreaker ? 'MAIN' : 'NO MAIN'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: 70,
    gap: SPACING.xs,
    padding: 3,
    paddingBottom: 5,
    borderRadius: 5,
    backgroundColor: HARDWARE_COLORS.handleWell,
    boxShadow: HARDWARE_SHADOWS.handleWell,
  },
  handle: { height: 40, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  caption: { fontSize: 10, fontWeight: '700', letterSpacing: 0.6 },
});
