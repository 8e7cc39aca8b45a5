import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface CalloutProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted note. `children` is an optional action below the message. */
export function Callout({ message, title, tone = 'neutral', icon, children }: CalloutProps): ReactElement {
  const colors = useColors();
  const { text, tint, icon: toneIcon } = TONES[tone];
  return (
    <View style={[styles.callout, { backgroundColor: colors[tint] }]}>
      <Icon name={icon ?? toneIcon} color={text} size={20} />
      <View style={styles.body}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 14, borderRadius: RADIUS.control },
  body: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginBottom: -10 },
});
