import type { HomeReview, ReviewedBreaker, ReviewedLoad } from '@/services/planning/homeReview';
import { LOAD_CATEGORIES } from '@/services/planning/loadCategories';
import { LOAD_TYPE_LABELS } from '@/services/planning/missingAnswers';
import { type LoadType, loadTypeSchema } from '@/services/planning/serviceLoadSchema';
import type { RowGroup } from '../screen/GroupedList';

export type ReviewRow = { key: string } & (
  | { kind: 'homeDetails' }
  | { kind: 'load'; load: ReviewedLoad }
  | { kind: 'unidentifiedBreaker' | 'unreadableFeeder'; breaker: ReviewedBreaker }
  | { kind: 'addEquipment' | 'answer'; loadType: LoadType }
);

function createLoadRow(load: ReviewedLoad): ReviewRow {
  return { key: load.key, kind: 'load', load };
}

function createLoadTypeGroup(review: HomeReview, loadType: LoadType): RowGroup<ReviewRow> {
  const rows = review.loads
    .filter(({ category }) => category !== null && LOAD_CATEGORIES[category].loadType === loadType)
    .map(createLoadRow);
  // A topic that a listed load answers needs no question.
  if (!review.foundLoadTypes.includes(loadType)) {
    rows.push(
      { key: `add:${loadType}`, kind: 'addEquipment', loadType },
      { key: `answer:${loadType}`, kind: 'answer', loadType },
    );
  }
  return { key: loadType, title: LOAD_TYPE_LABELS[loadType], rows };
}

/** Unidentified breakers come before the topics, because identifying one often answers a topic. */
export function listReviewGroups(review: HomeReview): RowGroup<ReviewRow>[] {
  const questionRows: ReviewRow[] = [
    ...review.unreadableFeeders.map((breaker): ReviewRow => ({
      key: breaker.path.breakerId,
      kind: 'unreadableFeeder',
      breaker,
    })),
    ...review.unidentifiedBreakers.map((breaker): ReviewRow => ({
      key: breaker.path.breakerId,
      kind: 'unidentifiedBreaker',
      breaker,
    })),
    ...review.loads.filter((load) => load.category === null).map(createLoadRow),
  ];
  return [
    { key: 'home', title: review.panelName, rows: [{ key: 'homeDetails', kind: 'homeDetails' }] },
    { key: 'questions', title: 'What are these?', rows: questionRows },
    ...loadTypeSchema.options.map((loadType) => createLoadTypeGroup(review, loadType)),
  ];
}
