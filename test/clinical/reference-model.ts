import type { LogRow } from '@/lib/report/log-rows';

// A second reading of docs/clinical.md, for the invariants to compare the app with. It reads the log
// as a person would, by its text and times, and must import no rule and no protocol.

type Phase = 'arrest' | 'after_rosc' | 'reaction' | 'observation' | 'ended';

interface Line {
  text: string;
  atMs: number;
  /** The phase that this line begins or lies in. */
  phase: Phase;
  phaseStartMs: number;
}

export interface ExpectedDose {
  /** Drug and amount, in lower case. */
  dose: string;
  dueAtMs: number;
  overdueAtMs: number;
}

const SECOND_MS = 1000;
const PHASE_PATTERNS: [RegExp, Phase][] = [
  [/^(Cardiac arrest|Pulse lost)/, 'arrest'],
  [/^ROSC/, 'after_rosc'],
  [/^(Anaphylaxis started|Symptoms returned)/, 'reaction'],
  [/^Improving/, 'observation'],
];
const SHOCK = /^Shock \d+ delivered/;
const RHYTHM = /^(Shockable|Non-shockable)/;
const IV_EPINEPHRINE = /^Epinephrine (1 mg|reduced dose) IV\/IO given/;
const IM_EPINEPHRINE = /^Epinephrine 0\.[35] mg IM.* given/;

const ANTIARRHYTHMICS = [
  { name: 'amiodarone', amounts: ['300 mg', '150 mg'], intervalSec: 180, excludedBy: 'Torsades' },
  {
    name: 'lidocaine',
    amounts: ['1–1.5 mg/kg', '0.5–0.75 mg/kg'],
    intervalSec: 300,
    excludedBy: 'Local anesthetic',
  },
];

const findLines = (lines: Line[], pattern: RegExp) =>
  lines.filter(({ text }) => pattern.test(text));

/** Whether the situation `name` is marked after `lines`, and when that last changed. */
function readSituation(lines: Line[], name: string) {
  const situation = { isPresent: false, changedAtMs: -Infinity };
  for (const { text, atMs } of findLines(lines, new RegExp(`^Situation \\w+: ${name}`))) {
    const isPresent = text.includes('present');
    if (isPresent !== situation.isPresent)
      Object.assign(situation, { isPresent, changedAtMs: atMs });
  }
  return situation;
}

function readLines(rows: LogRow[]): Line[] {
  const entryRows = rows.filter(({ entry }) => !entry.undone && entry.kind !== 'reminder');
  const isAnaphylaxis = entryRows.some(({ entry }) => entry.text === 'Anaphylaxis started');
  let phase: Phase = isAnaphylaxis ? 'reaction' : 'arrest';
  let phaseStartMs = entryRows.find(({ entry }) =>
    entry.text.match(/^\w+( arrest)? started$/),
  ).atMs;
  return entryRows.map(({ entry: { text }, atMs }) => {
    const endsWithRosc = text.startsWith('Code ended: ROSC') && phase === 'arrest';
    const next = endsWithRosc
      ? 'after_rosc'
      : PHASE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
    if (next && next !== phase && !text.endsWith(' started')) [phase, phaseStartMs] = [next, atMs];
    return { text, atMs, phase, phaseStartMs };
  });
}

/** The rhythms and shocks of every arrest, without the slips. */
function readArrestLines(lines: Line[]) {
  const candidates = lines.filter(
    ({ text, phase }) =>
      phase !== 'arrest' ||
      SHOCK.test(text) ||
      RHYTHM.test(text) ||
      /^(Code|Pulse lost)/.test(text),
  );
  return candidates.filter((line, index) => {
    if (line.phase !== 'arrest' || /^(Code|Pulse lost)/.test(line.text)) return false;
    const next = candidates[index + 1];
    if (SHOCK.test(line.text) || next?.phase !== 'arrest' || next.atMs - line.atMs > 10 * SECOND_MS)
      return true;
    return !RHYTHM.test(next.text) && !(SHOCK.test(next.text) && line.text.startsWith('Non'));
  });
}

function planEpinephrine(dose: string, fromMs: number, lastDoseMs: number, intervalsSec: number[]) {
  const [dueSec, overdueSec] = intervalsSec;
  const dueAtMs = Math.max(fromMs, lastDoseMs + dueSec * SECOND_MS);
  const overdueAtMs =
    lastDoseMs >= fromMs ? lastDoseMs + overdueSec * SECOND_MS : dueAtMs + 120 * SECOND_MS;
  return { dose, dueAtMs, overdueAtMs };
}

/** The onset of the last arrest that followed no pulse, or 20 minutes with one. */
function findSeriesStartMs(lines: Line[]) {
  const onsets = lines.filter(
    (line, index) => line.phase === 'arrest' && lines[index - 1]?.phase !== 'arrest',
  );
  return onsets
    .filter((onset, index) => {
      const pulseSinceMs = lines[lines.indexOf(onset) - 1]?.phaseStartMs;
      return index === 0 || onset.phaseStartMs - pulseSinceMs >= 1200 * SECOND_MS;
    })
    .at(-1).phaseStartMs;
}

