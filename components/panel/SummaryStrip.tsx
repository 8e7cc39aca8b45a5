import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePanelLoad } from '@/hooks/usePanel';
import { formatAmps, formatWatts } from '@/services/text/formatting';
import { AppText } from '../common/AppText';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { createStylesHook } from '../theme/useTheme';
import { CircuitCountButton } from './CircuitCountButton';

function SummaryFigure({ value, caption }: { value: string; caption: string }): ReactElement {
  const styles = useStyles();
  const { isCompact } = useContentSize();
  return (
    <View accessible aria-label={`${caption}: ${value}`} style={styles.figure}>
      <AppText
        variant={isCompact ? 'bodyStrong' : 'headline'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {caption}
      </AppText>
    </View>
  );
}

/** The live totals of a panel and its subpanels. */
export function SummaryStrip({ panelId }: { panelId: string }): ReactElement | null {
  const styles = useStyles();
  const load = usePanelLoad(panelId);
  if (!load) return null;
  return (
    <View style={styles.strip}>
      <SummaryFigure value={formatWatts(load.totalWatts)} caption="On now" />
      <SummaryFigure value={formatAmps(load.mainAmps)} caption="Main" />
      <CircuitCountButton panelId={panelId} status="red" circuitCount={load.redCircuitCount} />
      <CircuitCountButton panelId={panelId} status="yellow" circuitCount={load.yellowCircuitCount} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
}));
