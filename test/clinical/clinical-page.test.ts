import { readFileSync } from 'node:fs';
import path from 'node:path';

import acls from '@/protocols/acls.json';
import anaphylaxis from '@/protocols/anaphylaxis.json';
import drugs from '@/protocols/drugs.json';

const page = readFileSync(path.join(__dirname, '../../docs/clinical.md'), 'utf8').replace(/†/g, '');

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

it.each([
  `after shock ${findDrug('epinephrine_iv').minShockCount}. It is overdue ${findDrug('epinephrine_iv').firstDoseOverdueSec} s later`,
  `at once; overdue after ${findDrug('epinephrine_im').firstDoseOverdueSec} s`,
  ...['amiodarone', 'lidocaine'].flatMap((id) => [
    `holds ${findDrug(id).minShockCount} or more shocks`,
    `needs ${findDrug(id).shocksBetweenDoses} more shocks`,
  ]),
  anaphylaxis.weightCaution.kg,
])('says "%s"', (text) => {
  expect(page).toContain(text);
});

it.each(['120–200 J', '360 J', '5–6 cm', '500–1,000 mL', 'glucagon 1–5 mg IV over 5 minutes'])(
  'gives %s, as the protocols do',
  (amount) => {
    expect(page).toContain(amount);
    expect(JSON.stringify([acls, anaphylaxis])).toContain(amount);
  },
);
