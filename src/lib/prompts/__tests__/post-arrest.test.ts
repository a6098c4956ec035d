import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

/** ROSC at 1:00. */
const startAfterRosc = () => startArrest().press('nonshockable').waitUntil('1:00').press('rosc');
const NORMAL_VITALS = { systolic: 120, diastolic: 70, spo2: 95 };
const LOW_PRESSURE = { systolic: 78, diastolic: 40 };

describe('the topics', () => {
  it.each([
    ['1:09', 'Stabilize the patient'],
    ['1:10', 'Assess the airway'],
    ['1:40', 'Set oxygen and breaths'],
    ['2:10', 'Check the pressure'],
    ['2:40', 'Get a 12-lead ECG'],
    ['3:10', 'Find and treat the cause'],
    ['3:40', 'Check the response'],
    ['4:10', 'Assess the airway'],
  ])('with nothing logged, at %s show "%s"', (time, headline) => {
    expect(startAfterRosc().waitUntil(time).prompt.headline).toBe(headline);
  });

  it('include the airway, capnography and labs after VF, PEA and ROSC', () => {
    const driver = startArrest()
      .deliverShocks('0:10')
      .waitUntil('2:10')
      .press('nonshockable')
      .wait(60)
      .press('rosc');

    expect(driver.collectSpeech(200).join(' ')).toMatch(/airway secure.*capnography.*labs/);
  });

  it('are each said once', () => {
    const utterances = startAfterRosc().collectSpeech(290);

    expect([utterances.length, new Set(utterances).size]).toEqual([7, 7]);
  });

  it('move on as soon as one is closed', () => {
    expect(startAfterRosc().wait(3).press('airway_adequate').prompt.headline).toBe(
      'Set oxygen and breaths',
    );
  });

  it('skip those that vitals have closed', () => {
    const driver = startAfterRosc().logVitals(NORMAL_VITALS).wait(3).press('airway_adequate');

    expect(driver.prompt.headline).toBe('Get a 12-lead ECG');
  });

  it('end with monitoring once all are closed', () => {
    const driver = startAfterRosc().logVitals(NORMAL_VITALS).press('airway_adequate', 'ecg');

    expect(driver.wait(60).prompt.headline).toBe('Keep monitoring');
  });

  it('assess again an airway that was confirmed in the arrest', () => {
    const driver = startArrest()
      .press('airway')
      .wait(2)
      .press('airway_confirmed')
      .wait(2)
      .press('rosc')
      .wait(10);

    expect(driver.prompt.headline).toBe('Assess the airway');
    expect(driver.getButton('rosc_airway_confirmed').variant).toBe('neutral');
  });

  it('ask at once to confirm an airway that is placed after ROSC', () => {
    expect(startAfterRosc().waitUntil('2:45').press('rosc_airway').prompt.headline).toBe(
      'Confirm the airway',
    );
  });

  it('reopen the airway for one that is placed after it was found adequate', () => {
    const driver = startAfterRosc().press('airway_adequate').wait(20).logEvent('airway');

    expect(driver.prompt.headline).toBe('Confirm the airway');
    expect(
      driver.wait(5).press('rosc_airway_confirmed').getButton('rosc_airway_confirmed').variant,
    ).toBe('disabled');
  });

  it('move on when an advanced airway is confirmed', () => {
    const driver = startAfterRosc().press('rosc_airway').wait(2).press('rosc_airway_confirmed');

    expect(driver.prompt.headline).toBe('Set oxygen and breaths');
  });

  it('keep the turn of oxygen for an SpO2 over 98%', () => {
    expect(startAfterRosc().logVitals({ spo2: 100 }).waitUntil('1:40').prompt.headline).toBe(
      'Titrate the oxygen',
    );
  });

  it('count from the press if ROSC is dated earlier', () => {
    const driver = startAfterRosc().retimeEntry('ROSC', '0:10');

    expect(driver.wait(10).prompt.headline).toBe('Assess the airway');
  });

  it('begin again after a second ROSC', () => {
    const driver = startAfterRosc()
      .logVitals(LOW_PRESSURE)
      .press('airway_adequate')
      .wait(5)
      .press('pulse_lost');

    expect(driver.wait(30).press('rosc').wait(10).prompt.headline).toBe('Assess the airway');
  });

  it('leave the checklist of Experienced mode as they are closed', () => {
    const driver = startAfterRosc()
      .setMode('experienced')
      .logVitals(NORMAL_VITALS)
      .press('airway_adequate');

    expect(driver.toggleItem('12-lead ECG').checklist).toEqual([
      'PaCO2 35–45 mm Hg',
      '✓ 12-lead ECG',
      'Labs and glucose',
      'Following commands?',
    ]);
  });

  it('keep a finished button in its position, disabled', () => {
    const driver = startAfterRosc().press('ecg').wait(2);

    expect(driver.getButton('ecg').variant).toBe('disabled');
    expect(driver.tryPress('ecg')).toBe('ignored');
  });
});

