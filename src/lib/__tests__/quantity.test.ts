import { applyKey } from '@/lib/keypad';
import { formatQuantity, parseAmount, parseQuantity } from '@/lib/quantity';

describe('a typed amount', () => {
  it.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['1.0', 1],
    ['2.', 2],
    [' 050 ', 50],
    ['0,125', 0.125],
    ['１２', 12],
  ])('%j is %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each([
    ['0', 'not_positive'],
    ['0,0', 'not_positive'],
    ['-1', 'not_positive'],
    ['−1', 'not_positive'],
    ['1,000', 'ambiguous'],
    ['5.000', 'ambiguous'],
    ['1 mg', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['.', 'not_a_number'],
  ])('%j is refused as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });
});

it.each([
  [0.5, 'mg', '0.5 mg'],
  [1.0, 'mg', '1 mg'],
  [0.1 + 0.2, 'mg', '0.3 mg'],
  [1, 'units', '1 unit'],
] as const)('writes %d %s as %s', (value, unit, expected) => {
  expect(formatQuantity({ value, unit })).toBe(expected);
});

it.each([
  ['300 mg', { value: 300, unit: 'mg' }],
  ['1–1.5 mg/kg', undefined],
  [undefined, undefined],
])('reads the stored amount %j as %j', (amount, expected) => {
  expect(parseQuantity(amount)).toEqual(expected);
});

it.each([
  ['28.56', '28.5'],
  ['.5', '0.5'],
  ['3..5', '3.5'],
  ['007', '7'],
  ['36555', '365'],
])('the keys %s type %s', (keys, expected) => {
  const range = { unit: '°C', min: 10, max: 45 };

  expect([...keys].reduce((text, key) => applyKey(text, key, range), '')).toBe(expected);
});
