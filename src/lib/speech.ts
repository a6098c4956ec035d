import { formatCount, joinSentences } from './text';

const UNDER_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Applied in order: a compound unit comes before its parts. */
const EXPANSIONS: [RegExp, string][] = [
  [/ \(ASRA\)/g, ''],
  [/\b1 mcg\/kg\b/g, 'one microgram per kilogram'],
  [/\bmcg\b/g, 'micrograms'],
  [/\bmg\/kg\b/g, 'milligrams per kilogram'],
  [/(^|\s)1 mg\b/g, '$1one milligram'],
  [/\bmg\b/g, 'milligrams'],
  [/\bmm Hg\b/g, 'millimeters of mercury'],
  [/\bcm\b/g, 'centimeters'],
  [/\bmL\b/g, 'milliliters'],
  [/(\d) J\b/g, '$1 joules'],
  [/\b30:2\b/g, '30 to 2'],
  [/\bEtCO2\b/g, 'end-tidal carbon dioxide'],
  [/\bSpO2\b/g, 'oxygen saturation'],
  [/\bMAP\b/g, 'mean pressure'],
  [/ °C\b/g, ' degrees'],
  [/%/g, ' percent'],
  [/\bROSC\b/g, 'return of spontaneous circulation'],
  [/\bIM\b/g, 'intramuscular'],
  [/\bIV\/IO\b/g, 'IV or IO'],
  [/(\d)–(\d)/g, '$1 to $2'],
];
const INITIALISM_PATTERN = /\b(?:CPR|CT|ECG|ECPR|EEG|IV|IO|QT|VF)\b/g;
const TIMER_PATTERN = /\b(\d+):(\d\d)\b/g;
const NUMBER_PATTERN = /(\d+)(?:\.(\d+))?/g;

function spellInteger(value: number): string {
  if (value < 20) return UNDER_TWENTY[value] ?? '';
  const [head, remainder] =
    value < 100
      ? [TENS[Math.floor(value / 10) - 2], value % 10]
      : [`${spellInteger(Math.floor(value / 100))} hundred`, value % 100];
  return remainder === 0 ? `${head}` : `${head} ${spellInteger(remainder)}`;
}

function spellNumber(_match: string, integer: string, decimals?: string): string {
  const words = spellInteger(Number(integer));
  if (decimals === undefined) return words;
  return `${words} point ${Array.from(decimals, (digit) => spellInteger(Number(digit))).join(' ')}`;
}

function spellTimer(_match: string, minutes: string, seconds: string): string {
  return joinSentences(
    minutes !== '0' && formatCount(Number(minutes), 'minute'),
    (minutes === '0' || seconds !== '00') && formatCount(Number(seconds), 'second'),
  );
}

/** Speech engines receive text unchanged, so every abbreviation, range and number is written out. */
export function expandForSpeech(text: string): string {
  return EXPANSIONS.reduce((result, [pattern, words]) => result.replace(pattern, words), text)
    .replace(TIMER_PATTERN, spellTimer)
    .replace(INITIALISM_PATTERN, (letters) => Array.from(letters).join(' '))
    .replace(NUMBER_PATTERN, spellNumber);
}

/** Counts each spelled letter as a word. */
export function countSpokenWords(text: string): number {
  return expandForSpeech(text).split(' ').length;
}
