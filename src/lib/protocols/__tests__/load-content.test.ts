import { loadContent } from '@/lib/protocols/load-content';
import { getEventOptions } from '@/lib/rules/events';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

import { startArrest } from '../../../../test/support/session-driver';

function editFiles(edit) {
  const files = JSON.parse(JSON.stringify(BUNDLED_PROTOCOL_FILES));
  edit(files);
  return files;
}

function listAvailableIds(edit) {
  const { protocols } = loadContent(editFiles(edit));
  return Object.keys(protocols).filter((id) => protocols[id] !== null);
}

const findItem = (items, id) => items.find((item) => item.id === id);
const findAction = (protocol, id) => findItem(protocol.sharedActions, id);

it('accepts the bundled files', () => {
  const content = loadContent(BUNDLED_PROTOCOL_FILES);

  expect(content.errors).toEqual({ acls: [], anaphylaxis: [], drugs: [], events: [] });
});

it.each([
  ['a missing field', (acls) => delete acls.timing, 'timing'],
  ['a zero interval', (acls) => (acls.timing.cycleSec = 0), 'cycleSec'],
  ['empty text', (acls) => (acls.steps[0].dialogue = ''), 'dialogue'],
  ['an unknown placeholder', (acls) => (acls.steps[0].dialogue = '{dose}'), 'Unknown placeholder'],
  ['an unclosed placeholder', (acls) => (acls.phrases.nextDose = '{drug'), 'Unknown placeholder'],
  ['a duplicate step', (acls) => acls.steps.push(acls.steps[0]), 'Duplicate step id'],
  ['an unknown field', (acls) => (acls.timing.warningSec = 5), 'warningSec'],
  ['another name', (acls) => (acls.name = 'Code blue'), 'name'],
  ['a renamed action', (acls) => (findAction(acls, 'access').id = 'iv_access'), 'id: expected'],
  [
    'timerEffects without nextStepId',
    (acls) => (findAction(acls, 'access').timerEffects = [{ timerId: 'cpr', op: 'reset' }]),
    'timerEffects must be []',
  ],
  [
    'a rhythm that starts no cycle',
    (acls) => (findAction(acls, 'shockable').timerEffects = []),
    'timerEffects must be [reset]',
  ],
  [
    'a pre-charge that outlasts the cycle',
    (acls) => (acls.timing.prechargeSec = 120),
    'within cycleSec',
  ],
  [
    'a checklist on a CPR step',
    (acls) => (findItem(acls.steps, 'cpr_shockable').checklist = [{ label: 'Pads' }]),
    'unless it is a CPR step',
  ],
  ['a duplicate cause', (acls) => acls.causes.push(acls.causes[0]), 'Duplicate cause id'],
  ['a duplicate action', (acls) => (findAction(acls, 'access').id = 'rosc'), 'Duplicate action id'],
  ['a missing step', (acls) => acls.steps.pop(), 'Missing step "post_arrest"'],
  ['a foreign start step', (acls) => (acls.startStepId = 'treat'), 'startStepId'],
  ['an unknown step', (acls) => (findAction(acls, 'rosc').nextStepId = 'ward'), 'nextStepId'],
  [
    'a foreign next step',
    (acls) => (findAction(acls, 'rosc').nextStepId = 'observe'),
    'is not in protocol "acls"',
  ],
  [
    'a foreign drug',
    (acls) => (findAction(acls, 'epinephrine_iv').drugId = 'epinephrine_im'),
    'not a drug of this protocol',
  ],
  [
    'a drug without a button',
    (acls) => (findAction(acls, 'lidocaine').drugId = 'amiodarone'),
    'No action logs drug "lidocaine"',
  ],
  [
    'a dose whose log line does not name it',
    (acls) => (findAction(acls, 'amiodarone').logText = 'Given'),
    'must hold {drug}',
  ],
  [
    'a number on an action that counts nothing',
    (acls) => (findAction(acls, 'rosc').logText = 'ROSC {number}'),
    'holds {number}',
  ],
  ['a missing topic', (acls) => delete acls.topics.access, 'topics.access'],
  [
    'an unreachable step',
    (acls) => (findAction(acls, 'rosc').nextStepId = null),
    'Step "post_arrest" is unreachable',
  ],
  [
    'a dead end',
    (acls) => (findItem(acls.steps, 'post_arrest').actions = []),
    'Step "post_arrest" has no exit',
  ],
])('rejects ACLS, and only ACLS, for %s', (_name, edit, error) => {
  const { protocols, errors } = loadContent(editFiles(({ acls }) => edit(acls)));

  expect(errors.acls.join()).toContain(error);
  expect(protocols.acls).toBeNull();
  expect(protocols.anaphylaxis).not.toBeNull();
});

