import { toSingleLine } from '@/lib/text';

export const MAX_DRUG_NAME_LENGTH = 60;
const TYPED_ID_PREFIX = 'named:';

/** Control characters, zero-width spaces and direction marks. The joiner of an emoji is not one. */
const INVISIBLE_PATTERN =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const ACCENT_PATTERN = /[\u0300-\u036F]/g;
const INFUSION_WORD_PATTERN = /^(?:infusions?|drip|gtt)$/;

/** Matches one word of a name: generic, short and brand names, and misspelled endings. */
const WORD_PATTERNS = {
  norepinephrine: /^(?:norepi.*|noradren.*|levophed)$/,
  epinephrine: /^(?:epi|epipen|epin[ae].*|adrenalin.*)$/,
  amiodarone: /^(?:amio.*|cordarone|nexterone|pacerone)$/,
  lidocaine: /^(?:lido.*|ligno.*|xylocain.*)$/,
};

type KnownDrugId = keyof typeof WORD_PATTERNS;

/** One line of visible text. Braces become parentheses, since a log template fills them in. */
export function cleanDrugName(typedText: string): string {
  return toSingleLine(typedText)
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/\{/g, '(')
    .replace(/\}/g, ')')
    .trim()
    .normalize('NFC');
}

/** Equal for names that differ only in case or accents. */
export function getNameKey(name: string): string {
  return name.normalize('NFKD').replace(ACCENT_PATTERN, '').toLowerCase();
}

function listWords(name: string): string[] {
  return getNameKey(name)
    .replace(/\bnor[^a-z]+/g, 'nor')
    .split(/[^a-z]+/);
}

/** The drug that the first recognized word of `name` stands for. */
export function findKnownDrugId(name: string): KnownDrugId | undefined {
  const drugIds = Object.keys(WORD_PATTERNS) as KnownDrugId[];
  return listWords(name).flatMap((word) => drugIds.filter((id) => WORD_PATTERNS[id].test(word)))[0];
}

export function isInfusionName(name: string): boolean {
  return listWords(name).some((word) => INFUSION_WORD_PATTERN.test(word));
}

export function createTypedDrugId(name: string): string {
  return `${TYPED_ID_PREFIX}${getNameKey(name)}`;
}

/** True if the drug's name is the user's text, which a report must mark as such. */
export function isTypedDrugId(drugId: string): boolean {
  return drugId.startsWith(TYPED_ID_PREFIX);
}
