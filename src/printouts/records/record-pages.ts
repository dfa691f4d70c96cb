import { NO_BACKGROUND, type Background } from '@/domain/printing/background';
import { CHALLAN_HOLDERS, COPY_HOLDERS, type Copies, type Paper } from '@/domain/printing/paper';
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
import { isIndianChallan } from './challan-words';
import { checkLength } from './lot-rows';
import { sheetLayout } from './sheet';
import { slipLayout } from './slip';
import { recordWords } from './wording';

export interface RecordOptions {
  paper: Paper;
  /** Only a pass has more than one. An Indian challan has its own three, unless only the first is asked for. */
  copies?: Copies | 'first';
  background?: Background;
  signatures?: SignaturePaths;
  /** A word across every page, unless the record is cancelled. */
  stamp?: string;
}

/** A pass, inward note, transfer, return receipt, write-off or count, on any paper. */
export function recordPages(
  record: NumberedRecord,
  options: RecordOptions,
  context: PrintContext,
): Result<Printout> {
  const printable = checkLength(record, options.background ?? NO_BACKGROUND);
  return printable.ok ? ok(inPrintLocale(context, () => layOut(record, options, context))) : printable;
}

function layOut(record: NumberedRecord, options: RecordOptions, context: PrintContext): Printout {
  const { t } = context;
  const { paper, copies = 1, signatures = {}, background = NO_BACKGROUND } = options;
  const format = PAGE_FORMATS[paper];
  const logo = readLogo(record.letterhead.logo);
  const layout = format.roll ? slipLayout : sheetLayout;
  const all = isIndianChallan(record)
    ? CHALLAN_HOLDERS
    : COPY_HOLDERS[KINDS[record.kind].opensGate && copies !== 'first' ? copies : 1];
  const holders = copies === 'first' ? all.slice(0, 1) : all;
  const plan = {
    ...layout(recordWords(record, signatures, background, context), logo, contentWidth(format), context),
    name: numberAsFileName(record.number),
    format,
    foot: record.number,
    copies: holders.map((holder) => (holder ? t(`printing.paper.copy.${holder}`) : '')),
    stamp: record.status === 'cancelled' ? t('printing.paper.cancelled') : options.stamp,
    shared: logo?.shared,
  };
  return printPages(plan, context);
}
