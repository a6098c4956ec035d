import type { LogEntry } from '@/models/log-entry';

// A second reading of docs/clinical.md, for the invariants to compare the app with. It reads the
// text and times of the log and holds its own numbers: it must import no rule and no protocol.

type Phase = 'arrest' | 'after_rosc' | 'reaction' | 'observation' | 'ended';

export interface ExpectedDose {
  /** Drug and amount, in lower case. */
  dose: string;
  dueAtMs: number;
  overdueAtMs: number;
  /** True if time makes the dose due, false if a press does. */
  hasReminder: boolean;
}

const SECOND_MS = 1000;

const PHASE_PATTERNS: [RegExp, Phase][] = [
  [/^(Cardiac arrest|Pulse lost|Shockable|Non-shockable|CPR resumed)/, 'arrest'],
  [/^ROSC/, 'after_rosc'],
  [/^(Anaphylaxis started|Symptoms returned)/, 'reaction'],
  [/^Improving/, 'observation'],
  [/^Code ended/, 'ended'],
];
const SHOCK_PATTERN = /^Shock \d+ delivered/;

const ANTIARRHYTHMICS = [
  { name: 'amiodarone', otherName: 'lidocaine', amounts: ['300 mg', '150 mg'], intervalSec: 180 },
  {
    name: 'lidocaine',
    otherName: 'amiodarone',
    amounts: ['1–1.5 mg/kg', '0.5–0.75 mg/kg'],
    intervalSec: 300,
  },
];

const getTimeMs = (entry: LogEntry) => Date.parse(entry.at);

/** Reads the entries in recorded order. */
function readProgress(entries: LogEntry[]) {
  const progress = {
    phase: null as Phase | null,
    phaseStartMs: Math.min(...entries.map(getTimeMs)),
    lastArrestEndMs: -Infinity,
    rhythm: 'unknown',
    shockableSinceMs: null as number | null,
    /** When "Start CPR" was pressed, until a rhythm is known. */
    startCprPressMs: null as number | null,
    cycleStartMs: null as number | null,
    unansweredShockMs: null as number | null,
    isInfusing: false,
  };

  function setRhythm(rhythm: string, atMs: number) {
    if (rhythm === 'shockable' && progress.rhythm !== rhythm) progress.shockableSinceMs = atMs;
    Object.assign(progress, { rhythm, startCprPressMs: null, cycleStartMs: atMs });
    progress.unansweredShockMs = rhythm === 'shockable' ? atMs : null;
  }

  function readShock(entry: LogEntry, atMs: number) {
    const isFromButton = entry.effects.stepId !== undefined;
    const isInThisArrest = progress.phase === 'arrest' && atMs > progress.lastArrestEndMs;
    const isFirstRhythm = progress.startCprPressMs !== null;
    const answersPress = atMs >= (progress.unansweredShockMs ?? Infinity) - 60 * SECOND_MS;
    if (!isFromButton && !(isInThisArrest && (isFirstRhythm || answersPress))) return;
    setRhythm('shockable', atMs);
    progress.unansweredShockMs = null;
  }

  for (const entry of entries) {
    const { text } = entry;
    const atMs = getTimeMs(entry);
    const isShockButton = SHOCK_PATTERN.test(text) && entry.effects.stepId !== undefined;
    const phase = isShockButton
      ? 'arrest'
      : PHASE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
    if (phase && phase !== progress.phase) {
      if (progress.phase === 'arrest') progress.lastArrestEndMs = atMs;
      if (progress.phase !== null) progress.phaseStartMs = atMs;
      Object.assign(progress, { phase, startCprPressMs: null });
      Object.assign(progress, { cycleStartMs: null, unansweredShockMs: null });
    }
    if (/^(Cardiac arrest|Pulse lost)/.test(text)) {
      Object.assign(progress, { rhythm: 'unknown', cycleStartMs: null, unansweredShockMs: null });
      progress.startCprPressMs = Date.parse(entry.recordedAt ?? entry.at);
    }
    if (text.startsWith('Shockable')) setRhythm('shockable', atMs);
    if (text.startsWith('Non-shockable')) setRhythm('nonshockable', atMs);
    if (text === 'CPR resumed')
      Object.assign(progress, { cycleStartMs: atMs, startCprPressMs: null });
    if (SHOCK_PATTERN.test(text)) readShock(entry, atMs);
    if (text.startsWith('Epinephrine infusion')) progress.isInfusing = true;
    if (text === 'Symptoms returned') progress.isInfusing = false;
  }
  return progress;
}

type WorkflowState = ReturnType<typeof readProgress>;

/** The entries of `timeline`, which is in time order, that match `pattern`. */
const findEntries = (timeline: LogEntry[], pattern: RegExp) =>
  timeline.filter(({ text }) => pattern.test(text));

