import type { AclsContext } from '@/lib/rules/context';
import { getCycleStage, getLastOccurrenceMs, getUnansweredCheckMs } from '@/lib/rules/pacing';
import {
  findActiveSituation,
  getActiveSituations,
  getRunningCountdowns,
} from '@/lib/rules/situations';
import { getSituationChangeMs } from '@/lib/session/situations';
import { isCompleted } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import type { Message } from '@/models/protocol';

import { isCoachingAllowed } from './coaching';
import type { SpokenLine } from './types';

interface DeadlineCall {
  message: Message;
  logText: string;
  atMs: number;
}

/** The latest occurrence of a countdown's reminder, or null before the first. */
function getDeadlineCall(context: AclsContext): DeadlineCall | null {
  for (const { reminder, reminderAtMs } of getRunningCountdowns(context)) {
    if (!reminder) continue;
    const atMs = getLastOccurrenceMs(reminderAtMs, reminder.repeatSec, context.nowMs);
    if (atMs !== null) return { message: reminder.message, logText: reminder.logText, atMs };
  }
  return null;
}

/** The message of a countdown's reminder, for `topicSec` after each occurrence. */
export function getDeadlineMessage(context: AclsContext): Message | null {
  const call = getDeadlineCall(context);
  const { protocol, nowMs } = context;
  return call && nowMs < addSeconds(call.atMs, protocol.timing.topicSec) ? call.message : null;
}

function getRhythmCheckQuestion(context: AclsContext): string | null {
  const hypothermia = findActiveSituation(context, 'hypothermia');
  const isChecking =
    getUnansweredCheckMs(context) !== null && getCycleStage(context) !== 'no_rhythm';
  return hypothermia && isChecking ? hypothermia.rhythmCheckQuestion : null;
}

/**
 * The card's one line for the situations that alter a prompt, or null with none. If several are
 * marked, or if `isBrief` is set, it gives only their names.
 */
export function getSituationLine(context: AclsContext, isBrief: boolean): string | null {
  const situations = getActiveSituations(context).filter(
    ({ id, cardLine }) =>
      cardLine && !(id === 'pregnancy' && isCompleted(context.state, 'delivered')),
  );
  const question = getRhythmCheckQuestion(context);
  const deadline = getDeadlineCall(context);
  const parts = situations.map(({ id, name, cardLine }) => {
    if (id === 'hypothermia' && question) return question;
    if (situations.length > 1) return name;
    return deadline?.logText ?? (isBrief ? name : cardLine);
  });
  return parts.join(' · ') || null;
}

/** What is said when a situation is marked. The lines lapse after one cycle. */
function getAnnouncementLines(context: AclsContext): SpokenLine[] {
  const { state, protocol, nowMs } = context;
  return getActiveSituations(context).flatMap(({ id, announcement, countdown }) => {
    const fromMs = Math.max(getSituationChangeMs(state, id), state.episode.recordedAtMs);
    const isDone = countdown && isCompleted(state, countdown.intervention);
    if (isDone || nowMs >= addSeconds(fromMs, protocol.timing.cycleSec)) return [];
    return announcement.map((text, index) => ({ key: `${id}:${fromMs}:${index}`, text }));
  });
}

/** The lines of the marked situations. None interrupts a shock or a rhythm check. */
export function getSituationLines(context: AclsContext): SpokenLine[] {
  const isDeferred = context.state.stepId !== 'start_cpr' && !isCoachingAllowed(context);
  const question = getRhythmCheckQuestion(context);
  const call = getDeadlineCall(context);
  const lines = [
    ...(call ? [{ key: `deadline:${call.atMs}`, text: call.message.dialogue }] : []),
    ...getAnnouncementLines(context),
  ];
  return [
    ...(question ? [{ key: `temperature:${getUnansweredCheckMs(context)}`, text: question }] : []),
    ...lines.map((line) => ({ ...line, isDeferred })),
  ];
}
