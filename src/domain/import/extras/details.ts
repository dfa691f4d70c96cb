import type { CheckedItem } from '../../items/item';
import {
  checkExtras,
  extraCodes,
  repeatedCodes,
  type CheckedExtras,
  type ItemExtras,
} from '../../items/item-extras';
import { problemsOf, type Problem } from '../../problem';
import { ONE, quantityText } from '../../quantity';
import { codeOf, isLiteral, type Entry } from '../entries';
import { cellText } from '../grid';
import type { Draft } from '../item-check';
import { differ, measuredRow, unitOf, type Stock } from '../item-stock';
import { figureOf, readAmount } from '../numbers';
import { builtInUnit, unitInHeading } from '../unit-words';
import { asTyped, BETWEEN, withPacks } from './pack-text';

/** What only some businesses say about an item, in the order in which it is read. */
export const EXTRAS = ['shelf', 'taxCode', 'rate', 'taxRate', 'packs', 'barcodes'] as const;
type Extra = (typeof EXTRAS)[number];

/** A rate without its currency, or a tax rate out of "GST@18%". The rate of a box is shared among its pieces. */
function figureText({ cells, list }: Entry, field: 'rate' | 'taxRate', scale: number): string {
  const text = cellText(cells[field]);
  const bare = /([\d.,]+) ?%/.exec(text)?.[1] ?? text.replace(/^(?:[$€£₹]|rs\.?|inr) ?| ?(?:€|\/-)$/gi, '');
  const amount = readAmount(typeof cells[field] === 'string' ? bare : cells[field], list.decimalMark);
  if (amount.ok && field === 'rate' && scale > 1)
    return quantityText(Math.round(amount.value / scale / 10) * 10);
  return /^exempt/i.test(text) ? '0' : amount.ok ? quantityText(Math.round(amount.value)) : text;
}

function typed(field: Extra, entry: Entry, text: string, { known }: Draft, scale: number): ItemExtras {
  if (field === 'packs') return { packs: withPacks(text, known?.packs) };
  if (field === 'rate' || field === 'taxRate') return { [field]: figureText(entry, field, scale) };
  if (field !== 'barcodes') return { [field]: text };
  return {
    barcodes: [
      ...new Set([...(known?.barcodes ?? []), ...text.split(isLiteral(entry) ? BETWEEN : / ?[|,;] ?/)]),
    ],
  };
}

/** The pack that a row gives, either as a base unit with a conversion rate, or in a column such as "Pcs per box". */
export function packOf(entry: Entry, { scale, unit }: Stock): { name: string; scale: number } | undefined {
  const { cells, list } = entry;
  const size = scale > 1 ? scale : figureOf(cells.packSize, list.decimalMark) / ONE;
  if (size <= 1) return undefined;
  const heading = list.columns.packSize?.heading.text ?? '';
  const name = scale > 1 ? unitOf(entry) : codeOf(entry, 'packName') || unitInHeading(heading);
  return differ(name, unit.code) ? { name: builtInUnit(name) ?? name, scale: size } : undefined;
}

/** The extras that the rows give and the item does not have yet. One that cannot be taken is listed and left out. */
export function extrasOf(draft: Draft, item: CheckedItem, stock: Stock): CheckedExtras {
  const { rows, known, otherHolder, repair } = draft;
  const pack = packOf(measuredRow(rows), stock);
  const extras: CheckedExtras = {};
  for (const field of EXTRAS) {
    const entry = rows.find((row) => codeOf(row, field)) ?? rows[0];
    const implied =
      field === 'packs' && pack ? `${pack.name} = ${quantityText(Math.round(pack.scale * ONE))}` : '';
    const text = codeOf(entry, field) || implied;
    if (text === '') continue;
    const values = typed(field, entry, text, draft, stock.scale);
    const checked = checkExtras(values, item.unit, '.')[field]!;
    const taken = extraCodes(values).flatMap(({ code }): Problem[] => {
      const holder = otherHolder(code);
      return holder ? [{ code: 'duplicateBarcode', barcode: code, item: holder }] : [];
    });
    const codes = {
      sku: item.sku,
      barcode: item.barcode,
      barcodes: known?.barcodes,
      packs: (extras.packs ?? known?.packs)?.map(asTyped),
    };
    const [problem] = [...problemsOf(checked), ...taken, ...repeatedCodes({ ...codes, ...values })];
    if (problem) repair(entry, { ...problem, field });
    else if (checked.ok && JSON.stringify(checked.value) !== JSON.stringify(known?.[field]))
      Object.assign(extras, { [field]: checked.value });
  }
  return extras;
}
