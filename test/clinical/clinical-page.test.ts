import { readFileSync } from 'node:fs';
import path from 'node:path';

import acls from '@/protocols/acls.json';
import anaphylaxis from '@/protocols/anaphylaxis.json';
import drugs from '@/protocols/drugs.json';

const page = readFileSync(path.join(__dirname, '../../docs/clinical.md'), 'utf8').replace(/†/g, '');
/** The page on one line. */
const prose = page.replace(/\s+/g, ' ');

/** The cells of each body row of the table under the heading that starts with `heading`. */
function readTable(heading: string) {
  const section = page.split('\n## ').find((text) => text.startsWith(heading));
  return section
    .split('\n')
    .filter((line) => line.startsWith('|'))
    .slice(2)
    .map((line) => line.split(/\s*\|\s*/).slice(1, -1));
}

const formatSeconds = (seconds: number | null) => (seconds === null ? 'none' : `${seconds} s`);
const findDrug = (id: string) => drugs.find((drug) => drug.id === id);

it('lists the doses and intervals of the drug table', () => {
  expect(readTable('Drugs').map((cells) => cells.slice(0, -1))).toEqual(
    drugs
      .filter(({ category }) => category !== 'unprompted')
      .map((drug) => [
        drug.name,
        drug.route,
        drug.doseText.join(', then '),
        drug.guidance ?? 'none',
        formatSeconds(drug.minIntervalSec),
        formatSeconds(drug.maxIntervalSec),
        String(drug.maxDoses ?? 'none'),
      ]),
  );
});

it('lists the timers of the arrest protocol', () => {
  expect(readTable('Arrest timers').map(([, time]) => time)).toEqual(
    Object.values(acls.timing).map(formatSeconds),
  );
});

it('lists the post-arrest targets', () => {
  const { targets } = acls.steps.find(({ id }) => id === 'post_arrest');

  expect(readTable('After ROSC')).toEqual(targets.map(({ label, value }) => [label, value]));
});

const formatOptions = (options: { label: string; detail?: string }[]) =>
  options.map(({ label, detail }) => (detail ? `${label} (${detail})` : label)).join('; ') ||
  'none';

it('lists the options and sources of each cause', () => {
  expect(readTable('Reversible causes')).toEqual(
    acls.causes.flatMap(({ name, response = 'none', optionGroups }) =>
      optionGroups.map(({ variant, caution, options, source }) => [
        variant ? `${name}, ${variant.toLowerCase()}` : name,
        response,
        caution ? `${caution}: ${formatOptions(options)}` : formatOptions(options),
        source,
      ]),
    ),
  );
});

it('lists the guidance, options and sources of each situation', () => {
  expect(readTable('Special situations')).toEqual(
    Object.values(acls.situations).map(({ name, criterion, guidance, options, source }) => [
      name,
      criterion,
      guidance.join(' '),
      formatOptions(options),
      source,
    ]),
  );
});

it.each([
  ['First', 0],
  ['Second', 1],
])(
  '%s lidocaine dose: the page and the prompt hold the dose per kg times each weight',
  (label, index) => {
    const weightsKg = [60, 80, 100];
    const [min, max] = findDrug('lidocaine')
      .doseText[index].match(/[\d.]+/g)
      .map(Number);
    const amounts = weightsKg.map((weightKg) => `${min * weightKg}–${max * weightKg} mg`);

    expect(prose).toContain(`| ${label} | ${amounts.join(' | ')} |`);
    expect(acls.lidocaineAmounts[index].split(/ · |\n/)).toEqual(
      weightsKg.map((weightKg, position) => `${weightKg} kg: ${amounts[position]}`),
    );
  },
);

it.each(['Norepinephrine', 'Epinephrine', 'Dopamine'])('prompts the listed rate of %s', (name) => {
  const [, value] = readTable('After ROSC').find(([label]) => label === name);

  expect(acls.postArrest.topics.pressure.detail.split('\n')).toContain(
    `${name.toLowerCase()} ${value.replace(' IV infusion', '')}`,
  );
});

const { capnography, postArrest, situations } = acls;
const { countdown } = situations.pregnancy;
const { amount, range } = situations.local_anesthetic.reducedEpinephrine;

it.each([
  `Under ${capnography.lowMmHg} mm Hg: improve`,
  `A rise of more than ${capnography.riseMmHg} mm Hg`,
  `older than ${capnography.maxAgeSec} s`,
  `runs to ${countdown.deadlineSec} s after the arrest's onset. Its reminder sounds at ${countdown.reminder.firstSec} s`,
  `every ${countdown.reminder.repeatSec} s until a delivery`,
  `runs to ${situations.heart_surgery.countdown.deadlineSec} s after the onset`,
  situations.heart_surgery.epinephrineCondition,
  `reduces epinephrine to ${amount}`,
  `from ${range.min} to ${range.max} ${range.unit}`,
  `After ${postArrest.openingSec} s the card leads`,
  `An SpO2 of ${postArrest.minSpo2}–${postArrest.maxSpo2}% closes oxygen, and a MAP of ${postArrest.minMapMmHg} mm Hg`,
  `every ${postArrest.pulseCheckSec} s for the first ${postArrest.pulseCheckUntilSec} s`,
  `Reassess every ${anaphylaxis.timing.infusionReassessSec} s; the cue has the card for ${anaphylaxis.timing.reassessPromptSec} s`,
  `after shock ${findDrug('epinephrine_iv').minShockCount}. It is overdue ${findDrug('epinephrine_iv').firstDoseOverdueSec} s later`,
  `at once; overdue after ${findDrug('epinephrine_im').firstDoseOverdueSec} s`,
  ...['amiodarone', 'lidocaine'].flatMap((id) => [
    `holds ${findDrug(id).minShockCount} or more shocks`,
    `needs ${findDrug(id).shocksBetweenDoses} more shocks`,
  ]),
  anaphylaxis.weightCaution.kg,
])('says "%s"', (text) => {
  expect(prose).toContain(text);
});

it.each([
  '120–200 J',
  '360 J',
  '5–6 cm',
  '500–1,000 mL',
  'glucagon 1 mg IV',
  'at least 12 hours',
  'at least 6 hours',
])('gives %s, as the protocols do', (amount) => {
  expect(page).toContain(amount);
  expect(JSON.stringify([acls, anaphylaxis])).toContain(amount);
});
