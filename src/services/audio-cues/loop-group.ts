import type { PlaybackStatus, Unsubscribe } from '@/services/types';

import { type LoopOptions, type LoopPlayer, startLoop } from './loop-player';
import { STATUS_INTERVAL_MS } from './player-handle';
import { getBeatPosition } from './track-timing';

type LoopName = 'beat' | 'breath' | 'silence';

interface LoopGroup {
  /** Starts the loop `name`, replacing it if it exists. */
  start(name: LoopName, options: LoopOptions): void;
  stop(...names: LoopName[]): void;
  get(name: LoopName): LoopPlayer | undefined;
  repair(): void;
  subscribe(listener: (status: PlaybackStatus) => void): Unsubscribe;
}

/**
 * Holds the loops that should be playing and publishes their combined status.
 *
 * A loop repairs itself from its own status events. One that emits none is found by a timeout
 * check, which runs on every other loop's events, so the background path needs no JS timer. The
 * watchdog interval runs the same check for the case in which every loop has stopped.
 */
export function createLoopGroup(): LoopGroup {
  const loops = new Map<LoopName, LoopPlayer>();
  const listeners = new Set<(status: PlaybackStatus) => void>();
  let watchdog: ReturnType<typeof setInterval> | null = null;
  let wasStalled = false;

  const getBeatPositionSec = (): number | null => loops.get('beat')?.getPositionSec() ?? null;
  const isStalled = (): boolean => [...loops.values()].some((loop) => loop.isStalled());

  function publishStatus(): void {
    const positionSec = getBeatPositionSec();
    const status = {
      beatPosition: positionSec === null ? null : getBeatPosition(positionSec),
      isStalled: isStalled(),
    };
    wasStalled = status.isStalled;
    listeners.forEach((listener) => listener(status));
  }

  // A playing beat's position is current only in its own events, which carry any change instead.
  function publishUnlessBeatPlays(): void {
    if (getBeatPositionSec() === null) publishStatus();
  }

  function publishStallChange(): void {
    if (isStalled() !== wasStalled) publishUnlessBeatPlays();
  }

  function repairTimedOutLoops(): void {
    loops.forEach((loop) => loop.repairIfTimedOut());
  }

  function handleLoopUpdate(name: LoopName): void {
    repairTimedOutLoops();
    if (name === 'beat') publishStatus();
    else publishUnlessBeatPlays();
  }

  return {
    start(name, options) {
      loops.get(name)?.stop();
      loops.set(
        name,
        startLoop(options, () => handleLoopUpdate(name)),
      );
      watchdog ??= setInterval(() => {
        repairTimedOutLoops();
        publishStallChange();
      }, STATUS_INTERVAL_MS);
      publishStallChange();
    },
    stop(...names) {
      const runningNames = names.filter((name) => loops.has(name));
      if (runningNames.length === 0) return;
      for (const name of runningNames) {
        loops.get(name)?.stop();
        loops.delete(name);
      }
      if (loops.size === 0 && watchdog !== null) {
        clearInterval(watchdog);
        watchdog = null;
      }
      publishUnlessBeatPlays();
    },
    get: (name) => loops.get(name),
    repair() {
      loops.forEach((loop) => loop.repair());
      publishStallChange();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
