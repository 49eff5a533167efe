import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export const TOAST_DURATION_MS = 5_000;

export function createToastStore() {
  return createStore<ToastState>((setState) => ({
    toast: null,
    showToast: (toast) => setState({ toast }),
    dismissToast: () => setState({ toast: null }),
  }));
}
