import { createStore, type StoreApi } from 'zustand/vanilla';

type ToastMessage =
  | 'copied'
  | 'copyFailed'
  | 'saveFailed'
  | 'deleteFailed'
  | 'settingsUnreadable'
  | 'entryAdded'
  | 'sessionDeleted';

export interface ToastState {
  /** A new object for each toast, so that a repeated message is shown again. */
  toast: { message: ToastMessage } | null;
  showToast(message: ToastMessage): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
