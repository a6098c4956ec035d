import type { Page } from '@playwright/test';

import { advanceTime, pressButtons } from './app';
import type { ScreenState } from './screen-states';
import { SESSION_STATES } from './session-states';

const session = SESSION_STATES['look-ahead'];
const getSamplePath = (route: string, index: number) =>
  `/${route}/sample-${index}?sample-history=6`;
const RE_ARREST_LOG = getSamplePath('log', 5);

async function chooseEach(page: Page, ...names: string[]) {
  for (const name of names) {
    await page
      .getByRole('radio', { name: new RegExp(`^${name}`) })
      .first()
      .click();
    await advanceTime(page, 1);
  }
}

/** The forms of "Log event", and the screens of an ended session. */
export const RECORD_STATES: Record<string, ScreenState> = {
  'record-events-anaphylaxis': { session: SESSION_STATES.support, presses: ['Log event'] },
  'record-events-unavailable': {
    path: '/session?invalid-protocol=events',
    session,
    presses: ['Log event'],
  },
  'record-start-refused': { session, presses: ['Log event', 'Arrest began'] },
  'record-events-after-rosc': { session: SESSION_STATES['post-arrest'], presses: ['Log event'] },
  'record-other-drug': {
    session,
    presses: ['Log event', 'Calcium'],
    prepare: (page) => chooseEach(page, '1 g', 'IV'),
  },
  'record-typed-drug': {
    session,
    presses: ['Log event', 'Another drug'],
    async prepare(page) {
      await page.getByRole('textbox', { name: 'Drug name' }).fill('Adrenaline');
      await page.getByRole('textbox', { name: 'Amount' }).fill('10');
      await chooseEach(page, 'IV');
      await pressButtons(page, 'Log$');
    },
  },
  'record-infusion': { session, presses: ['Log event', 'Norepinephrine'] },
  'record-temperature': {
    session,
    presses: ['Log event', 'Temperature', '2', '8', 'Decimal point', '5'],
  },
  'record-vitals': {
    session: SESSION_STATES['post-arrest'],
    presses: ['Log event', 'Vitals', '1', '0', '0'],
    async prepare(page) {
      await chooseEach(page, 'Diastolic');
      await pressButtons(page, '1$', '2$', '0$', 'Log$');
    },
  },
  'record-long-note': {
    path: '/session/log',
    session: {
      protocolId: 'acls',
      elapsedSec: 30,
      presses: [[10, { type: 'add_note', text: 'Family updated at the bedside. '.repeat(60) }]],
    },
    prepare: (page) => page.getByRole('button', { name: 'Note: Family' }).last().click(),
  },
  'record-log': { path: RE_ARREST_LOG },
  'record-handover': { path: RE_ARREST_LOG, presses: ['Handover'] },
  'record-missed-time': { path: RE_ARREST_LOG, presses: ['Add missed entry', '5 min later'] },
  'record-missed-event': {
    path: RE_ARREST_LOG,
    presses: ['Add missed entry', '5 min later', 'Choose the event'],
  },
  'record-debrief': { path: getSamplePath('debrief', 5) },
  'record-debrief-anaphylaxis': { path: getSamplePath('debrief', 3) },
  'record-debrief-long': { path: getSamplePath('debrief', 2) },
  'record-details': {
    path: RE_ARREST_LOG,
    prepare: (page) => chooseEach(page, 'Details', 'Yes', 'Ward'),
  },
  'record-details-terminated': {
    path: getSamplePath('log', 2),
    async prepare(page) {
      await chooseEach(page, 'Details');
      await pressButtons(page, 'Time of death', 'Save');
      await chooseEach(page, 'No response');
    },
  },
};
