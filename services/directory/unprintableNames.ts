import { formatSlots } from '../panel/breakerLabels';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { comparePlacements } from '../panel/placement';
import { findFeeder, listPanelTree, listTreeCircuits } from '../panel/subpanels';
import { toPrintableText } from './printableText';

function isUnprintable(text: string): boolean {
  return text !== '' && toPrintableText(text) === null;
}

/** Returns, quoted, each text that the directory of `panel` replaces with a write-in line. The labels come first. */
export function listUnprintableNames(panel: Panel, panelsById: PanelsById): string[] {
  const breakers = panel.breakers.filter(({ label }) => isUnprintable(label)).sort(comparePlacements);
  const devices = listTreeCircuits(panel, panelsById).flatMap(({ breaker }) => breaker.devices);
  const names = new Set([
    ...listPanelTree(panel, panelsById).map(({ name }) => name),
    findFeeder(panel.id, panelsById)?.panel.name ?? '',
    ...devices.flatMap(({ room, name }) => [room, name]),
  ]);
  return [
    ...breakers.map((breaker) => `“${breaker.label}” (slot ${formatSlots(breaker)})`),
    ...[...names].filter(isUnprintable).map((name) => `“${name}”`),
  ];
}
