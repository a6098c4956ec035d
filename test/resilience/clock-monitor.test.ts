import { logFailure } from '@/services/log-failure';
import { createClockMonitor } from '@/stores/session/clock-monitor';

import { createFakeServices } from '../support/fake-services';

jest.mock('@/services/log-failure');

const CHANGE_MS = 180_000;

/** A second monitor on the same services is a relaunch with no reboot. */
function startMonitor(bootId: string | null = 'boot-1') {
  const services = createFakeServices();
  services.clock.bootId = bootId;
  const { readClock } = createClockMonitor(services);
  readClock();
  const readAfterRelaunch = () => createClockMonitor(services).readClock().clockChangeMs;
  return { ...services, readClock, readAfterRelaunch };
}

beforeEach(() => jest.clearAllMocks());

describe('the first reading after a relaunch', () => {
  test.each([CHANGE_MS, -CHANGE_MS, 0])('reports a change of %d ms', (changeMs) => {
    const { clock, readAfterRelaunch } = startMonitor();

    clock.advanceTime(40_000);
    clock.wallMs += changeMs;

    expect(readAfterRelaunch()).toBe(changeMs);
  });

  test('does not repeat a change that the previous launch reported', () => {
    const { clock, readClock, readAfterRelaunch } = startMonitor();

    clock.wallMs += CHANGE_MS;
    readClock();

    expect(readAfterRelaunch()).toBe(0);
  });

  test('does not report drift that accumulated during the previous launch', () => {
    const { clock, readClock, readAfterRelaunch } = startMonitor();

    for (let index = 0; index < 100; index += 1) {
      clock.wallMs += 100;
      readClock();
    }

    expect(readAfterRelaunch()).toBe(0);
  });

  test('reports no change after a reboot', () => {
    const { clock, readAfterRelaunch } = startMonitor();

    Object.assign(clock, { bootId: 'boot-2', wallMs: clock.wallMs + CHANGE_MS });

    expect(readAfterRelaunch()).toBe(0);
  });

  test('reports no change if the system gives no boot id', () => {
    const { clock, readAfterRelaunch } = startMonitor(null);

    clock.wallMs += CHANGE_MS;

    expect(readAfterRelaunch()).toBe(0);
  });

  test('reports no change if the stored reading is damaged', () => {
    const { clock, storage, readAfterRelaunch } = startMonitor();

    storage.areas.active.set('clock', '{"bootId":"boot-1"');
    clock.wallMs += CHANGE_MS;

    expect(readAfterRelaunch()).toBe(0);
  });
});

test('a tick writes nothing', () => {
  const { clock, storage, readClock } = startMonitor();
  const { writeCount } = storage;

  clock.advanceTime(250);
  readClock();

  expect(storage.writeCount).toBe(writeCount);
});

test('a failed write is retried by the next reading', () => {
  const { clock, storage, readClock, readAfterRelaunch } = startMonitor();
  storage.failingWriteCount = 1;
  clock.wallMs += CHANGE_MS;
  readClock();

  readClock();

  expect(readAfterRelaunch()).toBe(0);
});

test('a storage outage is logged once', () => {
  const { clock, storage, readClock } = startMonitor();
  storage.isUnavailable = true;
  clock.wallMs += CHANGE_MS;

  readClock();
  readClock();

  expect(logFailure).toHaveBeenCalledTimes(1);
});
