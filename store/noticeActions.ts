import type { Notice, StateStore } from './appState';

export interface NoticeActions {
  /** Replaces the notice of the same channel, which is `edit` by default, and returns the new notice's id. */
  showNotice(message: string, options?: Partial<Pick<Notice, 'channel' | 'action'>>): number;
  dismissNotice(noticeId: number): void;
}

export function createNoticeActions(stateStore: StateStore): NoticeActions {
  let lastNoticeId = 0;
  return {
    showNotice(message, { channel = 'edit', action } = {}) {
      lastNoticeId += 1;
      const otherNotices = stateStore.getState().notices.filter((notice) => notice.channel !== channel);
      stateStore.setState({ notices: [...otherNotices, { id: lastNoticeId, channel, message, action }] });
      return lastNoticeId;
    },

    dismissNotice(noticeId) {
      stateStore.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== noticeId) }));
    },
  };
}
