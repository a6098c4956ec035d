import { startArrest } from '../../../../test/support/session-driver';

const DUE = 'epinephrine_iv 1 mg due';
const OVERDUE = 'epinephrine_iv 1 mg overdue';

const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');

describe('the first dose', () => {
  it('is not due before a rhythm is known', () => {
    const driver = startArrest().waitUntil('5:00');

    expect(driver.dueDoses).toEqual([]);
    expect(driver.tiles[0]).toEqual({
      label: 'epinephrine',
      urgency: 'none',
      status: 'awaitingRhythm',
    });
  });

  it('is due at once in a non-shockable rhythm', () => {
    const driver = startArrest().press('nonshockable');

    expect(driver.dueDoses).toEqual([DUE]);
    expect(driver.tiles[0]).toEqual({ label: 'epinephrine', urgency: 'due', status: 'dueNow' });
  });

  it('waits for the second shock in a shockable rhythm', () => {
    const driver = startArrest().deliverShocks('0:20').waitUntil('2:20').press('shockable');

    expect(driver.dueDoses).toEqual([]);
    expect(driver.tiles[0]).toMatchObject({ status: 'afterShock', count: 2 });
  });

  it('is due after the second shock', () => {
    expect(startArrest().deliverShocks('0:20', '2:20').dueDoses).toEqual([DUE]);
  });

  it('stays due when the rhythm turns shockable', () => {
    expect(startArrest().press('nonshockable').deliverShocks('1:00').dueDoses).toEqual([DUE]);
  });

  it('is overdue 120 s after it became due', () => {
    const driver = startArrest().waitUntil('0:30').press('nonshockable');

    expect(driver.waitUntil('2:29.999').dueDoses).toEqual([DUE]);
    expect(driver.waitUntil('2:30').dueDoses).toEqual([OVERDUE]);
    expect(driver.tiles[0]).toEqual({
      label: 'epinephrine',
      urgency: 'overdue',
      status: 'overdue',
    });
  });

  it('keeps its overdue time through later rhythm checks and shocks', () => {
    const driver = startArrest().press('nonshockable').waitUntil('0:30').press('nonshockable');

    expect(driver.deliverShocks('1:00', '1:30').waitUntil('2:00').dueDoses).toEqual([OVERDUE]);
  });

  it('needs no confirmation before it is due', () => {
    expect(startArrest().tryPress('epinephrine_iv')).toBe('applied');
  });

  it('sounds a tone and logs no reminder, because a press made it due', () => {
    const driver = startArrest().press('nonshockable').wait(30);

    expect(driver.services.audioCues.tones).toEqual(['drug_due']);
    expect(driver.store.alert.text).toBe('Epinephrine 1 mg IV/IO due');
    expect(driver.getReminders()).toEqual([]);
  });

  it('sounds no second tone on a press that leaves it due', () => {
    const driver = startArrest().press('nonshockable').press('access');

    expect(driver.services.audioCues.tones).toEqual(['drug_due']);
  });
});

