import type { Panel } from '@/services/panel/panelSchema';
import type { Page } from '@playwright/test';
import {
  buildBreaker,
  buildDevice,
  buildPanel,
  EXTREME_PANEL,
  HOME,
  HOME_WITH_FEEDER,
  NINE_PANELS,
  WORKSHOP,
} from './fixtures';
import { fillField, type Scenario, tapControls } from './scenario';

const PLAN_PATH = '/panel/home/plan';

const FULL_HOME: Panel = { ...HOME, slotCount: 18 };
const HOME_AT_100_AMPS: Panel = { ...HOME, mainRating: 100 };
const HOME_AT_125_AMPS: Panel = { ...HOME, mainRating: 125 };

const HALF_MAPPED_HOME = buildPanel('home', 'Main house', {
  hasMainBreaker: false,
  breakers: [
    buildBreaker(1, 'Dryer', { poles: 2, rating: 30 }),
    buildBreaker(2, 'HVAC', { poles: 2, rating: 40, devices: [buildDevice('HVAC', 3500, { presetKey: 'hvac' })] }),
  ],
});

const REMODEL: Panel = {
  ...HOME,
  id: 'remodel',
  name: 'Kitchen remodel',
  breakers: [
    ...HOME.breakers.filter(({ slot }) => slot !== 1 && slot !== 11),
    buildBreaker(1, 'Kitchen counter outlets', {
      protectionType: 'dual',
      devices: [buildDevice('Toaster', 1100, { presetKey: 'toaster' })],
    }),
    buildBreaker(19, 'Wall oven', {
      poles: 2,
      rating: 30,
      isPlanned: true,
      devices: [buildDevice('Oven', 3500, { presetKey: 'oven' })],
    }),
  ],
};

function createResultScenario(
  name: string,
  panels: Panel[],
  addition: RegExp,
  ...nextControls: (string | RegExp)[]
): Scenario {
  return {
    name,
    panels,
    path: PLAN_PATH,
    prepare: (page: Page) => tapControls(page, addition, 'See if it fits', ...nextControls),
  };
}

export const PLANNING_SCENARIOS: Scenario[] = [
  { name: 'plan-picker', panels: [HOME], path: PLAN_PATH },
  { name: 'plan-form-charger', panels: [HOME], path: `${PLAN_PATH}/addition?kind=evCharger` },
  { name: 'plan-form-hot-tub', panels: [HOME], path: `${PLAN_PATH}/addition?kind=hotTub` },
  { name: 'plan-form-custom', panels: [HOME], path: `${PLAN_PATH}/addition?kind=custom` },
  {
    name: 'plan-form-heat-pump',
    panels: [HOME],
    path: `${PLAN_PATH}/addition?kind=heatPump`,
    viewportHeight: 1300,
    prepare: (page) => fillField(page, 'Maximum breaker size', '20'),
  },
  createResultScenario('plan-likely', [HOME], /^EV charger/),
  { ...createResultScenario('plan-likely-heat-pump', [HOME], /^Heat pump/), viewportHeight: 1300 },
  createResultScenario('plan-borderline', [HOME_AT_125_AMPS], /^EV charger/),
  createResultScenario('plan-unlikely', [HOME_AT_100_AMPS], /^EV charger/),
  createResultScenario('plan-full-panel', [FULL_HOME], /^Hot tub/),
  createResultScenario('plan-incomplete', [HALF_MAPPED_HOME], /^Hot tub/),
  {
    ...createResultScenario('plan-subpanel', [HOME_WITH_FEEDER, WORKSHOP], /^EV charger/),
    path: '/panel/workshop/plan',
  },
  createResultScenario('plan-methods', [HOME_AT_125_AMPS], /^EV charger/, /^How we worked it out/),
  createResultScenario('plan-add-menu', [HOME], /^Hot tub/, 'Add to panel as planned'),
  createResultScenario('plan-added', [HOME], /^Heat pump/, 'Add to panel as planned', /^In a copy/),
  createResultScenario(
    'plan-added-circuit',
    [HOME],
    /^Hot tub/,
    'Add to panel as planned',
    /^In this panel/,
    /^Slot 19\/21,/,
  ),
  createResultScenario('plan-panel-limit', [HOME, ...NINE_PANELS], /^Hot tub/, 'Add to panel as planned', /^In a copy/),
  { name: 'review-complete', panels: [HOME], path: `${PLAN_PATH}/home` },
  { name: 'review-incomplete', panels: [HALF_MAPPED_HOME], path: `${PLAN_PATH}/home` },
  {
    name: 'review-breaker-menu',
    panels: [HALF_MAPPED_HOME],
    path: `${PLAN_PATH}/home`,
    prepare: (page) => tapControls(page, /^Dryer/),
  },
  {
    name: 'review-equipment',
    panels: [HALF_MAPPED_HOME],
    path: `${PLAN_PATH}/home`,
    prepare: (page) => tapControls(page, /^HVAC/),
  },
  {
    name: 'review-home-details',
    panels: [HALF_MAPPED_HOME],
    path: '/home-details?panelId=home',
    prepare: (page) => fillField(page, 'Floor area', '50'),
  },
  { name: 'compare', panels: [HOME, REMODEL], path: '/panel/home/compare/remodel', viewportHeight: 1200 },
  { name: 'compare-same', panels: [HOME, { ...HOME, id: 'copy' }], path: '/panel/home/compare/copy' },
  { name: 'compare-extreme', panels: [HOME, EXTREME_PANEL], path: '/panel/home/compare/extreme' },
  { name: 'compare-picker', panels: [HOME, REMODEL, WORKSHOP], path: '/panel/home/compare' },
  { name: 'compare-none', panels: [HOME], path: '/panel/home/compare' },
];
