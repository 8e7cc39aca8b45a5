import type { ReactElement } from 'react';
import type { PlanParams } from '@/hooks/usePlan';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { Plan } from '@/services/planning/plan';
import { HANDLE_SUM_NOTE } from '@/services/planning/planOptions';
import { describePassingMethods, PLAN_DISCLAIMER } from '@/services/planning/verdictText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Screen, ScreenFooter } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { getHomeReviewHref } from '../screen/routes';
import { AddPlanButton } from './AddPlanButton';
import { HomeReviewLink } from './HomeReviewLink';
import { PlanOptionList } from './PlanOptionList';
import { RequirementList } from './RequirementList';
import { SharePlanButton } from './SharePlanButton';
import { VerdictCard } from './VerdictCard';

export function PlanResultScreen({ plan, params }: { plan: Plan; params: PlanParams }): ReactElement {
  const { capacity, space } = plan;
  const { panelId } = params;
  const { openRoute } = useScreenNavigation();
  const footerButton = capacity ? (
    space.assignedSlots && <AddPlanButton panelId={panelId} plan={plan} />
  ) : (
    <Button label="Answer the questions" onPress={() => openRoute(getHomeReviewHref(panelId))} />
  );
  return (
    <Screen
      header={
        <ScreenHeader title="Will it fit?" actions={capacity && <SharePlanButton plan={plan} capacity={capacity} />} />
      }
      footer={footerButton && <ScreenFooter>{footerButton}</ScreenFooter>}
    >
      <ScrollContent>
        <VerdictCard plan={plan} />
        <PlanOptionList plan={plan} />
        <RequirementList plan={plan} />
        {capacity && (
          <>
            <Section hint={PLAN_DISCLAIMER}>
              <ListGroup>
                <ListRow
                  icon="calculator-variant-outline"
                  title="How we worked it out"
                  subtitle={describePassingMethods(capacity)}
                  hasChevron
                  onPress={() => openRoute({ pathname: '/panel/[panelId]/plan/methods', params })}
                />
                <HomeReviewLink panelId={panelId} />
              </ListGroup>
            </Section>
            <Callout message={HANDLE_SUM_NOTE} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
