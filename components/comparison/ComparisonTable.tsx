import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanelComparison } from '@/services/comparison/panelComparison';
import { formatCount } from '@/services/text/formatting';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { PanelThumbnail } from '../enclosure/PanelThumbnail';
import { MAX_CHROME_FONT_SCALE, SPACING } from '../theme/metrics';

/** Figures that differ are bold, and equal ones are muted. */
export function ComparisonTable({
  comparison: { summaries, figures, changes },
}: {
  comparison: PanelComparison;
}): ReactElement {
  return (
    <Section
      title={
        changes.length === 0
          ? 'Every breaker and device matches'
          : `Differences in ${formatCount(changes.length, 'circuit')}`
      }
      hint="The service load is the whole home’s calculated amps, from the answers in “Will it fit?”."
    >
      <ListGroup>
        <View style={styles.row}>
          <View style={styles.labelCell} />
          {summaries.map(({ name, layout }, index) => (
            <View key={index} style={[styles.cell, styles.heading]}>
              <PanelThumbnail layout={layout} width={48} height={70} />
              <AppText
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                variant="captionStrong"
                isCentered
                style={styles.name}
              >
                {name}
              </AppText>
            </View>
          ))}
        </View>
        {figures.map(({ label, first, second }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${first}, ${first === second ? 'the same in both' : `then ${second}`}`}
            style={[styles.row, styles.figureRow]}
          >
            <AppText
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              variant="caption"
              color="textMuted"
              style={styles.labelCell}
            >
              {label}
            </AppText>
            {[first, second].map((figure, index) => (
              <AppText
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                key={index}
                variant={first === second ? 'body' : 'bodyStrong'}
                color={first === second ? 'textMuted' : 'text'}
                isCentered
                style={styles.cell}
              >
                {figure}
              </AppText>
            ))}
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: 10 },
  figureRow: { alignItems: 'center' },
  labelCell: { flex: 2 },
  cell: { flex: 3 },
  heading: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  name: { alignSelf: 'stretch' },
});
