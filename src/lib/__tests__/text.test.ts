import {
  countCharacters,
  fillPlaceholders,
  joinSentences,
  preventDoseWrapping,
  toSingleLine,
} from '@/lib/text';

describe('fillPlaceholders', () => {
  it('keeps a placeholder that has no value', () => {
    expect(fillPlaceholders('{drug} (dose {number})', { drug: 'X' })).toBe('X (dose {number})');
  });

  it('fills in 0', () => {
    expect(fillPlaceholders('{value} mm Hg', { value: 0 })).toBe('0 mm Hg');
  });
});

it('joins only the sentences that are present', () => {
  expect(joinSentences('One.', false, null, undefined, '', 'Two.')).toBe('One. Two.');
});

it('joins lines with one space', () => {
  expect(toSingleLine(' One \r\n\n Two\u2028')).toBe('One Two');
});

it('counts an emoji as one character', () => {
  expect(countCharacters('a🫀')).toBe(2);
});

describe('preventDoseWrapping', () => {
  it.each([
    ['Give 1 mg IV/IO now', 'Give 1\u00A0mg\u00A0IV/IO now'],
    ['0.5 mg IM', '0.5\u00A0mg\u00A0IM'],
    ['1–1.5 mg/kg', '1–\u20601.5\u00A0mg/\u2060kg'],
    ['500–1,000 mL crystalloid', '500–\u20601,000\u00A0mL crystalloid'],
    ['then 90–98%', 'then 90–\u206098%'],
    ['every 3–5 minutes', 'every 3–\u20605 minutes'],
    ['35 mm Hg or more', '35\u00A0mm\u00A0Hg or more'],
  ])('joins the dose in "%s"', (text, expected) => {
    expect(preventDoseWrapping(text)).toBe(expected);
  });

  it('leaves other numbers alone', () => {
    expect(preventDoseWrapping('every 6 seconds')).toBe('every 6 seconds');
  });
});