it('rejects an anaphylaxis step that could not prompt its dose', () => {
  expect(listAvailableIds(({ anaphylaxis }) => delete anaphylaxis.steps[0].doseDue)).toEqual([
    'acls',
  ]);
});

it.each([
  ['epinephrine_iv', ['anaphylaxis']],
  ['amiodarone', ['anaphylaxis']],
  ['lidocaine', ['anaphylaxis']],
  ['epinephrine_im', ['acls']],
])('with no dose for %s leaves %j available', (drugId, expectedIds) => {
  expect(listAvailableIds(({ drugs }) => (findItem(drugs, drugId).doseText = []))).toEqual(
    expectedIds,
  );
});

it.each([
  ['epinephrine_iv', { eligibleRhythms: [] }, 'eligibleRhythms'],
  ['amiodarone', { maxIntervalSec: 600 }, 'maxIntervalSec'],
  ['amiodarone', { firstDoseOverdueSec: 120 }, 'firstDoseOverdueSec'],
  ['lidocaine', { eligibleRhythms: ['shockable', 'nonshockable'] }, 'eligibleRhythms'],
  ['calcium', { maxDoses: 2 }, 'maxDoses'],
])('rejects %s with %j, and gives the reason', (drugId, changes, reason) => {
  const content = loadContent(
    editFiles(({ drugs }) => Object.assign(findItem(drugs, drugId), changes)),
  );

  expect(content.errors.drugs.join()).toContain(reason);
  expect(findItem(content.drugs, drugId)).toBeUndefined();
});

it('rejects a drug that is overdue before it is due', () => {
  expect(listAvailableIds(({ drugs }) => (drugs[0].maxIntervalSec = 180))).toEqual(['anaphylaxis']);
});

it('rejects both copies of a duplicate drug', () => {
  expect(listAvailableIds(({ drugs }) => drugs.push(drugs[0]))).toEqual(['anaphylaxis']);
});

it('blocks both algorithms if the drug table is not a list', () => {
  expect(listAvailableIds((files) => (files.drugs = {}))).toEqual([]);
});

it('blocks no algorithm for an invalid event catalog', () => {
  expect(listAvailableIds((files) => (files.events = null))).toEqual(['acls', 'anaphylaxis']);
});

it('keeps the drugs in "Log event" if the event catalog is invalid', () => {
  const content = loadContent(editFiles((files) => (files.events = null)));

  expect(getEventOptions(content, startArrest().state).map(({ id }) => id)).toContain('calcium');
});

it('logs at launch why a file was rejected', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  startArrest({ protocolFiles: editFiles(({ events }) => delete events[0].label) });

  expect(warn.mock.calls).toEqual([
    ['Validating events.json failed', expect.stringContaining('label')],
  ]);
});

describe('with ACLS unavailable', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  const files = editFiles((copy) => (copy.acls = null));

  it('an arrest cannot be started', () => {
    expect(() => startArrest({ protocolFiles: files })).toThrow('unavailable');
  });

  it('a session that is open can be ended', () => {
    const driver = startArrest().press('nonshockable').relaunch(200, files);

    expect(driver.endSession('transferred').state.outcome).toBe('transferred');
  });
});
