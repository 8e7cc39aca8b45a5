import type { StoreApi } from 'zustand/vanilla';
import type { PanelsById } from '@/services/panel/panelSchema';

/** Each channel shows one notice at a time, so a storage failure never displaces an Undo. */
export type NoticeChannel = 'edit' | 'storage';

export interface Notice {
  id: number;
  channel: NoticeChannel;
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface AppState {
  panelsById: PanelsById;
  /** The number of files that were skipped at launch. */
  unreadablePanelCount: number;
  notices: Notice[];
}

export type StateStore = StoreApi<AppState>;
