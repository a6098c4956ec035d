import { type Content, loadContent } from '@/lib/protocols/load-content';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';
import drugs from '@/protocols/drugs.json';
import reference from '@/protocols/reference.json';

import {
  type SessionDriver,
  startAnaphylaxis,
  startArrest,
} from '../../../../test/support/session-driver';
import { getCurrentNode, getReferencePage } from '../pages';
import { PAGE_IDS, type PageId } from '../types';

const DOSE_PATTERN = /[\d.–]+ mg(?:\/kg)?(?!\/)/g;
const bundledContent = loadContent(BUNDLED_PROTOCOL_FILES);

function getPage(pageId: PageId, content: Content = bundledContent) {
  return getReferencePage(pageId, content, 'kg')!;
}

function getNodeText(pageId: PageId, nodeId: string) {
  const { trunk, paths } = getPage(pageId).diagram!;
  const { title, lines = [] } = [...trunk, ...paths.flat()].find(({ id }) => id === nodeId)!;
  return [title, ...lines].join('. ');
}

function getCurrentText({ context }: SessionDriver) {
  const { pageId, nodeId } = getCurrentNode(context);
  return getNodeText(pageId, nodeId);
}

const shockThreeTimes = (preferredAntiarrhythmic: 'amiodarone' | 'lidocaine') =>
  startArrest({ settings: { preferredAntiarrhythmic } })
    .deliverShocks('0:10', '2:15', '4:20')
    .press('epinephrine_iv')
    .wait(1);
const shockFiveTimes = (drugId: 'amiodarone' | 'lidocaine') =>
  shockThreeTimes(drugId)
    .press(drugId)
    .deliverShocks('6:25', '8:30')
    .press('epinephrine_iv')
    .waitUntil('9:30');

/** A session in which the dose has the headline, and the row of "Drugs" that holds it. */
const PROMPTED_DOSES: [string, string, () => SessionDriver][] = [
  ['epinephrine_iv', 'Dose', () => startArrest().press('nonshockable')],
  ['epinephrine_iv', 'Dose', () => startArrest().deliverShocks('0:10', '2:15')],
  ['amiodarone', 'First dose', () => shockThreeTimes('amiodarone')],
  ['amiodarone', 'Second dose', () => shockFiveTimes('amiodarone')],
  ['lidocaine', 'First dose', () => shockThreeTimes('lidocaine')],
  ['lidocaine', 'Second dose', () => shockFiveTimes('lidocaine')],
  ['epinephrine_im', 'Dose', () => startAnaphylaxis()],
  ['epinephrine_im', 'Dose', () => startAnaphylaxis().press('epinephrine_im').waitUntil('5:00')],
];

describe.each(PROMPTED_DOSES)('%s, %s', (drugId, label, startSession) => {
  it('is in "Drugs" as it is prompted', () => {
    const [dose] = startSession().prompt.headline.match(DOSE_PATTERN)!;
    const { rows } = getPage('drugs').tables.find(({ id }) => id === drugId)!;

    expect(rows.find((row) => row.label === label)!.value.match(DOSE_PATTERN)).toEqual([dose]);
  });

  it('is in the marked step of the diagram as it is prompted', () => {
    const driver = startSession();
    const [drugAndDose] = driver.prompt.headline.toLowerCase().match(/\w+ [\d.–]+ mg(\/kg)?/)!;

    expect(getCurrentText(driver).toLowerCase()).toContain(drugAndDose);
  });
});

test('"Drugs" holds no dose but those above', () => {
  const doses = getPage('drugs').tables.flatMap(({ id, rows }) =>
    rows.filter(({ isDose }) => isDose).map(({ label }) => `${id} ${label}`),
  );

  expect(new Set(doses)).toEqual(new Set(PROMPTED_DOSES.map(([id, label]) => `${id} ${label}`)));
});

test('the wording holds no number, so every value comes from a protocol', () => {
  expect(JSON.stringify(reference).replace('12-lead', '')).not.toMatch(/\d/);
});

test('a changed dose and interval in the drug table change the diagram', () => {
  const changedDrugs = drugs.map((drug) =>
    drug.id === 'epinephrine_iv' ? { ...drug, doseText: ['2 mg'], minIntervalSec: 240 } : drug,
  );
  const content = loadContent({ ...BUNDLED_PROTOCOL_FILES, drugs: changedDrugs });

  expect(JSON.stringify(getPage('arrest', content))).toContain(
    'Epinephrine 2 mg IV/IO every 4 to 5 minutes',
  );
});

test.each(PAGE_IDS)('%s has a source, and no unfilled placeholder', (pageId) => {
  expect(getPage(pageId).sources[0]).toMatch(/AHA 2025|RCUK 2021/);
  expect(JSON.stringify(getPage(pageId))).not.toMatch(/\{\w+\}|undefined/);
});

test('an invalid protocol blocks its own pages and drugs only', () => {
  const content = loadContent({ ...BUNDLED_PROTOCOL_FILES, acls: {} });

  expect(PAGE_IDS.filter((pageId) => !getPage(pageId, content))).toEqual(['arrest', 'afterRosc']);
  expect(getPage('drugs', content).tables.map(({ id }) => id)).toEqual(['epinephrine_im']);
});

test.each<[string, () => SessionDriver]>([
  ['Start CPR', () => startArrest()],
  ['Shock 1', () => startArrest().press('shockable')],
  ['Shock 1', () => startArrest().press('shockable', 'resume_cpr')],
  ['CPR 2 minutes. IV/IO access', () => startArrest().deliverShocks('0:10')],
  ['Shockable rhythm?', () => startArrest().deliverShocks('0:10').waitUntil('2:10')],
  ['Shock 4 and on', () => shockFiveTimes('amiodarone').waitUntil('10:35').press('shockable')],
  ['CPR 2 minutes. IV/IO access', () => startArrest().press('nonshockable', 'epinephrine_iv')],
  ['The pulse is back', () => startArrest().press('rosc')],
  ['Oxygen, fluids, airway', () => startAnaphylaxis().press('epinephrine_im')],
  ['Observe for a relapse', () => startAnaphylaxis().press('improving')],
  ['Start CPR', () => startAnaphylaxis().press('cardiac_arrest')],
])('the marked step is "%s" (%#)', (expected, startSession) => {
  expect(getCurrentText(startSession()).slice(0, expected.length)).toBe(expected);
});
