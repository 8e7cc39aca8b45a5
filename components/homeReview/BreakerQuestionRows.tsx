import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { ReviewedBreaker } from '@/services/planning/homeReview';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ListRow } from '../common/ListRow';
import { getCircuitHref } from '../screen/routes';

export function UnidentifiedBreakerRow({ breaker }: { breaker: ReviewedBreaker }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { markBreakerSpare } = useActions();
  const { openRoute } = useScreenNavigation();
  const { path, name, description } = breaker;
  const actions: SheetAction[] = [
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
      title="An empty or unreadable subpanel"
      subtitle={breaker.description}
      hasChevron
      onPress={() => openRoute(getCircuitHref(breaker.path))}
    />
  );
}
