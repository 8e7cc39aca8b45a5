import { buildBreakerDraft } from '@/test/support/breakerDrafts';
import { buildFeeder, buildLoadedBreaker, buildPlacement } from '@/test/support/circuitFactories';
import { buildBreaker, buildPanel } from '@/test/support/factories';
import { launchHomeStore } from '@/test/support/testStore';

jest.useFakeTimers();

const PATH = { panelId: 'home', breakerId: 'target' };
const breaker = buildLoadedBreaker(100, { id: 'target' });

test('saveBreaker adds one breaker when it is called twice with one draft', () => {
  const store = launchHomeStore();
  const draft = buildBreakerDraft({ label: 'Den' });

  store.actions.saveBreaker({ panelId: 'home' }, draft);
  store.actions.saveBreaker({ panelId: 'home' }, draft);

  expect(store.getHomeBreakers()).toMatchObject([{ label: 'Den' }]);
});

test.each([true, false])('toggleBreaker inverts switchOn %j and leaves the device switches', (switchOn) => {
  const store = launchHomeStore([{ ...breaker, switchOn }]);

  store.actions.toggleBreaker(PATH);

  expect(store.getHomeBreakers()).toEqual([{ ...breaker, switchOn: !switchOn }]);
});

test('markBreakerInstalled clears isPlanned', () => {
  const store = launchHomeStore([{ ...breaker, isPlanned: true }]);

  store.actions.markBreakerInstalled(PATH);

  expect(store.getHomeBreakers()).toMatchObject([{ isPlanned: false }]);
});

describe('moveBreaker', () => {
  test('names the destination in its notice', () => {
    const store = launchHomeStore([breaker]);

    store.actions.moveBreaker(PATH, buildPlacement(8));

    expect(store.listMessages()).toEqual(['Breaker moved to slot 8']);
  });

  test.each([
    ['a move', 6],
    ['a swap', 8],
  ])('Undo reverts %s', (_, slot) => {
    const breakers = [buildBreaker({ slot: 8 }), breaker];
    const store = launchHomeStore(breakers);
    store.actions.moveBreaker(PATH, buildPlacement(slot));

    store.findNoticeAction('Undo').onPress();

    expect(store.getHomeBreakers()).toEqual(breakers);
  });

  test('offers no Undo when it is refused', () => {
    const store = launchHomeStore([breaker]);

    store.actions.moveBreaker(PATH, buildPlacement(25));

    expect(store.findNoticeAction('Undo')).toBeUndefined();
  });
});

describe('deleteBreaker', () => {
  function launchAndDelete(deletedBreaker) {
    const store = launchHomeStore([deletedBreaker], [buildPanel({ id: 'garage' })]);
    store.actions.deleteBreaker({ panelId: 'home', breakerId: deletedBreaker.id });
    return store;
  }

  test('removes the breaker', () => {
    expect(launchAndDelete(breaker).getHomeBreakers()).toEqual([]);
  });

  test('keeps the subpanel of a feeder', () => {
    expect(launchAndDelete(buildFeeder('garage')).getPanelsById().garage).toBeDefined();
  });

  test.each([
    ['its devices', breaker],
    ['its subpanel', buildFeeder('garage')],
    ['its link to an unreadable subpanel', buildFeeder('unreadable')],
  ])('Undo restores the breaker with %s', (_, deletedBreaker) => {
    const store = launchAndDelete(deletedBreaker);

    store.findNoticeAction('Undo').onPress();

    expect(store.getHomeBreakers()).toEqual([deletedBreaker]);
  });

  test('Undo restores no link to a subpanel that was deleted since', () => {
    const store = launchAndDelete(buildFeeder('garage'));
    const undoAction = store.findNoticeAction('Undo');
    store.actions.deletePanel('garage');

    undoAction.onPress();

    expect(store.getHomeBreakers()).toMatchObject([{ subpanelId: null }]);
  });

  test('Undo is refused when the slot was filled since', () => {
    const store = launchAndDelete(breaker);
    store.actions.saveBreaker({ panelId: 'home' }, buildBreakerDraft());

    store.findNoticeAction('Undo').onPress();

    expect(store.listMessages()).toEqual(['Slot 1 is in use.']);
  });
});
