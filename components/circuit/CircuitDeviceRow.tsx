import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useActions } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useCircuit';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { describeVoltageMismatch } from '@/services/devices/presets';
import type { Voltage } from '@/services/panel/panelSchema';
import type { DevicePath } from '@/services/panel/records';
import { formatAmps, formatWatts } from '@/services/text/formatting';
import { Icon } from '../common/Icon';
import { IconLabel } from '../common/IconLabel';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';
import { getDeviceIcon } from '../devices/deviceIcons';
import { getEditDeviceHref } from '../screen/routes';
import { createStylesHook } from '../theme/useTheme';

const DELETE_SWIPE_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteBackground(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.deleteBackground}>
      <Icon name="trash-can-outline" color="red" size={24} />
    </View>
  );
}

/** Subscribes to its own device, so that a toggle re-renders no other row. */
export const CircuitDeviceRow = memo(function CircuitDeviceRow({
  voltage,
  ...path
}: DevicePath & { voltage: Voltage }): ReactElement | null {
  const device = useDevice(path);
  const { toggleDevice, deleteDevice } = useActions();
  const { openRoute } = useScreenNavigation();
  // Releasing a swipe must not count as a press on the control under the finger.
  const isSwipingRef = useRef(false);
  if (!device) return null;

  function setSwiping(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function openEditor(): void {
    if (!isSwipingRef.current) openRoute(getEditDeviceHref(path));
  }

  function switchDevice(): void {
    if (!isSwipingRef.current) toggleDevice(path);
  }

  const figures = `${formatWatts(device.watts)} · ${formatAmps(device.watts / voltage)}`;
  const voltageHint = describeVoltageMismatch(device.presetKey, voltage);
  return (
    <Swipeable
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={() => deleteDevice(path)}
    >
      <ListRow
        icon={getDeviceIcon(device.presetKey)}
        title={device.name}
        subtitle={figures}
        detail={voltageHint && <IconLabel icon="information-outline" label={voltageHint} />}
        onPress={openEditor}
        touchableProps={{
          label: [device.name, figures, voltageHint].filter(Boolean).join(', '),
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: () => deleteDevice(path),
        }}
        controls={<Toggle label={device.name} isOn={device.on} onToggle={switchDevice} />}
      />
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 28,
    backgroundColor: colors.redTint,
  },
}));
