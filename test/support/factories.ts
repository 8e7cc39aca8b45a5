import { indexPanelsById } from '@/services/panel/records';

let lastId = 0;

export function createTestId() {
  lastId += 1;
  return `id-${lastId}`;
}

export function buildDevice(overrides = {}) {
  return {
    id: createTestId(),
    name: 'Device',
    watts: 100,
    on: true,
    presetKey: null,
    room: '',
    loadCategory: null,
    nameplateVa: null,
    ...overrides,
  };
}

export function buildBreaker({ poles = 1, ...overrides } = {}) {
  return {
    id: createTestId(),
    slot: 1,
    slotPosition: null,
    poles,
    voltage: poles * 120,
    rating: 20,
    label: '',
    protectionType: 'none',
    subpanelId: null,
    isSpare: false,
    isPlanned: false,
    switchOn: true,
    devices: [],
    ...overrides,
  };
}

export function buildPanel(overrides = {}) {
  return {
    schemaVersion: 1,
    id: createTestId(),
    name: 'Main house',
    slotCount: 24,
    mainRating: 200,
    hasMainBreaker: true,
    serviceLoadInput: null,
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    breakers: [],
    ...overrides,
  };
}

export function buildPanelsById(...panels) {
  return indexPanelsById(panels);
}
