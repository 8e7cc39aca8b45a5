import type { HomeReview, ReviewedBreaker, ReviewedLoad } from '@/services/planning/homeReview';
import { LOAD_CATEGORIES, TOPIC_LABELS } from '@/services/planning/loadCategories';
import { type ReviewTopic, reviewTopicSchema } from '@/services/planning/serviceLoadSchema';
import type { RowGroup } from '../screen/GroupedList';

export type ReviewRow = { key: string } & (
  | { kind: 'homeDetails' }
  | { kind: 'load'; load: ReviewedLoad }
  | { kind: 'unidentifiedBreaker' | 'unmappedFeeder'; breaker: ReviewedBreaker }
  | { kind: 'addEquipment' | 'answer'; topic: ReviewTopic; hasLoads: boolean }
);

function createLoadRow(load: ReviewedLoad): ReviewRow {
  return { key: load.key, kind: 'load', load };
}

function createTopicGroup(review: HomeReview, topic: ReviewTopic): RowGroup<ReviewRow> {
  const rows = review.loads
    .filter(({ category }) => category !== null && LOAD_CATEGORIES[category].topic === topic)
    .map(createLoadRow);
  const hasLoads = rows.length > 0;
  rows.push({ key: `add:${topic}`, kind: 'addEquipment', topic, hasLoads });
  if (!review.foundTopics.includes(topic)) rows.push({ key: `answer:${topic}`, kind: 'answer', topic, hasLoads });
  return { key: topic, title: TOPIC_LABELS[topic], rows };
}

/** Unidentified breakers come before the topics, because identifying one often answers a topic. */
export function listReviewGroups(review: HomeReview): RowGroup<ReviewRow>[] {
  const questionRows: ReviewRow[] = [
    ...review.unmappedFeeders.map((breaker): ReviewRow => ({
      key: breaker.path.breakerId,
      kind: 'unmappedFeeder',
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
    ...reviewTopicSchema.options.map((topic) => createTopicGroup(review, topic)),
  ];
}
