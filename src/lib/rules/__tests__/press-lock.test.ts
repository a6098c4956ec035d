import { startArrest } from '../../../../test/support/session-driver';

it('ignores the same button for 1 s', () => {
  const driver = startArrest().press('nonshockable');

  expect(driver.advanceTime(999).tryPress('nonshockable')).toBe('ignored');
  expect(driver.advanceTime(1).tryPress('nonshockable')).toBe('applied');
});

it('counts that second from the press, however long the app has run', () => {
  const driver = startArrest().skipTo('0:30').press('nonshockable');

  expect(driver.advanceTime(999).tryPress('nonshockable')).toBe('ignored');
});

it('ignores a button that appears in the same position', () => {
  expect(startArrest().press('rosc').tryPress('pulse_lost')).toBe('ignored');
});

it('asks for no confirmation after a double tap on a drug', () => {
  expect(startArrest().press('epinephrine_iv').tryPress('epinephrine_iv')).toBe('ignored');
});

it.each([
  ['to the right', 'shockable', 'nonshockable'],
  ['to the left', 'nonshockable', 'shockable'],
  ['in another row', 'shockable', 'epinephrine_iv'],
])('accepts a button %s at once', (_name, firstId, secondId) => {
  expect(startArrest().press(firstId).tryPress(secondId)).toBe('applied');
});

it('undoes one entry on a double tap', () => {
  const driver = startArrest().press('access', 'airway').undoLast();
  driver.tryCommand({ type: 'undo' });

  expect(driver.actionTexts).toEqual(['IV/IO access placed']);
});

it('logs one event on a double tap', () => {
  expect(
    startArrest().logEvent('shock').tryCommand({ type: 'log_event', optionId: 'shock', agoSec: 0 }),
  ).toBe('ignored');
});
