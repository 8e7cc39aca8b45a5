import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PanelOutline, usePanelLoad } from '@/hooks/usePanel';
import { formatLoadPct, type LoadStatus } from '@/services/load/loadStatus';
import { describeMainStatus } from '@/services/load/panelStatusText';
import { formatAmps } from '@/services/text/formatting';
import { Icon } from '../common/Icon';
import { LoadBar } from '../load/LoadBar';
import { RedGlow } from '../load/RedGlow';
import { STATUS_APPEARANCE } from '../load/statusAppearance';
import { SPACING } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { EnclosureText } from './EnclosureText';
import { MainHandle } from './MainHandle';
import { Material } from './Material';

const BORDER_RADIUS = 10;

interface LegMeterProps {
  name: string;
  amps: number;
  loadPct: number;
  status: LoadStatus;
}

function LegMeter({ name, amps, loadPct, status }: LegMeterProps): ReactElement {
  const { isCompact } = useContentSize();
  return (
    <View style={styles.meter}>
      <View style={!isCompact && styles.figures}>
        <EnclosureText color="textMuted">{name}</EnclosureText>
        <EnclosureText isTabular>{formatAmps(amps)}</EnclosureText>
      </View>
      <LoadBar loadPct={loadPct} status={status} height={3} />
    </View>
  );
}

export function MainBreaker({ panel }: { panel: PanelOutline }): ReactElement | null {
  const load = usePanelLoad(panel.id);
  const { isCompact } = useContentSize();
  if (!load) return null;

  const message = describeMainStatus(load);
  const { icon, text: statusColor } = STATUS_APPEARANCE[message.status];
  const ratingShare = `${formatLoadPct(load.mainPct)} of ${panel.mainRating} A`;
  const label = [
    panel.hasMainBreaker ? 'Main breaker' : 'No main breaker',
    formatAmps(load.mainAmps),
    ratingShare,
    `leg 1 ${formatAmps(load.leg1Amps)}`,
    `leg 2 ${formatAmps(load.leg2Amps)}`,
    message.text,
  ].join(', ');

  return (
    <View accessible role="summary" aria-label={label} style={styles.housing}>
      <Material gradient="mainBreaker" shadow="mainBreaker" borderRadius={BORDER_RADIUS} />
      {message.status === 'red' && <RedGlow borderRadius={BORDER_RADIUS} />}
      <View style={styles.columns}>
        <MainHandle rating={panel.mainRating} hasMainBreaker={panel.hasMainBreaker} />
        <View style={styles.meter}>
          <View style={!isCompact && styles.figures}>
            <EnclosureText variant="title" color={STATUS_APPEARANCE[load.mainStatus].text} isTabular>
              {formatAmps(load.mainAmps)}
            </EnclosureText>
            <EnclosureText variant="caption" color="textMuted" style={styles.shrinkable}>
              {ratingShare}
            </EnclosureText>
          </View>
          <LoadBar loadPct={load.mainPct} status={load.mainStatus} />
          <View style={[styles.columns, styles.legs]}>
            <LegMeter name="Leg 1" amps={load.leg1Amps} loadPct={load.leg1Pct} status={load.leg1Status} />
            <LegMeter name="Leg 2" amps={load.leg2Amps} loadPct={load.leg2Pct} status={load.leg2Status} />
          </View>
        </View>
      </View>
      <View style={styles.statusLine}>
        <Icon name={icon} color={statusColor} size={13} />
        <EnclosureText
          color={message.status === 'green' ? 'textMuted' : statusColor}
          adjustsFontSizeToFit
          style={styles.shrinkable}
        >
          {message.text}
        </EnclosureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  housing: {
    zIndex: 1,
    gap: SPACING.sm,
    marginHorizontal: 22,
    paddingHorizontal: SPACING.md,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  meter: { flex: 1, gap: 3 },
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.xs },
  legs: { marginTop: SPACING.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
});
