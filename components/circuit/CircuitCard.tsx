import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useBreaker, useCircuitLoad } from '@/hooks/useCircuit';
import { getDisplayStatus, formatCircuitAmps } from '@/services/load/circuitLoad';
import { formatLoadPct, hasLoadPct } from '@/services/load/loadStatus';
import { formatLocation, getCircuitName } from '@/services/panel/breakerLabels';
import type { BreakerPath } from '@/services/panel/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Toggle } from '../common/Toggle';
import { LoadGauge } from '../load/LoadGauge';
import { STATUS_APPEARANCE } from '../load/statusAppearance';
import { SPACING, TEXT_STYLES } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { CircuitAdviceText } from './CircuitAdviceText';

export function CircuitCard({ path }: { path: BreakerPath }): ReactElement | null {
  const breaker = useBreaker(path);
  const load = useCircuitLoad(path);
  const { toggleBreaker } = useActions();
  const { isCompact } = useContentSize();
  if (!breaker || !load) return null;

  const status = getDisplayStatus(breaker, load);
  const color = STATUS_APPEARANCE[status].text;
  // A four-digit figure needs the width.
  const hasRating = status !== 'off' && load.circuitAmps < 1000;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="title" style={styles.grow}>
          {getCircuitName(breaker)}
        </AppText>
        <Toggle label="Breaker" isOn={breaker.switchOn} onToggle={() => toggleBreaker(path)} />
      </View>
      <AppText variant="caption" color="textMuted">
        {breaker.rating} A · {breaker.voltage} V · {formatLocation(breaker)}
      </AppText>
      <View style={styles.figures}>
        <AppText
          variant={isCompact || load.circuitAmps >= 100 ? 'largeTitle' : 'display'}
          color={color}
          allowFontScaling={false}
          style={styles.amps}
        >
          {formatCircuitAmps(breaker, load)}
        </AppText>
        <AppText color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.grow}>
          {hasRating && `of ${breaker.rating} A`}
        </AppText>
        {hasLoadPct(status) && (
          <AppText variant="title" color={color} isTabular maxFontSizeMultiplier={1.2}>
            {formatLoadPct(load.loadPct)}
          </AppText>
        )}
      </View>
      <LoadGauge loadPct={load.loadPct} status={status} />
      <CircuitAdviceText path={path} status={status} loadPct={load.loadPct} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  grow: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginVertical: SPACING.sm },
  // The smaller variant keeps the line height, so that a longer figure moves nothing below it.
  amps: { lineHeight: TEXT_STYLES.display.lineHeight },
});
