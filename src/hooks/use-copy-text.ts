import { useApp } from './use-app';

/** Returns a function that copies text and reports the result in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { services, toastStore } = useApp();
  return async (text) => {
    const isCopied = await services.clipboard.copyText(text);
    toastStore.getState().showToast(isCopied ? 'copied' : 'copyFailed');
  };
}
