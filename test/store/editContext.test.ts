import { buildBreaker, buildPanel } from '@/test/support/factories';
import { launchHomeStore } from '@/test/support/testStore';

jest.useFakeTimers({ now: new Date('2027-03-04T05:06:07.000Z') });

const PATH = { panelId: 'home', breakerId: 'target' };

let store;

beforeEach(() => {
  store = launchHomeStore([buildBreaker({ id: 'target' })], [buildPanel({ id: 'cabin' })]);
});

describe('an applied edit', () => {
  test('returns true', () => {
    expect(store.actions.toggleBreaker(PATH)).toBe(true);
  });

  test('sets updatedAt and keeps createdAt', () => {
    store.actions.toggleBreaker(PATH);

    expect(store.getPanelsById().home).toMatchObject({
      createdAt: '2026-01-01T12:00:00.000Z',
      updatedAt: '2027-03-04T05:06:07.000Z',
    });
  });

  test('keeps the identity of the other panels', () => {
    const { cabin } = store.getPanelsById();

    store.actions.toggleBreaker(PATH);

    expect(store.getPanelsById().cabin).toBe(cabin);
  });
});

describe.each([
  ['duplicatePanel', 'deleted', 'That panel no longer exists.'],
  ['toggleBreaker', { panelId: 'home', breakerId: 'deleted' }, 'That breaker no longer exists.'],
  ['toggleDevice', { ...PATH, deviceId: 'deleted' }, 'That device no longer exists.'],
])('%s on a deleted record', (actionName, target, message) => {
  test('returns false', () => {
    expect(store.actions[actionName](target)).toBe(false);
  });

  test('shows the reason', () => {
    store.actions[actionName](target);

    expect(store.listMessages()).toEqual([message]);
  });
});

describe('Undo', () => {
  beforeEach(() => {
    store.actions.deleteBreaker(PATH);
  });

  test('dismisses its notice', () => {
    store.findNoticeAction('Undo').onPress();

    expect(store.listMessages()).toEqual([]);
  });

  test('shows no refusal after a double tap', () => {
    const undoAction = store.findNoticeAction('Undo');

    undoAction.onPress();
    undoAction.onPress();

    expect(store.listMessages()).toEqual([]);
  });
});
