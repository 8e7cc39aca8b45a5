import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { buildFeeder, buildLoadedBreaker, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { createFakeServices } from '@/test/support/fakeServices';
import { listLinkViolations, listViolations } from '@/test/support/invariants';
import { selectTargets, STORE_COMMANDS } from '@/test/support/storeCommands';
import { launchStore } from '@/test/support/testStore';

jest.useFakeTimers();

const INITIAL_PANELS = buildPanelsWithBreakers({
  home: [buildFeeder('garage'), buildLoadedBreaker(1200, { slot: 2 })],
  garage: [
    buildLoadedBreaker(300, { slotPosition: 'A' }),
    buildLoadedBreaker(7200, { slot: 2, poles: 2, isPlanned: true }),
  ],
});

/**
 * `pendingFailures` says whether each of the next writes and removals fails.
 * `savedPanels` holds each panel as it was in memory when its last write succeeded.
 * `hasRepairedLinks` is set once a launch finds conflicting subpanel links, which a partly failed save can leave.
 */
function startSimulation() {
  jest.clearAllTimers();
  jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));
  const services = createFakeServices(Object.values(INITIAL_PANELS));
  const simulation = {
    services,
    store: launchStore(services),
    pendingFailures: [],
    savedPanels: { ...INITIAL_PANELS },
    hasRepairedLinks: false,
  };
  for (const methodName of ['write', 'remove']) {
    const callOriginal = services.panelStore[methodName].bind(services.panelStore);
    services.panelStore[methodName] = (panelId, text) => {
      services.panelStore.isFailing = simulation.pendingFailures.shift() ?? false;
      callOriginal(panelId, text);
      if (methodName === 'write') simulation.savedPanels[panelId] = simulation.store.getPanelsById()[panelId];
      else delete simulation.savedPanels[panelId];
    };
  }
  return simulation;
}

/** Ends the app without a flush, as a force quit does, and launches it again. */
function restartApp(simulation) {
  jest.clearAllTimers();
  simulation.hasRepairedLinks ||= listLinkViolations(simulation.savedPanels).length > 0;
  simulation.store = launchStore(simulation.services);
}

const ACTION_STEPS = STORE_COMMANDS.map(({ action, inputArbitrary, getArguments }) => ({
  name: action,
  inputArbitrary,
  run: ({ store }, input, indexes) =>
    store.actions[action](...getArguments(selectTargets(store.getPanelsById(), indexes), input)),
}));

const EVENT_STEPS = [
  { name: 'pressUndo', run: ({ store }) => store.findNoticeAction('Undo')?.onPress() },
  { name: 'pressRetry', run: ({ store }) => store.findNoticeAction('Retry')?.onPress() },
  { name: 'advanceTime', inputArbitrary: fc.nat(1000), run: (_, elapsedMs) => jest.advanceTimersByTime(elapsedMs) },
  {
    name: 'scheduleFailures',
    inputArbitrary: fc.array(fc.boolean()),
    run: ({ pendingFailures }, failures) => pendingFailures.push(...failures),
  },
  { name: 'restartApp', run: restartApp },
];

const indexesArbitrary = fc.record({ panelIndex: fc.nat(), breakerIndex: fc.nat(), deviceIndex: fc.nat() });

function createStepArbitrary(definitions) {
  return fc.oneof(
    ...definitions.map(({ name, inputArbitrary = fc.constant(null), run }) =>
      fc.tuple(inputArbitrary, indexesArbitrary).map((args) => ({
        name,
        run: (simulation) => run(simulation, ...args),
        [fc.toStringMethod]: () => `${name} ${fc.stringify(args)}`,
      })),
    ),
  );
}

const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: createStepArbitrary(ACTION_STEPS), weight: 2 },
    { arbitrary: createStepArbitrary(EVENT_STEPS), weight: 1 },
  ),
  { maxLength: 100, size: 'max' },
);

/** Runs random sequences of steps. Calls `checkStep` after each step, and `checkEnd` after each sequence. */
function assertForAllSequences({ checkStep, checkEnd }) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = startSimulation();
    for (const { name, run } of steps) {
      const previousPanels = simulation.store.getPanelsById();
      const result = await run(simulation);
      checkStep?.({ name, result, previousPanels, panels: simulation.store.getPanelsById(), simulation });
    }
    checkEnd?.(simulation);
  });
  return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
}

function omitLinks(panelsById) {
  return JSON.parse(JSON.stringify(panelsById, (key, value) => (key === 'subpanelId' ? undefined : value)));
}

function expectLoadedPanels({ store, hasRepairedLinks }, expectedPanels) {
  if (hasRepairedLinks) expect(omitLinks(store.getPanelsById())).toEqual(omitLinks(expectedPanels));
  else expect(store.getPanelsById()).toEqual(expectedPanels);
}

test('STORE_COMMANDS has an entry for every store action', () => {
  expect(new Set(STORE_COMMANDS.map(({ action }) => action))).toEqual(new Set(Object.keys(launchStore().actions)));
});

test('the invariants hold after every step', async () => {
  await assertForAllSequences({ checkStep: ({ panels }) => expect(listViolations(panels)).toEqual([]) });
});

test('no action adds a panel beyond the limit', async () => {
  expect.hasAssertions();
  await assertForAllSequences({
    checkStep({ name, previousPanels, panels }) {
      const panelCount = Object.keys(panels).length;
      const hasAddedPanel = name !== 'restartApp' && panelCount > Object.keys(previousPanels).length;
      if (hasAddedPanel) expect(panelCount).toBeLessThanOrEqual(10);
    },
  });
});

test('a refused action changes nothing', async () => {
  expect.hasAssertions();
  await assertForAllSequences({
    checkStep({ result, previousPanels, panels }) {
      if (result === false || result === null) expect(panels).toBe(previousPanels);
    },
  });
});

test('a restart loses no saved edit', async () => {
  expect.hasAssertions();
  await assertForAllSequences({
    checkStep({ name, simulation }) {
      if (name === 'restartApp') expectLoadedPanels(simulation, simulation.savedPanels);
    },
  });
});

test('once storage works again, one flush saves every edit', async () => {
  await assertForAllSequences({
    checkEnd(simulation) {
      const expectedPanels = simulation.store.getPanelsById();
      simulation.pendingFailures = [];

      simulation.store.actions.flushChanges();
      restartApp(simulation);

      expectLoadedPanels(simulation, expectedPanels);
    },
  });
});