function planIvEpinephrine(lines: Line[], arrestLines: Line[]): ExpectedDose {
  const seriesStartMs = findSeriesStartMs(lines);
  const series = arrestLines.filter(({ atMs }) => atMs >= seriesStartMs);
  const lastDoseMs = findLines(lines, IV_EPINEPHRINE).at(-1)?.atMs ?? -Infinity;
  const indications = [findLines(series, /^Non-shockable/)[0], findLines(series, SHOCK)[1]];
  const indicatedAtMs =
    lastDoseMs >= seriesStartMs
      ? -Infinity
      : Math.min(...indications.filter(Boolean).map(({ atMs }) => atMs));
  const rewarmedAtMs = readSituation(lines, 'Under 30').changedAtMs;
  const fromMs = Math.max(indicatedAtMs, lines.at(-1).phaseStartMs, rewarmedAtMs);
  const isReduced = readSituation(lines, 'Local anesthetic').isPresent;
  return planEpinephrine(
    isReduced ? 'epinephrine reduced' : 'epinephrine 1 mg',
    fromMs,
    lastDoseMs,
    [180, 300],
  );
}

function planAntiarrhythmic(lines: Line[], shocks: Line[]): ExpectedDose[] {
  const doses = findLines(lines, /^(Amiodarone|Lidocaine)/);
  const [firstDose] = doses;
  const isLidocaine = firstDose
    ? firstDose.text.startsWith('Lido')
    : readSituation(lines, 'Torsades').isPresent;
  const { name, amounts, intervalSec, excludedBy } = ANTIARRHYTHMICS[isLidocaine ? 1 : 0];
  if (readSituation(lines, excludedBy).isPresent) return [];
  if (doses.length > 1 || (firstDose && !firstDose.text.includes(amounts[0]))) return [];
  const laterShocks = shocks.filter((shock) => lines.indexOf(shock) > lines.indexOf(firstDose));
  if (shocks.length < 3 || laterShocks.length < 2) return [];
  const dueAtMs = firstDose ? firstDose.atMs + intervalSec * SECOND_MS : -Infinity;
  return [{ dose: `${name} ${amounts[doses.length]}`, dueAtMs, overdueAtMs: Infinity }];
}

function planImEpinephrine(lines: Line[]): ExpectedDose[] {
  const { phaseStartMs } = lines.at(-1);
  const infusion = findLines(lines, /^Epinephrine infusion/).at(-1);
  if (infusion?.text.includes('started') && infusion.atMs >= phaseStartMs) return [];
  const stops = findLines(lines, /^Epinephrine infusion/).filter(
    (line, index, all) => line.text.includes('stopped') && all[index - 1]?.text.includes('started'),
  );
  const fromMs = Math.max(phaseStartMs, stops.at(-1)?.atMs ?? -Infinity);
  const lastDoseMs = findLines(lines, IM_EPINEPHRINE).at(-1)?.atMs ?? -Infinity;
  return [planEpinephrine('epinephrine 0.5 mg', fromMs, lastDoseMs, [300, 900])];
}

export function readLog(rows: LogRow[], nowMs: number) {
  const lines = readLines(rows);
  const { phase } = lines.at(-1);
  const arrestLines = readArrestLines(lines);
  const lastOtherIndex = lines.map((line) => line.phase !== 'arrest').lastIndexOf(true);
  const currentLines = arrestLines.filter((line) => lines.indexOf(line) > lastOtherIndex);
  const lastLine = currentLines.at(-1);
  const isShockable = lastLine !== undefined && !lastLine.text.startsWith('Non');

  const isMarked = (name: string) => readSituation(lines, name).isPresent;
  const isCold = isMarked('Under 30');

  const doses = [
    ...(phase === 'reaction' ? planImEpinephrine(lines) : []),
    ...(phase === 'arrest' && !isCold ? [planIvEpinephrine(lines, arrestLines)] : []),
    ...(isShockable && !isCold ? planAntiarrhythmic(lines, findLines(arrestLines, SHOCK)) : []),
  ];
  return {
    phase,
    lines,
    isMarked,
    isShockable,
    /** The shocks since the last pulse. */
    shockCount: findLines(currentLines, SHOCK).length,
    isShockUnanswered: lastLine?.text.startsWith('Shockable') ?? false,
    lastShockAtMs: findLines(currentLines, SHOCK).at(-1)?.atMs ?? -Infinity,
    dueDoses: doses.filter(({ dueAtMs }) => dueAtMs <= nowMs),
    listTimesMs: (pattern: RegExp) => findLines(lines, pattern).map(({ atMs }) => atMs),
  };
}
