import { type ReactElement, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { usePanelSelector } from '@/hooks/usePanel';
import { buildCircuitIndex } from '@/services/devices/circuitIndex';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../forms/SearchField';
import { SummaryStrip } from '../panel/SummaryStrip';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SPACING } from '../theme/metrics';
import { DeviceList } from './DeviceList';

export function DevicesScreen({
  panelId,
  isSearchFocused,
}: {
  panelId: string;
  isSearchFocused: boolean;
}): ReactElement {
  const circuits = usePanelSelector(panelId, buildCircuitIndex) ?? [];
  const [query, setQuery] = useState('');
  // The field shows each keystroke at once, and the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { switchAllDevices } = useActions();
  const hasDevices = circuits.some(({ breaker }) => breaker.devices.length > 0);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Devices"
          actions={hasDevices && <IconButton icon="dots-horizontal" label="Switch all devices" onPress={openMenu} />}
        />
      }
    >
      <View style={styles.controls}>
        <SummaryStrip panelId={panelId} />
        <SearchField
          label="Search devices and breakers"
          placeholder="Which breaker controls…"
          autoFocus={isSearchFocused}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <DeviceList panelId={panelId} circuits={circuits} query={deferredQuery} />
      {isMenuOpen && (
        <ActionSheet
          title="Switch all devices"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: 'All on',
              description: 'See the worst case',
              icon: 'flash',
              onPress: () => switchAllDevices(panelId, true),
            },
            {
              label: 'All off',
              description: 'Start from zero',
              icon: 'flash-off',
              onPress: () => switchAllDevices(panelId, false),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
