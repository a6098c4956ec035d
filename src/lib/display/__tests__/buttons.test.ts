import {
  type SessionDriver,
  startAnaphylaxis,
  startArrest,
} from '../../../../test/support/session-driver';

const getLabelAt = ({ buttons }: SessionDriver, row: number, column: number) =>
  buttons.find(({ position }) => position.row === row && position.column === column)?.label;
const listRedIds = ({ buttons }: SessionDriver) =>
  buttons.filter(({ variant }) => variant === 'danger').map(({ id }) => id);

describe('a finished button', () => {
  it('for access is replaced by "Other drug"', () => {
    expect(getLabelAt(startArrest().press('access'), 1, 2)).toBe('Other drug');
  });

  it('for the airway is replaced by "Airway confirmed", and then by "EtCO2"', () => {
    const driver = startArrest().press('airway');

    expect(getLabelAt(driver, 0, 0)).toBe('Airway confirmed');
    expect(getLabelAt(driver.wait(1).press('airway_confirmed'), 0, 0)).toBe('EtCO2');
  });

  it('for the confirmation returns with a second airway', () => {
    const driver = startArrest().press('airway').wait(1).press('airway_confirmed');

    expect(getLabelAt(driver.wait(60).logEvent('airway'), 0, 0)).toBe('Airway confirmed');
  });

  it.each([
    ['oxygen', 0, 'Nebulizer'],
    ['trigger_removed', 4, 'Other drug'],
  ])('for %s, in column %d, is replaced by "%s"', (actionId, column, label) => {
    expect(getLabelAt(startAnaphylaxis().press(actionId), 2, column)).toBe(label);
  });

  it('locks its position, so that a double tap does not press its replacement', () => {
    expect(startArrest().press('airway').tryPress('airway_confirmed')).toBe('ignored');
  });
});

describe('a red fill', () => {
  it('is not used for an overdue drug', () => {
    const driver = startArrest().press('nonshockable').wait(120).press('nonshockable');

    expect(listRedIds(driver)).toEqual([]);
  });

  it('is not used for "Cardiac arrest" in anaphylaxis', () => {
    expect(startAnaphylaxis().getButton('cardiac_arrest').variant).toBe('outlined');
  });

  it('is used for "Pulse lost"', () => {
    expect(listRedIds(startArrest().press('rosc'))).toEqual(['pulse_lost']);
  });
});
