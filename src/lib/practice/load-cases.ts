import { findDuplicateIds } from '@/lib/protocols/find-errors';
import { validateInput } from '@/lib/validation';
import { type PracticeCase, practiceCaseSchema, type Stage } from '@/models/practice-case';
import { BUNDLED_CASE_FILES } from '@/protocols/cases';

import { isShockable } from './waveforms';

export interface LoadedCase {
  id: string;
  /** Null if the file failed validation. */
  practiceCase: PracticeCase | null;
  errors: string[];
}

function findStageErrors(stage: Stage, laterStages: Stage[]): string[] {
  const { id, condition, waveformId, transitions, outcome } = stage;
  const canBeShocked = isShockable(waveformId);
  const errors = [
    (transitions.length === 0) === (outcome === undefined) &&
      'must have either transitions or an outcome',
    condition !== 'arrest' &&
      (canBeShocked || waveformId === 'asystole') &&
      `has a pulse with waveformId=${waveformId}`,
    !canBeShocked &&
      transitions.some(({ shockCount }) => shockCount > 0) &&
      `waits for a shock with waveformId=${waveformId}`,
    ...transitions.map(
      ({ stageId }) =>
        !laterStages.some((later) => later.id === stageId) &&
        `leads to stageId=${stageId}, which is not a later stage`,
    ),
  ];
  return errors.flatMap((error) => (error ? `Stage "${id}" ${error}` : []));
}

function findCaseErrors(expectedId: string, practiceCase: PracticeCase): string[] {
  const { id, protocolId, stages, criticalActions } = practiceCase;
  const firstCondition = protocolId === 'acls' ? 'arrest' : 'reaction';
  return [
    ...(id === expectedId ? [] : [`id=${id} must be ${expectedId}`]),
    ...(stages[0].condition === firstCondition
      ? []
      : [`The first stage must have condition=${firstCondition}`]),
    ...findDuplicateIds('stage', stages),
    ...stages.flatMap((stage, index) => findStageErrors(stage, stages.slice(index + 1))),
    ...criticalActions.flatMap((action) => {
      if (action.type !== 'milestone' || action.stageId === undefined) return [];
      if (action.shockNumber) return `"${action.label}" has both stageId and shockNumber`;
      const isKnown = stages.some((stage) => stage.id === action.stageId);
      return isKnown ? [] : `"${action.label}" has an unknown stageId=${action.stageId}`;
    }),
  ];
}

/** Validates each file alone, so that an invalid one does not block the others. */
export function loadCases(files: Record<string, unknown>): LoadedCase[] {
  return Object.entries(files).map(([id, file]) => {
    const { value, reason } = validateInput(practiceCaseSchema, file);
    if (reason !== null) return { id, practiceCase: null, errors: [reason] };
    const errors = findCaseErrors(id, value);
    return { id, practiceCase: errors.length === 0 ? value : null, errors };
  });
}

let bundledCases: LoadedCase[] | undefined;

/** Validates on the first call, which a launch and a real code never make. */
export function getBundledCases(): LoadedCase[] {
  return (bundledCases ??= loadCases(BUNDLED_CASE_FILES));
}

/** Null without a `caseId`, or if its file is invalid. Such a session runs as a free practice. */
export function findCase(caseId: string | undefined): PracticeCase | null {
  if (caseId === undefined) return null;
  return getBundledCases().find(({ id }) => id === caseId)?.practiceCase ?? null;
}
