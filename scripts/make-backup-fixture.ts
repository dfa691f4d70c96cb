// Writes the backup that later versions must still restore. Run it once for each new format, and keep the older ones.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { keepEveryKind } from '../test/backup/every-kind';
import { openNodeBooks } from '../test/support/node-books';

const DAY = '2026-03-31';

async function main(): Promise<void> {
  process.env.TZ = 'Asia/Kolkata';
  let clock = Date.parse(`${DAY}T04:00:00Z`);
  const { books, connection, bytes } = await openNodeBooks({ now: () => (clock += 60_000) });
  await keepEveryKind(books, DAY);
  await connection.exec('VACUUM');
  const [format] = await connection.query('PRAGMA user_version');
  const file = path.join(__dirname, `../test/backup/fixtures/format-${String(format)}.db`);
  writeFileSync(file, bytes());
  console.log(`Wrote ${path.relative(process.cwd(), file)}`);
}

void main();
