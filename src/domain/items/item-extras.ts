import { MAX_PACKS, TEXT_LIMITS } from '../limits';
import { allOf, atField, combine, ok, refuse, type Problem, type Result } from '../problem';
import { parsePositiveQuantity, type DecimalMark, type Unit } from '../quantity';
import { checkTaxCode, parseRate, parseTaxRate } from '../records/values';
import { checkText, uniqueKey } from '../text';
import type { Tracking } from './lots';
import type { Pack } from './packs';

export interface PackValues {
  /** Of a pack that the item has already, so that renaming it keeps it on drafts. */
  id?: number;
  name: string;
  size: string;
  barcodes: string[];
}

/** What only some stores say about an item, as typed. Whatever is left out stays as it is. */
export interface ItemExtras {
  packs?: PackValues[];
  /** The unit's barcodes beyond the first. */
  barcodes?: string[];
  tracking?: Tracking | null;
  shelf?: string;
  taxCode?: string;
  rate?: string;
  taxRate?: string;
}

/** A new pack has the id 0. */
export type CheckedPack = Pack & Pick<PackValues, 'barcodes'>;

export interface CheckedExtras extends Omit<ItemExtras, 'packs' | 'rate' | 'taxRate'> {
  packs?: CheckedPack[];
  rate?: number | null;
  taxRate?: number | null;
}

type PackPart = 'name' | 'size' | 'barcodes';
export type PackField = `pack-${number}-${PackPart}`;

export function packField(index: number, part: PackPart): PackField {
  return `pack-${index}-${part}`;
}

/** Sorts A2 before A10, and an item with no shelf last. */
export function shelfKey(shelf: string): string {
  return shelf === '' ? '1' : `0${uniqueKey(shelf).replace(/\d+/g, (digits) => digits.padStart(6, '0'))}`;
}

/** Every barcode beyond the item's first, with the field that it was typed in. */
export function extraCodes({
  barcodes = [],
  packs = [],
}: {
  barcodes?: string[];
  packs?: Pick<PackValues, 'barcodes'>[];
}): { code: string; field: string }[] {
  return [
    ...barcodes.map((code) => ({ code, field: 'barcodes' })),
    ...packs.flatMap((pack, index) =>
      pack.barcodes.map((code) => ({ code, field: packField(index, 'barcodes') })),
    ),
  ].filter(({ code }) => uniqueKey(code) !== '');
}

/** A scan must say whether it is the unit or a pack, so no code stands twice on one item. */
export function repeatedCodes(values: ItemExtras & { sku: string; barcode: string }): Problem[] {
  const extra = extraCodes(values);
  const seen = new Set(extra.length > 0 ? [values.sku, values.barcode].map(uniqueKey) : []);
  return extra.flatMap(({ code, field }): Problem[] => {
    const repeated = seen.has(uniqueKey(code));
    seen.add(uniqueKey(code));
    return repeated ? [{ code: 'codeRepeated', typed: code.trim(), field }] : [];
  });
}

function checkBarcodes(typed: readonly string[]): Result<string[]> {
  const codes = allOf(typed.map((code) => checkText(code, { max: TEXT_LIMITS.barcode })));
  return codes.ok ? ok(codes.value.filter(Boolean)) : codes;
}

function checkPacks(typed: readonly PackValues[], unit: Unit, mark: DecimalMark): Result<CheckedPack[]> {
  if (typed.length > MAX_PACKS) return refuse({ code: 'tooManyPacks', max: MAX_PACKS });
  const names = [unit.code, ...typed.map(({ name }) => name)].map(uniqueKey);
  return allOf(
    typed.flatMap(({ id = 0, name, size, barcodes }, index) => {
      if ([name, size, ...barcodes].join('').trim() === '') return [];
      const text = checkText(name, { max: TEXT_LIMITS.packName, required: true });
      const taken = text.ok && names.indexOf(uniqueKey(name)) <= index;
      return combine<CheckedPack>({
        id: ok(id),
        name: atField(
          packField(index, 'name'),
          taken ? refuse({ code: 'packNameTaken', name: text.value }) : text,
        ),
        size: atField(packField(index, 'size'), parsePositiveQuantity(size, unit, mark)),
        barcodes: atField(packField(index, 'barcodes'), checkBarcodes(barcodes)),
      });
    }),
  );
}

/** One result for each value that was given, to `combine` with the item's others. */
export function checkExtras(
  { packs, barcodes, tracking, shelf, taxCode, rate, taxRate }: ItemExtras,
  unit: Unit,
  mark: DecimalMark,
): { [Name in keyof CheckedExtras]: Result<CheckedExtras[Name]> } {
  const splits = tracking === 'serial' && !unit.wholeOnly;
  return {
    ...(packs && { packs: checkPacks(packs, unit, mark) }),
    ...(barcodes && { barcodes: checkBarcodes(barcodes) }),
    ...(tracking !== undefined && {
      tracking: splits ? refuse({ code: 'serialNeedsWhole', unit: unit.code }) : ok(tracking),
    }),
    ...(shelf !== undefined && { shelf: checkText(shelf, { max: TEXT_LIMITS.shelf }) }),
    ...(taxCode !== undefined && { taxCode: checkTaxCode(taxCode) }),
    ...(rate !== undefined && { rate: parseRate(rate, mark) }),
    ...(taxRate !== undefined && { taxRate: parseTaxRate(taxRate, mark) }),
  };
}
