import {
  parseDecimal,
  parseDecimalWithSeparator,
} from '../../src/utils/parseDecimal';

test.each([
  ['0', 0],
  [' 42 ', 42],
  ['007', 7],
  ['1.42', 1.42],
  ['1,42', 1.42],
  ['.5', 0.5],
  ['5.', 5],
  ['0,500', 0.5],
  ['1,500', 1500],
  ['1.500', 1.5],
  ['1,500.50', 1500.5],
  ['1.500,50', 1500.5],
  ['1.500.000', 1500000],
  ['1\u202f500,50', 1500.5],
  ["1'500.50", 1500.5],
  ['12,34,567', 1234567],
  ['-5', -5],
  ['\u22121,5', -1.5],
  ['١٢٣', 123],
  ['۴۵', 45],
  ['١٬٥٠٠٫٥', 1500.5],
  ['١٫٥٠٠', 1.5],
  ['\u061c-٥', -5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  '.',
  'abc',
  '5k',
  '1e3',
  '0x10',
  '1,2,3',
  '1.2.3',
  '1 2',
  '--5',
  'Infinity',
])('returns null for %j', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('returns null for a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test.each([
  ['1.500', ',', 1500],
  ['1,500', ',', 1.5],
  ['1.5', ',', null],
  ['1,5', '.', null],
])(
  'parses %j with the decimal separator %j as %j',
  (text, separator, expected) => {
    expect(parseDecimalWithSeparator(text, separator)).toBe(expected);
  },
);
