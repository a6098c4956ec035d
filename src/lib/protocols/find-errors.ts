import type { Action, ActionId } from '@/models/action';
import {
  FIRST_STEP_IDS,
  type ProtocolId,
  STEP_TRAITS,
  type StepId,
  stepIdSchema,
} from '@/models/clinical';
import type { ProtocolFile } from '@/models/protocol';

import { listOptions } from './options';
import { getAllActions, getStepActions } from './steps';

/** The actions that the rules need. */
const REQUIRED_ACTION_IDS: Record<ProtocolId, ActionId[]> = {
  acls: [
    'shock_delivered',
    'resume_cpr',
    'epinephrine_iv',
    'amiodarone',
    'lidocaine',
    'pulse_lost',
  ],
  anaphylaxis: ['epinephrine_im', 'cardiac_arrest'],
};
const CPR_STEP_IDS: StepId[] = ['cpr_shockable', 'cpr_nonshockable'];

/** The message of each check that does not hold. */
function listFailures(checks: [isValid: boolean, message: string][]): string[] {
  return checks.filter(([isValid]) => !isValid).map(([, message]) => message);
}

export function findDuplicateIds(itemName: string, items: { id: string }[]): string[] {
  return items
    .filter((item, index) => items.findIndex(({ id }) => id === item.id) !== index)
    .map(({ id }) => `Duplicate ${itemName} id "${id}"`);
}

function findStepErrors(file: ProtocolFile): string[] {
  const isOwnStep = (stepId: StepId): boolean => STEP_TRAITS[stepId].protocolId === file.id;
  const stepIds = file.steps.map(({ id }) => id);
  const referencedIds = [
    ...stepIds,
    ...[...file.sharedActions, ...file.sheetButtons].flatMap((button) => button.stepIds),
  ];
  return [
    ...findDuplicateIds('step', file.steps),
    ...stepIdSchema.options
      .filter((stepId) => isOwnStep(stepId) && !stepIds.includes(stepId))
      .map((stepId) => `Missing step "${stepId}"`),
    ...referencedIds
      .filter((stepId) => !isOwnStep(stepId))
      .map((stepId) => `Step "${stepId}" belongs to another protocol`),
  ];
}

/** What entering `stepId` does to the CPR timer. */
function getTimerOperation(stepId: StepId | null): 'reset' | 'stop' | '' {
  if (stepId === null || STEP_TRAITS[stepId].protocolId !== 'acls') return '';
  return Object.values(FIRST_STEP_IDS).includes(stepId) ? 'stop' : 'reset';
}

function findActionErrors(file: ProtocolFile, action: Action): string[] {
  const { id, nextStepId, drugId, increments, logText, intervention } = action;
  const timerOperation = getTimerOperation(nextStepId);
  const isOwnStep = !nextStepId || STEP_TRAITS[nextStepId].protocolId === file.id;
  const doseStepId = file.id === 'anaphylaxis' ? 'support' : null;
  return listFailures([
    [
      isOwnStep || nextStepId === 'start_cpr',
      `nextStepId "${nextStepId}" is not in protocol "${file.id}"`,
    ],
    [
      action.timerEffects.map(({ op }) => op).join() === timerOperation,
      `timerEffects must be [${timerOperation}] with nextStepId ${nextStepId}`,
    ],
    [drugId === null || drugId === id, `drugId "${drugId}" must equal the id of its action`],
    [
      drugId === null ||
        (nextStepId === doseStepId && !increments && !intervention && !action.caption),
      `a dose needs nextStepId ${doseStepId}, and no increments, intervention or caption`,
    ],
    [
      (increments !== null) === (id === 'shock_delivered'),
      'increments must be set on "shock_delivered" only',
    ],
    [!increments || nextStepId === 'cpr_shockable', 'a shock needs nextStepId "cpr_shockable"'],
    [!action.isOnce || intervention !== undefined, 'isOnce needs an intervention'],
    [
      logText.includes('{drug}') === (drugId !== null),
      'logText must hold {drug} if and only if drugId is set',
    ],
    [
      !logText.includes('{number}') || drugId !== null || increments !== null,
      'logText holds {number} without drugId or increments',
    ],
  ]).map((error) => `Action "${id}": ${error}`);
}

function findGraphErrors(file: ProtocolFile): string[] {
  const getNextStepIds = (stepId: StepId): StepId[] =>
    getStepActions(file, stepId).flatMap(({ nextStepId }) => nextStepId ?? []);
  const reachedIds = new Set<StepId>([file.startStepId]);
  // A Set's iterator also visits the items that are added during iteration.
  for (const stepId of reachedIds) {
    if (STEP_TRAITS[stepId].protocolId !== file.id) continue;
    getNextStepIds(stepId).forEach((nextStepId) => reachedIds.add(nextStepId));
  }
  return file.steps.flatMap(({ id }) =>
    listFailures([
      [reachedIds.has(id), `Step "${id}" is unreachable`],
      [getNextStepIds(id).some((nextId) => nextId !== id), `Step "${id}" has no exit`],
    ]),
  );
}

function findMessageErrors({ steps }: ProtocolFile): string[] {
  return steps.flatMap((step) =>
    listFailures([
      [
        'doseDue' in step === (STEP_TRAITS[step.id].phase === 'reaction'),
        `Step "${step.id}" must have doseDue if and only if it is part of a reaction`,
      ],
      [
        'checklist' in step !== CPR_STEP_IDS.includes(step.id),
        `Step "${step.id}" must have a checklist unless it is a CPR step`,
      ],
    ]),
  );
}

/** Checks what the schema cannot: unique ids, references, consistency and reachability. */
export function findProtocolErrors(file: ProtocolFile): string[] {
  const stepErrors = findStepErrors(file);
  if (stepErrors.length > 0) return stepErrors;
  const actions = getAllActions(file);
  return [
    ...findDuplicateIds('action', actions),
    ...REQUIRED_ACTION_IDS[file.id]
      .filter((actionId) => !actions.some(({ id }) => id === actionId))
      .map((actionId) => `Missing action "${actionId}"`),
    ...actions.flatMap((action) => findActionErrors(file, action)),
    ...findGraphErrors(file),
    ...findMessageErrors(file),
    ...(file.id === 'acls' ? findDuplicateIds('cause', file.causes) : []),
    ...(file.id === 'acls' ? findDuplicateIds('option', listOptions(file)) : []),
  ];
}
