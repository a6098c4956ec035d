import { formatHandover } from '@/lib/report/copy-text';
import { getEventOptions } from '@/lib/rules/events';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

import { startArrest } from '../../../../test/support/session-driver';

const ROW = {
  id: 'esmolol',
  category: 'unprompted',
  name: 'Esmolol',
  summaryName: 'Esmolol',
  route: 'IV',
  doseText: ['40 mg'],
  minIntervalSec: 0,
  maxIntervalSec: null,
  maxDoses: null,
  eligibleRhythms: [],
};
const protocolFiles = { ...BUNDLED_PROTOCOL_FILES, drugs: [...BUNDLED_PROTOCOL_FILES.drugs, ROW] };

const startWithDose = () =>
  startArrest({ protocolFiles }).press('nonshockable').logEvent('esmolol_1');

describe('a drug that is added as one row of the drug table', () => {
  it('is in "Log event"', () => {
    const { app, state } = startArrest({ protocolFiles });

    expect(getEventOptions(app.content, state)).toContainEqual(
      expect.objectContaining({ group: 'other_drug', label: 'Esmolol', caption: '40 mg' }),
    );
  });

  it('is in the log', () => {
    expect(startWithDose().copiedText).toContain('Esmolol 40 mg IV given (dose 1)');
  });

  it('is in the handover', () => {
    const { record, nowMs } = startWithDose();

    expect(formatHandover(record, nowMs)).toContain('Esmolol: 1, last at 13:58:10');
  });

  it('changes no tile and no button', () => {
    const { tiles, buttons } = startArrest().press('nonshockable');

    expect(startWithDose()).toMatchObject({ tiles, buttons });
  });
});
