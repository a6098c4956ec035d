import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './types';

export function createClipboard(): Clipboard {
  return { copyText: (text) => setStringAsync(text).catch(() => false) };
}
