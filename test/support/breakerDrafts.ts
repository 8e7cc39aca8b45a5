import { createEmptyDraft } from '@/services/panel/breakerDraft';
import { buildPlacement } from './circuitFactories';

/** Builds the form values of a 20 A single-pole breaker in slot 1. */
export function buildBreakerDraft(overrides = {}) {
  return { ...createEmptyDraft(buildPlacement(1), 20), ...overrides };
}
