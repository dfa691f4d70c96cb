import { gstinState } from '@/domain/records/gst';
import type { Line, NumberedRecord } from '@/domain/records/record';
import { lineValue, totalValue, type TaxLayout } from '@/domain/records/values';
import { formatMoney, formatNumber } from '@/i18n/format';
import type { Translate } from '@/i18n/t';

import { inOwnOrder, type PrintContext } from '../print-context';

/** One figure of a delivery challan. A tax has its rate as well. */
export interface ValueWords {
  label: string;
  value: string;
  percent?: string;
}

/** The taxes that each layout shows, with the part of a value that each is. */
const TAXES = {
  single: [['tax', 'tax']],
  betweenStates: [['igst', 'tax']],
  withinState: [
    ['cgst', 'cgst'],
    ['sgst', 'sgst'],
  ],
  withinTerritory: [
    ['cgst', 'cgst'],
    ['utgst', 'sgst'],
  ],
} as const;

/** Union territories with no legislature of their own levy UTGST in the place of SGST. */
const TERRITORIES = ['04', '26', '31', '35', '38', '97'];

function taxesOf(layout: TaxLayout, ownTaxId: string): (typeof TAXES)[keyof typeof TAXES] {
  const inTerritory = layout === 'withinState' && TERRITORIES.includes(gstinState(ownTaxId) ?? '');
  return TAXES[inTerritory ? 'withinTerritory' : layout];
}

type Taxed = Pick<NumberedRecord, 'taxLayout'>;

export function isIndianChallan({ taxLayout }: Taxed): boolean {
  return taxLayout !== null && taxLayout !== 'single';
}

function hasRate({ rate }: Line): boolean {
  return typeof rate === 'number';
}

/**
 * Every line gives the same labels. A figure that was not entered is left empty, since 0.00 would say that the goods
 * have no value.
 */
export function lineValues(line: Line, layout: TaxLayout, ownTaxId: string, t: Translate): ValueWords[] {
  const value = lineValue(line, layout);
  const money = (hundredths: number): string => (hasRate(line) ? formatMoney(hundredths) : '');
  const { taxRate } = line;
  return [
    {
      label: t(layout === 'single' ? 'printing.challan.taxCode' : 'printing.challan.hsn'),
      value: line.taxCode ?? '',
    },
    { label: t('printing.challan.rate'), value: money(line.rate ?? 0) },
    { label: t('printing.challan.taxable'), value: money(value.taxable) },
    ...taxesOf(layout, ownTaxId).map(([name, part]) => ({
      label: t(`printing.challan.${name}`),
      ...(typeof taxRate === 'number'
        ? { value: money(value[part]), percent: `${formatNumber(taxRate / 100 / TAXES[layout].length)}%` }
        : { value: '' }),
    })),
  ];
}

/** A line's figures where they have no columns, each tax named with its rate. */
export function listedValues(values: readonly ValueWords[]): ValueWords[] {
  return values
    .filter(({ value, percent }) => value || percent)
    .map(({ label, value, percent = '' }) =>
      value ? { label: `${label} ${percent}`.trim(), value } : { label, value: percent },
    );
}

/** The last is the total. */
export function totalValues({ lines, taxLayout, letterhead }: NumberedRecord, t: Translate): ValueWords[] {
  if (!taxLayout || !lines.some(hasRate)) return [];
  const sum = totalValue(lines, taxLayout);
  return [
    { label: t('printing.challan.taxable'), value: formatMoney(sum.taxable) },
    ...taxesOf(taxLayout, letterhead.taxId).map(([name, part]) => ({
      label: t(`printing.challan.${name}`),
      value: formatMoney(sum[part]),
    })),
    {
      label: t('printing.challan.total'),
      value: `${taxLayout === 'single' ? '' : '₹'}${formatMoney(sum.total)}`,
    },
  ];
}

/** An Indian challan calls a GSTIN by that name, which people often type in front of it as well. */
export function taxIdWords(taxId: string, record: Taxed, context: PrintContext): string {
  if (taxId === '') return '';
  if (!gstinState(taxId)) return context.t('printing.paper.taxId', { taxId: inOwnOrder(taxId, context) });
  const name = isIndianChallan(record) ? 'printing.challan.gstin' : 'printing.paper.taxId';
  return context.t(name, { taxId: inOwnOrder(taxId.replace(/^GST(IN)?( ?No)?[\s.:-]*/i, ''), context) });
}
