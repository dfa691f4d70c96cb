import { EMPTY_HEADER } from '@/domain/records/record';
import { checkHeader } from '@/domain/records/header';
import { checkSku } from '@/domain/items/item';
import { checkText, searchKey, uniqueKey } from '@/domain/text';

test.each([
  ['BLT-10', 'blt-10'],
  ['БОЛТ', 'болт'],
  ['STRASSE', 'straße'],
  ['caf\u00e9', 'cafe\u0301'],
  ['ＡＢ１', 'ab1'],
])('%s and %s are the same code', (one, other) => {
  expect(uniqueKey(one)).toBe(uniqueKey(other));
});

test('search forgets accents and letter forms, which uniqueness does not', () => {
  expect(searchKey('Café')).toBe(searchKey('cafe'));
  expect(searchKey('کیل')).toBe(searchKey('كيل'));
  expect(searchKey('कील')).not.toBe(searchKey('कल'));
  expect(uniqueKey('Café')).not.toBe(uniqueKey('cafe'));
});

test('a SKU may be of any script, and is trimmed', () => {
  expect(checkSku(' कील/१०_a.b ')).toEqual({ ok: true, value: 'कील/१०_a.b' });
  expect(checkSku('A B')).toMatchObject({ problems: [{ code: 'skuCharacters' }] });
  expect(checkSku('A'.repeat(41))).toMatchObject({ problems: [{ code: 'tooLong', max: 40 }] });
});

test('pasted text loses what cannot be printed, and keeps the rest', () => {
  expect(checkText('\ufeff a\u0000\u202e\tb \ud800😀 ', { max: 5 })).toEqual({ ok: true, value: 'a b 😀' });
  expect(checkText('a\r\n\r\nb', { max: 9, lines: 2 })).toEqual({ ok: true, value: 'a\nb' });
  expect(checkText('a\nb\nc', { max: 9, lines: 2 })).toMatchObject({
    problems: [{ code: 'tooManyTextLines' }],
  });
});

test('a vehicle is stored in capitals without spaces', () => {
  const header = { ...EMPTY_HEADER, partyName: 'Site', vehicleNo: ' mh 12 ab 1234' };
  expect(checkHeader(header, 'pass', '2027-01-01')).toMatchObject({ value: { vehicleNo: 'MH12AB1234' } });
});

test('every bad field of a pass is reported at once', () => {
  const header = { ...EMPTY_HEADER, vehicleNo: 'a b', driverName: 'x'.repeat(81), dueOn: '2026-12-31' };
  expect(checkHeader(header, 'pass', '2027-01-01')).toMatchObject({
    problems: [
      { field: 'partyName', code: 'required' },
      { field: 'vehicleNo', code: 'tooShort' },
      { field: 'driverName', code: 'tooLong' },
      { field: 'dueOn', code: 'dueBeforeIssue' },
    ],
  });
});
