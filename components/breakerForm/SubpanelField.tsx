import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRemainingPanelCount } from '@/hooks/usePanel';
import { formatPanelSize } from '@/services/load/panelSummary';
import type { SubpanelChoice } from '@/services/panel/breakerDraft';
import { PANEL_LIMIT_MESSAGE } from '@/services/panel/limits';
import type { Breaker, PanelsById } from '@/services/panel/panelSchema';
import { findLinkConflict, type LinkConflict, listPanelsByHome } from '@/services/panel/subpanels';
import { IconBox } from '../common/IconBox';
import { Section } from '../common/Section';
import { Option } from '../forms/Option';
import { SlotCountStepper } from '../forms/SlotCountStepper';

const DEFAULT_SUBPANEL_SLOT_COUNT = 12;

const CONFLICT_REASONS: Record<LinkConflict, string> = {
  cycle: 'It supplies this panel',
  secondFeeder: 'Another breaker already feeds it',
};

interface SubpanelFieldProps {
  panelId: string;
  poles: Breaker['poles'];
  savedSubpanelId: string | null;
  choice: SubpanelChoice;
  onChange: (choice: SubpanelChoice) => void;
}

interface Candidate {
  id: string;
  title: string;
  description: string;
  disabledReason?: string | null;
}

function listCandidates(panelsById: PanelsById, panelId: string, savedSubpanelId: string | null): Candidate[] {
  const candidates = listPanelsByHome(panelsById)
    .filter((panel) => panel.id !== panelId)
    .map((panel) => {
      const conflict = panel.id === savedSubpanelId ? null : findLinkConflict(panelsById, panelId, panel.id);
      return {
        id: panel.id,
        title: panel.name,
        description: formatPanelSize(panel),
        disabledReason: conflict && CONFLICT_REASONS[conflict],
      };
    });
  if (savedSubpanelId === null || panelsById[savedSubpanelId]) return candidates;
  return [{ id: savedSubpanelId, title: 'Its current subpanel', description: 'Could not be read' }, ...candidates];
}

export function SubpanelField({ panelId, poles, savedSubpanelId, choice, onChange }: SubpanelFieldProps): ReactElement {
  const candidates = useAppSelector(({ panelsById }) => listCandidates(panelsById, panelId, savedSubpanelId));
  const limitReason = useRemainingPanelCount() === 0 ? PANEL_LIMIT_MESSAGE : null;
  const canFeed = poles === 2;
  return (
    <Section
      title="Feeds a subpanel"
      hint="A subpanel is a smaller panel, often in a garage, that gets its power from this breaker."
    >
      <Option
        title="No subpanel"
        picture={<IconBox name="minus" />}
        isSelected={!canFeed || choice.kind === 'none'}
        onSelect={() => onChange({ kind: 'none' })}
      />
      {canFeed &&
        candidates.map(({ id, ...optionProps }) => (
          <Option
            key={id}
            {...optionProps}
            picture={<IconBox name="view-grid-outline" />}
            isSelected={choice.kind === 'existing' && choice.panelId === id}
            onSelect={() => onChange({ kind: 'existing', panelId: id })}
          />
        ))}
      <Option
        title="A new subpanel"
        description="An empty panel, named after this breaker’s label"
        picture={<IconBox name="plus" />}
        disabledReason={canFeed ? limitReason : 'Needs a double-pole breaker'}
        isSelected={canFeed && choice.kind === 'new'}
        onSelect={() => onChange({ kind: 'new', slotCount: DEFAULT_SUBPANEL_SLOT_COUNT })}
      />
      {canFeed && choice.kind === 'new' && (
        <SlotCountStepper slotCount={choice.slotCount} onChange={(slotCount) => onChange({ kind: 'new', slotCount })} />
      )}
    </Section>
  );
}
