import type { Notice, NoticeChannel, StateStore } from './appState';

export interface NoticeActions {
  /** Replaces the notice of the same channel, which is `edit` by default. */
  showNotice(message: string, options?: Partial<Pick<Notice, 'channel' | 'action'>>): void;
  dismissNotice(channel: NoticeChannel): void;
}

export function createNoticeActions(stateStore: StateStore): NoticeActions {
  let lastNoticeId = 0;

  function listOtherNotices(channel: NoticeChannel): Notice[] {
    return stateStore.getState().notices.filter((notice) => notice.channel !== channel);
  }

  return {
    showNotice(message, { channel = 'edit', action } = {}) {
      lastNoticeId += 1;
      stateStore.setState({ notices: [...listOtherNotices(channel), { id: lastNoticeId, channel, message, action }] });
    },

    dismissNotice(channel) {
      stateStore.setState({ notices: listOtherNotices(channel) });
    },
  };
}
