import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useBreakerSelector, useDevice } from '@/hooks/useCircuit';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { calculateCircuitLoad } from '@/services/load/circuitLoad';
import { type DisplayStatus, getStatusLabel } from '@/services/load/loadStatus';
import { formatLocation, formatSlots } from '@/services/panel/breakerLabels';
import type { DevicePath } from '@/services/panel/records';
import { isSuppliedFrom } from '@/services/panel/subpanels';
import { formatWatts } from '@/services/text/formatting';
import { IconLabel } from '../common/IconLabel';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';
import { StatusBadge } from '../load/StatusBadge';
import { getCircuitHref, getEditDeviceHref, getHighlightHref } from '../screen/routes';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { getDeviceIcon } from './deviceIcons';

interface HomeDeviceRowProps extends DevicePath {
  /** The panel whose Devices screen shows the row: the device's own panel, or one that supplies it. */
  currentPanelId: string;
  /** A search result says where its breaker is, and opens the enclosure instead of the editor. */
  isSearchResult: boolean;
}

/** Subscribes to its own device and its circuit's status, so that a toggle re-renders no row of another circuit. */
export const HomeDeviceRow = memo(function HomeDeviceRow({
  currentPanelId,
  isSearchResult,
  ...path
}: HomeDeviceRowProps): ReactElement | null {
  const device = useDevice(path);
  const circuit = useBreakerSelector(path, (breaker, panelsById) => {
    const isPowered = breaker.switchOn && isSuppliedFrom(path.panelId, currentPanelId, panelsById);
    const load = calculateCircuitLoad(breaker, panelsById);
    const status: DisplayStatus = isPowered ? load.status : 'off';
    const statusLabel = getStatusLabel(status, load.loadPct);
    const subpanelName = path.panelId === currentPanelId ? undefined : panelsById[path.panelId]?.name;
    return { status, statusLabel, subpanelName, slots: formatSlots(breaker), location: formatLocation(breaker) };
  });
  const { toggleDevice } = useActions();
  const { openRoute } = useScreenNavigation();
  const { isCompact } = useContentSize();
  if (!device || !circuit) return null;

  const subtitleParts = [
    isSearchResult ? circuit.location : formatWatts(device.watts),
    circuit.subpanelName,
    circuit.status === 'off' && 'Breaker off',
  ];
  return (
    <ListRow
      icon={isCompact || isSearchResult ? undefined : getDeviceIcon(device.presetKey)}
      title={device.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      detail={isSearchResult && <IconLabel icon="crosshairs-gps" color="accent" label="Show in panel" />}
      onPress={() => openRoute(isSearchResult ? getHighlightHref(path) : getEditDeviceHref(path))}
      touchableProps={{ accessibilityHint: isSearchResult ? 'Shows its breaker in the panel' : 'Edits the device' }}
      controls={
        <>
          <Touchable
            label={`Slot ${circuit.slots}, ${circuit.statusLabel}`}
            accessibilityHint="Opens the circuit"
            onPress={() => openRoute(getCircuitHref(path))}
            style={styles.circuitButton}
          >
            <StatusBadge
              status={circuit.status}
              label={isCompact && circuit.slots.includes('/') ? circuit.slots : `Slot ${circuit.slots}`}
            />
          </Touchable>
          <Toggle label={device.name} isOn={device.on} onToggle={() => toggleDevice(path)} />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ circuitButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
