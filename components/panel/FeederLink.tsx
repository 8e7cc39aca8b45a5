import type { ReactElement } from 'react';
import { usePanelSelector } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { summarizeCircuit } from '@/services/load/circuitSummary';
import { describeLoad } from '@/services/load/loadStatus';
import { formatSlots } from '@/services/panel/breakerLabels';
import { findFeeder } from '@/services/panel/subpanels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { LoadPctBadge } from '../load/StatusBadge';
import { getHighlightHref } from '../screen/routes';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

/** On a subpanel, shows the load of the breaker that feeds it, and leads to that breaker in the parent panel. */
export function FeederLink({ panelId }: { panelId: string }): ReactElement | null {
  const styles = useStyles();
  const { openRoute } = useScreenNavigation();
  const link = usePanelSelector(panelId, (panel, panelsById) => {
    const feeder = findFeeder(panel.id, panelsById);
    return (
      feeder && {
        ...summarizeCircuit(feeder, panel.id, panelsById),
        rating: feeder.breaker.rating,
        text: `Fed by slot ${formatSlots(feeder.breaker)} of ${feeder.panel.name}`,
      }
    );
  });
  if (!link) return null;
  return (
    <Touchable
      label={`${link.text}, ${describeLoad(link.status, link.loadPct)}`}
      onPress={() => openRoute(getHighlightHref(link.path))}
      style={styles.link}
    >
      <Icon name="arrow-up-left" color="accent" size={18} />
      <AppText
        variant="captionStrong"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.text}
      >
        {link.text}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {link.rating} A
      </AppText>
      <LoadPctBadge status={link.status} loadPct={link.loadPct} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
