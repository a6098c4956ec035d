import type { Page } from '@playwright/test';

import {
  advanceTime,
  getButton,
  openApp,
  type OpenOptions,
  pressButtons,
  swipeRowLeft,
} from './app';
import { GUIDANCE_SHEET_STATES } from './guidance-states';
import { PRACTICE_SCREEN_STATES } from './practice-states';
import { RECORD_STATES } from './record-states';
import { SESSION_STATES } from './session-states';

export interface ScreenState extends OpenOptions {
  /** Buttons to press once the app has opened. */
  presses?: string[];
  /** Runs after `presses`. */
  prepare?: (page: Page) => Promise<unknown>;
}

const session = SESSION_STATES['rhythm-check'];
const SAMPLE_LOG = '/log/sample-0?sample-history';
const waitForBanner = (page: Page) => page.getByRole('alert').waitFor();
const openEntry = (text: string) => (page: Page) =>
  page.getByRole('button', { name: text }).last().click();

/** Every screen and state. The steps of `SESSION_STATES` are added below, in both modes. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'run-first-launch': { settings: null },
  run: {},
  'run-session-open': { path: '/', session: SESSION_STATES['look-ahead'] },
  'run-end-or-resume': { path: '/', session, presses: ['Anaphylaxis'] },
  'run-open-session-outcome': {
    path: '/',
    session,
    presses: ['Anaphylaxis', 'End it and start new'],
  },
  'run-practice-refused': { path: '/', session, presses: ['Practice a code'] },
  'run-exact-alarms-denied': { path: '/?exact-alarms-denied' },
  'run-events-unavailable': { path: '/?invalid-protocol=events' },
  'run-arrest-unavailable': { path: '/?invalid-protocol' },
  'run-anaphylaxis-unavailable': { path: '/?invalid-protocol=anaphylaxis' },
  disclaimer: { settings: null, presses: ['Cardiac arrest'] },
  'session-early-dose': { session, presses: ['Epinephrine given'] },
  'session-second-antiarrhythmic': { session, presses: ['Lidocaine given'] },
  'session-outcome': { session, presses: ['End code'] },
  'session-outcome-anaphylaxis': { session: SESSION_STATES.observe, presses: ['End code'] },
  'session-set-energy': {
    session: SESSION_STATES.shock,
    settings: { shockEnergiesJ: [120, 150, 200] },
  },
  'session-add-note': { session, presses: ['Add note'] },
  ...GUIDANCE_SHEET_STATES,
  'session-log-event': { session, presses: ['Log event'] },
  'session-log-event-with-pulse': {
    session: SESSION_STATES['post-arrest'],
    presses: ['Log event', 'Amiodarone, 150'],
  },
  'session-etco2': { session, presses: ['Log event', 'EtCO2', '1', '8'] },
  'session-metronome': { session: SESSION_STATES['look-ahead'], presses: ['30:2'] },
  'session-metronome-measured': {
    session: SESSION_STATES['look-ahead'],
    presses: ['30:2'],
    async prepare(page) {
      for (let index = 0; index < 7; index += 1)
        await page.getByTestId('tap-pad').click({ delay: 650 });
    },
  },
  'session-muted': {
    path: '/session?muted',
    session: SESSION_STATES.shock,
    prepare: waitForBanner,
  },
  'session-playback-stopped': {
    path: '/session?stalled-audio',
    session,
    prepare: waitForBanner,
  },
  'session-playback-stopped-at-shock': {
    path: '/session?stalled-audio',
    session: SESSION_STATES['shock-deferred'],
    prepare: waitForBanner,
  },
  'session-save-failed': {
    path: '/session?failing-storage',
    session: SESSION_STATES['start-cpr'],
    presses: ['Shockable'],
  },
  'session-unavailable': { path: '/session?invalid-protocol', session },
  'session-long-absence': { session: { ...session, elapsedSec: 5 * 3600 } },
  'session-long-absence-outcome': {
    session: { ...session, elapsedSec: 5 * 3600 },
    presses: ['End code'],
  },
  'session-recap': { session: SESSION_STATES['airway-confirmed'], presses: ['06:'] },
  'session-other-drug': { session: SESSION_STATES['nonshockable-causes'], presses: ['Other drug'] },
  'session-earbuds': {
    path: '/session?earbuds',
    session,
    prepare: waitForBanner,
  },
  'session-speech-stopped': {
    path: '/session?failing-speech',
    session: SESSION_STATES['start-cpr'],
    presses: ['Shockable'],
    prepare: waitForBanner,
  },
  'live-log': { path: '/session/log', session },
  log: { path: SAMPLE_LOG },
  'log-anaphylaxis': { path: '/log/sample-1?sample-history' },
  'log-both-algorithms': { path: '/log/sample-3?sample-history' },
  'log-practice': { path: '/log/sample-4?sample-history' },
  'log-after-rosc': { session, presses: ['ROSC', 'End code', 'ROSC'] },
  'log-copied': { path: SAMPLE_LOG, presses: ['Copy to clipboard'] },
  'log-copy-failed': { path: `${SAMPLE_LOG}&failing-clipboard`, presses: ['Copy to clipboard'] },
  'log-correct-entry': { path: SAMPLE_LOG, prepare: openEntry('Shock 1 delivered') },
  'log-change-time': {
    path: SAMPLE_LOG,
    async prepare(page) {
      await openEntry('Shock 1 delivered')(page);
      await advanceTime(page, 1);
      await pressButtons(page, 'Change time', '10 s later');
    },
  },
  'log-dose-amount': {
    path: SAMPLE_LOG,
    async prepare(page) {
      await openEntry('Amiodarone 300')(page);
      await advanceTime(page, 1);
      await pressButtons(page, 'Amount and route');
    },
  },
  'log-struck-entry': {
    path: SAMPLE_LOG,
    async prepare(page) {
      await openEntry('IV/IO access placed')(page);
      await advanceTime(page, 1);
      await pressButtons(page, 'Strike out');
      await openEntry('IV/IO access placed')(page);
    },
  },
  'log-change-outcome': { path: SAMPLE_LOG, presses: ['Outcome'] },
  'log-missing': { path: '/log/no-such-session' },
  'log-note-too-long': {
    path: SAMPLE_LOG,
    presses: ['Edit note'],
    prepare: (page) => page.getByRole('textbox').fill('Family updated at the bedside. '.repeat(65)),
  },
  'log-delete': { path: SAMPLE_LOG, presses: ['Delete session'] },
  'log-damaged': { path: '/log/sample-damaged?sample-history&unreadable-record' },
  'log-delete-practice': { path: '/log/sample-4?sample-history', presses: ['Delete session'] },
  'log-unreadable': { path: '/log/sample-unreadable?sample-history&unreadable-record' },
  ...RECORD_STATES,
  'history-empty': { path: '/history' },
  'history-long': { path: '/history?sample-history=40&unreadable-record' },
  'history-unsaved': {
    path: '/session?failing-storage',
    session,
    presses: ['End code', 'Terminated', 'Back$'],
    prepare: (page) => page.getByRole('tab', { name: 'History' }).click(),
  },
  'history-swiped': {
    path: '/history?sample-history',
    prepare: (page) => swipeRowLeft(page, 'Anaphylaxis'),
  },
  settings: { path: '/settings' },
  'settings-mode': { path: '/settings', presses: ['Default mode'] },
  'settings-antiarrhythmic': { path: '/settings', presses: ['Preferred antiarrhythmic'] },
  'settings-energies': {
    path: '/settings',
    settings: { shockEnergiesJ: [120, 150, 200] },
    presses: ['Defibrillator energies'],
  },
  'settings-energy-keypad': {
    path: '/settings',
    presses: ['Defibrillator energies', 'First shock', '9', '0', '0'],
  },
  'settings-sound': { path: '/settings', presses: ['Metronome sound'] },
  'settings-disclaimer': { path: '/settings', presses: ['Disclaimer'] },
  'sound-check': {
    path: '/sound-check',
    prepare: (page) => getButton(page, 'Play the check').click(),
  },
  'sound-check-session-open': { path: '/sound-check', session },
  'sound-check-denied': { path: '/sound-check?notifications-denied&muted' },
  'sound-check-earbuds': { path: '/sound-check?earbuds&exact-alarms-denied' },
  ...PRACTICE_SCREEN_STATES,
  'unknown-route': { path: '/no-such-screen' },
  'render-error': { path: '/settings?render-error', session, presses: ['Check sound and alerts'] },
};

for (const [name, storedSession] of Object.entries(SESSION_STATES)) {
  SCREEN_STATES[`step-${name}`] = { session: storedSession };
  SCREEN_STATES[`step-${name}-experienced`] = { session: storedSession, mode: 'experienced' };
}

export async function openState(page: Page, state: ScreenState) {
  await openApp(page, state);
  await pressButtons(page, ...(state.presses ?? []));
  await state.prepare?.(page);
  // Completes the opening animation of a sheet.
  await page.clock.runFor(500);
}
