import { formatCount, formatList } from '../text/formatting';
import type { HomeReview } from './homeReview';
import { TOPIC_LABELS } from './loadCategories';

/** Returns, in the user's words, what the review still needs. The home gets a verdict only when this is empty. */
export function listMissingAnswers(review: HomeReview): string[] {
  const { answers, panelName, unidentifiedBreakers, unmappedFeeders, unansweredTopics } = review;
  const unclassifiedLoads = review.loads.filter((load) => load.category === null);
  const unclassifiedText =
    unclassifiedLoads.length === 1
      ? `${unclassifiedLoads[0]?.name} is`
      : `${unclassifiedLoads.length} large devices are`;
  const topicLabels = unansweredTopics
    .filter((topic) => topic !== 'other')
    .map((topic) => TOPIC_LABELS[topic].toLowerCase());
  const checks: [isMissing: boolean, text: string][] = [
    [
      answers.servesWholeHome === false,
      `The panel that feeds ${panelName}: add it, and link the breaker that feeds this one`,
    ],
    [answers.floorAreaSqFt === null, 'Your home’s floor area'],
    [answers.servesWholeHome === null, `Whether ${panelName} serves the whole home`],
    [review.serviceRating === null && answers.servesWholeHome !== false, 'The rating of your main shutoff'],
    [
      unidentifiedBreakers.length > 0,
      `What is on ${formatCount(unidentifiedBreakers.length, 'double-pole breaker')} with no device`,
    ],
    [unclassifiedLoads.length > 0, `What kind of equipment ${unclassifiedText}`],
    [topicLabels.length > 0, `Your ${formatList(topicLabels)}: electric, gas or none`],
    [unansweredTopics.includes('other'), 'Whether any other fixed equipment is missing'],
  ];
  const subpanelTexts = unmappedFeeders.map(({ subpanel, description }) =>
    subpanel ? `The breakers in ${subpanel.name}` : `The unreadable subpanel on the ${description}`,
  );
  return [...subpanelTexts, ...checks.filter(([isMissing]) => isMissing).map(([, text]) => text)];
}
