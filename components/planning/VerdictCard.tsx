import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '@/services/planning/plan';
import { listPanelRequirements } from '@/services/planning/planRequirements';
import { describeAddition, describeVerdict } from '@/services/planning/verdictText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SPACING } from '../theme/metrics';
import { ServiceGauge } from './ServiceGauge';

function MissingAnswerList({ missingAnswers }: Pick<Plan, 'missingAnswers'>): ReactElement {
  return (
    <View style={styles.missingAnswers}>
      <AppText variant="captionStrong" color="textMuted">
        Still missing
      </AppText>
      {missingAnswers.map((text) => (
        <View key={text} style={styles.row}>
          <Icon name="help-circle-outline" color="textMuted" size={20} />
          <AppText style={styles.grow}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

export function VerdictCard({ plan }: { plan: Plan }): ReactElement {
  const { tone, label, headline } = describeVerdict(plan);
  const unmetRequirements = listPanelRequirements(plan).filter(({ isMet }) => !isMet);
  return (
    <Card>
      <View style={styles.row}>
        <Badge tone={tone} label={label} />
      </View>
      <View>
        <AppText role="heading" variant="title">
          {headline}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {describeAddition(plan)}
        </AppText>
      </View>
      {unmetRequirements.map(({ detail }) => (
        <Callout key={detail} tone="red" message={`${detail}.`} />
      ))}
      {plan.capacity ? (
        <ServiceGauge capacity={plan.capacity} />
      ) : (
        <MissingAnswerList missingAnswers={plan.missingAnswers} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  grow: { flex: 1 },
  missingAnswers: { gap: SPACING.sm },
});
