import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RADIUS, SPACING } from '../theme/metrics';
import { useChoiceStyles } from './useChoiceStyles';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const choiceStyles = useChoiceStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[choiceStyles.outline, styles.chip, isSelected && choiceStyles.selected]}
    >
      <AppText>{label}</AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: SPACING.md, borderRadius: RADIUS.sheet },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
