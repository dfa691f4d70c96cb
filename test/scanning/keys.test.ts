import { FieldKeys } from '@/domain/scanning/field-keys';

/** Types the keys and Enter behind a 7, with these gaps in turn. */
function entered(holds, keys: Iterable<string>, gaps: number[]) {
  const field = new FieldKeys();
  field.change('7', 0);
  let [at, turn] = [2000, 0];
  const next = () => (at += gaps[turn++ % gaps.length]!);
  for (const key of keys) field.change(field.text + key, next());
  return field.enter(next(), holds);
}

test.each([
  ['figure', 'BLT-10', [5], 'sure'],
  ['figure', '250', [5], 'sure'],
  ['figure', '22423', [60], 'sure'],
  ['figure', '8901234567890', [15, 90, 45, 60], 'sure'],
  ['figure', '250', [60], 'maybe'],
  ['figure', '12', [5], 'sure'],
  ['figure', '1', [5], 'maybe'],
  ['figure', '12.750', [5], 'maybe'],
  ['figure', ['12500'], [5], 'sure'],
  ['figure', ['12500'], [80], 'maybe'],
  ['figure', 'BLT-10', [200], 'maybe'],
  ['figure', '100', [110], 'no'],
  ['figure', '100', [90, 50, 160, 70], 'no'],
  ['figure', '12', [70], 'no'],
  ['text', 'WIRE', [5], 'sure'],
  ['text', 'NEW-17', [90], 'sure'],
  ['text', ['5012345678900'], [5], 'sure'],
  ['text', 'A7', [5], 'sure'],
  ['text', ['NEW-17'], [5], 'sure'],
  ['text', ['urgent'], [5], 'maybe'],
  ['text', 'urgent', [90], 'maybe'],
  ['text', 'BLT-10', [60, 140, 85, 200, 50], 'no'],
])('in a %s, %j with gaps of %j ms is a scan: %s', (holds, keys, gaps, verdict) => {
  const expected = { code: [...keys].join(''), before: '7', sure: verdict === 'sure', broken: false };
  expect(entered(holds, keys, gaps)).toEqual(verdict === 'no' ? null : expected);
});

test('a code of 300 characters is one scan, though the connection stalls in it', () => {
  const code = `GP-00001 3F9A-07C2-B81D ${'A1'.repeat(138)}`;
  expect(entered('search', code, [...Array(60).fill(8), 700])).toMatchObject({
    code,
    before: '7',
    sure: true,
  });
});

test('a second scan is read alone though the phone has not yet taken the first out of the quantity', () => {
  const field = new FieldKeys();
  let [held, at] = ['5', 0];
  field.show(held);
  for (const code of ['BLT-10', 'NUT-8']) {
    for (const key of code) {
      field.hold((held += key));
      field.change(held, (at += 5));
    }
    expect(field.enter((at += 5), 'figure')).toMatchObject({ code, before: '5' });
    field.overwrite('5');
  }
});
