import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayStatus } from '@/services/load/loadStatus';
import { calculateGridGeometry } from '@/services/panel/gridGeometry';
import { getSide, type Placement, type SlotLayout, SLOTS_PER_ROW } from '@/services/panel/placement';
import { listVacancies } from '@/services/panel/vacancies';
import { STATUS_APPEARANCE } from '../load/statusAppearance';
import { COLORS_BY_SCHEME } from '../theme/colors';
import { HARDWARE_COLORS } from '../theme/hardware';
import { Material } from './Material';

/** A placement without `status` is an empty slot. */
export type ThumbnailTile = Placement & { status?: DisplayStatus };

interface PanelThumbnailProps {
  layout: SlotLayout<ThumbnailTile>;
  width: number;
  height: number;
}

function getTileColor({ status }: ThumbnailTile): string {
  return status ? COLORS_BY_SCHEME.dark[STATUS_APPEARANCE[status].fill] : HARDWARE_COLORS.emptySlot;
}

/** A miniature of the enclosure, with every slot at its real position. All sizes are proportional to `width`. */
export function PanelThumbnail({ layout, width, height }: PanelThumbnailProps): ReactElement {
  const padding = width * 0.12;
  const mainHeight = width * 0.14;
  const gridTop = padding * 1.6 + mainHeight;
  const rowPitch = (height - gridTop - padding) / (layout.slotCount / SLOTS_PER_ROW);
  const gap = Math.min(rowPitch * 0.24, width * 0.04);
  const geometry = calculateGridGeometry(layout, { fullHeight: rowPitch - gap, thinHeight: rowPitch / 2 - gap, gap });
  const tileStyle = { width: width * 0.345, borderRadius: width * 0.028 };
  const tiles: ThumbnailTile[] = [...layout.breakers, ...listVacancies(layout)];
  return (
    <View aria-hidden style={{ width, height }}>
      <Material gradient="thumbnail" shadow="enclosure" borderRadius={width * 0.16} />
      <View style={[styles.main, tileStyle, { top: padding, height: mainHeight }]} />
      {tiles.flatMap((tile) =>
        geometry.getFrames(tile).map((frame) => (
          <View
            key={`${tile.slot}:${frame.top}`}
            style={[
              styles.tile,
              tileStyle,
              {
                top: gridTop + frame.top,
                height: frame.height,
                left: getSide(tile.slot) === 'left' ? padding : width - padding - tileStyle.width,
                backgroundColor: getTileColor(tile),
              },
            ]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  main: { position: 'absolute', alignSelf: 'center', backgroundColor: HARDWARE_COLORS.recess },
  tile: { position: 'absolute' },
});
