import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CapacityFinding } from '@/services/planning/plan';
import { explainServiceAmps, formatServiceAmps } from '@/services/planning/verdictText';
import { AppText } from '../common/AppText';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

/** The home's calculated load before and after the addition, by the highest method, against the service rating. */
export function ServiceGauge({ capacity }: { capacity: CapacityFinding }): ReactElement {
  const styles = useStyles();
  const { service, ampsBefore } = capacity;
  const { highestAmps, rating } = service;
  const addedAmps = highestAmps - ampsBefore;
  const excessAmps = highestAmps - rating;
  const carriedAmps = Math.min(highestAmps, rating);
  const existingAmps = Math.min(ampsBefore, carriedAmps);
  const segments = [
    { amps: existingAmps, style: styles.existing },
    { amps: carriedAmps - existingAmps, style: styles.added },
    { amps: Math.abs(excessAmps), style: excessAmps > 0 ? styles.excess : styles.spare },
  ];
  return (
    <View style={styles.gauge}>
      <View accessible style={styles.figure}>
        <AppText variant="display" allowFontScaling={false}>
          {formatServiceAmps(service)}
        </AppText>
        <AppText color="textMuted">of your {rating} A service</AppText>
      </View>
      <View style={styles.bar}>
        {segments.map(({ amps, style }, index) => amps > 0 && <View key={index} style={[style, { flexGrow: amps }]} />)}
      </View>
      <View accessible style={styles.legend}>
        <AppText variant="caption" color="textMuted">
          Before {ampsBefore} A
        </AppText>
        <AppText variant="captionStrong" color={carriedAmps > existingAmps ? 'accent' : 'text'}>
          {addedAmps < 0 ? `Saves ${-addedAmps} A` : `Adds ${addedAmps} A`}
        </AppText>
        <AppText variant="caption" color={excessAmps > 0 ? 'red' : 'textMuted'}>
          {excessAmps > 0 ? `Up to ${excessAmps} A over` : `${rating - highestAmps} A spare`}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {explainServiceAmps(capacity)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gauge: { gap: SPACING.sm },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  bar: { height: 14, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.pill },
  existing: { backgroundColor: colors.textMuted },
  added: { backgroundColor: colors.accent },
  excess: { backgroundColor: colors.red },
  spare: { backgroundColor: colors.track },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xs },
}));
