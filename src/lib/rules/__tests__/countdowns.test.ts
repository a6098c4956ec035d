import { startArrest } from '../../../../test/support/session-driver';

const startPregnant = () =>
  startArrest().wait(20).markSituations('pregnancy').press('nonshockable');
const REMINDER = 'Pregnancy: delivery due if no ROSC';

describe('pregnancy', () => {
  it('counts down from the onset, not from the mark', () => {
    expect(startPregnant().waitUntil('2:48').tiles[1]).toMatchObject({
      labelText: 'Deliver by 5:00',
      seconds: 132,
      status: 'left',
      urgency: 'due',
    });
  });

  it('follows an onset that is moved back', () => {
    const driver = startPregnant().runCommand({ type: 'move_onset', agoSec: 120 });

    expect(driver.tiles[1].seconds).toBe(180);
  });

  it('counts up from 5:00, as overdue', () => {
    expect(startPregnant().waitUntil('5:00').tiles[1]).toMatchObject({
      seconds: 0,
      urgency: 'overdue',
    });
  });

  it('stays on the card after the first rhythm', () => {
    expect(startPregnant().press('epinephrine_iv').prompt.hint.lines).toContain(
      'Pregnancy: displace the uterus to the left',
    );
  });

  it('is announced at once on "Start CPR"', () => {
    expect(startArrest().wait(15).markSituations('pregnancy').speech).toContain(
      'Displace the uterus',
    );
  });

  it('logs one reminder, at 4:00', () => {
    expect(
      startPregnant()
        .waitUntil('9:00')
        .getReminders(/Pregnancy/),
    ).toEqual([`4:00 ${REMINDER}`]);
  });

  it('sounds the reminder again every 2 minutes', () => {
    const driver = startPregnant();
    const timesMs = driver.services.notifications.scheduled
      .filter(({ title }) => title === REMINDER)
      .map(({ dueAtMs }) => dueAtMs);

    expect(timesMs.slice(0, 2)).toEqual([driver.getTimeMs('4:00'), driver.getTimeMs('6:00')]);
  });

  it('gives the reminder the headline for 30 s', () => {
    const driver = startPregnant()
      .waitUntil('2:20')
      .press('nonshockable', 'epinephrine_iv')
      .waitUntil('3:00')
      .press('nonshockable');

    expect(driver.waitUntil('4:29').prompt.headline).toBe('Deliver if no ROSC');
    expect(driver.waitUntil('4:30').prompt.headline).not.toBe('Deliver if no ROSC');
  });

  it('speaks the reminder beneath a due drug', () => {
    const driver = startPregnant().waitUntil('2:30').press('nonshockable').waitUntil('3:59');

    expect(driver.collectSpeech(12).join(' ')).toContain('start the delivery now');
  });

  it('reminds at once if it is marked after 4:00', () => {
    const driver = startArrest()
      .press('nonshockable')
      .waitUntil('6:10')
      .markSituations('pregnancy');

    expect(driver.getReminders(/Pregnancy/)).toEqual([`6:10 ${REMINDER}`]);
  });

  it.each([
    ['"Delivered"', (driver) => driver.giveOption('delivered')],
    ['a delivery from "Log event"', (driver) => driver.logEvent('delivered')],
    ['ROSC', (driver) => driver.press('rosc')],
    ['clearing it', (driver) => driver.clearSituation('pregnancy')],
  ])('ends the countdown with %s', (_name, endCountdown) => {
    const driver = endCountdown(startPregnant().waitUntil('3:00')).waitUntil('8:00');

    expect(driver.getReminders(/Pregnancy/)).toEqual([]);
    expect(driver.tiles.map(({ label }) => label)).not.toContain('countdown');
  });

  it('strikes out the reminder for a delivery that is logged late', () => {
    expect(
      startPregnant()
        .waitUntil('4:30')
        .logEvent('delivered', 60)
        .getReminders(/Pregnancy/),
    ).toEqual([]);
  });

  it('counts from the onset of a second arrest', () => {
    const driver = startPregnant()
      .waitUntil('1:00')
      .press('rosc')
      .waitUntil('9:00')
      .press('pulse_lost');

    expect(driver.wait(10).tiles[1].seconds).toBe(290);
  });

  it('leaves the second tile to a due antiarrhythmic', () => {
    const driver = startArrest().markSituations('pregnancy').deliverShocks('0:10', '2:10', '4:10');

    expect(driver.tiles[1]).toMatchObject({ label: 'antiarrhythmic', urgency: 'due' });
  });
});

describe('after heart surgery', () => {
  const startAfterSurgery = () =>
    startArrest().markSituations('heart_surgery').press('nonshockable');

  it('counts down to reopening the chest', () => {
    expect(startAfterSurgery().wait(60).tiles[1]).toMatchObject({
      labelText: 'Reopen by 5:00',
      seconds: 240,
    });
  });

  it('ends the countdown with "Chest reopened"', () => {
    expect(startAfterSurgery().giveOption('chest_reopened').tiles[1].label).toBe('antiarrhythmic');
  });

  it('takes the tile once a pregnancy’s countdown has ended', () => {
    const driver = startAfterSurgery().markSituations('pregnancy').giveOption('delivered');

    expect(driver.tiles[1].labelText).toBe('Reopen by 5:00');
  });
});
