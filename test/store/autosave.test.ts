import { buildBreaker, buildPanel } from '@/test/support/factories';
import { launchHomeStore } from '@/test/support/testStore';

jest.useFakeTimers();

const BREAKER_PATH = { panelId: 'home', breakerId: 'den' };
const FAILURE_MESSAGE = "Couldn't save — storage full?";

let store;
let writeSpy;

beforeEach(() => {
  store = launchHomeStore([buildBreaker({ id: 'den' })], [buildPanel({ id: 'cabin', name: 'Cabin' })]);
  writeSpy = jest.spyOn(store.panelStore, 'write');
});

afterEach(() => jest.clearAllTimers());

function renamePanel(panelId, name) {
  store.actions.updatePanel(panelId, { name });
}

function listSavedNames() {
  return [...store.panelStore.files.values()].map((text) => JSON.parse(text).name);
}

describe('the timer', () => {
  test.each([
    [499, 'Main house'],
    [500, 'Rental'],
  ])('%d ms after a rename, the saved name is %j', (elapsedMs, expected) => {
    renamePanel('home', 'Rental');

    jest.advanceTimersByTime(elapsedMs);

    expect(listSavedNames()).toEqual([expected, 'Cabin']);
  });

  test('saves every change 500 ms after the first', () => {
    renamePanel('home', 'Rental');
    jest.advanceTimersByTime(400);
    renamePanel('cabin', 'Chalet');

    jest.advanceTimersByTime(100);

    expect(listSavedNames()).toEqual(['Rental', 'Chalet']);
  });

  test('saves once every 500 ms under continuous toggling', () => {
    for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 100) {
      store.actions.toggleBreaker(BREAKER_PATH);
      jest.advanceTimersByTime(100);
    }

    expect(writeSpy).toHaveBeenCalledTimes(4);
  });

  test('writes only the panel that changed', () => {
    renamePanel('cabin', 'Chalet');

    jest.runAllTimers();

    expect(writeSpy.mock.calls).toEqual([['cabin', expect.any(String)]]);
  });

  test('writes nothing after a launch and a refused edit', () => {
    renamePanel('deleted', 'Rental');

    jest.runAllTimers();

    expect(writeSpy).not.toHaveBeenCalled();
  });
});

describe('flushChanges', () => {
  beforeEach(() => {
    renamePanel('home', 'Rental');
    store.actions.flushChanges();
  });

  test('saves before it returns', () => {
    expect(listSavedNames()).toEqual(['Rental', 'Cabin']);
  });

  test('leaves nothing for the timer to write', () => {
    jest.runAllTimers();

    expect(writeSpy).toHaveBeenCalledTimes(1);
  });
});

describe('after a failed write', () => {
  beforeEach(() => {
    store.panelStore.isFailing = true;
    renamePanel('home', 'Rental');
    jest.runAllTimers();
  });

  test('a notice reports the failure', () => {
    expect(store.listMessages()).toEqual([FAILURE_MESSAGE]);
  });

  test('the edit stays in memory', () => {
    expect(store.getPanelsById().home.name).toBe('Rental');
  });

  test('a repeated failure shows one notice, beside a pending Undo', () => {
    store.actions.deleteBreaker(BREAKER_PATH);
    jest.runAllTimers();

    expect(store.listMessages()).toEqual(['Breaker deleted from slot 1', FAILURE_MESSAGE]);
  });

  describe.each([
    ['a change to another panel', () => store.actions.updatePanel('cabin', { slotCount: 40 })],
    ['Retry', () => store.findNoticeAction('Retry').onPress()],
    ['a flush', () => store.actions.flushChanges()],
  ])('%s', (_, triggerRetry) => {
    beforeEach(() => {
      store.panelStore.isFailing = false;
      triggerRetry();
      jest.runAllTimers();
    });

    test('saves the edit', () => {
      expect(listSavedNames()).toEqual(['Rental', 'Cabin']);
    });

    test('dismisses the notice', () => {
      expect(store.listMessages()).toEqual([]);
    });
  });
});

describe('deleting a panel', () => {
  test('cancels its pending write', () => {
    renamePanel('home', 'Rental');
    store.actions.deletePanel('home');

    jest.runAllTimers();

    expect(writeSpy).not.toHaveBeenCalled();
  });

  test('removes its file', () => {
    store.actions.deletePanel('home');

    jest.advanceTimersByTime(500);

    expect(listSavedNames()).toEqual(['Cabin']);
  });

  test('is retried after a failed removal', () => {
    store.panelStore.isFailing = true;
    store.actions.deletePanel('home');
    jest.runAllTimers();
    store.panelStore.isFailing = false;

    store.findNoticeAction('Retry').onPress();

    expect(listSavedNames()).toEqual(['Cabin']);
  });

  test('frees its storage for the other writes of the same save', () => {
    const { files } = store.panelStore;
    writeSpy.mockImplementation((panelId, text) => {
      if (files.has('cabin')) throw new Error('no space left on device');
      files.set(panelId, text);
    });
    renamePanel('home', 'Rental');
    store.actions.deletePanel('cabin');

    jest.runAllTimers();

    expect(listSavedNames()).toEqual(['Rental']);
  });
});
