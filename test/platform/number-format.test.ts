import { formatQuantity } from '@/i18n/format';
import { setLocale } from '@/i18n/locale';

test.each([
  ['en-IN', '.', '1,23,456.5'],
  ['es-ES', ',', '123.456,5'],
  ['ar-EG', '.', '١٢٣٬٤٥٦٫٥'],
  // An iPhone whose region is not its language's.
  ['en-GB', ',', '123.456,5'],
  ['es-ES', '.', '123,456.5'],
] as const)('%s with a keypad that has "%s" shows %s', (tag, decimalMark, shown) => {
  setLocale({ tag, decimalMark });
  expect(formatQuantity(123_456_500)).toBe(shown);
});
