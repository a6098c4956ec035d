/** @jest-environment <rootDir>/test/layout/environment.js */
import { act, screen } from 'expo-router/testing-library';

import type { Prompt } from '@/lib/prompts/types';

import { SESSION_STATES } from '../../e2e/support/session-states';
import { DEVICES } from '../support/devices';
import { findFaultsOnDevices } from './check-devices';
import { isInView } from './find-faults';
import { layOutScreen, renderLiveScreen, setDevice } from './render-live-screen';

const sharedRules = jest.requireActual('@/hooks/shared-rules');

test.each(Object.entries(SESSION_STATES))('%s fits every device', async (_name, session) => {
  const app = await renderLiveScreen(session);

  expect(findFaultsOnDevices(app)).toEqual({});
});

describe('the longest wording', () => {
  const LONGEST_PROMPT: Partial<Prompt> = {
    headline: 'Give amiodarone 300 mg IV/IO now',
    dialogue:
      'Hold compressions and switch the compressor. What is the rhythm? If it is organized, feel for a pulse for no longer than ten seconds, please.',
    detail: '10 mL of 0.1 mg/mL, then flush 20 mL',
    hint: { variant: 'due', lines: ['If no pulse: epinephrine 1 mg IV/IO is not logged yet'] },
  };
  const LONGEST_CHECKLIST = [
    'Switch the compressor',
    'Causes: 6 of 10 open',
    'Confirm with capnography',
    'IV/IO access',
  ].map((label) => ({ id: label, label, isChecked: false }));

  function overridePrompt(fields: Partial<Prompt>) {
    const { selectPrompt } = sharedRules;
    jest
      .spyOn(sharedRules, 'selectPrompt')
      .mockImplementation((...args) => ({ ...selectPrompt(...args), ...fields }));
    jest
      .spyOn(jest.requireActual('@/lib/prompts/checklist'), 'getChecklist')
      .mockReturnValue(LONGEST_CHECKLIST);
  }

  afterEach(() => {
    sharedRules.selectPrompt.mockRestore();
    jest.requireActual('@/lib/prompts/checklist').getChecklist.mockRestore();
  });

  test('fits every device', async () => {
    overridePrompt(LONGEST_PROMPT);

    const app = await renderLiveScreen(SESSION_STATES['rhythm-check']);

    expect(screen.getByTestId('prompt-headline')).toHaveTextContent(/amiodarone/);
    expect(findFaultsOnDevices(app)).toEqual({});
  });

  test('fits every device above "Shock delivered", with a headline of one line', async () => {
    overridePrompt({ ...LONGEST_PROMPT, headline: 'Charge, clear, shock' });

    expect(findFaultsOnDevices(await renderLiveScreen(SESSION_STATES.shock))).toEqual({});
  });

  test('leaves a due hint in view above "Shock delivered" on the smallest phone', async () => {
    overridePrompt({ ...LONGEST_PROMPT, headline: 'Charge, clear, shock' });
    await renderLiveScreen(SESSION_STATES.shock);

    act(() => setDevice(DEVICES['phone-smallest']));

    expect(isInView(layOutScreen('android'), 'prompt-hint')).toBe(true);
  });
});

test.each(Object.entries(SESSION_STATES))(
  '%s shows its whole dialogue at 375×667',
  async (_name, session) => {
    setDevice(DEVICES['phone-small']);
    await renderLiveScreen(session);

    expect(isInView(layOutScreen('ios'), 'prompt-dialogue')).toBe(true);
  },
);

test('a main timer of six characters fits every device', async () => {
  const selectMainTimer = jest
    .spyOn(sharedRules, 'selectMainTimer')
    .mockReturnValue({ label: 'sinceRosc', variant: 'pulse', seconds: 125 * 60 });

  const faults = findFaultsOnDevices(await renderLiveScreen(SESSION_STATES['rhythm-check']));
  selectMainTimer.mockRestore();

  expect(screen.getByTestId('cpr-timer')).toHaveTextContent('125:00');
  expect(faults).toEqual({});
});

test('a banner moves no button', async () => {
  setDevice(DEVICES['phone-small']);
  const { deviceStore } = await renderLiveScreen(SESSION_STATES.shock);
  const getShockButtonY = () =>
    layOutScreen('ios').find(({ text }) => text?.content === 'Shock delivered')!.y;
  const initialY = getShockButtonY();

  act(() => deviceStore.setState({ isPlaybackStalled: true }));

  expect(getShockButtonY()).toBe(initialY);
});

test.each([
  [1, 22, 26.89],
  [1.3, 23.4, 28.6],
])(
  'at ×%s text on Android, the dialogue is %s points on lines of %s',
  async (fontScale, fontSize, lineHeight) => {
    setDevice(DEVICES.phone, fontScale);
    await renderLiveScreen(SESSION_STATES['nonshockable-first']);

    const { text } = layOutScreen('android').find(
      ({ element }) => element.props.testID === 'prompt-dialogue',
    )!;

    expect(text!.fontSize).toBeCloseTo(fontSize, 0);
    expect(text!.lineHeight).toBeCloseTo(lineHeight);
  },
);
