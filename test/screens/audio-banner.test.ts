import { act } from 'expo-router/testing-library';

import { expectNoText, expectText, press } from '../support/interactions';
import { advanceTime, getApp, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const SPEECH_TEXT = 'The voice has stopped. Tap to try again.';
const EARBUDS_TEXT = 'Sound is going to earbuds or Bluetooth.';

describe('a failure of speech', () => {
  async function launchWithFailedSpeech() {
    const { audioCues } = await launchInto(startArrest());
    act(() => audioCues.emitCue({ cue: 'speech', outcome: 'failed' }));
    return audioCues;
  }

  test('shows a banner that speaks the current prompt', async () => {
    const { utterances } = await launchWithFailedSpeech();
    utterances.length = 0;

    await press('The voice has stopped');

    expect(utterances).toHaveLength(1);
  });

  test('has no banner once an utterance starts', async () => {
    const audioCues = await launchWithFailedSpeech();

    act(() => audioCues.emitCue({ cue: 'speech', outcome: 'started' }));

    expectNoText(SPEECH_TEXT);
  });

  test('has no banner once spoken prompts are off', async () => {
    await launchWithFailedSpeech();

    act(() => getApp().settingsStore.getState().updateSettings({ speechOn: false }));

    expectNoText(SPEECH_TEXT);
  });
});

test('earbuds show a banner until they are disconnected', async () => {
  const { volume } = await launchInto(startArrest());

  volume.hasEarbuds = true;
  await advanceTime(1);
  expectText(EARBUDS_TEXT);

  volume.hasEarbuds = false;
  await advanceTime(1);
  expectNoText(EARBUDS_TEXT);
});
