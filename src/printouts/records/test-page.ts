import type { Db } from '@/data/books/books';
import { getBusiness } from '@/data/settings/business';
import { getPrintChoices } from '@/data/settings/print-choices';
import { utcOffsetAt } from '@/domain/day';
import { refuse, type Result } from '@/domain/problem';
import { ONE } from '@/domain/quantity';
import { BY_HAND } from '@/domain/records/header';
import { EMPTY_HEADER, type BookRecord } from '@/domain/records/record';

import type { Printout } from '../layout/printout';
import { getPrintContext } from '../print-context';
import { recordPages } from './record-pages';

/** A made-up pass on the business's letterhead and the remembered paper. It takes no number and verifies as no match. */
export async function readTestPage(db: Db, now: number): Promise<Result<Printout>> {
  const letterhead = await getBusiness(db);
  if (!letterhead) return refuse({ code: 'noBusiness' });
  const context = await getPrintContext(db);
  const { t } = context;
  const checks = [t('printing.test.edges'), t('printing.test.size')];
  const record: BookRecord = {
    ...EMPTY_HEADER,
    id: 0,
    kind: 'pass',
    number: 'TEST-00000',
    status: 'issued',
    issuedAt: now,
    utcOffset: utcOffsetAt(now),
    partyName: t('printing.test.receiver'),
    vehicleNo: BY_HAND,
    datedOn: null,
    cancelledAt: null,
    cancelReason: null,
    seal: '0'.repeat(64),
    letterhead,
    lines: checks.map((name, index) => ({
      itemId: index,
      name,
      sku: `TEST-${index + 1}`,
      unit: 'pcs',
      quantity: ONE,
      book: null,
      remark: '',
    })),
    parent: null,
    replaces: null,
    replacedBy: null,
  };
  const { paper } = await getPrintChoices(db);
  return recordPages(record, { paper, stamp: t('printing.test.stamp') }, context);
}
