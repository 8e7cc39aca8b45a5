import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePanelSelector } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { listCircuitsWithStatus } from '@/services/load/circuitSummary';
import { getStatusLabel } from '@/services/load/loadStatus';
import { getBreakerPath } from '@/services/panel/records';
import { formatCount } from '@/services/text/formatting';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { TONES } from '../common/tones';
import { getCircuitHref } from '../screen/routes';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface CircuitCountButtonProps {
  panelId: string;
  status: 'red' | 'yellow';
  circuitCount: number;
}

/** Opens the circuit that has `status` or, if there are several, a list of them. */
export function CircuitCountButton({ panelId, status, circuitCount }: CircuitCountButtonProps): ReactElement {
  const { openRoute } = useScreenNavigation();
  const onlyPath = usePanelSelector(panelId, (panel, panelsById) =>
    circuitCount === 1 ? listCircuitsWithStatus(panel, panelsById, status).map(getBreakerPath)[0] : undefined,
  );
  const href = onlyPath
    ? getCircuitHref(onlyPath)
    : { pathname: '/panel/[panelId]/circuits', params: { panelId, status } };
  return (
    <Touchable
      label={`${formatCount(circuitCount, 'circuit')} ${getStatusLabel(status).toLowerCase()}`}
      disabled={circuitCount === 0}
      onPress={() => openRoute(href)}
      style={styles.button}
    >
      <Badge tone={circuitCount === 0 ? 'neutral' : status} icon={TONES[status].icon} label={String(circuitCount)} />
    </Touchable>
  );
}

// The minimum width holds any single digit, so that a changing count does not move the button beside it.
const styles = StyleSheet.create({ button: { minWidth: 50, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
