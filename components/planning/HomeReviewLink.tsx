import type { ReactElement } from 'react';
import { usePanelSelector } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { reviewHome } from '@/services/planning/homeReview';
import { findService } from '@/services/planning/serviceCapacity';
import { formatInteger } from '@/services/text/formatting';
import { ListRow } from '../common/ListRow';
import { getHomeReviewHref } from '../screen/routes';

export function HomeReviewLink({ panelId }: { panelId: string }): ReactElement {
  const service = usePanelSelector(panelId, (panel, panelsById) => findService(reviewHome(panel, panelsById)));
  const { openRoute } = useScreenNavigation();
  return (
    <ListRow
      icon="home-outline"
      title="About your home"
      subtitle={
        service
          ? `${formatInteger(service.floorAreaSqFt)} sq ft · ${service.rating} A service`
          : 'A few questions, asked once'
      }
      hasChevron
      onPress={() => openRoute(getHomeReviewHref(panelId))}
    />
  );
}
