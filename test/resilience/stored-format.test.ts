import { getChecklist } from '@/lib/prompts/checklist';
import { formatSessionLog, formatSummary } from '@/lib/report/copy-text';
import { createRuleContext } from '@/lib/rules/context';
import { projectSession } from '@/lib/session/record';
import { createApp } from '@/stores/create-app';

import fixture from '../fixtures/format-v1.json';
import { createFakeServices } from '../support/fake-services';
import { FakeStorage } from '../support/fake-storage';

// The fixture holds the strings that format version 1 stores, with every kind of entry and field.
// Phones hold such records, so never edit it: a change that fails here needs a migration.

const STORED_TEXTS: Record<string, string> = {
  ...fixture.settings,
  ...fixture.active,
  ...fixture.history,
};
/** 30 s after the last entry of the open session. */
const LAUNCH_TIME_MS = Date.parse('2027-01-10T15:07:50.000Z');

function launchOnFixture() {
  const storage = new FakeStorage();
  for (const area of ['settings', 'active', 'history'] as const)
    storage.areas[area] = new Map(Object.entries(fixture[area]));
  return createApp(createFakeServices({ storage, wallMs: LAUNCH_TIME_MS }));
}

function getStoredFields(key: string) {
  return { ...JSON.parse(STORED_TEXTS[key]), formatVersion: undefined };
}

function openRecord(id: string) {
  const result = launchOnFixture().historyStore.getState().openSession(id);
  if (result.status !== 'found') throw new Error(`openSession returned "${result.status}"`);
  return result.record;
}

test('every setting is read', () => {
  expect(launchOnFixture().settingsStore.getState().settings).toMatchObject({
    defaultMode: 'experienced',
    metronomeBpm: 104,
    metronomeSound: 'woodblock',
    breathCuesOn: true,
    speechOn: false,
    reminderSoundOn: false,
    keepAwake: false,
    weightUnit: 'lb',
    disclaimerAcceptedAt: '2027-01-10T13:58:10.000Z',
  });
});

describe.each(['open', 'ended', 'practice'])('the %s session', (id) => {
  test('keeps every field of every entry', () => {
    expect(openRecord(id).log).toEqual(getStoredFields(`log:${id}`).entries);
  });

  test('copies every line that its user entered', () => {
    const text = formatSessionLog(openRecord(id), LAUNCH_TIME_MS);
    const entries = getStoredFields(`log:${id}`).entries.filter(
      ({ kind, undone, effects }) => !undone && kind !== 'reminder' && !effects?.clockShiftMs,
    );

    expect(entries.filter((entry) => !text.includes(entry.text))).toEqual([]);
  });

  test('derives from its log what was stored beside it', () => {
    const session = { ...projectSession(openRecord(id)), firstRhythm: undefined };

    expect(session).toEqual(getStoredFields(`session:${id}`));
  });
});

test('History lists the ended sessions', () => {
  const { historyStore } = launchOnFixture();

  historyStore.getState().loadItems();

  expect(historyStore.getState().items).toMatchObject([
    { id: 'practice', session: { isPractice: true, outcome: null } },
    { id: 'ended', session: { protocolIds: ['anaphylaxis', 'acls'], outcome: 'rosc' } },
  ]);
});

test('History finds the first rhythm of a session that was stored without it', () => {
  const { historyStore } = launchOnFixture();
  historyStore.getState().loadItems();

  while (historyStore.getState().validateNextLog());

  expect(historyStore.getState().items).toContainEqual(
    expect.objectContaining({
      id: 'ended',
      session: expect.objectContaining({ firstRhythm: 'Shockable' }),
    }),
  );
});

test('the summary lists joules that were stored as text only', () => {
  expect(formatSummary(openRecord('ended'), LAUNCH_TIME_MS)).toContain('(200 J)');
});

test('the open session resumes with its timer, its ticks and its metronome', () => {
  const { sessionStore, settingsStore, content } = launchOnFixture();
  const active = sessionStore.getState().active!;
  const { settings } = settingsStore.getState();
  const checklist = getChecklist(createRuleContext(active, { content, settings }, LAUNCH_TIME_MS)!);

  expect(active.state.cprStartedAtMs).toBe(LAUNCH_TIME_MS - 30_000);
  expect(checklist.filter(({ isChecked }) => isChecked).map(({ label }) => label)).toEqual([
    'CPR quality',
  ]);
  expect(active.metadata.metronome).toEqual({ bpm: 112, isPaused: true });
});

test('a launch writes nothing, and never opens the history area', () => {
  const storage = launchOnFixture().services.storage as FakeStorage;

  expect(storage.writeCount).toBe(0);
  expect([...storage.openedAreas]).toEqual(['settings', 'active']);
});

test('"Symptoms returned" in format 1 ends the infusion', () => {
  expect(openRecord('ended').state.interventionTimesMs.infusion).toBeUndefined();
});
