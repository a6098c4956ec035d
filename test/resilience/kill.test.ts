import { projectTimerStates } from '@/lib/rules/timer-states';
import { projectSession, type SessionRecord } from '@/lib/session/record';
import { parseLog } from '@/lib/storage-format';
import { createApp } from '@/stores/create-app';

import { createFakeServices } from '../support/fake-services';
import type { FakeStorage } from '../support/fake-storage';
import { type SessionDriver, startAnaphylaxis, startArrest } from '../support/session-driver';
import { getSessionKeys } from '../support/stored-records';

type Step = (driver: SessionDriver) => unknown;

const saveNote = (driver: SessionDriver, note: string) =>
  driver.runCommand({ type: 'set_note', note });

/** Each step saves the session once. */
const LONG_CODE: Step[] = [
  (driver) => driver.wait(30).press('epinephrine_im'),
  (driver) => driver.wait(30).press('cardiac_arrest'),
  ...Array.from({ length: 5 }).flatMap((): Step[] => [
    (driver) => driver.wait(5).press('shockable'),
    (driver) => driver.wait(5).press('shock_delivered'),
    (driver) => driver.advanceTime(120_000),
  ]),
  (driver) => driver.press('epinephrine_iv'),
  (driver) => driver.press('amiodarone'),
  (driver) => driver.undoLast(),
  (driver) => driver.logEvent('lidocaine_1', 60),
  (driver) => driver.addNote('Family present'),
  (driver) => driver.toggleItem('Switch compressor'),
  (driver) => driver.runCommand({ type: 'adjust_metronome_rate', deltaBpm: 3 }),
  (driver) => driver.retimeEntry('Epinephrine 1 mg IV/IO given', '11:00'),
  (driver) => driver.press('rosc'),
  (driver) => driver.wait(60).endSession('rosc'),
  (driver) => saveNote(driver, 'Witnessed.'),
  (driver) => driver.wait(60).reopenSession({ isPulseLost: true }),
  (driver) => driver.undoLast(),
  (driver) => driver.wait(60).reopenSession({ isPulseLost: true }),
  (driver) => driver.press('nonshockable'),
  (driver) => driver.wait(10).endSession('terminated'),
  (driver) => driver.runCommand({ type: 'outcome', outcome: 'transferred' }),
  (driver) => driver.strikeEntry('Shock 2'),
];

interface Kill {
  storage: FakeStorage;
  wallMs: number;
  before: SessionRecord;
  after: SessionRecord;
}

/** What storage holds after each write of `step`. */
function captureWrites(driver: SessionDriver, step: Step) {
  const { storage, clock } = driver.services;
  const captures: Pick<Kill, 'storage' | 'wallMs'>[] = [];
  storage.onWrite = () => captures.push({ storage: storage.clone(), wallMs: clock.wallMs });
  step(driver);
  storage.onWrite = undefined;
  return captures;
}

function captureKills(): Kill[] {
  // Guided mode also saves what it has said, which would be a second save in a step.
  const driver = startAnaphylaxis({ settings: { defaultMode: 'experienced' } });
  return LONG_CODE.flatMap((step) => {
    const before = driver.record;
    const captures = captureWrites(driver, step);
    return captures.map((capture) => ({ ...capture, before, after: driver.record }));
  });
}

function relaunch(capture: Pick<Kill, 'storage' | 'wallMs'>) {
  const app = createApp(createFakeServices(capture));
  app.historyStore.getState().loadItems();
  const { items, openSession } = app.historyStore.getState();
  const { active } = app.sessionStore.getState();
  const archived = items!.map(({ id }) => openSession(id));
  const records = [active, ...archived.map((result) => 'record' in result && result.record)];
  return { app, active, items: items!, records: records.filter((record) => !!record) };
}

describe('after a kill between any two writes of a long code', () => {
  let launches: (Kill & ReturnType<typeof relaunch>)[];

  beforeAll(() => {
    launches = captureKills().map((kill) => ({ ...kill, ...relaunch(kill) }));
  });

  test('the session exists once: active or in History', () => {
    expect(launches.length).toBeGreaterThanOrEqual(3 * LONG_CODE.length);
    for (const { active, items } of launches) expect(items).toHaveLength(active ? 0 : 1);
  });

  test('the log has every entry from the first write of a change on', () => {
    for (const { records, after } of launches) expect(records[0].log).toEqual(after.log);
  });

  test('counts and timers agree with the log', () => {
    for (const { records, after } of launches) expect(records[0].state).toEqual(after.state);
  });

  test('the note, the metronome rate and the checked items are those from before or after the change', () => {
    for (const { records, before, after } of launches)
      expect([before.metadata, after.metadata]).toContainEqual(records[0].metadata);
  });

  test('the row in History agrees with the log', () => {
    for (const { items, records } of launches.filter(({ active }) => !active))
      expect({ formatVersion: 1, ...projectSession(records[0]) }).toMatchObject(items[0].session);
  });

  test('an ended session has no key in the active area', () => {
    for (const { storage } of launches.filter(({ active }) => !active))
      expect(storage.areas.active.size).toBe(0);
  });

  test('opening the active session by its id never finds an ended copy', () => {
    for (const { app, active } of launches.filter(({ active }) => active))
      expect(app.historyStore.getState().openSession(active!.id)).toMatchObject({ record: active });
  });
});

test('a kill during the start leaves a session that resumes', () => {
  const driver = startArrest().endSession('terminated');
  const captures = captureWrites(driver, ({ store }) =>
    store.startSession({ protocolId: 'anaphylaxis', isPractice: false }),
  );

  expect(captures.map((capture) => relaunch(capture).active?.state.stepId)).toEqual(
    Array(3).fill('treat'),
  );
});

test('a kill during a delete leaves the whole log or no key', () => {
  const driver = startArrest().deliverShocks('0:20').endSession('terminated');
  const { log, id } = driver.record;
  const captures = captureWrites(driver, ({ app }) =>
    app.historyStore.getState().deleteSession(id),
  );

  for (const capture of captures) {
    const { active, records } = relaunch(capture);
    const hasKeys = getSessionKeys(capture.storage).length > 0;
    expect(active).toBeNull();
    expect(records.map((record) => record.log)).toEqual(hasKeys ? [log] : []);
  }
  expect(getSessionKeys(captures.at(-1)!.storage)).toEqual([]);
});

test('a press is in storage, under its three keys, when it returns', () => {
  const driver = startArrest().deliverShocks('0:20');
  const { id, log } = driver.record;
  const { active } = driver.services.storage.areas;

  expect(parseLog(active.get(`log:${id}`)!).value?.entries).toEqual(log);
  expect(JSON.parse(active.get(`session:${id}`)!)).toMatchObject({ shockCount: 1 });
  expect(JSON.parse(active.get(`timers:${id}`)!).timers).toEqual(
    projectTimerStates(driver.sessionId, driver.context),
  );
});

test('a code in progress never opens the history area, even across a relaunch', () => {
  const driver = startArrest().deliverShocks('0:20').relaunch(30).deliverShocks('2:20');

  expect([...driver.services.storage.openedAreas]).toEqual(['settings', 'active']);
});
