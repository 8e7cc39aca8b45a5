import { buildBreaker, buildDevice, buildPanel, buildPanelsById } from './factories';

export function buildPlacement(slot, poles = 1, slotPosition = null) {
  return { slot, poles, slotPosition };
}

/** Builds a breaker with one switched-on device of `watts`. */
export function buildLoadedBreaker(watts, overrides = {}) {
  return buildBreaker({ devices: [buildDevice({ watts })], ...overrides });
}

export function buildFeeder(subpanelId, overrides = {}) {
  return buildBreaker({ poles: 2, rating: 60, subpanelId, ...overrides });
}

/** Builds `panelsById` from `{ panelId: breakers }`. Each panel's name is its id. */
export function buildPanelsWithBreakers(breakersByPanelId) {
  return buildPanelsById(
    ...Object.entries(breakersByPanelId).map(([id, breakers]) => buildPanel({ id, name: id, breakers })),
  );
}
