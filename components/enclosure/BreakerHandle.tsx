import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Breaker } from '@/services/panel/panelSchema';
import { getSide } from '@/services/panel/placement';
import { AppText } from '../common/AppText';
import { useTransitionStyle } from '../theme/MotionProvider';
import { HARDWARE_COLORS, HARDWARE_SHADOWS } from '../theme/hardware';
import { BeveledMaterial } from './Material';

const WELL_WIDTH = 37;
const WELL_PADDING = 2;
const HANDLE_WIDTH = 22;
const HANDLE_RADIUS = 4;
const HANDLE_TRAVEL = WELL_WIDTH - 2 * WELL_PADDING - HANDLE_WIDTH;

/** A handle that is on points toward the bus bar. It slides outward when it is switched off. */
export function BreakerHandle({ breaker }: { breaker: Breaker }): ReactElement {
  const { slot, slotPosition, poles, rating, switchOn, protectionType } = breaker;
  const transitionStyle = useTransitionStyle();
  const isAtRight = switchOn === (getSide(slot) === 'left');
  const isThin = slotPosition === 'A' || (slotPosition === 'B' && poles === 1);
  const hasGrips = poles === 2 && !isThin;
  return (
    <>
      <View style={[styles.well, poles === 1 && styles.singleWell, isThin && styles.thinWell]}>
        <AppText
          color="textMuted"
          isCentered
          allowFontScaling={false}
          style={[styles.stateMark, isAtRight ? styles.leftMark : styles.rightMark]}
        >
          {switchOn ? 'I' : 'O'}
        </AppText>
        <Animated.View
          style={[styles.handle, transitionStyle, { transform: [{ translateX: isAtRight ? HANDLE_TRAVEL : 0 }] }]}
        >
          <BeveledMaterial gradient="handle" borderRadius={HANDLE_RADIUS} />
          {hasGrips && <View style={styles.grip} />}
          <AppText allowFontScaling={false} style={[styles.rating, rating >= 100 && styles.longRating]}>
            {rating}
          </AppText>
          {hasGrips && <View style={styles.grip} />}
        </Animated.View>
      </View>
      {protectionType !== 'none' && (
        <View style={styles.testButton}>
          <AppText isCentered allowFontScaling={false} style={styles.testLabel}>
            TEST
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  well: {
    flex: 1,
    width: WELL_WIDTH,
    justifyContent: 'center',
    padding: WELL_PADDING,
    borderRadius: 5,
    backgroundColor: HARDWARE_COLORS.handleWell,
    boxShadow: HARDWARE_SHADOWS.handleWell,
  },
  singleWell: { maxHeight: 42 },
  thinWell: { maxHeight: 24 },
  stateMark: { position: 'absolute', width: HANDLE_TRAVEL, fontSize: 10, lineHeight: 12, fontWeight: '700' },
  leftMark: { left: WELL_PADDING },
  rightMark: { right: WELL_PADDING },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    borderRadius: HANDLE_RADIUS,
    backgroundColor: HARDWARE_COLORS.handleEdge,
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  grip: { width: 13, height: 9, borderTopWidth: 1.5, borderBottomWidth: 1.5, borderColor: HARDWARE_COLORS.handleGrip },
  rating: { fontSize: 12, lineHeight: 14, fontWeight: '700' },
  longRating: { fontSize: 10.5, letterSpacing: -0.4 },
  testButton: {
    width: 30,
    borderRadius: 3,
    backgroundColor: HARDWARE_COLORS.testButton,
    boxShadow: HARDWARE_SHADOWS.screw,
  },
  testLabel: { fontSize: 8, lineHeight: 11, fontWeight: '800', color: HARDWARE_COLORS.recess },
});
