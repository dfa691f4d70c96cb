import { deserializeDatabaseAsync } from 'expo-sqlite';

import { listHistory } from '@/data/records/history';

import { openNodeBooks } from '../support/node-books';
import { olderBooks } from '../upgrade/fixtures';

test('records from version 1.1.0 are found by their remarks, reasons, vehicles and items as printed', async () => {
  const { bytes, answers } = olderBooks('steady');
  const older = await deserializeDatabaseAsync(bytes);
  await older.execAsync(`UPDATE items SET name = 'Renamed', search_key = 'renamed'`);
  const { books, connection } = await openNodeBooks({
    bytes: await older.serializeAsync(),
    now: () => answers.now,
  });
  for (const [words, from] of [
    ['r.remarks', `WHERE r.kind <> 'undo'`],
    [`replace(r.vehicle_no, '-', '')`, ''],
    ['u.remarks', `JOIN records u ON u.parent_id = r.id AND u.kind = 'undo'`],
    [`r.party_name || ' ' || l.name`, 'JOIN lines l ON l.record_id = r.id'],
  ]) {
    const wanted = await connection.query(
      `SELECT ${words} AS words, max(r.id), r.kind FROM records r ${from} GROUP BY words HAVING words <> ''`,
    );
    expect(wanted).not.toEqual([]);
    for (const [search, id, kind] of wanted) {
      const { rows } = await books.read(listHistory, { search, kind, after: id + 1, size: 1 });
      expect([search, rows[0]?.id]).toEqual([search, id]);
    }
  }
});
