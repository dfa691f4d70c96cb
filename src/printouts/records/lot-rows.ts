import type { Background } from '@/domain/printing/background';
import type { Result } from '@/domain/problem';
import type { NumberedRecord } from '@/domain/records/record';
import { inTurn } from '@/i18n/order';
import type { Translate } from '@/i18n/t';

import { textWidth, type Font } from '../layout/measure';
import { checkPrintable } from '../table-pages';
import { listsSerials, type LineWords, type LotRow } from './line-words';

const SERIALS_IN_A_ROW = 10;

/** Refuses a record with more rows than a printout holds. A line with a single lot counts as one. */
export function checkLength({ lines }: NumberedRecord, background: Background): Result<void> {
  let rows = 0;
  for (const line of lines) {
    const lots = line.lots?.length || 1;
    rows += lots > 1 && listsSerials(line, background) ? Math.ceil(lots / SERIALS_IN_A_ROW) : lots;
  }
  return checkPrintable(rows);
}

/** A line's batches and serial numbers as rows, between any two of which a page may end. */
export function lotRows({ batches, serials }: LineWords, font: Font, width: number, t: Translate): LotRow[] {
  if (serials.length === 0) return batches;
  const label = t('printing.paper.serials', { count: serials.length });
  const widest = Math.max(...serials.map((code) => textWidth(`${code}, `, font)));
  if (textWidth(label, font) + serials.length * widest <= width)
    return [[inTurn([label, inTurn(serials, ', ')], ' '), ''], ...batches];

  const perRow = Math.max(1, Math.floor(width / widest));
  const rows = Array.from({ length: Math.ceil(serials.length / perRow) }, (_, row) =>
    inTurn(serials.slice(row * perRow, (row + 1) * perRow), ', '),
  );
  return [...[label, ...rows].map((words): LotRow => [words, '']), ...batches];
}
