import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** Replaces the icon of `tone`; null shows none. */
  icon?: IconName | null;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { text, tint, icon: toneIcon } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon !== null && <Icon name={icon ?? toneIcon} color={text} size={15} />}
      <AppText
        variant="captionStrong"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
