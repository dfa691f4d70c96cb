import type { Db } from '@/data/books/books';
import { ALL_DAYS } from '@/data/reports/reading';
import { findRestatements, type Restatement } from '@/data/reports/restatements';
import type { Period } from '@/domain/day';
import { inOneLine } from '@/i18n/bidi';
import { describeEntry } from '@/i18n/record-words';
import { t } from '@/i18n/t';

import { REPORTS } from './definitions/catalogue';
import type { ReportName } from './definitions/report';

export interface ReportDays {
  name: ReportName;
  period: Period | null;
  storeId?: number;
}

export async function readRestatements(
  db: Db,
  { name, period, storeId }: ReportDays,
): Promise<Restatement[]> {
  const { restatedBy } = REPORTS[name];
  return restatedBy ? findRestatements(db, { ...(period ?? ALL_DAYS), ...restatedBy, storeId }) : [];
}

export function describeRestatement(entry: Restatement): string {
  const { from, to } = entry;
  const change = from === null ? t('passes.late', { day: to }) : t('history.redate.moved', { from, to });
  return inOneLine(change, describeEntry(entry));
}
