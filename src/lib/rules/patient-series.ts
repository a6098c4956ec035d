import { getCompletionTimeMs } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';

import { isAclsContext, type RuleContext } from './context';
import { getLastOccurrenceMs } from './pacing';
import { type AlertSeries, createCue, createReminder } from './series';
import { getRunningCountdowns } from './situations';
import { getPressureReadings, getSpo2Readings } from './vital-readings';

// The alerts that follow a finding or a period with a pulse, and not the CPR cycle or a dose.

function getCountdownSeries(context: RuleContext): AlertSeries[] {
  return getRunningCountdowns(context).flatMap(({ situationId, reminder, reminderAtMs }) =>
    reminder
      ? createReminder(reminder.logText, {
          kind: `${situationId}_deadline`,
          firstAtMs: reminderAtMs,
          repeatSec: reminder.repeatSec,
          tone: 'overdue',
        })
      : [],
  );
}

/** "Check pulse and pressure", counted from ROSC or the last vitals. Null in any other phase. */
export function getPulseCheckSeries(context: RuleContext): AlertSeries | null {
  const { episode, endedAtMs } = context.state;
  if (!isAclsContext(context) || episode.phase !== 'post_arrest' || endedAtMs !== null) return null;
  const { pulseCheckSec, pulseCheckUntilSec, messages } = context.protocol.postArrest;
  const vitals = [...getSpo2Readings(context), ...getPressureReadings(context)];
  const fromMs = Math.max(episode.startedAtMs, ...vitals.map(({ atMs }) => atMs));
  const firstAtMs = addSeconds(fromMs, pulseCheckSec);
  const untilMs = addSeconds(episode.startedAtMs, pulseCheckUntilSec);
  const lastAtMs = getLastOccurrenceMs(firstAtMs, pulseCheckSec, untilMs);
  if (lastAtMs === null) return null;
  return createCue(messages.pulseCheck.headline, {
    kind: 'pulse_check',
    firstAtMs,
    repeatSec: pulseCheckSec,
    endsAtMs: addSeconds(lastAtMs, pulseCheckSec),
    tone: 'cue',
  });
}

/** "Reassess", while an infusion that began in the current reaction runs. Null otherwise. */
export function getInfusionSeries({ state, protocol }: RuleContext): AlertSeries | null {
  const isOver = state.episode.phase === 'observation' || state.endedAtMs !== null;
  const startedAtMs = getCompletionTimeMs(state, 'infusion');
  if (protocol.id !== 'anaphylaxis' || isOver || startedAtMs === null) return null;
  const { infusionReassessSec } = protocol.timing;
  return createCue(protocol.messages.infusionReassess.headline, {
    kind: 'infusion_reassess',
    firstAtMs: addSeconds(startedAtMs, infusionReassessSec),
    repeatSec: infusionReassessSec,
    tone: 'cue',
  });
}

export function getPatientSeries(context: RuleContext): AlertSeries[] {
  return [
    ...getCountdownSeries(context),
    getPulseCheckSeries(context),
    getInfusionSeries(context),
  ].filter((series) => series !== null);
}
