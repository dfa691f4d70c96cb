import { backgroundSubject, getBackground } from '@/data/printing/background';
import { getNumberedRecord } from '@/data/records/records';
import { tradeForAMonth } from '@/features/sample/sample-month';
import { speak } from '@/i18n/languages';
import { setLocale } from '@/i18n/locale';
import { POINTS_PER_MM } from '@/printouts/layout/page-format';
import { printContext } from '@/printouts/print-context';
import { recordPages } from '@/printouts/records/record-pages';

import { must } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { SIGNED } from './records';

test.each(['en-US', 'hi-IN', 'ur-PK', 'ar-EG', 'es-MX'])(
  'in %s, every two-line pass of the sample takes 15 cm of 58 mm paper at most, even with the largest QR code',
  async (tag) => {
    await speak(tag.slice(0, 2), () => {});
    setLocale({ tag, decimalMark: '.' });
    let now = Date.now();
    const { books, connection } = await openNodeBooks({ now: () => now });
    await tradeForAMonth(books, (time) => (now = time));
    const ids = await connection.query(`SELECT id FROM records WHERE kind = 'pass' AND line_count = 2`);
    expect(ids.length).toBeGreaterThan(20);
    for (const [id] of ids) {
      const pass = { ...(await books.read(getNumberedRecord, id)), ...SIGNED };
      const background = await books.read(getBackground, backgroundSubject(pass));
      const slip = must(recordPages(pass, { paper: '58mm', background }, await printContext(null, true)));
      expect(slip.height / POINTS_PER_MM).toBeLessThanOrEqual(150);
    }
  },
);
