import {
  type DrugId,
  type ProtocolId,
  STEP_TRAITS,
  type StepId,
  stepIdSchema,
} from '@/models/clinical';
import type { Action, ProtocolFile } from '@/models/protocol';

import { getAllActions, getStepActions } from './steps';

/** The drugs that each protocol prompts, in priority order. */
export const PROTOCOL_DRUG_IDS: Record<ProtocolId, DrugId[]> = {
  acls: ['epinephrine_iv', 'amiodarone', 'lidocaine'],
  anaphylaxis: ['epinephrine_im'],
};

export function findDuplicateIds(itemName: string, items: { id: string }[]): string[] {
  return items
    .filter((item, index) => items.findIndex(({ id }) => id === item.id) !== index)
    .map(({ id }) => `Duplicate ${itemName} id "${id}"`);
}

function findStepErrors(file: ProtocolFile): string[] {
  const isOwnStep = (stepId: StepId): boolean => STEP_TRAITS[stepId].protocolId === file.id;
  const stepIds = file.steps.map(({ id }) => id);
  const referencedIds = [
    file.startStepId,
    ...stepIds,
    ...file.sharedActions.flatMap((action) => action.stepIds),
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

function findActionErrors(file: ProtocolFile, action: Action): string[] {
  const errors: string[] = [];
  const targetProtocolId = action.protocolId ?? file.id;
  if (action.nextStepId && STEP_TRAITS[action.nextStepId].protocolId !== targetProtocolId) {
    errors.push(`nextStepId "${action.nextStepId}" is not in protocol "${targetProtocolId}"`);
  }
  if (action.drugId && !PROTOCOL_DRUG_IDS[file.id].includes(action.drugId)) {
    errors.push(`drugId "${action.drugId}" is not a drug of this protocol`);
  }
  if (action.logText.includes('{drug}') !== (action.drugId !== null)) {
    errors.push('logText must hold {drug} if and only if drugId is set');
  }
  if (action.logText.includes('{number}') && !action.drugId && !action.increments) {
    errors.push('logText holds {number} without drugId or increments');
  }
  return errors.map((error) => `Action "${action.id}": ${error}`);
}

function findDrugErrors(file: ProtocolFile): string[] {
  const actions = getAllActions(file);
  return PROTOCOL_DRUG_IDS[file.id]
    .filter((drugId) => !actions.some((action) => action.drugId === drugId))
    .map((drugId) => `No action logs drug "${drugId}"`);
}

function findGraphErrors(file: ProtocolFile): string[] {
  const getNextStepIds = (stepId: StepId): StepId[] =>
    getStepActions(file, stepId).flatMap(({ nextStepId }) => nextStepId ?? []);
  const reachedIds = new Set([file.startStepId]);
  // A Set's iterator also visits the items that are added during iteration.
  for (const stepId of reachedIds) {
    if (STEP_TRAITS[stepId].protocolId !== file.id) continue;
    getNextStepIds(stepId).forEach((nextStepId) => reachedIds.add(nextStepId));
  }
  return file.steps.flatMap(({ id }) => [
    ...(reachedIds.has(id) ? [] : [`Step "${id}" is unreachable`]),
    ...(getNextStepIds(id).some((nextId) => nextId !== id) ? [] : [`Step "${id}" has no exit`]),
  ]);
}

function findMessageErrors(file: ProtocolFile): string[] {
  if (file.id === 'anaphylaxis') {
    return file.steps
      .filter((step) => STEP_TRAITS[step.id].phase === 'reaction' && !step.doseDue)
      .map(({ id }) => `Step "${id}" has no doseDue message`);
  }
  const topicIds = file.steps
    .flatMap((step) => step.cycles ?? [])
    .flatMap((cycle) => cycle.topicIds);
  return [
    ...findDuplicateIds('topic', file.topics),
    ...findDuplicateIds('cause', file.causes),
    ...topicIds
      .filter((topicId) => !file.topics.some(({ id }) => id === topicId))
      .map((topicId) => `Unknown topic id "${topicId}"`),
  ];
}

/** Checks what the schema cannot: unique ids, references and reachability. */
export function findProtocolErrors(file: ProtocolFile): string[] {
  const stepErrors = findStepErrors(file);
  if (stepErrors.length > 0) return stepErrors;
  const actions = getAllActions(file);
  return [
    ...findDuplicateIds('action', actions),
    ...actions.flatMap((action) => findActionErrors(file, action)),
    ...findDrugErrors(file),
    ...findGraphErrors(file),
    ...findMessageErrors(file),
  ];
}
