import { getDoseWarning } from '@/lib/rules/actions';
import { createRuleContext } from '@/lib/rules/context';
import { getDrugStatuses } from '@/lib/rules/drugs';
import { deriveSessionState } from '@/lib/session/derive-state';
import { getDoses, type SessionState } from '@/lib/session/state';
import { buildTimeline, getEnteredPhase } from '@/lib/session/timeline';
import { addSeconds, getSecondsSince } from '@/lib/time';
import type { Rhythm } from '@/models/clinical';
import type { PromptedDrug } from '@/models/drug';
import { DEFAULT_SETTINGS } from '@/models/settings';

import type { CaseContext } from './case-context';
import type { CaseEvent } from './patient';
import { getRhythmName, isShockable } from './waveforms';

/** A rhythm press within this time of a correct one is part of the same check. */
const SAME_CHECK_SEC = 30;

/** Each is a translation key. */
export type MistakeKind =
  | `misread_${'vf' | 'pvt' | 'organized' | 'asystole'}`
  | `shocked_${'organized' | 'asystole' | 'pulse'}`
  | 'missed_pulse'
  | 'early_check'
  | 'early_shock'
  | 'false_rosc'
  | 'false_arrest'
  | 'false_improvement'
  | 'early_dose'
  | 'dose_not_due'
  | 'wrong_amount'
  | 'second_antiarrhythmic'
  | 'arrest_drug_with_pulse'
  | 'im_in_arrest';

export interface Mistake {
  kind: MistakeKind;
  /** The drug's name, for a mistake in a dose. */
  drug?: string;
  /** The amount that the rules prompted, for `wrong_amount`. */
  amount?: string;
}

function findRhythmMistake({ stage, check, atMs }: CaseEvent, rhythm: Rhythm): MistakeKind | null {
  if (stage.condition !== 'arrest') return 'missed_pulse';
  const canBeShocked = isShockable(stage.waveformId);
  if (check && check.answeredAtMs !== null) {
    const isOver = canBeShocked
      ? check.shockedAtMs !== null
      : atMs > addSeconds(check.answeredAtMs, SAME_CHECK_SEC);
    if (isOver) return 'early_check';
  }
  if (canBeShocked === (rhythm === 'shockable')) return null;
  return `misread_${getRhythmName(stage.waveformId)}`;
}

function findShockMistake({ stage, check }: CaseEvent): MistakeKind | null {
  if (stage.condition !== 'arrest') return 'shocked_pulse';
  const name = getRhythmName(stage.waveformId);
  if (name === 'organized' || name === 'asystole') return `shocked_${name}`;
  return check?.shockedAtMs === null ? null : 'early_shock';
}

function findPhaseMistake(context: CaseContext, event: CaseEvent): MistakeKind | null {
  const { entry, stage } = event;
  // Ending an arrest with the outcome ROSC is a ROSC.
  const endsWithRosc =
    entry.effects?.end?.outcome === 'rosc' &&
    deriveStateBefore(context, event).episode.phase === 'arrest';
  const phase = endsWithRosc ? 'post_arrest' : getEnteredPhase(entry);
  const hasPulse = stage.condition !== 'arrest';
  if (phase === 'post_arrest' && !hasPulse) return 'false_rosc';
  if (phase === 'arrest' && hasPulse) return 'false_arrest';
  return phase === 'observation' ? 'false_improvement' : null;
}

/** The session's state from the entries that precede `event` in time. */
function deriveStateBefore({ record: { log } }: CaseContext, event: CaseEvent): SessionState {
  const entries = buildTimeline(log).map(({ entry }) => entry);
  const earlierEntries = new Set(entries.slice(0, entries.indexOf(event.entry)));
  return deriveSessionState(log.filter((entry) => earlierEntries.has(entry)));
}

/** Compares a dose with what the app's own drug rules prompted at its time. */
function findDoseMistake(
  context: CaseContext,
  event: CaseEvent,
  drug: PromptedDrug,
): Mistake | null {
  const { stage, atMs, entry } = event;
  const createMistake = (kind: MistakeKind): Mistake => ({ kind, drug: drug.name });
  const isIm = drug.category === 'im_epinephrine';
  if (isIm === (stage.condition === 'arrest'))
    return createMistake(isIm ? 'im_in_arrest' : 'arrest_drug_with_pulse');

  const state = deriveStateBefore(context, event);
  const lastDose = getDoses(state, drug.id).at(-1);
  if (lastDose && getSecondsSince(lastDose.atMs, atMs) < drug.minIntervalSec)
    return createMistake('early_dose');
  // Epinephrine is right for such a patient even if the rhythm has not been logged yet.
  if (isIm || (drug.category === 'iv_epinephrine' && !isShockable(stage.waveformId))) return null;

  const { content, record } = context;
  const inputs = { content, settings: DEFAULT_SETTINGS };
  const ruleContext = createRuleContext({ state, metadata: record.metadata }, inputs, atMs);
  const statuses = ruleContext ? getDrugStatuses(ruleContext) : [];
  const status = statuses.find((candidate) => candidate.drug.id === drug.id);
  if (status && getDoseWarning(status, atMs) === 'second_antiarrhythmic')
    return createMistake('second_antiarrhythmic');
  // Either antiarrhythmic answers the order for one.
  const isDue = statuses.some(
    (candidate) => candidate.drug.category === drug.category && candidate.urgency !== 'none',
  );
  if (!status || !isDue) return createMistake('dose_not_due');
  const amount = entry.effects?.dose?.amount;
  const isOtherAmount = drug.doseText.some((text) => text === amount && text !== status.amount);
  return isOtherAmount ? { ...createMistake('wrong_amount'), amount: status.amount } : null;
}

function findPromptedDrug({ content }: CaseContext, { entry }: CaseEvent): PromptedDrug | null {
  const drug = content.drugs.find(({ id }) => id === entry.effects?.dose?.drugId);
  return drug && drug.category !== 'unprompted' ? drug : null;
}

/** Whether `event` can be a mistake. */
export function isJudged(context: CaseContext, event: CaseEvent): boolean {
  const { rhythm, increments } = event.entry.effects ?? {};
  return event.isPhaseChange || Boolean(rhythm ?? increments ?? findPromptedDrug(context, event));
}

export function findMistake(context: CaseContext, event: CaseEvent): Mistake | null {
  const drug = findPromptedDrug(context, event);
  if (drug) return findDoseMistake(context, event, drug);
  const { rhythm, increments } = event.entry.effects ?? {};
  let kind = findPhaseMistake(context, event);
  if (increments === 'shock') kind = findShockMistake(event);
  else if (rhythm) kind = findRhythmMistake(event, rhythm);
  return kind && { kind };
}
