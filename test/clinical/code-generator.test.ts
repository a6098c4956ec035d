import * as fc from 'fast-check';

import { PARAMETERS } from './check-codes';
import { codeArbitrary } from './code-generator';
import { runCode } from './code-runner';

describe('the generated codes', () => {
  const logTexts: string[] = [];

  beforeAll(() => {
    for (const code of fc.sample(codeArbitrary, PARAMETERS)) {
      runCode(
        code,
        () => {},
        (driver) => logTexts.push(driver.copiedText),
      );
    }
  });

  test.each([
    ['five shocks', /Shock 5 delivered/],
    ['a crossover to non-shockable', /Shockable[^]*Non-shockable/],
    ['a crossover to shockable', /Non-shockable[^]*Shockable/],
    ['two re-arrests', /Pulse lost[^]*ROSC[^]*Pulse lost/],
    ['a reopened session', /Code reopened/],
    ['a pulse that is lost after the end', /Pulse lost: code reopened/],
    ['a second antiarrhythmic dose', /(Amiodarone|Lidocaine).* given \(dose 2\)/],
    ['overdue epinephrine', /IV\/IO overdue/],
    ['anaphylaxis that arrests', /switched from anaphylaxis/],
    ['an infusion', /infusion started/],
    ['symptoms that return', /Symptoms returned/],
    ['a late entry', /\[entered [\d:]+\]$/m],
    ['a retimed entry', /\[retimed\]/],
    ['50 minutes', /\(\+5\d:/],
  ])('reach %s', (_name, pattern) => {
    expect(logTexts.filter((text) => pattern.test(text))).not.toEqual([]);
  });
});
