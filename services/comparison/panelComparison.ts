import { calculatePanelLoad } from '../load/panelLoad';
import { type PanelSummary, summarizePanel } from '../load/panelSummary';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { listSlots } from '../panel/placement';
import { reviewHome } from '../planning/homeReview';
import { calculateServiceCapacity, findService } from '../planning/serviceCapacity';
import { formatAmps, formatWatts } from '../text/formatting';
import { type CircuitChange, listCircuitChanges } from './circuitChanges';

export interface PanelComparison {
  summaries: [PanelSummary, PanelSummary];
  figures: { label: string; first: string; second: string }[];
  changes: CircuitChange[];
}

/** The service load is known only for a top-level panel whose review is complete. */
function formatServiceLoad(panel: Panel, panelsById: PanelsById): string {
  const review = reviewHome(panel, panelsById);
  const service = review.panelId === panel.id ? findService(review) : null;
  return service ? `${calculateServiceCapacity(service, review.loads).highestAmps} A` : 'Not known';
}

function formatFigures(panel: Panel, panelsById: PanelsById): Record<string, string> {
  const load = calculatePanelLoad(panel, panelsById);
  return {
    'Slots used': `${new Set(panel.breakers.flatMap(listSlots)).size} of ${panel.slotCount}`,
    'Main rating': `${panel.mainRating} A`,
    'Watts on': formatWatts(load.totalWatts),
    'Main load': formatAmps(load.mainAmps),
    'Leg 1': formatAmps(load.leg1Amps),
    'Leg 2': formatAmps(load.leg2Amps),
    'Red circuits': String(load.redCircuitCount),
    'Yellow circuits': String(load.yellowCircuitCount),
    'Service load': formatServiceLoad(panel, panelsById),
  };
}

export function comparePanels(first: Panel, second: Panel, panelsById: PanelsById): PanelComparison {
  const secondFigures = formatFigures(second, panelsById);
  return {
    summaries: [summarizePanel(first, panelsById), summarizePanel(second, panelsById)],
    figures: Object.entries(formatFigures(first, panelsById)).map(([label, figure]) => ({
      label,
      first: figure,
      second: secondFigures[label] ?? '',
    })),
    changes: listCircuitChanges(first, second, panelsById),
  };
}
