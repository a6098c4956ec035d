import type { ScriptStep, SessionScript } from '../../dev/run-script';
import { createShocks, type StoredSession } from './stored-sessions';

/** The session one second after the last of `presses`. */
function createState(
  protocolId: SessionScript['protocolId'],
  ...presses: ScriptStep[]
): StoredSession {
  return { protocolId, presses, elapsedSec: Math.max(...presses.map(([atSec]) => atSec)) + 1 };
}

const FIRST_SHOCK = createShocks(14);

/** The live screen while it offers each kind of detail. The rhythms and joules are in other states. */
export const DETAIL_STATES = {
  'detail-access': createState('acls', ...FIRST_SHOCK, [52, 'access']),
  'detail-airway': createState('acls', ...FIRST_SHOCK, [52, 'airway']),
  'detail-confirmation': createState(
    'acls',
    ...FIRST_SHOCK,
    [40, 'airway'],
    [70, 'airway_confirmed'],
  ),
  'detail-amount': createState('acls', ...FIRST_SHOCK, [
    52,
    { type: 'log_event', optionId: 'lidocaine_1', agoSec: 0 },
  ]),
  'detail-im-amount': createState('anaphylaxis', [20, 'epinephrine_im']),
  'detail-fluid': createState('anaphylaxis', [20, 'epinephrine_im'], [60, 'fluid']),
};
