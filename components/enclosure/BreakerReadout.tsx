import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CircuitLoad, formatCircuitAmps, getDisplayStatus } from '@/services/load/circuitLoad';
import type { Breaker } from '@/services/panel/panelSchema';
import { Icon } from '../common/Icon';
import { LoadBar } from '../load/LoadBar';
import { STATUS_APPEARANCE } from '../load/statusAppearance';
import { EnclosureText } from './EnclosureText';

/** From here on, the figure needs the width of the volts too. */
const THREE_DIGIT_AMPS = 100;

interface BreakerReadoutProps {
  breaker: Breaker;
  load: CircuitLoad;
  isStacked: boolean;
}

/** The amps, volts and load bar of a tile. */
export function BreakerReadout({ breaker, load, isStacked }: BreakerReadoutProps): ReactElement {
  const status = getDisplayStatus(breaker, load);
  const { text: color, icon } = STATUS_APPEARANCE[status];
  return (
    <>
      <View style={!isStacked && styles.figures}>
        <View style={styles.amps}>
          <EnclosureText variant="tileFigure" color={color} isTabular>
            {formatCircuitAmps(breaker, load)}
          </EnclosureText>
          {(status === 'red' || status === 'yellow') && <Icon name={icon} color={color} size={12} />}
        </View>
        {load.circuitAmps < THREE_DIGIT_AMPS && (
          <EnclosureText color="textMuted" style={styles.volts}>
            {breaker.voltage} V
          </EnclosureText>
        )}
      </View>
      <LoadBar loadPct={load.loadPct} status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  amps: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  volts: { flexShrink: 1, fontWeight: '400', letterSpacing: -0.2 },
});