describe('a later dose', () => {
  it.each([
    ['2:59', 179, 'none', 'sinceLast', 'neutral'],
    ['2:59.999', 179, 'none', 'sinceLast', 'neutral'],
    ['3:00', 180, 'due', 'due', 'due'],
    ['4:59', 299, 'due', 'due', 'due'],
    ['4:59.999', 299, 'due', 'due', 'due'],
    ['5:00', 300, 'overdue', 'overdue', 'due'],
  ])(
    'has one urgency on tile, button and card at %s',
    (time, seconds, urgency, status, variant) => {
      const driver = startWithDose().waitUntil(time).press('nonshockable');

      expect(driver.tiles[0]).toEqual({ label: 'epinephrine', seconds, urgency, status });
      expect(driver.getButton('epinephrine_iv')).toMatchObject({ urgency, variant });
      expect(driver.prompt.urgency).toBe(urgency);
    },
  );

  it('logs a reminder at 180 s and another at 300 s', () => {
    const driver = startWithDose();

    expect(driver.waitUntil('2:59').getReminders(/Epinephrine/)).toEqual([]);
    expect(driver.waitUntil('4:59').getReminders(/Epinephrine/)).toHaveLength(1);
    expect(driver.waitUntil('20:00').getReminders(/Epinephrine/)).toEqual([
      '3:00 Epinephrine 1 mg IV/IO due',
      '5:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it.each([
    ['3:00', 'drug_due'],
    ['5:00', 'overdue'],
  ])('sounds the tone for %s', (time, tone) => {
    expect(startWithDose().waitUntil(time).services.audioCues.tones.at(-1)).toBe(tone);
  });

  it('is not made due early by a change of rhythm', () => {
    const driver = startWithDose().deliverShocks('1:00', '2:00').waitUntil('2:30');

    expect(driver.press('nonshockable').dueDoses).toEqual([]);
  });

  it('is due 180 s after a dose that was given before any rhythm', () => {
    expect(startArrest().press('epinephrine_iv').waitUntil('3:00').dueDoses).toEqual([DUE]);
  });

  it('has no maximum', () => {
    const driver = startWithDose();
    for (let count = 1; count < 12; count += 1) driver.advanceTime(180_000).press('epinephrine_iv');

    expect(driver.actionTexts.at(-1)).toBe('Epinephrine 1 mg IV/IO given (dose 12)');
  });
});

describe('an early dose', () => {
  it('asks for confirmation at 179 s', () => {
    const driver = startWithDose().waitUntil('2:59.999');

    expect(driver.tryPress('epinephrine_iv')).toBe('needs_confirmation');
  });

  it('asks for none at 180 s', () => {
    expect(startWithDose().waitUntil('3:00').tryPress('epinephrine_iv')).toBe('applied');
  });

  it('takes the time of the confirmation', () => {
    const driver = startWithDose().waitUntil('1:00');
    driver.tryPress('epinephrine_iv');
    driver.wait(20).runCommand({ type: 'confirm_dose' });

    expect(driver.copiedText).toMatch(/\(\+01:20\) Epinephrine 1 mg IV\/IO given \(dose 2\)$/);
  });

  describe('that becomes due under its open confirmation', () => {
    function startAtDueTime() {
      const driver = startWithDose().waitUntil('2:00').press('nonshockable').waitUntil('2:57');
      driver.tryPress('epinephrine_iv');
      return driver.waitUntil('3:12');
    }

    it('is asked about on the card and in speech, and not ordered', () => {
      const driver = startAtDueTime();

      expect(driver.prompt.headline).toBe('Was dose 2 given?');
      expect(driver.speech).toBe('Was dose 2 of epinephrine 1 mg IV/IO given? If so, log it.');
    });

    it('still sounds its reminder', () => {
      expect(startAtDueTime().services.audioCues.tones.at(-1)).toBe('drug_due');
    });

    it('is still asked about after a relaunch', () => {
      expect(startAtDueTime().relaunch(2).prompt.headline).toBe('Was dose 2 given?');
    });

    it('is ordered once the confirmation is cancelled', () => {
      expect(startAtDueTime().runCommand({ type: 'cancel_dose' }).speech).toMatch(
        /^Give epinephrine/,
      );
    });
  });

  it('is not logged if it is cancelled', () => {
    const driver = startWithDose().waitUntil('1:00');
    driver.tryPress('epinephrine_iv');
    driver.runCommand({ type: 'cancel_dose' });

    expect(driver.state.dosesByDrugId.epinephrine_iv).toHaveLength(1);
  });

  it('leaves the timers and the metronome running under its dialog', () => {
    const driver = startWithDose().waitUntil('1:00');
    driver.tryPress('epinephrine_iv');

    expect(driver.waitUntil('2:00').getReminders()).toEqual([
      '2:00 Rhythm check / switch compressor',
    ]);
    expect(driver.services.audioCues.metronome).not.toBeNull();
  });
});

it('names dose and route on the button, on the card, in speech and in the log', () => {
  const driver = startArrest().press('nonshockable');

  expect(driver.getButton('epinephrine_iv').caption).toBe('1 mg IV/IO');
  expect(driver.prompt).toMatchObject({
    headline: 'Give epinephrine 1 mg IV/IO',
    detail: '10 mL of 0.1 mg/mL, then flush 20 mL',
  });
  expect(driver.services.audioCues.currentUtterance).toBe(
    'No shock. Resume C P R. Get I V or I O access, then give epinephrine one milligram I V or I O, and flush.',
  );
  expect(driver.press('epinephrine_iv').actionTexts.at(-1)).toBe(
    'Epinephrine 1 mg IV/IO given (dose 1)',
  );
});
