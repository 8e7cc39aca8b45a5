import {
  buildBreaker,
  buildDevice,
  buildPanel,
  EMPTY_PANEL,
  EXTREME_PANEL,
  HOME,
  HOME_WITH_FEEDER,
  WORKSHOP,
} from './fixtures';
import { fillField, type Scenario, tapControls } from './scenario';

const LINKED_PANELS = [HOME_WITH_FEEDER, WORKSHOP];
const SEARCH_FIELD = 'Search devices and breakers';

const FULL_PANEL = buildPanel('full', 'Shed', {
  slotCount: 4,
  breakers: [
    buildBreaker(1, 'Dryer', { poles: 2, rating: 30, devices: [buildDevice('Dryer', 5000, { id: 'dryer' })] }),
    buildBreaker(2, 'Lights'),
  ],
});

export const CIRCUIT_SCENARIOS: Scenario[] = [
  {
    name: 'breaker-add',
    panels: [HOME],
    path: '/add-breaker?panelId=home&slot=19',
    prepare: (page) => tapControls(page, /^Double-pole/, /^30 A/),
  },
  { name: 'breaker-add-last-slot', panels: [HOME], path: '/add-breaker?panelId=home&slot=23' },
  {
    name: 'breaker-other-types',
    panels: LINKED_PANELS,
    path: '/edit-breaker?panelId=workshop&breakerId=1B',
    viewportHeight: 1900,
  },
  {
    name: 'breaker-rating-raised',
    panels: [HOME],
    path: '/edit-breaker?panelId=home&breakerId=1',
    prepare: (page) => tapControls(page, /^30 A/),
  },
  {
    name: 'breaker-delete',
    panels: [HOME],
    path: '/edit-breaker?panelId=home&breakerId=1',
    prepare: (page) => tapControls(page, 'Delete'),
  },
  {
    name: 'breaker-deleted',
    panels: [HOME],
    path: '/panel/home',
    prepare: (page) => tapControls(page, /^Slot 1,/, 'Edit', 'Delete', 'Delete breaker'),
  },
  { name: 'breaker-move', panels: [HOME], path: '/move-breaker?panelId=home&breakerId=14' },
  { name: 'breaker-move-none', panels: [FULL_PANEL], path: '/move-breaker?panelId=full&breakerId=1' },
  { name: 'circuit-red', panels: [HOME], path: '/panel/home/circuit/1' },
  { name: 'circuit-yellow', panels: [HOME], path: '/panel/home/circuit/8' },
  { name: 'circuit-off', panels: LINKED_PANELS, path: '/panel/workshop/circuit/4A' },
  { name: 'circuit-empty', panels: [FULL_PANEL], path: '/panel/full/circuit/2' },
  { name: 'circuit-voltage-hint', panels: LINKED_PANELS, path: '/panel/workshop/circuit/1B' },
  { name: 'circuit-feeder', panels: LINKED_PANELS, path: '/panel/home/circuit/19' },
  { name: 'circuit-feeder-unreadable', panels: [HOME_WITH_FEEDER], path: '/panel/home/circuit/19' },
  { name: 'circuit-extreme', panels: [EXTREME_PANEL], path: '/panel/extreme/circuit/1' },
  { name: 'circuit-list', panels: LINKED_PANELS, path: '/panel/home/circuits?status=yellow' },
  { name: 'device-picker', panels: [HOME], path: '/add-device?panelId=home&breakerId=1' },
  { name: 'device-picker-all', panels: [HOME], path: '/add-device?panelId=home&breakerId=2', viewportHeight: 2400 },
  {
    name: 'device-picker-no-match',
    panels: [HOME],
    path: '/add-device?panelId=home&breakerId=1',
    prepare: (page) => fillField(page, 'Search devices', 'Kiln'),
  },
  {
    name: 'device-invalid',
    panels: [HOME],
    path: '/add-device?panelId=home&breakerId=1',
    async prepare(page) {
      await tapControls(page, /^Dryer/);
      await fillField(page, 'Watts', '20001');
    },
  },
  {
    name: 'device-edit',
    panels: [HOME],
    path: '/panel/home/circuit/1',
    prepare: (page) => tapControls(page, /^Toaster,/, 'Enter amps instead'),
  },
  {
    name: 'device-move',
    panels: [HOME],
    path: '/panel/home/circuit/1',
    prepare: (page) => tapControls(page, 'Move it'),
  },
  {
    name: 'device-moved',
    panels: [HOME],
    path: '/panel/home/circuit/1',
    prepare: (page) => tapControls(page, 'Move it', /^Kitchen island/),
  },
  { name: 'device-move-none', panels: [FULL_PANEL], path: '/move-device?panelId=full&breakerId=1&deviceId=dryer' },
  { name: 'devices', panels: [HOME], path: '/panel/home/devices' },
  {
    name: 'devices-search',
    panels: LINKED_PANELS,
    path: '/panel/home/devices',
    prepare: (page) => fillField(page, SEARCH_FIELD, 'workshop'),
  },
  {
    name: 'devices-no-match',
    panels: [HOME],
    path: '/panel/home/devices',
    prepare: (page) => fillField(page, SEARCH_FIELD, 'sauna'),
  },
  { name: 'devices-empty', panels: [EMPTY_PANEL], path: '/panel/empty/devices' },
  {
    name: 'devices-menu',
    panels: [HOME],
    path: '/panel/home/devices',
    prepare: (page) => tapControls(page, 'Switch all devices'),
  },
  { name: 'devices-extreme', panels: [EXTREME_PANEL], path: '/panel/extreme/devices' },
];
