import { formatCount, formatList } from '../text/formatting';
import type { HomeReview } from './homeReview';
import type { LoadType } from './serviceLoadSchema';

export const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  cooking: 'Cooking',
  dryer: 'Dryer',
  waterHeater: 'Water heater',
  heating: 'Heating',
  cooling: 'Cooling',
  other: 'Other equipment',
};

/** Returns, in the user's words, what the review still needs. The home gets a verdict only when this is empty. */
export function listMissingAnswers(review: HomeReview): string[] {
  const { answers, panelName, unidentifiedBreakers, unreadableFeeders, unansweredLoadTypes } = review;
  const unclassifiedLoads = review.loads.filter((load) => load.category === null);
  const unclassifiedText =
    unclassifiedLoads.length === 1
      ? `${unclassifiedLoads[0]?.name} is`
      : `${unclassifiedLoads.length} large devices are`;
  const typeLabels = unansweredLoadTypes
    .filter((loadType) => loadType !== 'other')
    .map((loadType) => LOAD_TYPE_LABELS[loadType].toLowerCase());
  const checks: [isMissing: boolean, text: string][] = [
    [
      answers.servesWholeHome === false,
      `The panel that feeds ${panelName}: add it, and link the breaker that feeds this one`,
    ],
    [answers.floorAreaSqFt === null, 'Your home’s floor area'],
    [answers.servesWholeHome === null, `Whether ${panelName} serves the whole home`],
    [review.serviceRating === null && answers.servesWholeHome !== false, 'The rating of your main shutoff'],
    [
      unreadableFeeders.length > 0,
      `The load of ${formatCount(unreadableFeeders.length, 'subpanel')} that could not be read`,
    ],
    [
      unidentifiedBreakers.length > 0,
      `What is on ${formatCount(unidentifiedBreakers.length, 'double-pole breaker')} with no device`,
    ],
    [unclassifiedLoads.length > 0, `What kind of equipment ${unclassifiedText}`],
    [typeLabels.length > 0, `Your ${formatList(typeLabels)}: electric, gas or none`],
    [unansweredLoadTypes.includes('other'), 'Whether any other fixed equipment is missing'],
  ];
  return checks.filter(([isMissing]) => isMissing).map(([, text]) => text);
}
