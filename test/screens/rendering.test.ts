import { act, isHiddenFromAccessibility, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';

import { press } from '../support/interactions';
import { advanceTime, advanceTimers, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

// The library reads the system setting once, at import.
const useReducedMotion = jest.spyOn(
  jest.requireActual('react-native-reanimated/lib/module/hook/useReducedMotion'),
  'useReducedMotion',
);

describe('a clock tick', () => {
  const launchMidCycle = () =>
    launchInto(startArrest().press('nonshockable', 'epinephrine_iv').wait(20));

  /** A component that renders again gives each of its visible `Text` elements a new props object. */
  async function getRerenderedTexts(durationSec: number) {
    const getTextProps = () =>
      screen
        .UNSAFE_getAllByType(Text)
        .filter((element) => !isHiddenFromAccessibility(element))
        .map(({ props }) => props);
    const propsBefore = new Set(getTextProps());
    await advanceTime(durationSec);
    return getTextProps()
      .filter((props) => !propsBefore.has(props))
      .map(({ children }) => children);
  }

  test('re-renders only the clock, the timers and the countdown to the next dose', async () => {
    await launchMidCycle();

    expect(await getRerenderedTexts(1)).toEqual([
      '00:21',
      '1:39',
      '0:21',
      expect.stringMatching(/^Next: epinephrine.* in 2:39$/),
    ]);
  });

  test('re-renders nothing within the same second', async () => {
    await launchMidCycle();

    expect(await getRerenderedTexts(0.25)).toEqual([]);
  });

  test('writes nothing while there is nothing to log or to say', async () => {
    const driver = startArrest({ settings: { defaultMode: 'experienced' } });
    const { storage } = await launchInto(driver.press('nonshockable', 'epinephrine_iv').wait(20));

    for (let index = 0; index < 20; index += 1) await advanceTime(1);

    expect(storage.writeCount).toBe(0);
  });
});

describe('the visual pulse', () => {
  afterEach(() => useReducedMotion.mockReturnValue(false));

  function getHaloOpacity() {
    const pulse = screen.getByTestId('beat-pulse', { includeHiddenElements: true });
    const [halo] = pulse.findAll(({ props }) => props.jestAnimatedStyle !== undefined);
    return getAnimatedStyle(halo).opacity;
  }

  async function sampleOpacities() {
    const opacities = new Set<number>();
    for (let index = 0; index < 6; index += 1) {
      await advanceTimers(100);
      opacities.add(getHaloOpacity());
    }
    return [...opacities];
  }

  test('moves while the beat plays', async () => {
    await launchInto(startArrest());

    expect(await sampleOpacities()).toHaveLength(6);
  });

  test('takes its phase from the playback status', async () => {
    const { audioCues } = await launchInto(startArrest());
    await advanceTimers(400);
    expect(getHaloOpacity()).toBeLessThan(0.2);

    act(() => audioCues.emitStatus({ beatPosition: 12 }));
    await advanceTimers(32);

    expect(getHaloOpacity()).toBeGreaterThan(0.8);
  });

  test('is still while the beat is paused', async () => {
    await launchInto(startArrest());

    await press('Pause metronome');

    expect(await sampleOpacities()).toEqual([0]);
  });

  test('is still with reduced motion', async () => {
    useReducedMotion.mockReturnValue(true);

    await launchInto(startArrest());

    expect(await sampleOpacities()).toEqual([0]);
  });
});
