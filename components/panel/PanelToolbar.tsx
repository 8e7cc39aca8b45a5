import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

const TOOLBAR_LINKS: { label: string; icon: IconName; pathname: string }[] = [
  { label: 'Devices', icon: 'power-plug-outline', pathname: '/panel/[panelId]/devices' },
  { label: 'Will it fit?', icon: 'clipboard-check-outline', pathname: '/panel/[panelId]/plan' },
];

export function PanelToolbar({ panelId }: { panelId: string }): ReactElement {
  const styles = useStyles();
  const { openRoute } = useScreenNavigation();
  return (
    <View style={styles.toolbar}>
      {TOOLBAR_LINKS.map(({ label, icon, pathname }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => openRoute({ pathname, params: { panelId } })}
          style={styles.link}
        >
          <Icon name={icon} color="accent" />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    alignSelf: 'center',
    flexDirection: 'row',
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.switchOff,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  link: { height: 48, flexDirection: 'row', alignItems: 'center', gap: 7, paddingHorizontal: SPACING.lg },
}));
