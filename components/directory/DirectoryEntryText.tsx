import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DirectoryEntry } from '@/services/directory/directory';
import { formatSlots } from '@/services/panel/breakerLabels';
import { AppText } from '../common/AppText';
import { MAX_ENCLOSURE_FONT_SCALE, useEnclosureMetrics } from '../enclosure/useEnclosureMetrics';
import { SPACING, TEXT_STYLES } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

export function DirectoryEntryText({ entry }: { entry: DirectoryEntry }): ReactElement {
  const styles = useStyles();
  const { labelLineCount } = useEnclosureMetrics();
  const { label, description, rating, marks } = entry;
  const title = label === '' ? description : label;
  const details = rating === null ? [] : [`${rating} A`, ...marks];
  return (
    <View
      accessible
      aria-label={[`Slot ${formatSlots(entry)}`, title ?? 'blank line', ...details].join(', ')}
      style={styles.texts}
    >
      {title === null ? (
        <View style={styles.writeInLine} />
      ) : (
        <AppText variant="tileLabel" numberOfLines={labelLineCount} maxFontSizeMultiplier={MAX_ENCLOSURE_FONT_SCALE}>
          {title}
        </AppText>
      )}
      {details.length > 0 && (
        <AppText
          variant="footnote"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_ENCLOSURE_FONT_SCALE}
        >
          {details.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  texts: { gap: 2, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  writeInLine: {
    height: TEXT_STYLES.body.lineHeight,
    marginRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.textMuted,
  },
}));
