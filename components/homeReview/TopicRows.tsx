import type { ReactElement } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { HomeReview } from '@/services/planning/homeReview';
import type { ReviewTopic } from '@/services/planning/serviceLoadSchema';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../forms/SwitchField';

/** `examples` reminds the user of what could still be missing once some equipment is listed. */
const TOPIC_TEXTS: Record<ReviewTopic, { addLabel: string; noneLabel: string; examples: string }> = {
  cooking: {
    addLabel: 'Add an electric range or oven',
    noneLabel: 'No electric cooking',
    examples: 'a cooktop or second oven',
  },
  dryer: { addLabel: 'Add an electric dryer', noneLabel: 'No electric dryer', examples: 'a second dryer' },
  waterHeater: {
    addLabel: 'Add an electric water heater',
    noneLabel: 'No electric water heater',
    examples: 'a second water heater',
  },
  heating: {
    addLabel: 'Add a heat pump or electric heat',
    noneLabel: 'No electric heating',
    examples: 'backup heat strips or more heaters',
  },
  cooling: {
    addLabel: 'Add an air conditioner',
    noneLabel: 'No electric cooling',
    examples: 'a central air conditioner',
  },
  other: {
    addLabel: 'Add other equipment',
    noneLabel: 'No other equipment',
    examples: 'a dishwasher, pump, hot tub or EV charger',
  },
};

interface TopicRowProps {
  review: HomeReview;
  topic: ReviewTopic;
  hasLoads: boolean;
}

export function AddEquipmentRow({ review: { panelId }, topic, hasLoads }: TopicRowProps): ReactElement {
  const { openRoute } = useScreenNavigation();
  const { addLabel } = TOPIC_TEXTS[topic];
  return (
    <ListRow
      icon="plus"
      color="accent"
      title={hasLoads ? 'Add more' : addLabel}
      onPress={() => openRoute({ pathname: '/equipment', params: { panelId, topic } })}
    />
  );
}

export function AnswerRow({ review, topic, hasLoads }: TopicRowProps): ReactElement {
  const { updateHomeAnswers } = useActions();
  const { answeredTopics } = review.answers;
  const { noneLabel, examples } = TOPIC_TEXTS[topic];

  function changeAnswer(isAnswered: boolean): void {
    const otherTopics = answeredTopics.filter((answeredTopic) => answeredTopic !== topic);
    updateHomeAnswers(review.panelId, { answeredTopics: isAnswered ? [...otherTopics, topic] : otherTopics });
  }

  return (
    <SwitchRow
      label={hasLoads ? 'Nothing else' : noneLabel}
      description={hasLoads || topic === 'other' ? `Think of ${examples}` : 'Gas or none'}
      isOn={answeredTopics.includes(topic)}
      onChange={changeAnswer}
    />
  );
}
