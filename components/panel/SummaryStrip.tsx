import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePanelLoad } from '@/hooks/usePanel';
import { formatAmps, formatWatts } from '@/services/text/formatting';
import { AppText } from '../common/AppText';
import { MAX_CHROME_FONT_SCALE, RADIUS, TEXT_STYLES, type TextVariant } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { createStylesHook } from '../theme/useTheme';
import { CircuitCountButton } from './CircuitCountButton';

const SIX_DIGIT_WATTS = 100_000;

interface SummaryFigureProps {
  value: string;
  caption: string;
  variant: TextVariant;
}

function SummaryFigure({ value, caption, variant }: SummaryFigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${caption}: ${value}`} style={styles.figure}>
      <AppText
        variant={variant}
        style={styles.value}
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
  const { isCompact } = useContentSize();
  if (!load) return null;
  const regularVariant = isCompact ? 'bodyStrong' : 'headline';
  const variant = load.totalWatts >= SIX_DIGIT_WATTS ? 'tileFigure' : regularVariant;
  return (
    <View style={styles.strip}>
      <SummaryFigure value={formatWatts(load.totalWatts)} caption="On now" variant={variant} />
      <SummaryFigure value={formatAmps(load.mainAmps)} caption="Main" variant={variant} />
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
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  value: { lineHeight: TEXT_STYLES.headline.lineHeight },
  figure: { flexGrow: 1, flexShrink: 1 },
}));
