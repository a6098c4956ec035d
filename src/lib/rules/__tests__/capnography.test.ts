import { getLastEtco2 } from '@/lib/rules/capnography';

import { startArrest } from '../../../../test/support/session-driver';

describe('an EtCO2', () => {
  it.each([
    [[9], 'low'],
    [[10], null],
    [[12, 22], null],
    [[12, 23], 'rise'],
    [[30, 30, 12, 23], 'rise'],
  ])('of %j has the finding %s', (values, finding) => {
    const driver = startArrest();
    for (const value of values) driver.logEvent('etco2', 0, value).advanceTime(1000);

    expect(getLastEtco2(driver.context)).toMatchObject({ value: values.at(-1), finding });
  });

  it.each([
    ['5:00', 'low'],
    ['5:00.001', null],
  ])('of 8 from 0:00 has at %s the finding %s', (time, finding) => {
    const { context } = startArrest().logEvent('etco2', 0, 8).skipTo(time);

    expect(getLastEtco2(context)).toMatchObject({ value: 8, finding });
  });
});
