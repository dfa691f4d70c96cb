import { FieldKeys } from '@/domain/scanning/field-keys';

test.each([
  ['keys', ['B', 'BL'], 'BLT-10'],
  ['pasted text', ['North depot'], 'T-10'],
])('after %s in a field that has just closed, the next field reads the right code', (_, texts, code) => {
  const handover = { strokes: [] };
  const [closing, next] = [new FieldKeys(handover), new FieldKeys(handover)];
  let now = 0;
  for (const text of texts) closing.change(text, (now += 5));
  closing.leave();
  for (const text of ['T', 'T-', 'T-1', 'T-10']) next.change(text, (now += 5));
  expect(next.enter(now + 5, 'search')?.code).toBe(code);
});
