import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type CircuitLoad, getDisplayStatus } from '@/services/load/circuitLoad';
import { describeLoad } from '@/services/load/loadStatus';
import { formatSlots, getCircuitName, PROTECTION_LABELS } from '@/services/panel/breakerLabels';
import type { Breaker } from '@/services/panel/panelSchema';
import { getSide } from '@/services/panel/placement';
import { formatAmps } from '@/services/text/formatting';
import { Touchable } from '../common/Touchable';
import { HARDWARE_COLORS } from '../theme/hardware';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { BreakerHandle } from './BreakerHandle';
import { BreakerReadout } from './BreakerReadout';
import { EnclosureText } from './EnclosureText';
import { BeveledMaterial } from './Material';
import { TILE_RADIUS, TILE_TEXT_PADDING, useEnclosureMetrics } from './useEnclosureMetrics';

interface BreakerFaceProps {
  breaker: Breaker;
  load: CircuitLoad;
  /** True for the lower tile of a quad's outer pair, which repeats only the label and the handle. */
  isContinuation?: boolean;
  onOpen?: () => void;
  onToggle?: () => void;
}

function formatLabelPrefix(breaker: Breaker): string {
  const slots = formatSlots(breaker);
  if (breaker.isPlanned) return `${slots} PLANNED\n`;
  return breaker.subpanelId === null ? `${slots} ` : `${slots} SUBPANEL\n`;
}

function describeBreaker(breaker: Breaker, load: CircuitLoad): string {
  const parts = [
    `Slot ${formatSlots(breaker)}`,
    getCircuitName(breaker),
    breaker.isPlanned ? 'planned' : '',
    PROTECTION_LABELS[breaker.protectionType],
    `${breaker.voltage} V`,
    `${formatAmps(load.circuitAmps)} of ${breaker.rating} A`,
    describeLoad(getDisplayStatus(breaker, load), load.loadPct),
  ];
  return parts.filter((part) => part !== '').join(', ');
}

/** Fills its parent. The body and the handle are siblings, because VoiceOver cannot reach a nested control. */
export function BreakerFace({ breaker, load, isContinuation, onOpen, onToggle }: BreakerFaceProps): ReactElement {
  const styles = useStyles();
  const { labelLineCount, isReadoutStacked } = useEnclosureMetrics();
  const slots = formatSlots(breaker);
  const isRed = load.status === 'red';
  const isTall = breaker.poles === 2 && breaker.slotPosition !== 'A';
  const baseGradient = breaker.isPlanned ? 'plannedBreaker' : 'breaker';
  return (
    <View
      aria-hidden={isContinuation}
      style={[styles.face, getSide(breaker.slot) === 'left' ? styles.leftFace : styles.rightFace]}
    >
      <BeveledMaterial gradient={isRed ? 'redBreaker' : baseGradient} borderRadius={TILE_RADIUS} />
      {(isRed || breaker.isPlanned) && (
        <View style={[styles.outline, breaker.isPlanned && styles.plannedOutline, isRed && styles.redOutline]} />
      )}
      <Touchable
        label={describeBreaker(breaker, load)}
        disabled={!onOpen}
        onPress={onOpen}
        style={[styles.body, breaker.slotPosition !== null && styles.thinBody]}
      >
        <EnclosureText
          variant="tileLabel"
          color={breaker.switchOn ? 'text' : 'textMuted'}
          numberOfLines={isTall ? 2 * labelLineCount : labelLineCount}
        >
          <EnclosureText numberOfLines={undefined} color="textMuted">
            {formatLabelPrefix(breaker)}
          </EnclosureText>
          {getCircuitName(breaker)}
        </EnclosureText>
        {isContinuation ? (
          <EnclosureText color="textMuted">Tied to {breaker.slot}A</EnclosureText>
        ) : (
          <BreakerReadout breaker={breaker} load={load} isStacked={isReadoutStacked} />
        )}
      </Touchable>
      <Touchable
        role="switch"
        label={`Slot ${slots} breaker`}
        aria-checked={breaker.switchOn}
        disabled={!onToggle}
        onPress={onToggle}
        style={styles.handle}
      >
        <BreakerHandle breaker={breaker} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  face: { flex: 1, borderRadius: TILE_RADIUS, backgroundColor: HARDWARE_COLORS.breakerEdge },
  leftFace: { flexDirection: 'row', paddingLeft: TILE_TEXT_PADDING - 1, paddingRight: 1 },
  rightFace: { flexDirection: 'row-reverse', paddingLeft: 1, paddingRight: TILE_TEXT_PADDING - 3, gap: 2 },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: TILE_RADIUS, pointerEvents: 'none' },
  plannedOutline: { borderStyle: 'dashed', borderColor: colors.textMuted },
  redOutline: { borderColor: colors.red },
  body: { flex: 1, justifyContent: 'center', gap: 3, paddingBottom: 1 },
  thinBody: { gap: 1 },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 4, paddingVertical: 8 },
}));
