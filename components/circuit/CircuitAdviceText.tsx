import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBreakerSelector } from '@/hooks/useCircuit';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getCircuitAdvice } from '@/services/load/circuitAdvice';
import { type DisplayStatus, getStatusLabel } from '@/services/load/loadStatus';
import type { Breaker } from '@/services/panel/panelSchema';
import type { BreakerPath } from '@/services/panel/records';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { StatusBadge } from '../load/StatusBadge';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';

/** The mean width of a character of body text, with an allowance for word wrapping. */
const CHARACTER_WIDTH = 7.6;
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** The length of the longest advice, not counting a device name in it. */
const MAX_SENTENCE_LENGTH = 106;

function getMaxAdviceLength(breaker: Breaker): number {
  return MAX_SENTENCE_LENGTH + breaker.devices.reduce((maxLength, { name }) => Math.max(maxLength, name.length), 0);
}

interface CircuitAdviceTextProps {
  path: BreakerPath;
  status: DisplayStatus;
  loadPct: number;
}

/** Reserves the height of the circuit's longest possible sentence, so that a toggle never moves the rows below. */
export function CircuitAdviceText({ path, status, loadPct }: CircuitAdviceTextProps): ReactElement | null {
  const advice = useBreakerSelector(path, getCircuitAdvice);
  const maxLength = useBreakerSelector(path, getMaxAdviceLength) ?? 0;
  const { width, fontScale } = useContentSize();
  const { openRoute } = useScreenNavigation();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? advice?.sentence : null);
  if (!advice) return null;

  const lineCount = Math.ceil((maxLength * CHARACTER_WIDTH * fontScale) / (width - HORIZONTAL_INSET));
  const moveHref = {
    pathname: '/move-device',
    params: { ...path, deviceId: advice.movableDeviceId, filter: 'outlets' },
  };
  return (
    <>
      <View style={styles.statusRow}>
        <StatusBadge status={status} label={getStatusLabel(status, loadPct)} />
        {advice.movableDeviceId !== undefined && (
          <TextButton label="Move it" icon="swap-horizontal" onPress={() => openRoute(moveHref)} />
        )}
      </View>
      <AppText style={{ minHeight: lineCount * TEXT_STYLES.body.lineHeight * fontScale }}>{advice.sentence}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 2,
  },
});
