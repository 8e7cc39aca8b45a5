import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatSlots } from '@/services/panel/breakerLabels';
import { getSide, type Placement } from '@/services/panel/placement';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { HARDWARE_COLORS, HARDWARE_SHADOWS } from '../theme/hardware';
import { EnclosureText } from './EnclosureText';

export function BlankCover({ vacancy, onPress }: { vacancy: Placement; onPress: () => void }): ReactElement {
  const slotName = formatSlots(vacancy);
  return (
    <Touchable
      label={`Slot ${slotName}, empty`}
      accessibilityHint="Adds a breaker"
      onPress={onPress}
      style={[styles.cover, getSide(vacancy.slot) === 'right' && styles.rightCover]}
    >
      <EnclosureText variant="caption" style={styles.slotName}>
        {slotName}
      </EnclosureText>
      <Icon name="plus" color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderRadius: 5,
    backgroundColor: HARDWARE_COLORS.blankCover,
    boxShadow: HARDWARE_SHADOWS.blankCover,
  },
  rightCover: { flexDirection: 'row-reverse' },
  slotName: { color: HARDWARE_COLORS.blankCoverText },
});
