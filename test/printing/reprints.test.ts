import { readRecordPages, readRecordText } from '@/common/printing/stored-record';
import { recordReturn } from '@/data/records/returns';
import { undoRecord } from '@/data/records/undo';
import { qrCode } from '@/printouts/layout/codes';

import { aStore } from '../gate/scene';
import { must, passValues } from '../support/books';

test('a pass says Non-returnable only if a loan came before it, whatever happens later', async () => {
  const { books, issue, wire } = await aStore();
  const before = await issue();
  const loan = await issue(passValues([[wire, 1]], { dueOn: '' }));
  const after = await issue();
  const says = async ({ id }) => must(await books.read(readRecordText, id)).includes('Non-returnable');
  expect([await says(before), await says(after)]).toEqual([false, true]);
  const lines = [{ itemId: wire, quantity: '1' }];
  must(await books.write(recordReturn, { passId: loan.id, lines, datedOn: '2026-03-10', note: '' }));
  expect([await says(before), await says(after)]).toEqual([false, true]);
});

test('a cancelled pass reprints without the signature that a guard’s phone would accept', async () => {
  const { books, issue } = await aStore();
  const { id, code } = await issue();
  const holds = async (text: string) =>
    must(await books.read(readRecordPages, { id })).html.includes(qrCode(text).path);
  expect(await holds(code)).toBe(true);
  must(await books.write(undoRecord, { id, reason: 'Not needed' }));
  expect([await holds(code), await holds(code.slice(0, 23))]).toEqual([false, true]);
});
