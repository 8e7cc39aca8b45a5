import { copyPanelTree } from '@/services/panel/panelCopies';
import { buildFeeder, buildPanelsWithBreakers } from '@/test/support/circuitFactories';
import { buildBreaker, buildDevice, buildPanel, buildPanelsById, createTestId } from '@/test/support/factories';

function copyPanel(fields) {
  const panel = buildPanel(fields);
  return copyPanelTree(panel, buildPanelsById(panel), createTestId)[0];
}

afterEach(() => jest.useRealTimers());

test('copies the panel, its breakers and their devices under new ids', () => {
  const device = buildDevice({ id: 'originalDevice', on: false, room: 'Den' });
  const breaker = buildBreaker({ id: 'originalBreaker', switchOn: false, devices: [device] });
  const newId = expect.not.stringContaining('original');

  expect(copyPanel({ id: 'originalPanel', slotCount: 40, breakers: [breaker] })).toMatchObject({
    id: newId,
    slotCount: 40,
    breakers: [{ ...breaker, id: newId, devices: [{ ...device, id: newId }] }],
  });
});

test.each([
  ['a short name', 'Main house', 'Main house (copy)'],
  ['a 33-character name', 'a'.repeat(33), `${'a'.repeat(33)} (copy)`],
  ['a 40-character name', 'a'.repeat(40), `${'a'.repeat(33)} (copy)`],
  ['a name of 40 emoji', '🏠'.repeat(40), `${'🏠'.repeat(33)} (copy)`],
])('fits " (copy)" after %s', (_, name, expected) => {
  expect(copyPanel({ name }).name).toBe(expected);
});

test('dates the copy with the current time', () => {
  jest.useFakeTimers({ now: new Date('2027-03-04T05:06:07.000Z') });

  expect(copyPanel({})).toMatchObject({ createdAt: '2027-03-04T05:06:07.000Z', updatedAt: '2027-03-04T05:06:07.000Z' });
});

test('copies nested subpanels, and links the copies to each other', () => {
  const panelsById = buildPanelsWithBreakers({
    home: [buildFeeder('garage')],
    garage: [buildFeeder('shed')],
    shed: [],
  });

  const copies = copyPanelTree(panelsById.home, panelsById, createTestId);

  expect(copies).toMatchObject([
    { name: 'home (copy)', breakers: [{ subpanelId: copies[1].id }] },
    { name: 'garage (copy)', breakers: [{ subpanelId: copies[2].id }] },
    { name: 'shed (copy)' },
  ]);
});

test('gives the feeder of an unreadable subpanel a link of its own', () => {
  expect(copyPanel({ breakers: [buildFeeder('unreadable')] }).breakers[0].subpanelId).toMatch(/^id-/);
});
