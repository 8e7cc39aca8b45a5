import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A caption with a small icon before it. */
export function IconLabel({ icon, label, color = 'textMuted' }: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={14} />
      </View>
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 2 },
  label: { flexShrink: 1 },
});
