import { dayOf } from '@/domain/day';

import { numbers, stockYard } from '../history/yard';
import { issue } from '../support/books';
import { openNodeBooks } from '../support/node-books';

// Run by zones.test.ts in a process of its own, since a test inside Jest cannot change the time zone.

async function main() {
  const now = Date.parse('2026-12-01T00:30:00+05:30');
  process.env.TZ = 'Asia/Kolkata';
  const { books } = await openNodeBooks({ now: () => now });
  await issue(books, [[(await stockYard(books)).drill, 1]]);
  process.env.TZ = 'Asia/Dubai';
  const on = (day: string) => numbers(books, { period: { from: day, to: day } });
  process.stdout.write(
    JSON.stringify({ today: dayOf(now), november: await on('2026-11-30'), december: await on('2026-12-01') }),
  );
}

void main();
