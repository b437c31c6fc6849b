import { createStore, type StoreApi } from 'zustand/vanilla';

/** Each new `notice` object is shown once, as a toast. */
export type NoticeState = { notice: { kind: 'info' | 'error'; message: string } | null };

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>(() => ({ notice: null }));
}
