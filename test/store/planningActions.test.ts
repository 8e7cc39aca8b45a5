import { createEmptyDraft } from '@/services/panel/breakerDraft';
import { findBreaker } from '@/services/panel/records';
import { reviewHome } from '@/services/planning/homeReview';
import { createAppStore } from '@/store/createAppStore';
import { buildBreaker, buildPanel, buildPanelsById } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { buildAddition, buildApplianceBreaker, buildReviewedPanel } from '../support/planningFactories';

jest.useFakeTimers();

function createStore(panels) {
  const { stateStore, actions } = createAppStore(createFakeServices(panels));
  return { actions, getPanelsById: () => stateStore.getState().panelsById };
}

const home = buildReviewedPanel({
  breakers: [buildApplianceBreaker(1, { name: 'Central AC', presetKey: 'centralAc' })],
});
const replacement = buildAddition('heatPump', {
  replacedLoadKeys: [reviewHome(home, buildPanelsById(home)).loads[0].key],
});

test('a planned range simulates running watts and keeps its nameplate', () => {
  const { actions, getPanelsById } = createStore([home]);

  const path = actions.addPlan(home.id, buildAddition('range'), 'panel');

  expect(findBreaker(getPanelsById(), path)).toMatchObject({
    isPlanned: true,
    rating: 40,
    devices: [{ watts: 5000, nameplateVa: 11_900 }],
  });
});

test('a plan that replaces equipment is refused in the real panel', () => {
  expect(createStore([home]).actions.addPlan(home.id, replacement, 'panel')).toBeUndefined();
});

test('a plan in a copy leaves the real panel unchanged', () => {
  const { actions, getPanelsById } = createStore([home]);

  actions.addPlan(home.id, replacement, 'copy');

  expect(getPanelsById()[home.id]).toEqual(home);
});

test('the copy has the planned breakers instead of the replaced one', () => {
  const { actions, getPanelsById } = createStore([home]);

  const { panelId } = actions.addPlan(home.id, replacement, 'copy');

  expect(getPanelsById()[panelId].breakers.map(({ slot, label }) => `${slot} ${label}`)).toEqual([
    '1 Heat pump',
    '2 Indoor blower',
  ]);
});

test('a plan for a subpanel copies the whole home', () => {
  const garage = buildPanel({ name: 'Garage' });
  const { actions, getPanelsById } = createStore([
    buildReviewedPanel({ breakers: [buildBreaker({ poles: 2, subpanelId: garage.id })] }),
    garage,
  ]);

  const { panelId } = actions.addPlan(garage.id, buildAddition('dryer'), 'copy');

  expect(Object.values(getPanelsById()).slice(2)).toMatchObject([
    { name: 'Main house (copy)', breakers: [{ subpanelId: panelId }] },
    { name: 'Garage (copy)', breakers: [{ isPlanned: true }] },
  ]);
});

test('a copy is refused at the panel limit', () => {
  const { actions } = createStore([home, ...Array.from({ length: 9 }, () => buildPanel())]);

  expect(actions.addPlan(home.id, buildAddition('dryer'), 'copy')).toBeUndefined();
});

test.each([
  ['evCharger', 7680, 7680],
  ['range', 6000, 11_900],
  ['range', 14_000, 14_000],
])('editing a planned %s to %i W leaves a nameplate of %i VA', (kind, watts, expectedVa) => {
  const { actions, getPanelsById } = createStore([home]);
  const path = actions.addPlan(home.id, buildAddition(kind), 'panel');
  const { id, name, room, presetKey } = findBreaker(getPanelsById(), path).devices[0];

  actions.updateDevice({ ...path, deviceId: id }, { name, room, presetKey, watts });

  expect(findBreaker(getPanelsById(), path).devices[0].nameplateVa).toBe(expectedVa);
});

test('linking a panel as a subpanel withdraws its answer that it serves the whole home', () => {
  const parent = buildPanel();
  const { actions, getPanelsById } = createStore([parent, home]);
  const draft = createEmptyDraft({ slot: 1, poles: 2, slotPosition: null }, 60);

  actions.saveBreaker({ panelId: parent.id }, { ...draft, subpanel: { kind: 'existing', panelId: home.id } });

  expect(getPanelsById()[home.id].serviceLoadInput.servesWholeHome).toBeNull();
});
