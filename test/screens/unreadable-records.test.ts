import type { StorageArea } from '@/services/types';

import { getHistoryRowNames } from '../support/history-row';
import {
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButtonNames,
  getText,
  openTab,
  press,
  pressEach,
  typeNote,
} from '../support/interactions';
import { advanceTimers, cloneServices, getApp, launchApp } from '../support/launch-app';
import { startAnaphylaxis } from '../support/session-driver';

type Damage = (text: string) => string;

const truncateText: Damage = (text) => text.slice(0, text.length / 2);
const invalidateFirstTime: Damage = (text) => text.replace(/"\d{4}-\d\d-\d\dT/, '"');
const invalidateRhythmEntry: Damage = (text) => text.replace('"shockable"', '"shockablf"');
const raiseFormatVersion: Damage = (text) =>
  text.replace(/"formatVersion":\d+/, '"formatVersion":99');

const DAMAGES: [string, Damage][] = [
  ['corrupt', (text) => text.replace(/"\d{4}-\d\d-\d\dT/, '"\u0000')],
  ['invalid', invalidateFirstTime],
  ['truncated', truncateText],
  ['newer-format', raiseFormatVersion],
];

/** Launches with an ended anaphylaxis session beside an arrest, one of whose records is damaged. */
async function launchDamaged(areaName: StorageArea, keyPrefix: string, damage: Damage) {
  const driver = startAnaphylaxis().wait(10).endSession('stabilized');
  driver.store.startSession({ protocolId: 'acls', isPractice: false });
  const { id } = driver.deliverShocks('0:30').record;
  if (areaName === 'history') driver.endSession('terminated');
  driver.close();

  const services = cloneServices(driver.services);
  const area = services.storage.areas[areaName];
  const key = areaName === 'settings' ? keyPrefix : `${keyPrefix}:${id}`;
  const damagedText = damage(area.get(key)!);
  area.set(key, damagedText);
  await launchApp({ services });
  return { areas: services.storage.areas, key, damagedText };
}

/** Lets History validate the logs that it lists. */
async function openHistory() {
  await openTab('History');
  await advanceTimers(100);
}

// The shared teardown fails a test that warns, and every damaged record is logged.
let warnings: string[];

beforeEach(() => {
  warnings = [];
  jest.mocked(console.warn).mockImplementation((...values) => {
    if (!values[0].startsWith('Validating')) return;
    warnings.push(values.join(' '));
    jest.mocked(console.warn).mock.calls.pop();
  });
});

describe.each(DAMAGES)('a %s', (_kind, damage) => {
  describe.each(['active', 'history'] as const)('log in the %s area', (areaName) => {
    test('is listed under "Needs attention"', async () => {
      await launchDamaged(areaName, 'log', damage);

      await openHistory();

      expectText('Needs attention');
      expect(getHistoryRowNames()[0]).toMatch(/^(Unreadable record|Cardiac arrest .* Damaged)/);
    });

    test('is unchanged in storage after it is opened', async () => {
      const { areas, key, damagedText } = await launchDamaged(areaName, 'log', damage);
      await openHistory();

      await press(/^(Unreadable record|Cardiac arrest)/);

      expect(areas[areaName].get(key)).toBe(damagedText);
    });

    test('does not affect another session', async () => {
      await launchDamaged(areaName, 'log', damage);
      await openHistory();

      await press('Anaphylaxis');

      expect(await copyLog()).toContain('Outcome: Stabilized');
    });
  });

  test('active session record resumes from its log', async () => {
    await launchDamaged('active', 'session', damage);

    await press('Resume session');

    expect(getText('shock-count')).toBe('1');
  });

  test('active session record is kept when the code ends', async () => {
    const { areas, key, damagedText } = await launchDamaged('active', 'session', damage);

    await press('Resume session');
    await endCode('ROSC');

    expect(JSON.parse(areas.history.get(key)!).unreadableRecord).toBe(damagedText);
  });

  test('session record in History opens from its log, with a warning', async () => {
    await launchDamaged('history', 'session', damage);
    await openHistory();

    await press('Cardiac arrest');

    expectText(/^Part of this record couldn’t be read/);
    expect(await copyLog()).toContain('Shock 1 delivered');
  });

  test('session record in History is kept through an edit', async () => {
    const { areas, key, damagedText } = await launchDamaged('history', 'session', damage);
    await openHistory();

    await pressEach('Cardiac arrest', 'Edit note');
    typeNote('Written again');
    await press('Save');

    expect(JSON.parse(areas.history.get(key)!).unreadableRecord).toBe(damagedText);
  });

  test('settings record is kept and reported', async () => {
    const { areas, damagedText } = await launchDamaged('settings', 'settings', damage);

    expectText(/^Settings couldn’t be read/);
    expect([...areas.settings.values()]).toContain(damagedText);
  });

  test('settings record does not block resuming', async () => {
    await launchDamaged('settings', 'settings', damage);

    await press('Resume session');

    expect(getText('shock-count')).toBe('1');
  });
});

test.each([
  ['active', 'log', /^Validating log:\S+ failed entries\.0\.at: /],
  ['active', 'session', /^Validating session:\S+ failed startedAt: /],
  ['settings', 'settings', /^Validating settings failed disclaimerAcceptedAt: /],
] as const)('the invalid field is logged: %s area, %s record', async (areaName, key, warning) => {
  await launchDamaged(areaName, key, invalidateFirstTime);

  expect(warnings).toEqual([expect.stringMatching(warning)]);
});

test('a log of a newer format is not shown in part', async () => {
  await launchDamaged('history', 'log', raiseFormatVersion);
  await openHistory();

  await press('Unreadable record');

  expectText(/^This record is damaged, or a newer version/);
});

test('a damaged timers record has no effect, since timers are derived from the log', async () => {
  await launchDamaged('active', 'timers', truncateText);

  await press('Resume session');

  expect(getText('cpr-timer')).toBe('2:00');
});

describe('an ended log with one invalid entry', () => {
  async function openDamagedLog() {
    await launchDamaged('history', 'log', invalidateRhythmEntry);
    await openHistory();
    await press('Cardiac arrest');
  }

  test('shows the intact entries', async () => {
    await openDamagedLog();

    expectText('Shock 1 delivered');
  });

  test('says that entries are missing', async () => {
    await openDamagedLog();

    expectText(/^Entries are missing/);
  });

  test('is copied with a warning above its intact entries', async () => {
    await openDamagedLog();

    expect(await copyLog()).toMatch(/^INCOMPLETE RECORD: entries are missing.*Shock 1 delivered/s);
  });

  test('cannot be corrected', async () => {
    await openDamagedLog();

    expect(getButtonNames()).toEqual(['Back', 'Delete session', 'Copy to clipboard']);
  });
});

describe('an open log with one invalid entry', () => {
  const launchOpenLog = () => launchDamaged('active', 'log', invalidateRhythmEntry);

  test('is reported on the Run tab', async () => {
    await launchOpenLog();

    expectText(/^An open session couldn’t be read/);
  });

  test('is not resumed', async () => {
    await launchOpenLog();

    expect(getApp().sessionStore.getState().active).toBeNull();
  });

  test('can be copied', async () => {
    await launchOpenLog();

    await pressEach('View', 'Cardiac arrest');

    expect(await copyLog()).toContain('Shock 1 delivered');
  });

  test('is not overwritten by a new code', async () => {
    const { areas, key, damagedText } = await launchOpenLog();

    await press('Cardiac arrest');
    await endCode('Terminated');

    expect(areas.active.get(key)).toBe(damagedText);
  });

  test('can be deleted, which removes its notice', async () => {
    const { areas } = await launchOpenLog();

    await pressEach('View', 'Cardiac arrest', 'Delete session', 'Delete');
    await openTab('Run');

    expect(areas.active.size).toBe(0);
    expectNoText(/^An open session couldn’t be read/);
  });
});
