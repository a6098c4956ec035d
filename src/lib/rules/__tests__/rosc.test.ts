import { startArrest } from '../../../../test/support/session-driver';

/** One shock at 0:00, epinephrine at 1:00 and ROSC at 1:30. */
function startAfterRosc() {
  const driver = startArrest().deliverShocks('0:00').waitUntil('1:00').press('epinephrine_iv');
  return driver.waitUntil('1:30').press('rosc');
}

describe('"ROSC"', () => {
  it('keeps the session open, with the buttons of post-arrest care', () => {
    const driver = startAfterRosc();

    expect(driver.store.active).not.toBeNull();
    expect(driver.buttons.map(({ id }) => id)).toEqual([
      'pulse_lost',
      'rosc_airway',
      'airway_adequate',
      'ecg',
      'vitals',
      'pressor',
      'causes',
      'targets',
    ]);
  });

  it('stops the metronome', () => {
    expect(startAfterRosc().services.audioCues.metronome).toBeNull();
  });

  it('stops every arrest reminder', () => {
    const driver = startAfterRosc();
    const titles = driver.services.notifications.scheduled.map(({ title }) => title);

    expect(new Set(titles)).toEqual(new Set(['Check pulse and pressure']));
    expect(driver.waitUntil('10:00').getReminders()).toEqual([]);
  });

  it('cancels an unanswered shock', () => {
    expect(startArrest().press('shockable', 'rosc').wait(60).state.shockRequest).toBeNull();
  });

  it('starts its own clock', () => {
    expect(startAfterRosc().wait(75).mainTimer).toEqual({
      label: 'sinceRosc',
      variant: 'pulse',
      seconds: 75,
    });
  });

  it('shows the time in arrest and the time since the last dose, with no urgency', () => {
    expect(startAfterRosc().waitUntil('7:00').tiles).toEqual([
      { label: 'timeInArrest', urgency: 'none', seconds: 90 },
      { label: 'lastEpinephrine', urgency: 'none', seconds: 360, status: 'ago' },
    ]);
  });

  it('shows that no epinephrine was given', () => {
    expect(startArrest().press('nonshockable', 'rosc').tiles[1].status).toBe('noneGiven');
  });

  it('prompts post-arrest care', () => {
    expect(startAfterRosc().prompt).toMatchObject({
      kind: 'step',
      headline: 'Stabilize the patient',
      hint: { lines: ['Next: assess the airway'] },
    });
  });
});

describe('"Pulse lost"', () => {
  const startReArrest = (time: string) => startAfterRosc().waitUntil(time).press('pulse_lost');

  it('returns to "Start CPR" with the rhythm unknown and the timer held', () => {
    const driver = startReArrest('2:00');

    expect(driver.state).toMatchObject({ stepId: 'start_cpr', rhythm: 'unknown', cycleCount: 1 });
    expect(driver.mainTimer.label).toBe('cprWaiting');
  });

  it('restarts the metronome', () => {
    expect(startReArrest('2:00').services.audioCues.metronome).not.toBeNull();
  });

  it('asks for the rhythm 60 s later', () => {
    expect(startReArrest('2:10').wait(60).getReminders()).toEqual(['3:10 Check rhythm']);
  });

  it('continues the shock numbers', () => {
    expect(startReArrest('2:00').deliverShocks('2:10').actionTexts.at(-1)).toBe(
      'Shock 2 delivered',
    );
  });

  it('keeps an epinephrine interval that is still running', () => {
    expect(
      startReArrest('2:00')
        .waitUntil('6:00')
        .getReminders(/Epinephrine/),
    ).toEqual(['4:00 Epinephrine 1 mg IV/IO due', '6:00 Epinephrine 1 mg IV/IO overdue']);
  });

  it('makes epinephrine due if its interval ran out, and overdue 120 s later', () => {
    const driver = startReArrest('10:00');

    expect(driver.dueDoses).toEqual(['epinephrine_iv 1 mg due']);
    expect(driver.waitUntil('12:00').getReminders(/Epinephrine/)).toEqual([
      '12:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it('logs no reminder for an interval that ends with the press', () => {
    const driver = startReArrest('4:00');

    expect(driver.services.audioCues.tones).toEqual(['drug_due']);
    expect(driver.getReminders()).toEqual([]);
  });

  it('gives a first dose that was missed 120 s from the press', () => {
    const driver = startArrest()
      .press('nonshockable', 'rosc')
      .waitUntil('10:00')
      .press('pulse_lost');

    expect(driver.waitUntil('11:59').dueDoses).toEqual(['epinephrine_iv 1 mg due']);
  });

  it('keeps "Start CPR" as the headline, and names a due drug beneath it', () => {
    expect(startReArrest('10:00').prompt).toMatchObject({
      headline: 'Start CPR',
      hint: { variant: 'due', lines: ['Epinephrine 1 mg IV/IO due'] },
    });
  });

  it('speaks a due drug after the step', () => {
    const driver = startReArrest('10:00');

    expect(driver.speech).toMatch(/^Start CPR\./);
    expect(driver.wait(10).speech).toMatch(/^Give epinephrine 1 mg IV\/IO/);
  });

  it('does not call for help again', () => {
    expect(startReArrest('2:00').speech).not.toContain('Call for help');
  });

  it('starts a metronome that was paused', () => {
    const driver = startArrest().runCommand({ type: 'toggle_metronome' }).press('rosc').wait(5);

    expect(driver.press('pulse_lost').services.audioCues.metronome).not.toBeNull();
  });

  it.each([
    ['21:29', ['epinephrine_iv 1 mg due']],
    ['21:30', []],
  ])('at %s, with ROSC at 1:30, has the due doses %j', (time, dueDoses) => {
    expect(startReArrest(time).dueDoses).toEqual(dueDoses);
  });

  it("after a sustained ROSC makes epinephrine due on the new arrest's second shock", () => {
    const driver = startReArrest('30:00').deliverShocks('30:10');

    expect(driver.tiles[0]).toMatchObject({ status: 'afterShock', count: 3 });
    expect(driver.deliverShocks('32:10').dueDoses).toContain('epinephrine_iv 1 mg due');
  });

  it('after a sustained ROSC waits 180 s after an IV dose that was given with a pulse', () => {
    const driver = startAfterRosc().waitUntil('27:30').logEvent('epinephrine_iv_1');
    driver.waitUntil('30:00').press('pulse_lost', 'nonshockable');

    expect(driver.waitUntil('30:29').dueDoses).toEqual([]);
    expect(driver.waitUntil('30:30').dueDoses).toEqual(['epinephrine_iv 1 mg due']);
  });

  it('adds the second arrest to the time in arrest', () => {
    expect(startReArrest('5:00').wait(20).press('rosc').wait(60).tiles[0].seconds).toBe(110);
  });
});
