import { getDoseWarning, getPendingDose } from '@/lib/rules/actions';

import { startArrest } from '../../../../test/support/session-driver';

type Driver = ReturnType<typeof startArrest>;

const FIRST_DOSES = ['amiodarone 300 mg due'];

const startAtThirdShock = () => startArrest().deliverShocks('0:00', '2:00', '4:00');
const listDueDoses = (driver: Driver) =>
  driver.dueDoses.filter((dose) => !dose.startsWith('epinephrine'));
const getWarning = ({ context, nowMs }: Driver) => getDoseWarning(getPendingDose(context), nowMs);
const listButtonIds = (driver: Driver) =>
  driver.buttons.filter(({ position }) => position.row === 1).map(({ id }) => id);

describe('the first dose', () => {
  it('waits for a rhythm', () => {
    expect(startArrest().tiles[1]).toEqual({
      label: 'antiarrhythmic',
      urgency: 'none',
      status: 'awaitingRhythm',
    });
  });

  it('is neither due nor offered before the third shock', () => {
    const driver = startArrest().deliverShocks('0:00', '2:00').waitUntil('4:00').press('shockable');

    expect(listDueDoses(driver)).toEqual([]);
    expect(listButtonIds(driver)).toEqual(['epinephrine_iv', 'access']);
    expect(driver.tiles[1]).toMatchObject({ urgency: 'none', status: 'afterShock', count: 3 });
  });

  it('is due after the third shock, with the buttons of both drugs', () => {
    const driver = startAtThirdShock();

    expect(listDueDoses(driver)).toEqual(FIRST_DOSES);
    expect(listButtonIds(driver)).toEqual(['epinephrine_iv', 'amiodarone', 'lidocaine']);
    expect(driver.tiles[1]).toEqual({ label: 'antiarrhythmic', urgency: 'due', status: 'dueNow' });
  });

  it('sounds a tone and logs no reminder, because a press made it due', () => {
    const driver = startAtThirdShock();

    expect(driver.store.alert).toEqual({
      tone: 'drug_due',
      text: 'Amiodarone 300 mg IV/IO due',
    });
    expect(driver.getReminders(/Amiodarone|Lidocaine/)).toEqual([]);
  });

  it('is the drug that is chosen in Settings', () => {
    const driver = startArrest({ settings: { preferredAntiarrhythmic: 'lidocaine' } });

    expect(listDueDoses(driver.deliverShocks('0:00', '2:00', '4:00'))).toEqual([
      'lidocaine 1–1.5 mg/kg due',
    ]);
  });

  it('is never overdue', () => {
    expect(listDueDoses(startAtThirdShock().advanceTime(3_600_000))).toEqual(FIRST_DOSES);
  });

  it('is neither due nor offered once the rhythm is non-shockable', () => {
    const driver = startAtThirdShock().wait(60).press('nonshockable');

    expect(listDueDoses(driver)).toEqual([]);
    expect(listButtonIds(driver)).toEqual(['epinephrine_iv', 'access']);
    expect(driver.tiles[1].status).toBe('notIndicated');
  });

  it('is due again as soon as the rhythm is shockable again', () => {
    const driver = startAtThirdShock().wait(60).press('nonshockable').wait(60).press('shockable');

    expect(listDueDoses(driver)).toEqual(FIRST_DOSES);
  });

  it('is not due with a pulse', () => {
    expect(startAtThirdShock().press('rosc').dueDoses).toEqual([]);
  });
});

