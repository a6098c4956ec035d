import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each change of `text`. `Text` ignores `aria-live`, and iOS has no live regions. */
export function useAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
