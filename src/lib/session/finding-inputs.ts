import type { OwnedOption } from '@/lib/protocols/options';
import type { CauseStatus, SituationId } from '@/models/findings';
import type { Cause } from '@/models/protocol';

import type { LogEntryInput } from './record';

const STATUS_WORDS: Record<CauseStatus, string> = {
  open: 'open again',
  considered: 'suspected',
  ruled_out: 'ruled out',
  treated: 'treated',
};

export function createCauseInput({ id, name }: Cause, status: CauseStatus): LogEntryInput {
  return {
    kind: 'action',
    text: `Cause ${STATUS_WORDS[status]}: ${name}`,
    effects: { cause: { id, status } },
  };
}

export function createSituationInput(
  id: SituationId,
  name: string,
  isPresent: boolean,
): LogEntryInput {
  return {
    kind: 'action',
    text: `Situation ${isPresent ? 'present' : 'cleared'}: ${name}`,
    effects: { situation: { id, isPresent, name } },
  };
}

/** One entry logs the option and marks its cause treated, so that one undo takes back both. */
export function createOptionInput(option: OwnedOption): LogEntryInput {
  const { id, logText, dose, intervention, cause } = option;
  return {
    kind: 'action',
    text: logText,
    effects: {
      optionId: id,
      dose,
      intervention,
      cause: cause && { ...cause, status: 'treated' },
    },
  };
}
