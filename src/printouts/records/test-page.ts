import type { Letterhead } from '@/domain/business';
import { utcOffsetAt } from '@/domain/day';
import type { Paper } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import { ONE } from '@/domain/quantity';
import { BY_HAND } from '@/domain/records/header';
import { EMPTY_HEADER, type BookRecord } from '@/domain/records/record';

import type { Printout } from '../layout/printout';
import type { PrintContext } from '../print-context';
import { recordPages } from './record-pages';

/** A made-up pass on the business's letterhead. It takes no number and verifies as no match. */
export function testPage(
  letterhead: Letterhead,
  paper: Paper,
  now: number,
  context: PrintContext,
): Result<Printout> {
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
  return recordPages(record, { paper, stamp: t('printing.test.stamp') }, context);
}
