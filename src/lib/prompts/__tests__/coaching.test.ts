import { getMetronomeConfig } from '@/lib/metronome';
import { formatTimer } from '@/lib/time';
import { DEFAULT_SETTINGS } from '@/models/settings';

import {
  type SessionDriver,
  startAnaphylaxis,
  startArrest,
} from '../../../../test/support/session-driver';

/** The topics that start until `time`, as in '0:15 access'. */
function listTopics(driver: SessionDriver, time: string) {
  const topics = new Set<string>();
  while (driver.nowMs < driver.getTimeMs(time)) {
    const { topic } = driver.wait(1).record.metadata.narration;
    if (topic)
      topics.add(
        `${formatTimer((topic.startedAtMs - driver.getTimeMs('0:00')) / 1000)} ${topic.id}`,
      );
  }
  return [...topics];
}

const listTopicIds = (driver: SessionDriver, time: string) =>
  listTopics(driver, time).map((text) => text.split(' ')[1]);
const getSpokenText = ({ services }: SessionDriver) => services.audioCues.utterances.join(' ');

describe('the topics', () => {
  it('start every 30 s after "Resume CPR", in priority order', () => {
    expect(listTopics(startArrest().deliverShocks('0:00'), '2:00')).toEqual([
      '0:15 access',
      '0:45 roles',
      '1:15 quality',
    ]);
  });

  it('do not start within 10 s of a timed prompt', () => {
    const driver = startArrest().press('epinephrine_iv').deliverShocks('0:50').waitUntil('2:25');

    expect(listTopics(driver.press('nonshockable').waitUntil('2:50'), '2:59')).toEqual([
      expect.stringMatching(/^2:40/),
    ]);
  });

  it('go on beneath a drug that stays due', () => {
    const driver = startArrest().press('nonshockable').wait(15);

    expect(driver.prompt).toMatchObject({
      headline: 'Give epinephrine 1 mg IV/IO',
      hint: { lines: ['Meanwhile: assign roles'] },
    });
    expect(driver.speech).toMatch(/^You compress/);
  });

  it('go on while no rhythm is ever logged', () => {
    expect(listTopicIds(startArrest(), '3:00')).toEqual(
      expect.arrayContaining(['access', 'roles']),
    );
  });

  it.each(['access', 'epinephrine_iv'])('leave out access after %s', (actionId) => {
    expect(listTopicIds(startArrest().deliverShocks('0:00').press(actionId), '2:00')).not.toContain(
      'access',
    );
  });

  it('leave out the surface after 4 minutes', () => {
    const driver = startArrest().logEvent('shock', 240).press('shockable', 'shock_delivered');

    expect(listTopicIds(driver, '10:00')).not.toContain('surface');
  });

  it('assign the roles once', () => {
    expect(listTopicIds(startArrest(), '20:00').filter((id) => id === 'roles')).toHaveLength(1);
  });

  it('assign the roles again if a press stopped that line', () => {
    const driver = startArrest()
      .press('access')
      .deliverShocks('0:00')
      .waitUntil('0:16')
      .press('nonshockable');

    expect(listTopicIds(driver, '2:00')).toContain('roles');
  });

  it('name the Ts after three shocks and then PEA', () => {
    const driver = startArrest().deliverShocks('0:00', '1:10', '2:20').waitUntil('2:40');
    driver.press('nonshockable').waitUntil('4:45').press('nonshockable').waitUntil('6:30');

    expect(getSpokenText(driver)).toContain('tension pneumothorax, tamponade, toxins');
  });

  it('leave out a cause that is treated', () => {
    const driver = startArrest().runCommand({
      type: 'mark_cause',
      causeId: 'potassium',
      status: 'treated',
    });

    expect(getSpokenText(driver.waitUntil('8:00'))).toContain(
      'hypovolemia, hypoxia, acidosis or hypothermia?',
    );
  });

  it('review the code at 10 minutes, and then every 10', () => {
    const reviews = listTopics(startArrest(), '25:00').filter((text) => text.endsWith('review'));

    expect(reviews).toEqual([expect.stringMatching(/^1[01]:/), expect.stringMatching(/^2[0-2]:/)]);
  });

  it('continue after a relaunch', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('1:00').relaunch(1);

    expect(listTopics(driver, '1:30').at(-1)).toBe('1:15 quality');
  });
});

describe('an urgent topic', () => {
  it('asks for a fluid bolus in an arrest from anaphylaxis, until one is logged', () => {
    const driver = startAnaphylaxis().press('fluid').wait(60).press('cardiac_arrest');

    expect(driver.deliverShocks('1:10').wait(5).prompt.headline).toBe('Give a fluid bolus');
    expect(driver.logEvent('fluid').prompt.headline).not.toBe('Give a fluid bolus');
  });

  it('asks at once to confirm an airway', () => {
    expect(startArrest().deliverShocks('0:00').wait(30).press('airway').speech).toContain(
      'waveform capnography',
    );
  });

  it('leaves the card when the airway is confirmed', () => {
    const driver = startArrest().deliverShocks('0:00').wait(30).press('airway').wait(5);

    expect(driver.press('airway_confirmed').prompt.headline).not.toBe('Confirm the airway');
  });

  it('waits for the next cycle if the rhythm check comes first', () => {
    const driver = startArrest()
      .deliverShocks('0:00')
      .press('epinephrine_iv')
      .waitUntil('1:50')
      .press('airway');

    expect(driver.deliverShocks('2:05').wait(5).prompt.headline).toBe('Confirm the airway');
  });
});

it('an advanced airway changes the breaths from 30:2 to one every 6 s', () => {
  const driver = startArrest();
  const getPattern = () =>
    getMetronomeConfig(driver.record, { ...DEFAULT_SETTINGS, breathCuesOn: true }).breathPattern;

  expect(getPattern()).toBe('thirty_to_two');
  driver.press('airway');
  expect(getPattern()).toBe('every_six_seconds');
});

describe('the recap', () => {
  const startRecap = () =>
    startArrest()
      .deliverShocks('0:00', '2:00')
      .press('epinephrine_iv')
      .waitUntil('3:16')
      .runCommand({ type: 'request_recap' });

  it('is spoken at once, from the log', () => {
    expect(startRecap().speech).toBe(
      'So far: 3 minutes, 2 shocks. Given: 1 dose of epinephrine 1 mg IV/IO, last 1 minute ago.',
    );
  });

  it('ends with the open causes', () => {
    expect(startRecap().wait(11).speech).toContain('Causes still open: 10. What are we missing?');
  });
});
