import { combine, ok, refuse, type Result } from '../problem';
import { parseQuantity, type DecimalMark, type Quantity } from '../quantity';
import { cleanText } from '../text';

/** The vehicle with and without its load, in thousandths of a kilogram. */
export interface Weights {
  grossWeight: Quantity | null;
  tareWeight: Quantity | null;
}

export interface WeightValues {
  gross?: string;
  tare?: string;
}

export function checkWeights({ gross = '', tare = '' }: WeightValues, mark: DecimalMark): Result<Weights> {
  const parse = (typed: string): Result<Quantity | null> =>
    cleanText(typed) === '' ? ok(null) : parseQuantity(typed, { code: 'kg', wholeOnly: false }, mark);
  const checked = combine({ gross: parse(gross), tare: parse(tare) });
  if (!checked.ok) return checked;
  const weights = { grossWeight: checked.value.gross, tareWeight: checked.value.tare };
  return (netWeight(weights) ?? 0) < 0 ? refuse({ code: 'tareOverGross', field: 'tare' }) : ok(weights);
}

export function netWeight({ grossWeight, tareWeight }: Weights): Quantity | null {
  return grossWeight === null || tareWeight === null ? null : grossWeight - tareWeight;
}
