import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './types';

export function createScreenReader(): ScreenReader {
  return { announce: (text) => AccessibilityInfo.announceForAccessibility(text) };
}
