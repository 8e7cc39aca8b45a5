import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/hooks/useAppStore';
import { calculateCircuitLoad } from '@/services/load/circuitLoad';
import { type BreakerDraft, listDraftPlacements } from '@/services/panel/breakerDraft';
import { createBreaker } from '@/services/panel/breakerEdits';
import { formatLocation, formatSlots } from '@/services/panel/breakerLabels';
import type { Breaker } from '@/services/panel/panelSchema';
import type { Placement } from '@/services/panel/placement';
import { normalizeText } from '@/services/text/userText';
import { BreakerFace } from '../enclosure/BreakerFace';
import { EnclosureText } from '../enclosure/EnclosureText';
import { Recess, SteelPlate } from '../enclosure/SteelPlate';
import { RECESS_PADDING, TILE_GAP, useEnclosureMetrics } from '../enclosure/useEnclosureMetrics';
import { SPACING } from '../theme/metrics';

interface BreakerPreviewProps {
  draft: BreakerDraft;
  savedBreaker?: Breaker;
}

function PreviewTile({ draft, savedBreaker, placement }: BreakerPreviewProps & { placement: Placement }): ReactElement {
  const { fullHeight, thinHeight } = useEnclosureMetrics();
  const { rating, protectionType, isSpare } = draft;
  const breaker: Breaker = {
    ...createBreaker({ ...placement, id: 'preview', rating, protectionType, isSpare }),
    label: normalizeText(draft.label),
    devices: savedBreaker?.devices ?? [],
    subpanelId: savedBreaker?.subpanelId ?? null,
  };
  // A raised rating keeps the saved rating's bar: a bigger breaker must never look like the way to clear a red one.
  const barRating = savedBreaker && savedBreaker.rating < rating ? savedBreaker.rating : rating;
  const load = useAppSelector(({ panelsById }) => calculateCircuitLoad({ ...breaker, rating: barRating }, panelsById));
  return (
    <View
      style={[styles.tile, { height: (placement.slotPosition === null ? fullHeight : thinHeight) * placement.poles }]}
    >
      <BreakerFace breaker={breaker} load={load} />
    </View>
  );
}

/** Shows the draft as it will look in the enclosure. Its height is constant, so no choice moves the fields below it. */
export function BreakerPreview({ draft, savedBreaker }: BreakerPreviewProps): ReactElement {
  const { thinHeight } = useEnclosureMetrics();
  return (
    <SteelPlate style={styles.plate}>
      <View aria-hidden style={[styles.tiles, { height: 2 * (thinHeight + RECESS_PADDING) }]}>
        <Recess style={styles.recess}>
          {listDraftPlacements(draft).map((placement, index) => (
            <PreviewTile
              key={index}
              draft={draft}
              placement={placement}
              savedBreaker={index === 0 ? savedBreaker : undefined}
            />
          ))}
        </Recess>
      </View>
      <EnclosureText variant="captionStrong" numberOfLines={2} isCentered>
        Slot {formatSlots(draft.placement)} · {formatLocation(draft.placement)}
      </EnclosureText>
    </SteelPlate>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  tiles: { width: 190, justifyContent: 'center' },
  recess: { flexShrink: 1, gap: TILE_GAP },
  tile: { flexShrink: 1 },
});