describe('vitals', () => {
  it.each([
    [{ spo2: 89 }, 'Raise the oxygen'],
    [{ spo2: 90 }, 'Stabilize the patient'],
    [{ spo2: 100 }, 'Stabilize the patient'],
    [{ systolic: 92, diastolic: 50 }, 'Raise the pressure'],
    [{ systolic: 95, diastolic: 50 }, 'Stabilize the patient'],
    [{ ...LOW_PRESSURE, spo2: 85 }, 'Raise the oxygen'],
  ])('%j gives the headline "%s"', (measurements, headline) => {
    expect(startAfterRosc().logVitals(measurements).prompt.headline).toBe(headline);
  });

  it('show a low MAP with the doses of the pressors', () => {
    const driver = startAfterRosc().logVitals(LOW_PRESSURE);

    expect(driver.tiles[0]).toMatchObject({ value: '78/40', count: 53, urgency: 'due' });
    expect(driver.prompt.detail).toContain('norepinephrine 0.1–0.5 mcg/kg/min');
    expect(driver.getButton('pressor').variant).toBe('due');
  });

  it('let the topics go on beneath a low MAP', () => {
    expect(startAfterRosc().logVitals(LOW_PRESSURE).collectSpeech(200).join(' ')).toContain(
      'Send labs',
    );
  });

  it.each([
    [98, 'Keep monitoring'],
    [99, 'Titrate the oxygen'],
  ])('with an SpO2 of %d after all is closed show "%s"', (spo2, headline) => {
    const driver = startAfterRosc()
      .logVitals(NORMAL_VITALS)
      .press('airway_adequate', 'ecg')
      .wait(90);

    expect(driver.logVitals({ spo2 }).prompt.headline).toBe(headline);
  });

  it('keep the last pressure when only an SpO2 follows', () => {
    expect(
      startAfterRosc().logVitals(LOW_PRESSURE).wait(5).logVitals({ spo2: 95 }).prompt.headline,
    ).toBe('Raise the pressure');
  });

  it('keep the last SpO2 when only a pressure follows', () => {
    const driver = startAfterRosc().logVitals({ spo2: 85 }).wait(5);

    expect(driver.logVitals({ systolic: 120, diastolic: 70 }).prompt.headline).toBe(
      'Raise the oxygen',
    );
  });

  it('judge the latest value, not the one that was entered last', () => {
    const driver = startAfterRosc()
      .wait(90)
      .logVitals(NORMAL_VITALS)
      .wait(2)
      .logVitals(LOW_PRESSURE, 60);

    expect(driver.tiles[0].value).toBe('120/70');
  });
});

describe('"Check pulse and pressure"', () => {
  const listCueTimesMs = (driver) =>
    driver.services.notifications.scheduled.map(({ dueAtMs }) => dueAtMs);

  it('sounds every 5 minutes for the first 20', () => {
    const driver = startAfterRosc();

    expect(listCueTimesMs(driver)).toEqual(
      ['6:00', '11:00', '16:00', '21:00'].map((time) => driver.getTimeMs(time)),
    );
  });

  it('does not follow vitals from after 15 minutes', () => {
    expect(listCueTimesMs(startAfterRosc().advanceTime(901_000).logVitals({ spo2: 95 }))).toEqual(
      [],
    );
  });

  it('ends when the pulse is lost', () => {
    const { scheduled } = startAfterRosc().wait(5).press('pulse_lost').services.notifications;

    expect(scheduled.map(({ title }) => title)).not.toContain('Check pulse and pressure');
  });

  it('counts from the last vitals', () => {
    const driver = startAfterRosc().waitUntil('3:00').logVitals({ spo2: 95 });

    expect(listCueTimesMs(driver)).toEqual(
      ['8:00', '13:00', '18:00'].map((time) => driver.getTimeMs(time)),
    );
  });

  it('takes the headline for 30 s, and is not logged', () => {
    const driver = startAfterRosc().waitUntil('6:29');

    expect(driver.prompt.headline).toBe('Check pulse and pressure');
    expect(driver.wait(1).prompt.headline).toBe('Assess the airway');
    expect(driver.getReminders()).toEqual([]);
  });
});

describe('after anaphylaxis', () => {
  const startRoscAfterReaction = () =>
    startAnaphylaxis()
      .press('epinephrine_im')
      .wait(60)
      .press('cardiac_arrest')
      .wait(60)
      .press('rosc');

  it('the IM timer returns, and prompts nothing', () => {
    const driver = startRoscAfterReaction().waitUntil('16:00');

    expect(driver.tiles[1]).toMatchObject({
      label: 'epinephrineIm',
      seconds: 960,
      urgency: 'none',
    });
    expect(driver.getReminders(/IM/)).toEqual([]);
  });

  it('the IM button logs a dose, and keeps the step', () => {
    const driver = startRoscAfterReaction().waitUntil('6:00').press('epinephrine_im');

    expect([driver.actionTexts.at(-1), driver.state.stepId]).toEqual([
      'Epinephrine 0.5 mg IM given (dose 2)',
      'post_arrest',
    ]);
  });
});
