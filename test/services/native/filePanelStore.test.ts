import { filePanelStore } from '@/services/native/filePanelStore';
import { fakeDisk, resetFakeDisk, runWithFailingSteps } from '@/test/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeFileSystem'));

// The middle byte of each text is inside a three-byte character, so a partial write leaves invalid UTF-8.
const OLD_TEXT = '{"v1":"€€€€€€€€€"}';
const NEW_TEXT = '{"v2":"€€€€€€€€€€€"}';
const NEWEST_TEXT = '{"v3":"€€€€€€€€€€€€€"}';

const WRITE_FAILURES = [['createDirectory'], ['write.open'], ['write.start'], ['write.finish']];
const RENAME_FAILURES_BY_PLATFORM = {
  ios: [['move.rename']],
  android: [
    ['move.rename', 'copy.open'],
    ['move.rename', 'copy.start'],
    ['move.rename', 'copy.finish'],
    ['move.rename', 'move.deleteSource'],
  ],
};

function buildCases(failures) {
  return failures.map((steps) => [steps.join(' and '), steps]);
}

function saveWithFailure(steps, text) {
  return runWithFailingSteps(steps, () => filePanelStore.write('home', text));
}

function readAtLaunch() {
  return filePanelStore.list().map((panelId) => filePanelStore.read(panelId));
}

describe('without a failure', () => {
  beforeEach(() => resetFakeDisk('ios'));

  test('lists nothing on a fresh install', () => {
    expect(filePanelStore.list()).toEqual([]);
  });

  test('stores a panel as panels/<id>.json in the document directory', () => {
    filePanelStore.write('home', OLD_TEXT);

    expect([...fakeDisk.files.keys()]).toEqual(['file:///documents/panels/home.json']);
  });

  test('reads the last text written', () => {
    filePanelStore.write('home', OLD_TEXT);
    filePanelStore.write('home', NEW_TEXT);

    expect(readAtLaunch()).toEqual([NEW_TEXT]);
  });

  test('ignores files that are not panels', () => {
    filePanelStore.write('home', OLD_TEXT);
    fakeDisk.files.set('file:///documents/panels/.DS_Store', Buffer.from('x'));

    expect(filePanelStore.list()).toEqual(['home']);
  });

  test('lists a corrupt file and leaves it untouched', () => {
    filePanelStore.write('home', '{"name":');

    expect(readAtLaunch()).toEqual(['{"name":']);
  });

  test('removes only the given panel', () => {
    filePanelStore.write('home', OLD_TEXT);
    filePanelStore.write('cabin', NEW_TEXT);

    filePanelStore.remove('home');

    expect(filePanelStore.list()).toEqual(['cabin']);
  });

  test('accepts the removal of a panel that was never saved', () => {
    expect(() => filePanelStore.remove('home')).not.toThrow();
  });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  const renameFailures = RENAME_FAILURES_BY_PLATFORM[platform];
  const saveFailures = [...WRITE_FAILURES, ['move.deleteDestination'], ...renameFailures];

  beforeEach(() => resetFakeDisk(platform));

  describe('the first save of a panel', () => {
    test.each(buildCases(WRITE_FAILURES))('leaves no panel when %s fails', (_, steps) => {
      saveWithFailure(steps, NEW_TEXT);

      expect(filePanelStore.list()).toEqual([]);
    });

    test.each(buildCases(renameFailures))('is recovered at launch when %s fails', (_, steps) => {
      saveWithFailure(steps, NEW_TEXT);

      expect(readAtLaunch()).toEqual([NEW_TEXT]);
    });

    test.each(buildCases([...WRITE_FAILURES, ...renameFailures]))('can be retried after %s fails', (_, steps) => {
      saveWithFailure(steps, NEW_TEXT);

      filePanelStore.write('home', NEWEST_TEXT);

      expect(readAtLaunch()).toEqual([NEWEST_TEXT]);
    });
  });

  describe.each(buildCases(saveFailures))('when %s fails while a panel is overwritten', (_, steps) => {
    // Once the old file is deleted, the new text is the only copy.
    const expectedText = steps.includes('move.rename') ? NEW_TEXT : OLD_TEXT;
    let isSaved;

    beforeEach(() => {
      filePanelStore.write('home', OLD_TEXT);
      isSaved = saveWithFailure(steps, NEW_TEXT);
    });

    test('the write throws', () => {
      expect(isSaved).toBe(false);
    });

    test('the next launch finds a whole panel', () => {
      expect(readAtLaunch()).toEqual([expectedText]);
    });

    test.each(buildCases(renameFailures))('a launch during which %s fails reads a whole panel', (_, launchSteps) => {
      fakeDisk.failingSteps = launchSteps;

      expect(readAtLaunch()).toEqual([expectedText]);
    });

    test.each(buildCases([['read'], ...renameFailures]))(
      'a launch during which %s fails loses nothing',
      (_, launchSteps) => {
        runWithFailingSteps(launchSteps, readAtLaunch);

        expect(readAtLaunch()).toEqual([expectedText]);
      },
    );

    test.each(buildCases([['read'], ...saveFailures]))(
      'a retry in which %s fails leaves a whole panel',
      (_, retrySteps) => {
        saveWithFailure(retrySteps, NEWEST_TEXT);

        expect([[expectedText], [NEWEST_TEXT]]).toContainEqual(readAtLaunch());
      },
    );

    test('a successful retry stores the newest text', () => {
      filePanelStore.write('home', NEWEST_TEXT);

      expect(readAtLaunch()).toEqual([NEWEST_TEXT]);
    });

    test('a removal leaves no file from which the panel could return', () => {
      filePanelStore.remove('home');

      expect([...fakeDisk.files.keys()]).toEqual([]);
    });

    test.each(['delete home.json.tmp', 'delete home.json'])('a removal is all or nothing when %s fails', (step) => {
      const isRemoved = runWithFailingSteps([step], () => filePanelStore.remove('home'));

      expect(readAtLaunch()).toEqual(isRemoved ? [] : [expectedText]);
    });
  });
});
