import type { ReactElement } from 'react';
import type { Plan } from '@/services/planning/plan';
import { listPlanOptions, type PlanOption } from '@/services/planning/planOptions';
import type { IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const OPTION_ICONS: Record<PlanOption['kind'], IconName> = {
  method: 'map-marker-question-outline',
  chargerSetting: 'speedometer-slow',
  space: 'view-grid-plus-outline',
  loadManagement: 'pause-circle-outline',
  feeder: 'source-branch',
  service: 'transmission-tower',
};

export function PlanOptionList({ plan }: { plan: Plan }): ReactElement | null {
  const options = listPlanOptions(plan);
  if (options.length === 0) return null;
  return (
    <Section title="Ask an electrician about">
      <ListGroup>
        {options.map(({ kind, title, detail }) => (
          <ListRow key={kind} icon={OPTION_ICONS[kind]} title={title} subtitle={detail} />
        ))}
      </ListGroup>
    </Section>
  );
}
