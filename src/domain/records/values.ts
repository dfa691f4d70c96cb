import { TEXT_LIMITS } from '../limits';
import { ok, refuse, type Result } from '../problem';
import { ONE, parseQuantity, quantityText, type DecimalMark } from '../quantity';
import { checkText, cleanText } from '../text';
import { gstinState, placeName, placeState } from './gst';
import type { Header, Line } from './record';

// Money is in integer hundredths, and a tax rate in hundredths of a percent.

/** How a delivery challan shows tax: in one column, as CGST and SGST, or as IGST. */
export type TaxLayout = 'single' | 'withinState' | 'betweenStates';

export interface Value {
  taxable: number;
  cgst: number;
  sgst: number;
  /** All of the tax: IGST, the one column, or CGST and SGST together. */
  tax: number;
  total: number;
}

const WHOLE_RATE = 100_00;
/** Even with this value on every line of a pass, and tax at 100%, the total is still an exact integer. */
export const MAX_LINE_VALUE = 1e13;

export function hundredthsText(value: number | null | undefined, mark: DecimalMark = '.'): string {
  return typeof value === 'number' ? quantityText(value * 10, mark) : '';
}

/** Nothing typed means no rate. Money has two decimals, so a mark before three digits can only group thousands. */
export function parseRate(typed: string, mark: DecimalMark): Result<number | null> {
  if (cleanText(typed) === '') return ok(null);
  const parse = (wholeOnly: boolean): Result<number> => parseQuantity(typed, { code: '', wholeOnly }, mark);
  const first = parse(false);
  const code = first.ok ? undefined : first.problems[0]?.code;
  const parsed = code === 'ambiguousNumber' ? parse(true) : first;
  if (parsed.ok ? parsed.value % 10 !== 0 : code === 'tooManyDecimals')
    return refuse({ code: 'twoDecimals' });
  return parsed.ok ? ok(parsed.value / 10) : parsed;
}

export function parseTaxRate(typed: string, mark: DecimalMark): Result<number | null> {
  const parsed = parseRate(typed.replace(/[%\u066a]\s*$/, ''), mark);
  return parsed.ok && (parsed.value ?? 0) > WHOLE_RATE
    ? refuse({ code: 'tooLarge', max: 100 * ONE })
    : parsed;
}

export function checkTaxCode(typed: string): Result<string> {
  return checkText(typed, { max: TEXT_LIMITS.taxCode });
}

/** Rounds half up. The product can be past what a plain number holds exactly. */
function share(amount: number, times: number, over: number): number {
  return Number((BigInt(amount) * BigInt(times) + BigInt(over / 2)) / BigInt(over));
}

type Valued = Pick<Line, 'quantity' | 'rate' | 'taxRate'>;

export function lineValue({ quantity, rate, taxRate }: Valued, layout: TaxLayout): Value {
  const taxable = share(quantity, rate ?? 0, ONE);
  const half = layout === 'withinState' ? share(taxable, taxRate ?? 0, 2 * WHOLE_RATE) : 0;
  const tax = layout === 'withinState' ? 2 * half : share(taxable, taxRate ?? 0, WHOLE_RATE);
  return { taxable, cgst: half, sgst: half, tax, total: taxable + tax };
}

export function totalValue(lines: readonly Valued[], layout: TaxLayout): Value {
  const sum: Value = { taxable: 0, cgst: 0, sgst: 0, tax: 0, total: 0 };
  for (const line of lines) {
    const value = lineValue(line, layout);
    for (const part of Object.keys(sum) as (keyof Value)[]) sum[part] += value[part];
  }
  return sum;
}

/** In India the place of supply decides the tax. It is the party's state unless another is typed, or else one's own. */
export function challanTax(
  ownTaxId: string,
  { partyTaxId, placeOfSupply }: Pick<Header, 'partyTaxId' | 'placeOfSupply'>,
): { taxLayout: TaxLayout; placeOfSupply: string } {
  const own = gstinState(ownTaxId);
  if (!own) return { taxLayout: 'single', placeOfSupply };
  const state = placeState(placeOfSupply) ?? gstinState(partyTaxId) ?? own;
  return {
    taxLayout: state === own ? 'withinState' : 'betweenStates',
    placeOfSupply: placeOfSupply || placeName(state),
  };
}

/**
 * The place of supply for a copy of a challan. It is empty if it only followed from the tax IDs, so that it follows
 * them again.
 */
export function typedPlace(
  ownTaxId: string,
  { partyTaxId, placeOfSupply }: Pick<Header, 'partyTaxId' | 'placeOfSupply'>,
): string {
  const implied = challanTax(ownTaxId, { partyTaxId, placeOfSupply: '' }).placeOfSupply;
  return placeOfSupply === implied ? '' : placeOfSupply;
}
