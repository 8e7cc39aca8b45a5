import type { ReactElement } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { describeReviewedLoad, type HomeReview, type ReviewedLoad } from '@/services/planning/homeReview';
import type { LoadType } from '@/services/planning/serviceLoadSchema';
import { formatInteger } from '@/services/text/formatting';
import { ListRow } from '../common/ListRow';
import { getDeviceIcon } from '../devices/deviceIcons';
import { SwitchRow } from '../forms/SwitchField';

const LOAD_TYPE_TEXTS: Record<LoadType, { addLabel: string; answerLabel: string; answerDescription: string }> = {
  cooking: {
    addLabel: 'Add an electric range or oven',
    answerLabel: 'No electric cooking',
    answerDescription: 'Gas or none',
  },
  dryer: { addLabel: 'Add an electric dryer', answerLabel: 'No electric dryer', answerDescription: 'Gas or none' },
  waterHeater: {
    addLabel: 'Add an electric water heater',
    answerLabel: 'No electric water heater',
    answerDescription: 'Gas or none',
  },
  heating: {
    addLabel: 'Add a heat pump or electric heat',
    answerLabel: 'No electric heating system',
    answerDescription: 'Gas or none',
  },
  cooling: {
    addLabel: 'Add an air conditioner',
    answerLabel: 'No central cooling',
    answerDescription: 'Window units or none',
  },
  other: {
    addLabel: 'Add other equipment',
    answerLabel: 'Nothing else is missing',
    answerDescription: 'Think of a dishwasher, second oven, pump, hot tub or EV charger',
  },
};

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

export function AddEquipmentRow({ panelId, loadType }: { panelId: string; loadType: LoadType }): ReactElement {
  const { openRoute } = useScreenNavigation();
  return (
    <ListRow
      icon="plus"
      color="accent"
      title={LOAD_TYPE_TEXTS[loadType].addLabel}
      onPress={() => openRoute({ pathname: '/equipment', params: { panelId, loadType } })}
    />
  );
}

export function AnswerRow({ review, loadType }: { review: HomeReview; loadType: LoadType }): ReactElement {
  const { updateHomeAnswers } = useActions();
  const { answeredLoadTypes } = review.answers;
  const { answerLabel, answerDescription } = LOAD_TYPE_TEXTS[loadType];

  function changeAnswer(isAnswered: boolean): void {
    const otherTypes = answeredLoadTypes.filter((answeredType) => answeredType !== loadType);
    updateHomeAnswers(review.panelId, { answeredLoadTypes: isAnswered ? [...otherTypes, loadType] : otherTypes });
  }

  return (
    <SwitchRow
      label={answerLabel}
      description={answerDescription}
      isOn={answeredLoadTypes.includes(loadType)}
      onChange={changeAnswer}
    />
  );
}
