import { expect, test } from '@playwright/test';

import { advanceTime, getButton, openApp, pressButtons, readClipboard } from './support/app';
import { emulateDevice } from './support/devices';

const SHOCK = ['Shockable', 'Shock delivered'];
const TAPS = [
  'Cardiac arrest',
  ...SHOCK,
  ...SHOCK,
  'Epinephrine given',
  ...SHOCK,
  'Amiodarone given',
  'Advanced airway placed',
  'ROSC',
  'End code',
  'ROSC',
  'Copy to clipboard',
];

const EXPECTED_ENTRIES = [
  'Cardiac arrest started',
  'Shockable (VF/pVT)',
  'Shock 1 delivered',
  'Shockable (VF/pVT)',
  'Shock 2 delivered',
  'Epinephrine 1 mg IV/IO given (dose 1)',
  'Shockable (VF/pVT)',
  'Shock 3 delivered',
  'Amiodarone 300 mg IV/IO given (dose 1)',
  'Advanced airway placed',
  'ROSC',
  'Code ended: ROSC',
];

const getEntryTexts = (log: string) =>
  [...log.matchAll(/^\S+ \(\+\S+\) (.*)$/gm)].map((match) => match[1]);

test.beforeEach(({ page }) => emulateDevice(page, 'phone-small'));

test('a VF arrest is logged with no scrolling on a small phone', async ({ page }) => {
  await openApp(page);
  for (const label of TAPS) {
    await expect(getButton(page, label)).toBeInViewport({ ratio: 0.99 });
    await pressButtons(page, label);
  }
  expect(getEntryTexts(await readClipboard(page))).toEqual(EXPECTED_ENTRIES);
});

test('a double tap on each button of a code logs one entry', async ({ page }) => {
  await openApp(page);
  for (const label of TAPS) {
    await getButton(page, label).dblclick({ delay: 40 });
    await advanceTime(page, 1);
  }
  expect(getEntryTexts(await readClipboard(page))).toEqual(EXPECTED_ENTRIES);
});

test('a double tap on "Anaphylaxis" presses nothing on the screen that opens', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Anaphylaxis').dblclick({ delay: 40, position: { x: 80, y: 60 } });
  await expect(page.getByTestId('mini-log')).toHaveText('00:00Anaphylaxis started');
});

test('a note is typed, saved and copied as it was typed', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Cardiac arrest', 'End code', 'Terminated', 'Edit note');
  await page.getByRole('textbox').pressSequentially('Famille présente 🙏\nهادئ');
  await pressButtons(page, 'Save', 'Copy to clipboard');
  expect(await readClipboard(page)).toContain('\n\nNote: Famille présente 🙏\n  هادئ');
});

test('a whole code raises no error and requests only bundled files', async ({ page, baseURL }) => {
  const problems: string[] = [];
  page.on('request', (request) => {
    const isBundled =
      request.method() === 'GET' &&
      new RegExp(`^${baseURL}/(assets/|_expo/|favicon|$)`).test(request.url());
    if (!isBundled) problems.push(request.url());
  });
  page.on('websocket', (socket) => problems.push(socket.url()));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  await openApp(page);
  await pressButtons(page, ...TAPS);
  expect(problems).toEqual([]);
});
