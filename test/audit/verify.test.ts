import { auditBooks } from '@/data/audit/audit';
import { getRecord } from '@/data/records/records';
import { undoRecord } from '@/data/records/undo';
import { verifyPass } from '@/data/gate/verify';
import { checkCode, verificationText } from '@/domain/records/seal';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';

async function threePasses(prefix = 'GP') {
  const { books, connection } = await openNodeBooks();
  await setUpBusiness(books, {}, { prefix });
  const bolts = await addItem(books, { sku: 'BLT-10', opening: '100' });
  const nuts = await addItem(books, { sku: 'NUT-10', opening: '100' });
  for (const quantity of [1, 2, 3])
    await issue(books, [
      [bolts, quantity],
      [nuts, 5],
    ]);
  const second = (await books.read(getRecord, 4))!;
  return {
    books,
    connection,
    code: checkCode(second.seal!),
    qr: verificationText(second.number, second.seal!),
  };
}

test.each(['GP', 'GP/26-27', 'ABCDEFG', 'गेट'])(
  'a pass of series %s is found however it is typed',
  async (prefix) => {
    const { books, qr, code } = await threePasses(prefix);
    const sloppy = code.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'O').replace(/1/g, 'l');
    for (const typed of [
      qr,
      ` ${qr.toLowerCase()}\r\n`,
      code,
      sloppy,
      `${prefix} 2 ${sloppy}`,
      `2 ${code.replace(/-/g, '')}`,
    ]) {
      expect([typed, await books.read(verifyPass, typed)]).toMatchObject([
        typed,
        { verdict: 'valid', codeCompared: true, pass: { id: 4, lines: [{ quantity: 2000 }, {}] } },
      ]);
    }
    for (const typed of [`${prefix}-00002`, '2', `${prefix}-٢`]) {
      expect(await books.read(verifyPass, typed)).toMatchObject({
        verdict: 'valid',
        codeCompared: false,
        pass: { id: 4 },
      });
    }
  },
);

test('a cancelled pass says so, and leaves the chain whole', async () => {
  const { books, qr } = await threePasses();
  must(await books.write(undoRecord, { id: 4, reason: 'Wrong truck' }));
  expect(await books.read(verifyPass, qr)).toMatchObject({
    verdict: 'cancelled',
    pass: { undoing: { reason: 'Wrong truck' } },
  });
  expect(await books.read(auditBooks)).toEqual([]);
});

test('another pass’s code, an unknown number, part of a code and nonsense do not match', async () => {
  const { books, code } = await threePasses();
  expect(await books.read(verifyPass, `GP-00003 ${code}`)).toMatchObject({
    verdict: 'noMatch',
    cause: 'wrongCode',
  });
  const unknown = [
    `GP-00004 ${code}`,
    `XX-00002 ${code}`,
    `pass ${code}`,
    `GP-00002 ${code.slice(0, 9)}`,
    '%',
    '',
    'GRN-00002',
    '9'.repeat(50_000),
  ];
  for (const typed of unknown)
    expect(await books.read(verifyPass, typed)).toMatchObject({ verdict: 'noMatch', pass: null });
});

describe('a record changed directly in the database', () => {
  async function tampered(change: string) {
    const opened = await threePasses();
    const triggers = await opened.connection.query(`SELECT name FROM sqlite_master WHERE type = 'trigger'`);
    await opened.connection.exec(
      `PRAGMA foreign_keys = OFF; ${triggers.map(([name]) => `DROP TRIGGER ${name};`).join('')} ${change}`,
    );
    return opened;
  }

  test.each([
    ['a quantity', 'UPDATE lines SET quantity = 9000 WHERE record_id = 4 AND position = 1', 'GP-00002'],
    ['a receiver', `UPDATE records SET party_name = 'Someone else' WHERE id = 4`, 'GP-00002'],
    ['a date', 'UPDATE records SET entered_at = entered_at - 1 WHERE id = 4', 'GP-00002'],
    ['a text made a blob', 'UPDATE lines SET name = CAST(name AS BLOB) WHERE record_id = 4', 'GP-00002'],
    ['a line removed', 'DELETE FROM lines WHERE record_id = 4 AND position = 2', 'GP-00002'],
    ['the pass before it removed', 'DELETE FROM records WHERE id = 3', 'GP-00002'],
    ['the business’s name', `UPDATE letterheads SET name = 'Another firm'`, 'GP-00001'],
  ])('%s is not called valid, and the audit names the pass', async (_, change, number) => {
    const { books, qr } = await tampered(change);
    expect(await books.read(verifyPass, qr)).toMatchObject({ verdict: 'noMatch', cause: 'altered' });
    const seals = (await books.read(auditBooks)).filter(({ code }) => /seal|removed/i.test(code));
    expect(seals).toMatchObject([{ number }]);
  });
});
