import { canCardShowDetails, getDetailOffer } from '@/lib/display/detail-offer';
import { CARD_ROW } from '@/models/action';

import { addDetail } from '../../../../test/support/record-commands';
import {
  type SessionDriver,
  startAnaphylaxis,
  startArrest,
} from '../../../../test/support/session-driver';

function listChoices({ record, app, context, nowMs }: SessionDriver) {
  const offer = getDetailOffer(record, { content: app.content, settings: context.settings }, nowMs);
  return offer?.choices.map(({ label }) => label);
}

function isShownInCard({ prompt, buttons, state }: SessionDriver) {
  return canCardShowDetails(
    prompt,
    buttons.filter(({ position }) => position.row === CARD_ROW),
    state,
  );
}

describe('the choices', () => {
  it.each([
    ['shockable', ['VF', 'pVT']],
    ['nonshockable', ['PEA', 'Asystole']],
    ['shock', ['120', '150', '200', '360']],
    ['access', ['IV', 'IO']],
    ['airway', ['Tube', 'Supraglottic']],
    ['lidocaine_1', ['50', '75', '100', '150']],
    ['calcium', ['1', '2', '3']],
    ['epinephrine_iv_1', undefined],
  ])('after %s are %j', (optionId, expected) => {
    expect(listChoices(startArrest().logEvent(optionId))).toEqual(expected);
  });

  it('include the energies of the user’s defibrillator', () => {
    const driver = startArrest({ settings: { shockEnergiesJ: [200, 300, 360] } });

    expect(listChoices(driver.logEvent('shock'))).toEqual(['150', '200', '300', '360']);
  });

  it('last for 10 s', () => {
    const driver = startAnaphylaxis().press('epinephrine_im');

    expect([listChoices(driver.wait(9)), listChoices(driver.wait(1))]).toEqual([
      ['0.3', '0.5'],
      undefined,
    ]);
  });

  it('leave with an undo', () => {
    expect(listChoices(startArrest().logEvent('access').undoLast())).toBeUndefined();
  });
});

describe('the card', () => {
  it.each([[['0:10']], [['0:10', '2:10']]])('shows the joules after shocks at %j', (times) => {
    expect(isShownInCard(startArrest().deliverShocks(...times))).toBe(true);
  });

  it.each([
    ['"Shock delivered"', () => startArrest().press('shockable')],
    ['the order for a drug', () => startArrest().press('nonshockable')],
    ['the hint of a due drug', () => startArrest().deliverShocks('0:10', '2:10', '4:10')],
    [
      'the checklist',
      () => startArrest().setMode('experienced').deliverShocks('0:10').wait(30).press('access'),
    ],
    ['a rhythm check', () => startArrest().deliverShocks('0:10').wait(120).press('access')],
  ])('keeps its space for %s', (_name, startSession) => {
    expect(isShownInCard(startSession())).toBe(false);
  });
});

describe('a detail', () => {
  it('is not taken from the energies in Settings', () => {
    const driver = startArrest({ settings: { shockEnergiesJ: [200] } }).deliverShocks('0:10');

    expect(driver.copiedText).toMatch(/Shock 1 delivered$/);
  });

  it('stays with its shock when the shock is renumbered', () => {
    const driver = addDetail(startArrest().deliverShocks('0:50'), 'Shock 1', 200);

    expect(driver.logEvent('shock', 30).copiedText).toContain('(+00:50) Shock 2 delivered: 200 J');
  });

  it('can be removed', () => {
    const driver = addDetail(startArrest().deliverShocks('0:10'), 'Shock 1', 200);

    expect(addDetail(driver, 'Shock 1', undefined).copiedText).toMatch(/Shock 1 delivered$/);
  });

  it.each([0, 361, 'VF'])('of a shock cannot be %j', (detail) => {
    expect(() => addDetail(startArrest().deliverShocks('0:10'), 'Shock 1', detail)).toThrow(
      'ignored',
    );
  });

  it('does not stop the utterance after a shock', () => {
    const driver = startArrest().deliverShocks('0:10', '2:10').wait(1);
    const { speech } = driver;

    expect(addDetail(driver, 'Shock 2', 200).speech).toBe(speech);
  });
});
