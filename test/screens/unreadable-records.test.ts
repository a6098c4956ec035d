import type { StorageArea } from '@/services/types';

import {
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  queryButton,
  typeNote,
} from '../support/interactions';
import { cloneServices, launchApp } from '../support/launch-app';
import { startAnaphylaxis } from '../support/session-driver';

type Damage = (text: string) => string;

const truncateText: Damage = (text) => text.slice(0, text.length / 2);

const DAMAGES: [string, Damage][] = [
  ['corrupt', (text) => text.replace(/"\d{4}-\d\d-\d\dT/, '"\u0000')],
  ['invalid', (text) => text.replace(/"\d{4}-\d\d-\d\dT/, '"')],
  ['truncated', truncateText],
  ['newer-format', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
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

describe.each(DAMAGES)('a %s', (_kind, damage) => {
  test.each(['active', 'history'] as const)(
    'log in the %s area is kept and reported, and the other session opens',
    async (areaName) => {
      const { areas, key, damagedText } = await launchDamaged(areaName, 'log', damage);
      await openTab('History');

      await press(areaName === 'active' ? 'Unreadable record' : 'Cardiac arrest');
      expectText(/^This record is damaged/);
      await pressEach('Back', 'Anaphylaxis');

      expect(await copyLog()).toContain('Outcome: Stabilized');
      expect(areas[areaName].get(key)).toBe(damagedText);
    },
  );

  test('active session record resumes from its log, and is kept and reported', async () => {
    const { areas, key, damagedText } = await launchDamaged('active', 'session', damage);

    await press('Resume session');
    expect(getText('shock-count')).toBe('1');
    await endCode('ROSC');

    expectText(/^Part of this record couldn’t be read/);
    expect(JSON.parse(areas.history.get(key)!).unreadableRecord).toBe(damagedText);
  });

  test('session record in History opens from its log, and is kept through an edit', async () => {
    const { areas, key, damagedText } = await launchDamaged('history', 'session', damage);
    await openTab('History');

    await pressEach('Cardiac arrest', 'Edit note');
    typeNote('Written again');
    await press('Save');

    expectText(/^Part of this record couldn’t be read/);
    expect(await copyLog()).toContain('Shock 1 delivered');
    expect(JSON.parse(areas.history.get(key)!).unreadableRecord).toBe(damagedText);
  });

  test('settings record is kept and reported, and the session resumes', async () => {
    const { areas, damagedText } = await launchDamaged('settings', 'settings', damage);

    expectText(/^Settings couldn’t be read/);
    expect([...areas.settings.values()]).toContain(damagedText);
    await press('Resume session');
    expect(getText('shock-count')).toBe('1');
  });
});

test('a damaged timers record changes nothing, since timers follow the log', async () => {
  await launchDamaged('active', 'timers', truncateText);

  await press('Resume session');

  expect(getText('cpr-timer')).toBe('2:00');
});

describe('an unreadable open session', () => {
  const launchUnreadable = () => launchDamaged('active', 'log', truncateText);

  test('is reported on the Run tab, and not offered for resuming', async () => {
    await launchUnreadable();

    expectText(/^An open session couldn’t be read/);
    expect(queryButton('Resume session')).toBeNull();
  });

  test('neither blocks a new code nor is overwritten by it', async () => {
    const { areas, key, damagedText } = await launchUnreadable();

    await press('Cardiac arrest');
    await endCode('Terminated');

    expect(getButton('Outcome: Terminated')).toBeVisible();
    expect(areas.active.get(key)).toBe(damagedText);
  });

  test('can be deleted, which removes its notice', async () => {
    const { areas } = await launchUnreadable();

    await pressEach('View', 'Unreadable record', 'Delete session', 'Delete');
    await openTab('Run');

    expect(areas.active.size).toBe(0);
    expectNoText(/^An open session couldn’t be read/);
  });
});
