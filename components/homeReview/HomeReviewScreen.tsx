import type { ReactElement } from 'react';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { HomeReview } from '@/services/planning/homeReview';
import { listMissingAnswers } from '@/services/planning/missingAnswers';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { IconLabel } from '../common/IconLabel';
import { GroupedList } from '../screen/GroupedList';
import { Screen, ScreenFooter } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { UnidentifiedBreakerRow, UnmappedFeederRow } from './BreakerQuestionRows';
import { HomeDetailsRow, LoadRow } from './ReviewRows';
import { AddEquipmentRow, AnswerRow } from './TopicRows';
import { listReviewGroups, type ReviewRow } from './reviewGroups';

function renderReviewRow(row: ReviewRow, review: HomeReview): ReactElement {
  switch (row.kind) {
    case 'homeDetails':
      return <HomeDetailsRow review={review} />;
    case 'load':
      return <LoadRow panelId={review.panelId} load={row.load} />;
    case 'unidentifiedBreaker':
      return <UnidentifiedBreakerRow review={review} breaker={row.breaker} />;
    case 'unmappedFeeder':
      return <UnmappedFeederRow breaker={row.breaker} />;
    case 'addEquipment':
      return <AddEquipmentRow review={review} topic={row.topic} hasLoads={row.hasLoads} />;
    case 'answer':
      return <AnswerRow review={review} topic={row.topic} hasLoads={row.hasLoads} />;
  }
}

/** Each answer is saved as it is given. */
export function HomeReviewScreen({ review }: { review: HomeReview }): ReactElement {
  const { goBack } = useScreenNavigation();
  const [nextMissingAnswer] = listMissingAnswers(review);
  return (
    <Screen
      header={<ScreenHeader title="About your home" />}
      footer={
        <ScreenFooter>
          {nextMissingAnswer !== undefined && (
            <IconLabel icon="help-circle-outline" label={`Still missing: ${nextMissingAnswer}`} />
          )}
          <Button
            label={nextMissingAnswer ? 'Finish later' : 'Done'}
            variant={nextMissingAnswer ? 'tonal' : 'primary'}
            onPress={goBack}
          />
        </ScreenFooter>
      }
    >
      <GroupedList
        groups={listReviewGroups(review)}
        getRowKey={(row) => row.key}
        renderRow={(row) => renderReviewRow(row, review)}
        ListHeaderComponent={
          <Callout message="Check the large equipment found on your panels. Lights, portable devices, the refrigerator and the washer are already allowed for." />
        }
      />
    </Screen>
  );
}
