import type { ReactElement } from 'react';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { describeReviewedLoad, type HomeReview, type ReviewedLoad } from '@/services/planning/homeReview';
import { formatInteger } from '@/services/text/formatting';
import { ListRow } from '../common/ListRow';
import { getDeviceIcon } from '../devices/deviceIcons';

export function HomeDetailsRow({ review }: { review: HomeReview }): ReactElement {
  const { openRoute } = useScreenNavigation();
  const { panelId, serviceRating, answers } = review;
  const isAnswered = answers.floorAreaSqFt !== null && answers.servesWholeHome && serviceRating !== null;
  const unansweredText = answers.servesWholeHome === false ? 'Serves only part of the home' : 'Tap to answer';
  return (
    <ListRow
      icon="floor-plan"
      title="Floor area and service"
      subtitle={
        isAnswered
          ? `${formatInteger(answers.floorAreaSqFt ?? 0)} sq ft · ${serviceRating} A for the whole home`
          : unansweredText
      }
      color={isAnswered ? 'text' : 'accent'}
      hasChevron
      onPress={() => openRoute({ pathname: '/home-details', params: { panelId } })}
    />
  );
}

export function LoadRow({ panelId, load }: { panelId: string; load: ReviewedLoad }): ReactElement {
  const { openRoute } = useScreenNavigation();
  return (
    <ListRow
      icon={getDeviceIcon(load.presetKey)}
      title={load.name}
      subtitle={describeReviewedLoad(load)}
      color={load.category === null ? 'accent' : 'text'}
      hasChevron
      onPress={() => openRoute({ pathname: '/equipment', params: { panelId, loadKey: load.key } })}
    />
  );
}
