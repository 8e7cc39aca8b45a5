import { EMPTY_PANEL, EXTREME_PANEL, HOME, HOME_WITH_FEEDER, NINE_PANELS, UNEVEN_PANEL, WORKSHOP } from './fixtures';
import { fillField, type Scenario, tapControls } from './scenario';

const LINKED_PANELS = [HOME_WITH_FEEDER, WORKSHOP];

export const PANEL_SCENARIOS: Scenario[] = [
  { name: 'list-empty', panels: [], path: '/' },
  { name: 'list', panels: [...LINKED_PANELS, EMPTY_PANEL, UNEVEN_PANEL], path: '/' },
  { name: 'list-unreadable', panels: [HOME_WITH_FEEDER, EXTREME_PANEL, { id: 'workshop' }], path: '/' },
  { name: 'list-limit', panels: [HOME, ...NINE_PANELS], path: '/', prepare: (page) => tapControls(page, 'New panel') },
  {
    name: 'list-menu',
    panels: LINKED_PANELS,
    path: '/',
    prepare: (page) => tapControls(page, 'Actions for Main house'),
  },
  {
    name: 'list-delete',
    panels: LINKED_PANELS,
    path: '/',
    prepare: (page) => tapControls(page, 'Actions for Workshop', 'Delete'),
  },
  { name: 'panel', panels: [HOME], path: '/panel/home' },
  { name: 'panel-empty', panels: [EMPTY_PANEL], path: '/panel/empty' },
  { name: 'panel-subpanel', panels: LINKED_PANELS, path: '/panel/workshop' },
  { name: 'panel-uneven', panels: [UNEVEN_PANEL], path: '/panel/uneven' },
  { name: 'panel-extreme', panels: [EXTREME_PANEL], path: '/panel/extreme' },
  { name: 'panel-highlight', panels: [HOME_WITH_FEEDER], path: '/panel/home?highlightedBreakerId=13' },
  {
    name: 'panel-save-failed',
    panels: [HOME],
    path: '/panel/home',
    async prepare(page) {
      await page.evaluate(`Storage.prototype.setItem = () => { throw new Error('quota exceeded'); }; null`);
      await tapControls(page, 'Slot 6 breaker');
      await page.getByText('storage full').waitFor();
    },
  },
  { name: 'settings-new', panels: [], path: '/new-panel' },
  { name: 'settings-other-sizes', panels: [WORKSHOP], path: '/panel-settings?panelId=workshop', viewportHeight: 1200 },
  {
    name: 'settings-shrink-refused',
    panels: [EXTREME_PANEL],
    path: '/panel-settings?panelId=extreme',
    prepare: (page) => tapControls(page, /^30,/),
  },
  {
    name: 'settings-rename',
    panels: [HOME],
    path: '/rename-panel?panelId=home',
    prepare: (page) => fillField(page, 'Name', ' '),
  },
  {
    name: 'settings-discard',
    panels: [],
    path: '/',
    prepare: (page) => tapControls(page, 'New panel', '100 A', 'Cancel'),
  },
  { name: 'about', panels: [], path: '/about', viewportHeight: 1500 },
  { name: 'state-deleted-panel', panels: [], path: '/panel/home' },
  { name: 'state-unknown-route', panels: [], path: '/unknown' },
  {
    name: 'state-render-error',
    panels: [HOME],
    path: '/',
    async prepare(page) {
      await page.evaluate(`String.prototype.normalize = () => { throw new Error('simulated render error'); }; null`);
      await tapControls(page, 'New panel');
    },
  },
];
