import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStatusLabel, RED_THRESHOLD_PCT, YELLOW_THRESHOLD_PCT } from '@/services/load/loadStatus';
import { AppText } from '../common/AppText';
import { LoadBar } from '../load/LoadBar';
import { StatusBadge } from '../load/StatusBadge';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';

const LEGEND_ENTRIES = [
  { status: 'green', samplePct: 45, range: `Below ${YELLOW_THRESHOLD_PCT}%` },
  { status: 'yellow', samplePct: 80, range: `${YELLOW_THRESHOLD_PCT}% to ${RED_THRESHOLD_PCT}%` },
  { status: 'red', samplePct: 96, range: `Above ${RED_THRESHOLD_PCT}%` },
] as const;

export function StatusLegend(): ReactElement[] {
  const colors = useColors();
  return LEGEND_ENTRIES.map(({ status, samplePct, range }) => (
    <View key={status} accessible style={styles.entry}>
      <View style={styles.labels}>
        <StatusBadge status={status} label={getStatusLabel(status)} />
        <AppText variant="captionStrong">{range}</AppText>
      </View>
      <LoadBar loadPct={samplePct} status={status} height={10} trackColor={colors.track} />
    </View>
  ));
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
