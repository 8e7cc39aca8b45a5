import { createAddition } from '@/services/planning/addition';
import { createAdditionDraft } from '@/services/planning/additionDraft';
import { buildBreaker, buildDevice, buildPanel } from './factories';

export function buildAnswers(overrides = {}) {
  return {
    floorAreaSqFt: 1500,
    servesWholeHome: true,
    disconnectRating: null,
    answeredTopics: ['cooking', 'dryer', 'waterHeater', 'heating', 'cooling', 'other'],
    unmappedLoads: [],
    ...overrides,
  };
}

/** A top-level panel whose review is complete. */
export function buildReviewedPanel(overrides = {}) {
  return buildPanel({ serviceLoadInput: buildAnswers(), ...overrides });
}

/** A double-pole breaker with one device. */
export function buildApplianceBreaker(slot, deviceOverrides, breakerOverrides = {}) {
  return buildBreaker({ slot, poles: 2, rating: 40, devices: [buildDevice(deviceOverrides)], ...breakerOverrides });
}

export function buildDraft(kind, overrides = {}) {
  return { ...createAdditionDraft(kind, []), ...overrides };
}

export function buildAddition(kind, overrides = {}) {
  return createAddition(buildDraft(kind, overrides));
}
