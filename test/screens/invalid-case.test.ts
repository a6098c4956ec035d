import { screen } from 'expo-router/testing-library';

import { expectText, getText, press } from '../support/interactions';
import { launchApp, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

jest.mock('@/protocols/cases/asystole.json', () => ({ id: 'asystole' }));

test('an invalid case file blocks only its own case, and its reason is logged', async () => {
  await launchApp();
  const warn = jest.mocked(console.warn).mockImplementation(() => undefined);

  await press('Practice a code');

  expect(screen.getAllByTestId('practice-case')).toHaveLength(5);
  expectText('Case 2 is unavailable');
  expect(warn.mock.calls.join()).toMatch(/id=asystole[^]*stages/);
  warn.mockClear();
});

test('an open session of an invalid case runs on as a free practice', async () => {
  await launchInto(startArrest({ isPractice: true, caseId: 'asystole' }));

  expect(getText('prompt-headline')).toBe('Start CPR');
  expect(screen.queryByTestId('rhythm-strip')).toBeNull();
});
