import { createStore, type StoreApi } from 'zustand';

import type { WriteResult } from '../../database/database';

const NOTICE_DURATION_MS = 5000;

type SaveFailureMessage = 'tapNotSaved' | 'changeNotSaved';

export interface Notice {
  message: SaveFailureMessage | 'readFailed' | 'progressReset';
  isDiskFull?: boolean;
}

export interface NoticeState {
  notice: Notice | null;
  showNotice(notice: Notice): void;
  /** Resolves to whether `write` was saved, and shows `message` if it was not. */
  reportWrite(write: Promise<WriteResult>, message?: SaveFailureMessage): Promise<boolean>;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<NoticeState>((set, get) => ({
    notice: null,
    showNotice(notice) {
      clearTimeout(timer);
      timer = setTimeout(() => set({ notice: null }), NOTICE_DURATION_MS);
      set({ notice });
    },
    async reportWrite(write, message = 'changeNotSaved') {
      const result = await write;
      if (result !== 'saved') {
        get().showNotice({ message, isDiskFull: result === 'diskFull' });
      }
      return result === 'saved';
    },
  }));
}
