import { expect, type Page, test } from '@playwright/test';

import {
  advanceTime,
  getButton,
  openApp,
  pressButtons,
  readClipboard,
  swipeRowLeft,
} from './support/app';

async function startArrest(page: Page) {
  await openApp(page);
  await pressButtons(page, 'Cardiac arrest');
}

async function deliverShocks(page: Page, shockCount: number) {
  for (let index = 0; index < shockCount; index += 1)
    await pressButtons(page, 'Shockable', 'Shock delivered');
}

/** Records what the real adapters ask the browser to play and to say. */
async function recordOutput(page: Page) {
  const output = { sounds: [] as string[], utterances: [] as string[] };
  await page.exposeFunction('recordOutput', (kind: keyof typeof output, value: string) =>
    output[kind].push(value),
  );
  await page.addInitScript(() => {
    const record = Reflect.get(window, 'recordOutput');
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      record('sounds', this.src);
      return play.call(this);
    };
    speechSynthesis.speak = ({ text }) => record('utterances', text);
  });
  return output;
}

test('1. no session starts until the disclaimer is acknowledged', async ({ page }) => {
  await openApp(page, { settings: null });
  await pressButtons(page, 'Cardiac arrest');
  await expect(page.getByText('not a substitute for clinical judgment')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await pressButtons(page, 'I understand');
  await expect(page.getByTestId('prompt-headline')).toHaveText('Start CPR');
});

test('2. "Shockable" starts the CPR timer', async ({ page }) => {
  await startArrest(page);
  await getButton(page, 'Shockable').click();
  await expect(page.getByTestId('rhythm-label')).toHaveText('Shockable');
  await expect(page.getByTestId('mini-log')).toContainText('Shockable (VF/pVT)');
  await expect(page.getByTestId('cpr-timer')).toHaveText(/^1:5\d$/);
});

test('3. the rhythm check sounds, prompts and is logged at 0:00', async ({ page }) => {
  const output = await recordOutput(page);
  await startArrest(page);
  await deliverShocks(page, 1);
  await advanceTime(page, 120);
  await expect(page.getByTestId('cpr-timer')).toHaveText(/^\+0:0\d$/);
  await expect(page.getByTestId('prompt-headline')).toHaveText('Rhythm check');
  await expect(page.getByTestId('mini-log')).toContainText('Rhythm check / switch compressor');
  await expect.poll(() => output.sounds.join()).toMatch(/rhythm.check/);
});

test('4. an early epinephrine dose is logged after a confirmation', async ({ page }) => {
  await startArrest(page);
  await pressButtons(page, 'Non-shockable', 'Epinephrine given');
  await advanceTime(page, 59);
  await pressButtons(page, 'Epinephrine given');
  await expect(page.getByTestId('epinephrine-count')).toHaveText('1');

  await pressButtons(page, 'Log dose 2');
  await expect(page.getByTestId('epinephrine-count')).toHaveText('2');
  await expect(page.getByTestId('mini-log')).toContainText('Epinephrine 1 mg IV/IO given (dose 2)');
});

test('5. amiodarone is 300 mg after three shocks, and reaches its maximum at two doses', async ({
  page,
}) => {
  await startArrest(page);
  await deliverShocks(page, 3);
  await expect(page.getByTestId('prompt-card')).toContainText('Amiodarone 300 mg due');

  await pressButtons(page, 'Amiodarone given');
  await advanceTime(page, 180);
  await pressButtons(page, 'Amiodarone given');
  await expect(getButton(page, 'Amiodarone given')).toContainText('Max reached');
  await expect(getButton(page, 'Amiodarone given')).toBeDisabled();
});

test('6. a non-shockable rhythm prompts epinephrine and offers no antiarrhythmic', async ({
  page,
}) => {
  await startArrest(page);
  await pressButtons(page, 'Non-shockable');
  await expect(page.getByTestId('prompt-headline')).toHaveText('Give epinephrine 1 mg IV/IO');
  await expect(getButton(page, '(Amiodarone|Lidocaine)')).toHaveCount(0);
});

test('7. Experienced mode shows a checklist, speaks nothing and is logged', async ({ page }) => {
  const output = await recordOutput(page);
  await startArrest(page);
  await expect.poll(() => output.utterances.join()).toContain('Call for help');
  await page.getByRole('radio', { name: 'Experienced' }).click();
  await expect(page.getByTestId('mini-log')).toContainText('Switched to Experienced mode');
  const utteranceCount = output.utterances.length;

  await pressButtons(page, 'Non-shockable');
  await advanceTime(page, 120);
  await expect(page.getByTestId('prompt-headline')).toHaveText('Rhythm check');
  await page.clock.runFor(3000);
  await expect(page.getByTestId('prompt-dialogue')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: 'Pulse if organized' })).toBeVisible();
  expect(output.utterances).toHaveLength(utteranceCount);
});

test('8. an undone shock is uncounted, struck through and not copied', async ({ page }) => {
  await startArrest(page);
  await pressButtons(page, 'Shockable', 'Shock delivered', 'Undo last');
  await expect(page.getByTestId('shock-count')).toHaveText('0');
  await expect(page.getByText('Shock 1 delivered')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );

  await pressButtons(page, 'End code', 'Terminated', 'Copy to clipboard');
  const text = await readClipboard(page);
  expect(text).toContain('Shockable (VF/pVT)');
  expect(text).not.toContain('Shock 1 delivered');
});

test('9. the copied log has the header and timestamped lines', async ({ page }) => {
  await startArrest(page);
  await pressButtons(
    page,
    'Shockable',
    'Shock delivered',
    'End code',
    'Transferred',
    'Copy to clipboard',
  );
  await expect(page.getByRole('alert')).toHaveText('Copied to clipboard');
  const createLineMatcher = (text: string) =>
    expect.stringMatching(`^\\d\\d:\\d\\d:\\d\\d \\(\\+00:\\d\\d\\) ${text}$`);
  expect((await readClipboard(page)).split('\n')).toEqual([
    'Algorithm: Cardiac arrest',
    expect.stringMatching(/^Start time: 2027-01-10 14:5\d:\d\d$/),
    expect.stringMatching(/^Duration: 00:\d\d$/),
    'Outcome: Transferred',
    '',
    createLineMatcher('Cardiac arrest started'),
    createLineMatcher('Shockable \\(VF/pVT\\)'),
    createLineMatcher('Shock 1 delivered'),
    createLineMatcher('Code ended: Transferred'),
  ]);
});

test('10. a session killed at 1:30 resumes 30 s later at about 1:00', async ({ page }) => {
  await startArrest(page);
  await pressButtons(page, 'Non-shockable');
  await advanceTime(page, 29);
  await page.goto('about:blank');
  await advanceTime(page, 30);
  await page.goto('/');
  await getButton(page, 'Resume session').click();
  await expect(page.getByTestId('cpr-timer')).toHaveText(/^(1:00|0:[45]\d)$/);
});

test('11. swiping and confirming deletes the only session', async ({ page }) => {
  await startArrest(page);
  await pressButtons(page, 'End code', 'Terminated', 'Back');
  await page.getByRole('tab', { name: 'History' }).click();
  await swipeRowLeft(page, 'Cardiac arrest');
  await pressButtons(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No resuscitations recorded yet.')).toBeVisible();
});

test('12. the metronome rate stays at 120', async ({ page }) => {
  await openApp(page, { settings: { metronomeBpm: 120 } });
  await pressButtons(page, 'Cardiac arrest', 'Increase rate');
  await expect(page.getByTestId('metronome-rate')).toHaveText('120');
});