describe.each([
  { drugId: 'amiodarone', otherId: 'lidocaine', secondDose: '150 mg', intervalSec: 180 },
  { drugId: 'lidocaine', otherId: 'amiodarone', secondDose: '0.5–0.75 mg/kg', intervalSec: 300 },
])('after a first dose of $drugId', ({ drugId, otherId, secondDose, intervalSec }) => {
  const secondDoseDue = [`${drugId} ${secondDose} due`];
  const startWithDose = () => startAtThirdShock().press(drugId);
  const startBeforeIntervalEnd = () =>
    startWithDose()
      .deliverShocks('4:30', '5:00')
      .wait(intervalSec - 61);

  it('the second dose is not due after one more shock', () => {
    const driver = startWithDose().deliverShocks('10:00');

    expect(listDueDoses(driver)).toEqual([]);
    expect(driver.tiles[1]).toMatchObject({ status: 'afterShock', count: 5 });
  });

  it('the second dose, and no other drug, is due after two more shocks', () => {
    const driver = startWithDose().deliverShocks('8:00', '10:00');

    expect(listDueDoses(driver)).toEqual(secondDoseDue);
    expect(driver.getButton(drugId)).toMatchObject({ caption: secondDose, variant: 'due' });
    expect(driver.getReminders(new RegExp(drugId, 'i'))).toEqual([]);
  });

  it('the second dose also waits for its interval', () => {
    const driver = startBeforeIntervalEnd();

    expect(listDueDoses(driver)).toEqual([]);
    expect(driver.tiles[1]).toMatchObject({ urgency: 'none', status: 'dueIn', seconds: 1 });
    expect(listDueDoses(driver.wait(1))).toEqual(secondDoseDue);
  });

  it('the end of the interval logs a reminder', () => {
    expect(startBeforeIntervalEnd().wait(1).getReminders(new RegExp(drugId, 'i'))).toEqual([
      expect.stringContaining(`${secondDose} IV/IO due`),
    ]);
  });

  it('an interval that ends with the shock logs no reminder', () => {
    const driver = startWithDose()
      .deliverShocks('4:30')
      .wait(intervalSec - 30);

    expect(listDueDoses(driver.press('shockable', 'shock_delivered'))).toEqual(secondDoseDue);
    expect(driver.getReminders(new RegExp(drugId, 'i'))).toEqual([]);
  });

  it('an interval that ends in a non-shockable rhythm logs no reminder', () => {
    const driver = startBeforeIntervalEnd().press('nonshockable').wait(60).press('shockable');

    expect(listDueDoses(driver)).toEqual(secondDoseDue);
    expect(driver.getReminders(new RegExp(drugId, 'i'))).toEqual([]);
  });

  it('a press inside the interval asks for confirmation', () => {
    const driver = startWithDose().wait(intervalSec - 1);
    driver.tryPress(drugId);

    expect(getWarning(driver)).toBe('early');
  });

  it('the other drug asks for confirmation', () => {
    const driver = startWithDose();
    driver.tryPress(otherId);

    expect(getWarning(driver)).toBe('second_antiarrhythmic');
  });

  it('neither drug is prompted once both are logged', () => {
    const driver = startWithDose().pressAndConfirm(otherId).deliverShocks('8:00', '10:00');

    expect(listDueDoses(driver)).toEqual([]);
    expect(driver.tiles[1].status).toBe('noMoreDue');
  });

  it('no drug is prompted after the second dose', () => {
    const driver = startWithDose().deliverShocks('8:00', '10:00').press(drugId);

    expect(listDueDoses(driver.deliverShocks('14:00', '16:00'))).toEqual([]);
  });
});

describe('the maximum', () => {
  it('disables amiodarone after two doses', () => {
    const driver = startAtThirdShock().press('amiodarone').wait(180).press('amiodarone').wait(180);

    expect(driver.getButton('amiodarone')).toMatchObject({
      isMaxReached: true,
      variant: 'disabled',
    });
    expect(driver.tryPress('amiodarone')).toBe('ignored');
    expect(driver.tiles[1].status).toBe('maxReached');
  });

  it('allows a third lidocaine dose, and then disables the button', () => {
    const driver = startAtThirdShock().press('lidocaine');
    driver.wait(300).press('lidocaine').wait(300).press('lidocaine');

    expect(driver.actionTexts.slice(-3)).toEqual([
      'Lidocaine 1–1.5 mg/kg IV/IO given (dose 1)',
      'Lidocaine 0.5–0.75 mg/kg IV/IO given (dose 2)',
      'Lidocaine 0.5–0.75 mg/kg IV/IO given (dose 3)',
    ]);
    expect(driver.getButton('lidocaine').isMaxReached).toBe(true);
  });

  it('is shown with the second lidocaine dose', () => {
    const driver = startAtThirdShock().press('lidocaine').deliverShocks('8:00', '10:00');

    expect(driver.press('epinephrine_iv').prompt.detail).toBe(
      '60 kg: 30–45 mg · 80 kg: 40–60 mg\n100 kg: 50–75 mg. 3 mg/kg in total at most',
    );
  });
});

describe('a dose from "Log event"', () => {
  it('counts as the first dose before the third shock', () => {
    const driver = startArrest().logEvent('amiodarone_1').deliverShocks('0:10', '3:00');

    expect(listDueDoses(driver)).toEqual([]);
    expect(listDueDoses(driver.deliverShocks('5:00'))).toEqual(['amiodarone 150 mg due']);
  });

  it('stops all prompts if it is a second-dose amount', () => {
    const driver = startArrest().logEvent('amiodarone_2').deliverShocks('0:10', '2:10', '4:10');

    expect(listDueDoses(driver)).toEqual([]);
  });

  it('fires the reminder now if it is retimed so that its interval is over', () => {
    const driver = startAtThirdShock().logEvent('amiodarone_1').deliverShocks('4:30', '6:30');

    expect(driver.retimeEntry('Amiodarone', '3:20').getReminders(/Amiodarone/)).toEqual([
      '6:30 Amiodarone 150 mg IV/IO due',
    ]);
  });

  it('counts the shocks after its own time', () => {
    const driver = startAtThirdShock().deliverShocks('6:00').logEvent('amiodarone_1', 60);

    expect(listDueDoses(driver.deliverShocks('8:00'))).toEqual(['amiodarone 150 mg due']);
  });
});
