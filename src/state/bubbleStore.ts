import { createStore, type StoreApi } from 'zustand/vanilla';

export type BubblePermission = 'microphone' | 'overlay';

/** `missingPermission` is why the bubble's switch went back off. */
export type BubbleState = { missingPermission: BubblePermission | null };

export function createBubbleStore(): StoreApi<BubbleState> {
  return createStore<BubbleState>(() => ({ missingPermission: null }));
}
