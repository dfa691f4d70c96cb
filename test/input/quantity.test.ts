import fc from 'fast-check';

import { MAX_QUANTITY, parsePositiveQuantity, parseQuantity, quantityText } from '@/domain/quantity';
import { stockMarker } from '@/domain/items/stock';
import { describeProblem } from '@/i18n/wording';

const kg = { code: 'kg', wholeOnly: false };
const box = { code: 'box', wholeOnly: true };

function read(text: string, unit = kg, mark: '.' | ',' = '.') {
  const parsed = parseQuantity(text, unit, mark);
  return parsed.ok ? parsed.value : parsed.problems[0]!.code;
}

test.each([
  ['1.005', 1005],
  ['0.1', 100],
  ['.5', 500],
  ['5.', 5000],
  [' 12 ', 12_000],
  ['007', 7000],
  ['1.5000', 1500],
  ['1,5', 1500],
  ['0,250', 250],
  ['1234,567', 1_234_567],
  ['1,00,000', 100_000_000],
  ['1,000,000', 1_000_000_000],
  ['1 500', 1_500_000],
  ['1\u202f500,25', 1_500_250],
  ["1'500", 1_500_000],
  ['1,234.5', 1_234_500],
  ['1.234,5', 1_234_500],
  ['١٢٫٥', 12_500],
  ['١٬٥٠٠', 1_500_000],
  ['۴۵', 45_000],
  ['१२.५', 12_500],
  ['9999999', MAX_QUANTITY],
  ['', 'required'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['.', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['1 5', 'notANumber'],
  ['1,23,4', 'notANumber'],
  ['12 kg', 'notANumber'],
  ['-1', 'negative'],
  ['1.0005', 'tooManyDecimals'],
  ['9999999.001', 'tooLarge'],
  ['9'.repeat(400), 'tooLarge'],
  ['1,500', 'ambiguousNumber'],
])('in English, %j kg reads as %j', (text, expected) => {
  expect(read(text)).toBe(expected);
});

test('the other mark before three digits is grouping for a whole-number unit', () => {
  expect(read('1,500', box, '.')).toBe(1_500_000);
  expect(read('1.500', box, ',')).toBe(1_500_000);
  expect(read('1,500', kg, ',')).toBe(1500);
  expect(read('1,500', box, ',')).toBe('notWhole');
});

test('an ambiguous number is refused with both readings', () => {
  const parsed = parseQuantity('1.500', kg, ',');
  expect(!parsed.ok && parsed.problems.map(describeProblem)).toEqual([
    'This can be read two ways. Type 1500 or 1,5.',
  ]);
});

test('a line needs more than nothing', () => {
  expect(parsePositiveQuantity('0.000', kg, '.')).toMatchObject({ problems: [{ code: 'notAboveZero' }] });
});

test('any quantity reads back from its own text, with either mark', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_QUANTITY }),
      fc.constantFrom('.', ',' as const),
      (quantity, mark) => {
        expect(read(quantityText(quantity, mark), kg, mark)).toBe(quantity);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [0, 0, 'red'],
  [0, 20_000, 'red'],
  [9999, 20_000, 'red'],
  [10_000, 20_000, 'amber'],
  [19_999, 20_000, 'amber'],
  [20_000, 20_000, null],
  [1, 0, null],
])('%i thousandths against a threshold of %i is marked %s', (quantity, threshold, marker) => {
  expect(stockMarker({ quantity, threshold })).toBe(marker);
});
