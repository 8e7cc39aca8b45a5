import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { HomeReview, ReviewedBreaker } from '@/services/planning/homeReview';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ListRow } from '../common/ListRow';
import { getCircuitHref, getPanelHref } from '../screen/routes';

export function UnidentifiedBreakerRow({
  review,
  breaker,
}: {
  review: HomeReview;
  breaker: ReviewedBreaker;
}): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { markBreakerSpare, moveUnmappedLoad } = useActions();
  const { openRoute } = useScreenNavigation();
  const { path, name, description } = breaker;
  const moveActions = review.answers.unmappedLoads.map((equipment, unmappedIndex): SheetAction => ({
    label: `It’s the ${equipment.name} that I added`,
    icon: 'link-variant',
    onPress: () => moveUnmappedLoad({ panelId: review.panelId, unmappedIndex }, path),
  }));
  const actions: SheetAction[] = [
    ...moveActions,
    {
      label: 'Say what it feeds',
      icon: 'power-plug-outline',
      onPress: () => openRoute({ pathname: '/equipment', params: path }),
    },
    {
      label: 'Mark as spare',
      description: 'It feeds nothing, or only a surge protector',
      icon: 'circle-off-outline',
      onPress: () => markBreakerSpare(path),
    },
    {
      label: 'Open the circuit',
      description: 'If it feeds a subpanel or ordinary outlets',
      icon: 'arrow-right',
      onPress: () => openRoute(getCircuitHref(path)),
    },
  ];
  return (
    <>
      <ListRow
        icon="help"
        color="accent"
        title={name}
        subtitle={description}
        hasChevron
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <ActionSheet title={description} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

export function UnmappedFeederRow({ breaker }: { breaker: ReviewedBreaker }): ReactElement {
  const { openRoute } = useScreenNavigation();
  return (
    <ListRow
      icon="help"
      color="accent"
      title={breaker.subpanel ? `Add the breakers in ${breaker.subpanel.name}` : 'A subpanel that could not be read'}
      subtitle={breaker.description}
      hasChevron
      onPress={() => openRoute(breaker.subpanel ? getPanelHref(breaker.subpanel.id) : getCircuitHref(breaker.path))}
    />
  );
}
