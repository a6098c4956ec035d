import { screen, within } from 'expo-router/testing-library';

import { getAccessibleName, getButton, press } from '../support/interactions';
import { launchApp, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const launchWithOverdueDose = () =>
  launchInto(
    startArrest().press('nonshockable', 'epinephrine_iv').wait(180).press('nonshockable').wait(121),
  );

/** The property by which TalkBack skips a view and its children. */
function isHiddenOnAndroid(text: string) {
  let element: ReturnType<typeof screen.getByText> | null = screen.getByText(text, INCLUDE_HIDDEN);
  while (element && !element.props['aria-hidden']) element = element.parent;
  return element !== null;
}

test('an overdue drug has the word on its button as well as on its tile', async () => {
  await launchInto(startArrest().press('nonshockable', 'epinephrine_iv').wait(301));

  expect(getAccessibleName(getButton('Epinephrine given'))).toMatch(/Overdue$/);
  expect(screen.getByTestId('overdue-badge', INCLUDE_HIDDEN)).toHaveTextContent('Overdue');
});

test('only a reminder has a bell in the mini-log', async () => {
  await launchWithOverdueDose();

  const miniLog = within(screen.getByTestId('mini-log'));

  expect(miniLog.getAllByTestId('reminder-icon')).toHaveLength(2);
});

test('a sheet hides the buttons that it covers from a screen reader, and not the timer', async () => {
  await launchInto(startArrest());

  await press('End code');

  expect([isHiddenOnAndroid('Non-shockable'), isHiddenOnAndroid('Beat')]).toEqual([true, false]);
});

test('a sheet hides the tab that it covers from a screen reader', async () => {
  await launchApp({ initialUrl: '/settings' });

  await press('Default mode');

  expect([isHiddenOnAndroid('Keep screen awake'), isHiddenOnAndroid('History')]).toEqual([
    true,
    true,
  ]);
});
