import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeLoad, type DisplayStatus, RED_THRESHOLD_PCT, YELLOW_THRESHOLD_PCT } from '@/services/load/loadStatus';
import { AppText } from '../common/AppText';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/useTheme';
import { LoadBar } from './LoadBar';
import { RedGlow } from './RedGlow';

const BAR_HEIGHT = 14;
const TICK_WIDTH = 44;

/** The large load bar, with marks at the yellow and red thresholds. */
export function LoadGauge({ loadPct, status }: { loadPct: number; status: DisplayStatus }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Load"
      aria-valuetext={describeLoad(status, loadPct)}
      style={styles.gauge}
    >
      <View>
        {status === 'red' && <RedGlow borderRadius={RADIUS.pill} />}
        <LoadBar loadPct={loadPct} status={status} height={BAR_HEIGHT} trackColor={colors.track} />
      </View>
      {[YELLOW_THRESHOLD_PCT, RED_THRESHOLD_PCT].map((thresholdPct) => (
        <View key={thresholdPct} style={[styles.tick, { left: `${thresholdPct}%` }]}>
          <View style={styles.tickMark} />
          <AppText variant="footnote" color="textMuted" aria-hidden maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {thresholdPct}%
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gauge: { paddingBottom: 18 },
  tick: {
    position: 'absolute',
    top: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
    gap: SPACING.xs,
  },
  tickMark: { width: 2, height: BAR_HEIGHT, backgroundColor: colors.surface },
}));
