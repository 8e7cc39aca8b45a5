import { isOutletCircuit, removeBreaker } from '../panel/breakerEdits';
import { removeDevice } from '../panel/deviceEdits';
import type { PanelsById } from '../panel/panelSchema';
import { findPlacementConflict, listAllSlots, type Placement, type SlotLayout } from '../panel/placement';
import { requireBreaker } from '../panel/records';
import type { Addition, NewCircuit } from './addition';
import type { HomeReview, ReviewedLoad } from './homeReview';
import { removeUnmappedLoad } from './reviewEdits';

export interface PlacedCircuit {
  circuit: NewCircuit;
  placement: Placement;
}

export function getPoleCount(circuit: NewCircuit): 1 | 2 {
  return circuit.voltage === 120 ? 1 : 2;
}

export function listReplacedLoads(review: HomeReview, addition: Addition): ReviewedLoad[] {
  const replacedKeys = new Set(addition.replacedLoadKeys);
  return review.loads.filter((load) => replacedKeys.has(load.key));
}

function removeLoad(panelsById: PanelsById, { path, category }: ReviewedLoad): PanelsById {
  if ('unmappedIndex' in path) return removeUnmappedLoad(panelsById, path);
  const breaker = requireBreaker(panelsById, path);
  // An outlet circuit can serve outlets that are not mapped. A furnace always has a circuit of its own.
  const mayHaveOutlets = isOutletCircuit(breaker) && category !== 'furnaceBlower';
  const isDedicated = breaker.devices.length === 1 && breaker.subpanelId === null && !mayHaveOutlets;
  return isDedicated ? removeBreaker(panelsById, path) : removeDevice(panelsById, path);
}

/** Removes `loads`, and each breaker that served nothing else. */
export function removeLoads(panelsById: PanelsById, loads: readonly ReviewedLoad[]): PanelsById {
  // Last to first, so that removing an unmapped load does not shift the index of the next.
  return loads.reduceRight(removeLoad, panelsById);
}

/** Gives each circuit the first full-size placement that is free, or returns null if one does not fit. */
export function placeCircuits(layout: SlotLayout, circuits: readonly NewCircuit[]): PlacedCircuit[] | null {
  const placedCircuits: PlacedCircuit[] = [];
  const breakers = [...layout.breakers];
  for (const circuit of circuits) {
    const placement = listAllSlots(layout.slotCount)
      .map((slot): Placement => ({ slot, poles: getPoleCount(circuit), slotPosition: null }))
      .find((candidate) => findPlacementConflict({ ...layout, breakers }, candidate) === null);
    if (!placement) return null;
    breakers.push(placement);
    placedCircuits.push({ circuit, placement });
  }
  return placedCircuits;
}
