import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Plan } from '@/services/planning/plan';
import { listCircuitRequirements, listPanelRequirements, type Requirement } from '@/services/planning/planRequirements';
import { Icon, type IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { TONES } from '../common/tones';

const REQUIREMENT_ICONS: Record<Requirement['kind'], IconName> = {
  breaker: 'electric-switch',
  wire: 'cable-data',
  gfci: 'shield-check-outline',
  disconnect: 'power',
  space: 'view-grid-outline',
  feeder: 'subdirectory-arrow-right',
};

function CheckMark({ isMet }: { isMet: boolean }): ReactElement {
  const { icon, text } = TONES[isMet ? 'green' : 'red'];
  return (
    <View collapsable={false} role="img" aria-label={isMet ? 'Met' : 'Not met'}>
      <Icon name={icon} color={text} />
    </View>
  );
}

function RequirementSection({ title, requirements }: { title: string; requirements: Requirement[] }): ReactElement {
  return (
    <Section title={title}>
      <ListGroup>
        {requirements.map((requirement, index) => (
          <ListRow
            key={index}
            icon={REQUIREMENT_ICONS[requirement.kind]}
            title={requirement.title}
            subtitle={requirement.detail}
            accessory={requirement.isMet !== undefined && <CheckMark isMet={requirement.isMet} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** One list for an addition with one circuit, and otherwise a list per circuit. */
export function RequirementList({ plan }: { plan: Plan }): ReactElement {
  const { circuits } = plan.addition;
  if (circuits.length === 1) {
    return (
      <RequirementSection
        title="What it needs"
        requirements={[...circuits.flatMap(listCircuitRequirements), ...listPanelRequirements(plan)]}
      />
    );
  }
  return (
    <>
      <RequirementSection title="What it needs" requirements={listPanelRequirements(plan)} />
      {circuits.map((circuit) => (
        <RequirementSection
          key={circuit.name}
          title={`${circuit.name} circuit`}
          requirements={listCircuitRequirements(circuit)}
        />
      ))}
    </>
  );
}
