import { getLastEtco2 } from '@/lib/rules/capnography';

import { startArrest } from '../../../../test/support/session-driver';

const startAfterDose = () => startArrest().press('nonshockable', 'epinephrine_iv').wait(20);
const logValues = (...values: number[]) =>
  values.reduce((driver, value) => driver.wait(15).logEvent('etco2', 0, value), startAfterDose());

it('answers 8 with a quality prompt, and 25 half a minute later with a ROSC hint', () => {
  const driver = startAfterDose().logEvent('etco2', 0, 8);
  expect(driver.prompt.headline).toBe('Improve compressions');

  expect(driver.wait(30).logEvent('etco2', 0, 25).speech).toContain(
    'A pulse may be back. Keep compressing',
  );
});

it.each([
  [[9], 'Improve compressions'],
  [[0], 'Improve compressions'],
  [[12, 23], 'EtCO2 rose: possible ROSC'],
])('answers %j with "%s"', (values, headline) => {
  expect(logValues(...values).prompt.headline).toBe(headline);
});

it.each([[[10]], [[45]], [[12, 22]], [[30, 15]]])('raises no response to %j', (values) => {
  expect(logValues(...values).prompt.headline).not.toMatch(/Improve|EtCO2/);
});

it('asks to check an advanced airway when the value is low', () => {
  const driver = startAfterDose().press('airway').wait(1).press('airway_confirmed').wait(15);

  expect(driver.logEvent('etco2', 0, 6).prompt.dialogue).toContain('Check the airway');
});

it('answers a value once', () => {
  expect(
    logValues(8)
      .collectSpeech(70)
      .filter((text) => text.includes('EtCO2 is only')),
  ).toHaveLength(1);
});

it('answers a second low value', () => {
  expect(logValues(8).wait(60).logEvent('etco2', 0, 6).speech).toContain('EtCO2 is only 6');
});

it.each([
  [300, 'due'],
  [301, 'none'],
])('gives a low value from %d s ago the urgency "%s"', (ageSec, urgency) => {
  expect(logValues(8).wait(ageSec).tiles[1]).toMatchObject({
    label: 'etco2',
    value: '8',
    ageSec,
    urgency,
  });
});

it('keeps a rise on the card through the pre-charge', () => {
  expect(logValues(12, 40).waitUntil('1:50').prompt.hint.lines[0]).toBe(
    'EtCO2 rose to 40: feel for a pulse at the check',
  );
});

it('drops a rise once a rhythm check has found no pulse', () => {
  const driver = logValues(12, 40).waitUntil('2:02').press('nonshockable').wait(20);

  expect(JSON.stringify(driver.prompt)).not.toContain('EtCO2 rose');
});

it('compares no value with one from a period with a pulse', () => {
  const driver = startAfterDose()
    .press('rosc')
    .logEvent('etco2', 0, 12)
    .wait(20)
    .press('pulse_lost');

  expect(getLastEtco2(driver.wait(2).logEvent('etco2', 0, 30).context).finding).toBeNull();
});

it('finds a rise before any rhythm is logged, across vitals that hold no EtCO2', () => {
  const driver = startArrest().logEvent('etco2', 0, 12).logVitals({ spo2: 80 }).wait(5);

  expect(getLastEtco2(driver.logEvent('etco2', 0, 30).context).finding).toBe('rise');
});

it('finds a rise that is logged in the same instant as a rhythm', () => {
  const driver = logValues(12).wait(5).press('nonshockable').logEvent('etco2', 0, 30);

  expect(getLastEtco2(driver.context).finding).toBe('rise');
});

it('leaves the tile to the antiarrhythmic while the rhythm is shockable', () => {
  expect(startArrest().deliverShocks('0:10').logEvent('etco2', 0, 18).tiles[1].label).toBe(
    'antiarrhythmic',
  );
});

it('shows the response in Experienced mode until the next rhythm', () => {
  const driver = startAfterDose().setMode('experienced').logEvent('etco2', 0, 8);
  expect([driver.prompt.headline, driver.checklist[0]]).toEqual([
    'Improve compressions',
    'Switch the compressor',
  ]);

  expect(driver.waitUntil('2:02').press('nonshockable').wait(20).prompt.headline).not.toBe(
    'Improve compressions',
  );
});
