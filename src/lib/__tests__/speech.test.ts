import { expandForSpeech } from '@/lib/speech';

it.each([
  ['1 mg IV/IO', 'one milligram I V or I O'],
  ['Give 1 mg', 'Give one milligram'],
  ['0.1 mg', 'zero point one milligrams'],
  ['21 mg', 'twenty one milligrams'],
  ['0.5 mg IM', 'zero point five milligrams intramuscular'],
  ['150 mg', 'one hundred fifty milligrams'],
  ['300 mg', 'three hundred milligrams'],
  ['1–1.5 mg/kg', 'one to one point five milligrams per kilogram'],
  ['0.5–0.75 mg/kg', 'zero point five to zero point seven five milligrams per kilogram'],
  ['5–6 cm, 100–120', 'five to six centimeters, one hundred to one hundred twenty'],
  ['EtCO2 under 10 mm Hg', 'end-tidal carbon dioxide under ten millimeters of mercury'],
  ['CPR, ROSC, 12-lead ECG', 'C P R, return of spontaneous circulation, twelve-lead E C G'],
  ['Shock 2. Resume', 'Shock two. Resume'],
  ['Give IMmediately', 'Give IMmediately'],
])('expands "%s"', (text, expected) => {
  expect(expandForSpeech(text)).toBe(expected);
});
