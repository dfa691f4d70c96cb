import { openBooks } from '@/common/books/open-books';

import { wipeDevice } from '../support/device';

test('the books open with a rollback journal, and each commit is synced through the drive’s cache', async () => {
  await wipeDevice();
  const { connection } = (await openBooks()) as any;
  const setting = async (name: string) => (await connection.query(`PRAGMA ${name}`))[0][0];

  expect(await setting('journal_mode')).toBe('delete');
  expect(await setting('synchronous')).toBe(2);
  expect(await setting('fullfsync')).toBe(1);
  expect(await setting('foreign_keys')).toBe(1);
});
