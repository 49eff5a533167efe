import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import { createStore } from 'zustand/vanilla';

/** A missed notification has no text, because it was fetched instead of pushed. */
type BannerItem = PushPayload | Pick<PushPayload, 'symbol'>;

interface PushBannerState {
  /** The notifications that the user has neither opened nor dismissed. */
  items: BannerItem[];
  addItems: (items: BannerItem[]) => void;
  clearItems: () => void;
}

export function createPushBannerStore() {
  return createStore<PushBannerState>((setState) => ({
    items: [],
    addItems: (items) => setState((state) => ({ items: [...state.items, ...items] })),
    clearItems: () => setState({ items: [] }),
  }));
}
