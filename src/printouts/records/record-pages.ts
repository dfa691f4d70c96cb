import { COPY_HOLDERS, type Copies, type Paper } from '@/domain/printing/paper';
import { ok, type Result } from '@/domain/problem';
import { KINDS } from '@/domain/records/kinds';
import type { NumberedRecord } from '@/domain/records/record';
import { numberAsFileName } from '@/domain/records/series';
import type { SignaturePaths } from '@/domain/records/signature';

import { readLogo } from '../layout/logo';
import { contentWidth, PAGE_FORMATS } from '../layout/page-format';
import { printPages } from '../layout/pages';
import type { Printout } from '../layout/printout';
import { inPrintLocale, type PrintContext } from '../print-context';
import { checkPrintable } from '../table-pages';
import { sheetLayout } from './sheet';
import { slipLayout } from './slip';
import { recordWords } from './wording';

export interface RecordOptions {
  paper: Paper;
  /** Only a pass has more than one. */
  copies?: Copies;
  signatures?: SignaturePaths;
  /** A word across every page, unless the record is cancelled. */
  stamp?: string;
}

/** A pass, inward note, return receipt, write-off or count, on any paper. */
export function recordPages(
  record: NumberedRecord,
  options: RecordOptions,
  context: PrintContext,
): Result<Printout> {
  const printable = checkPrintable(record.lines.length);
  return printable.ok ? ok(inPrintLocale(context, () => layOut(record, options, context))) : printable;
}

function layOut(record: NumberedRecord, options: RecordOptions, context: PrintContext): Printout {
  const { t } = context;
  const { paper, copies = 1, signatures = {} } = options;
  const format = PAGE_FORMATS[paper];
  const logo = readLogo(record.letterhead.logo);
  const layout = format.roll ? slipLayout : sheetLayout;
  const holders = COPY_HOLDERS[KINDS[record.kind].opensGate ? copies : 1];
  const plan = {
    ...layout(recordWords(record, signatures, context), logo, contentWidth(format), context),
    name: numberAsFileName(record.number),
    format,
    foot: record.number,
    copies: holders.map((holder) => (holder ? t(`printing.paper.copy.${holder}`) : '')),
    stamp: record.status === 'cancelled' ? t('printing.paper.cancelled') : options.stamp,
    shared: logo?.shared,
  };
  return printPages(plan, context);
}
