import type { ReactElement } from 'react';
import { type CircuitOutline, useCircuitLoad } from '@/hooks/useCircuit';
import { usePanelSelector } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { BreakerPath } from '@/services/panel/records';
import { formatWatts } from '@/services/text/formatting';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SectionTitle } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { GroupedList } from '../screen/GroupedList';
import { Screen, ScreenFooter } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { getEditBreakerHref, getPanelHref } from '../screen/routes';
import { CircuitCard } from './CircuitCard';
import { CircuitDeviceRow } from './CircuitDeviceRow';
import { CircuitNotes } from './CircuitNotes';

/** The least height that the header, circuit card, footer and tab bar take from the device list. */
const RESERVED_HEIGHT = 460;

function DeviceListTitle({ path }: { path: BreakerPath }): ReactElement {
  const load = useCircuitLoad(path);
  return <SectionTitle title={`Devices · ${formatWatts(load?.circuitWatts ?? 0)} on`} />;
}

export function CircuitScreen({ circuit }: { circuit: CircuitOutline }): ReactElement {
  const { path, slots, voltage, deviceIds, subpanelId } = circuit;
  const subpanel = usePanelSelector(subpanelId ?? '', ({ id, name }) => ({ id, name }));
  const { openRoute } = useScreenNavigation();
  const emptyState =
    subpanelId === null ? (
      <EmptyState
        illustration="power-plug-outline"
        title="No devices on this circuit."
        message="Add what is plugged in or wired to it."
      />
    ) : (
      <EmptyState
        illustration="view-grid-outline"
        title={subpanel ? `Feeds ${subpanel.name}` : 'Its subpanel could not be read'}
        message={subpanel ? 'Its devices are in the subpanel.' : 'Tap Edit to connect another subpanel, or none.'}
      />
    );
  return (
    <Screen
      header={
        <ScreenHeader
          title={`Slot ${slots}`}
          actions={<TextButton label="Edit" onPress={() => openRoute(getEditBreakerHref(path))} />}
        />
      }
      footer={
        <ScreenFooter>
          {subpanel && <Button label="Open subpanel" onPress={() => openRoute(getPanelHref(subpanel.id))} />}
          {subpanelId === null && (
            <Button
              label="Add device"
              icon="plus"
              onPress={() => openRoute({ pathname: '/add-device', params: path })}
            />
          )}
        </ScreenFooter>
      }
    >
      <GroupedList
        groups={[{ key: 'devices', title: <DeviceListTitle path={path} />, rows: deviceIds }]}
        getRowKey={(deviceId) => deviceId}
        renderRow={(deviceId) => <CircuitDeviceRow {...path} deviceId={deviceId} voltage={voltage} />}
        reservedHeight={RESERVED_HEIGHT}
        ListHeaderComponent={<CircuitCard path={path} />}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<CircuitNotes path={path} />}
      />
    </Screen>
  );
}