function planEpinephrine(
  { phaseStartMs }: WorkflowState,
  { dose, lastDose, firstDueAtMs, intervalSec, overdueSec },
): ExpectedDose[] {
  const intervalEndMs = lastDose ? getTimeMs(lastDose) + intervalSec * SECOND_MS : firstDueAtMs;
  const dueAtMs = Math.max(intervalEndMs, phaseStartMs);
  const isRepeatInPhase = lastDose && getTimeMs(lastDose) >= phaseStartMs;
  const overdueAtMs = isRepeatInPhase
    ? getTimeMs(lastDose) + overdueSec * SECOND_MS
    : dueAtMs + 120 * SECOND_MS;
  const hasReminder = lastDose !== undefined && intervalEndMs > phaseStartMs;
  return [{ dose, dueAtMs, overdueAtMs, hasReminder }];
}

function planAntiarrhythmics(progress: WorkflowState, timeline: LogEntry[]): ExpectedDose[] {
  if (progress.rhythm !== 'shockable') return [];
  const shocks = findEntries(timeline, SHOCK_PATTERN);
  return ANTIARRHYTHMICS.flatMap(({ name, otherName, amounts, intervalSec }) => {
    const doses = findEntries(timeline, new RegExp(`^${name}`, 'i'));
    const [firstDose] = doses;
    if (findEntries(timeline, new RegExp(`^${otherName}`, 'i')).length > 0) return [];
    if (doses.length > 1 || (firstDose && !firstDose.text.includes(amounts[0]))) return [];

    const earlierEntries = firstDose ? timeline.slice(0, timeline.indexOf(firstDose)) : [];
    const shockNumber = Math.max(3, findEntries(earlierEntries, SHOCK_PATTERN).length + 2);
    if (shocks.length < shockNumber) return [];
    const pressMs = Math.max(getTimeMs(shocks[shockNumber - 1]), progress.shockableSinceMs);
    const intervalEndMs = firstDose ? getTimeMs(firstDose) + intervalSec * SECOND_MS : -Infinity;
    return {
      dose: `${name} ${amounts[doses.length]}`,
      dueAtMs: Math.max(pressMs, intervalEndMs),
      overdueAtMs: Infinity,
      hasReminder: intervalEndMs > pressMs,
    };
  });
}

function planDoses(progress: WorkflowState, timeline: LogEntry[]): ExpectedDose[] {
  if (progress.phase === 'reaction' && !progress.isInfusing) {
    return planEpinephrine(progress, {
      dose: 'epinephrine 0.5 mg',
      lastDose: findEntries(timeline, /^Epinephrine 0\.[35] mg IM/).at(-1),
      firstDueAtMs: -Infinity,
      intervalSec: 300,
      overdueSec: 900,
    });
  }
  if (progress.phase !== 'arrest') return [];
  const indications = [
    findEntries(timeline, /^Non-shockable/)[0],
    findEntries(timeline, SHOCK_PATTERN)[1],
  ];
  const epinephrine = planEpinephrine(progress, {
    dose: 'epinephrine 1 mg',
    lastDose: findEntries(timeline, /^Epinephrine 1 mg IV/).at(-1),
    firstDueAtMs: Math.min(...indications.filter(Boolean).map(getTimeMs)),
    intervalSec: 180,
    overdueSec: 300,
  });
  return [...epinephrine, ...planAntiarrhythmics(progress, timeline)];
}

/** The latest reminder of each subject that `nowMs` has reached, with the time that it was due. */
function listDueReminders(progress: WorkflowState, dueDoses: ExpectedDose[], nowMs: number) {
  const { cycleStartMs, unansweredShockMs, startCprPressMs } = progress;
  const minuteCount = Math.floor((nowMs - (startCprPressMs ?? nowMs)) / 60_000);
  return [
    cycleStartMs !== null && { text: 'rhythm check', dueAtMs: cycleStartMs + 120 * SECOND_MS },
    unansweredShockMs !== null && { text: 'no shock', dueAtMs: unansweredShockMs + 30 * SECOND_MS },
    minuteCount > 0 && { text: 'check rhythm', dueAtMs: startCprPressMs + minuteCount * 60_000 },
    ...dueDoses.map(({ dose, dueAtMs, overdueAtMs, hasReminder }) =>
      nowMs >= overdueAtMs
        ? { text: dose, dueAtMs: overdueAtMs }
        : hasReminder && { text: dose, dueAtMs },
    ),
  ].filter((reminder) => reminder && reminder.dueAtMs <= nowMs);
}

export function readLog(log: LogEntry[], nowMs: number) {
  const entries = log.filter(({ kind, undone }) => !undone && kind !== 'reminder');
  const timeline = [...entries].sort((left, right) => getTimeMs(left) - getTimeMs(right));
  const progress = readProgress(entries);
  const dueDoses = planDoses(progress, timeline).filter(({ dueAtMs }) => dueAtMs <= nowMs);
  return {
    phase: progress.phase,
    isShockUnanswered: progress.unansweredShockMs !== null,
    dueDoses,
    dueReminders: listDueReminders(progress, dueDoses, nowMs),
    listTimesMs: (pattern: RegExp) => findEntries(timeline, pattern).map(getTimeMs),
  };
}
