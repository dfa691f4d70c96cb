import type { Letterhead } from '@/domain/business';
import type { Paper } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import { ONE } from '@/domain/quantity';
import { BY_HAND } from '@/domain/records/header';

import type { Printout } from '../layout/printout';
import type { PrintContext } from '../print-context';
import { recordPages } from './record-pages';
import { unissuedRecord } from './unissued';

/** A made-up pass on the business's letterhead. It takes no number and verifies as no match. */
export function testPage(
  letterhead: Letterhead,
  paper: Paper,
  now: number,
  context: PrintContext,
): Result<Printout> {
  const { t } = context;
  const checks = [t('printing.test.edges'), t('printing.test.size')];
  const record = unissuedRecord({
    kind: 'pass',
    number: 'TEST-00000',
    enteredAt: now,
    partyName: t('printing.test.receiver'),
    vehicleNo: BY_HAND,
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
  });
  return recordPages(record, { paper, stamp: t('printing.test.stamp') }, context);
}
