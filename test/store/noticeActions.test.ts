import { launchStore } from '@/test/support/testStore';

test.each([
  ['edit', ['Second']],
  ['storage', ['First', 'Second']],
])('after an edit notice, a notice on the %s channel leaves %j', (channel, expected) => {
  const store = launchStore();
  store.actions.showNotice('First');

  store.actions.showNotice('Second', { channel });

  expect(store.listMessages()).toEqual(expected);
});

test('dismissing a replaced notice keeps its replacement', () => {
  const store = launchStore();
  const firstNoticeId = store.actions.showNotice('First');
  store.actions.showNotice('Second');

  store.actions.dismissNotice(firstNoticeId);

  expect(store.listMessages()).toEqual(['Second']);
});
