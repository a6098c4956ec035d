import type { Action } from '@/models/action';
import type { StepId } from '@/models/clinical';
import type { ProtocolFile } from '@/models/protocol';

/** Validation guarantees that a protocol holds every one of its steps. */
export function getStep<Step extends { id: StepId }>(
  protocol: { steps: Step[] },
  stepId: StepId,
): Step {
  const step = protocol.steps.find(({ id }) => id === stepId);
  if (!step) throw new Error(`The protocol has no step with stepId=${stepId}`);
  return step;
}

export function getStepActions(protocol: ProtocolFile, stepId: StepId): Action[] {
  const step = getStep<ProtocolFile['steps'][number]>(protocol, stepId);
  return [
    ...step.actions,
    ...protocol.sharedActions.filter(({ stepIds }) => stepIds.includes(stepId)),
  ];
}

export function getAllActions(protocol: ProtocolFile): Action[] {
  return [...protocol.steps.flatMap((step) => step.actions), ...protocol.sharedActions];
}
