import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanelOutline } from '@/hooks/usePanel';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getSide } from '@/services/panel/placement';
import { IconButton } from '../common/IconButton';
import { Enclosure } from '../enclosure/Enclosure';
import { HighlightRing } from '../enclosure/HighlightRing';
import { useEnclosureMetrics } from '../enclosure/useEnclosureMetrics';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SPACING } from '../theme/metrics';
import { FeederLink } from './FeederLink';
import { NextStepHint } from './NextStepHint';
import { PanelMenuButton } from './PanelMenuButton';
import { PanelToolbar } from './PanelToolbar';
import { SummaryStrip } from './SummaryStrip';

interface PanelScreenProps {
  panel: PanelOutline;
  highlightedBreakerId?: string;
}

export function PanelScreen({ panel, highlightedBreakerId }: PanelScreenProps): ReactElement {
  const { openRoute } = useScreenNavigation();
  const { borderWidth } = useEnclosureMetrics();
  const highlightedBreaker = panel.breakers.find((breaker) => breaker.id === highlightedBreakerId);
  const searchHref = { pathname: '/panel/[panelId]/devices', params: { panelId: panel.id, focus: 'search' } };
  const headerActions = (
    <>
      <IconButton icon="magnify" label="Search" onPress={() => openRoute(searchHref)} />
      <PanelMenuButton panelId={panel.id} panelName={panel.name} location="panel" />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={panel.name} actions={headerActions} actionCount={2} />}
      toolbar={<PanelToolbar panelId={panel.id} />}
    >
      <View style={[styles.summary, { paddingHorizontal: borderWidth }]}>
        <SummaryStrip panelId={panel.id} />
        <FeederLink panelId={panel.id} />
        <NextStepHint panelId={panel.id} />
      </View>
      <Enclosure
        panel={panel}
        initialPlacement={highlightedBreaker}
        renderOverlay={(side, geometry) =>
          highlightedBreaker &&
          getSide(highlightedBreaker.slot) === side && <HighlightRing frames={geometry.getFrames(highlightedBreaker)} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
