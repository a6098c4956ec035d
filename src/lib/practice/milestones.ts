import { getEnteredPhase, type TimedEntry } from '@/lib/session/timeline';
import { antiarrhythmicIdSchema, IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';
import type { Effects } from '@/models/log-entry';
import type { MilestoneId } from '@/models/practice-case';

type Matcher = (effects: Effects, event: TimedEntry) => boolean;

const isAntiarrhythmic: Matcher = ({ dose }) =>
  antiarrhythmicIdSchema.options.some((id) => id === dose?.drugId);
const isIvEpinephrine: Matcher = ({ dose }) => dose?.drugId === IV_EPINEPHRINE_ID;
const isImEpinephrine: Matcher = ({ dose }) => dose?.drugId === IM_EPINEPHRINE_ID;
const isPotassiumTreated: Matcher = ({ cause, dose }) =>
  (cause?.id === 'potassium' && cause.status === 'treated') || dose?.drugId === 'calcium';

const MATCHERS: Record<MilestoneId, Matcher> = {
  shock: ({ increments }) => increments === 'shock',
  // An IV/IO dose implies access.
  access: (effects, event) =>
    effects.intervention === 'access' ||
    isIvEpinephrine(effects, event) ||
    isAntiarrhythmic(effects, event),
  airway_confirmed: ({ intervention }) => intervention === 'airway_confirmed',
  epinephrine_iv: isIvEpinephrine,
  antiarrhythmic: isAntiarrhythmic,
  epinephrine_im: isImEpinephrine,
  second_epinephrine_im: isImEpinephrine,
  oxygen: ({ intervention }) => intervention === 'oxygen',
  fluid: ({ intervention }) => intervention === 'fluid',
  trigger_removed: ({ intervention }) => intervention === 'trigger_removed',
  cause_reviewed: ({ cause }) => cause !== undefined && cause.status !== 'open',
  potassium_suspected: (effects, event) =>
    (effects.cause?.id === 'potassium' && effects.cause.status === 'considered') ||
    isPotassiumTreated(effects, event),
  potassium_treated: isPotassiumTreated,
  pregnancy_marked: ({ situation }) => situation?.id === 'pregnancy' && situation.isPresent,
  delivered: ({ intervention }) => intervention === 'delivered',
  arrest_called: (_effects, { entry }) => getEnteredPhase(entry) === 'arrest',
  rosc_called: ({ end }, { entry }) =>
    getEnteredPhase(entry) === 'post_arrest' || end?.outcome === 'rosc',
};

/** The items of `events` that reach `milestoneId`, in their order. */
export function filterMilestones<Event extends TimedEntry>(
  events: Event[],
  milestoneId: MilestoneId,
): Event[] {
  const matches = events.filter((event) => MATCHERS[milestoneId](event.entry.effects ?? {}, event));
  return milestoneId === 'second_epinephrine_im' ? matches.slice(1) : matches;
}
