import { useEffect, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { PRESS_LOCK_MS } from '@/lib/rules/press-lock';

/** The maximum distance, in points, between the two touches of a gloved double tap. */
const DOUBLE_TAP_RADIUS = 20;

interface Control {
  isMounted: boolean;
  /** The last accepted touch when the control was mounted. */
  precedingTouch: Touch | null;
}

interface Touch {
  x: number;
  y: number;
  timeMs: number;
  control: Control;
}

let lastTouch: Touch | null = null;

function createControl(): Control {
  return { isMounted: true, precedingTouch: lastTouch };
}

function trackMount(control: Control): () => void {
  control.isMounted = true;
  return () => {
    control.isMounted = false;
  };
}

function acceptTouch(
  control: Control,
  radius: number,
  { nativeEvent, timeStamp }: GestureResponderEvent,
): boolean {
  const touch = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp, control };
  if (lastTouch) {
    const hasScreenChanged = control.precedingTouch === lastTouch || !lastTouch.control.isMounted;
    const isSamePoint = Math.hypot(touch.x - lastTouch.x, touch.y - lastTouch.y) < radius;
    if (hasScreenChanged && isSamePoint && touch.timeMs - lastTouch.timeMs < PRESS_LOCK_MS)
      return false;
  }
  // Only the identity of the preceding touch matters, and a kept reference would retain every earlier touch.
  control.precedingTouch = null;
  lastTouch = touch;
  return true;
}

/**
 * When the first tap of a double tap opens or closes a screen or a sheet, the second hits another
 * control. The returned function is false for such a touch.
 */
export function useTouchGuard(
  radius = DOUBLE_TAP_RADIUS,
): (event: GestureResponderEvent) => boolean {
  const [control] = useState(createControl);
  useEffect(() => trackMount(control), [control]);
  return (event) => acceptTouch(control, radius, event);
}
