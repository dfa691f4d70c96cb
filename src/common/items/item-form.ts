import type { NewItem } from '@/data/items/new-items';
import type { ItemValues } from '@/domain/items/item';
import { packField, type ItemExtras, type PackField, type PackValues } from '@/domain/items/item-extras';
import type { LotValues } from '@/domain/items/lots';

// A form's errors and cursor go by the names of its values, so each pack's fields are values of their own.
// A list of barcodes is one value, with a code on each line.

type PackFields = Record<PackField, string> & { packIds: (number | undefined)[] };

export type ItemFormValues = ItemValues &
  Required<Omit<ItemExtras, 'packs' | 'barcodes'>> &
  PackFields & { barcodes: string; openingLots: LotValues[]; storeId?: number };

export function packFields(packs: readonly PackValues[]): PackFields {
  const fields: PackFields = { packIds: packs.map(({ id }) => id) };
  packs.forEach(({ name, size, barcodes }, index) => {
    fields[packField(index, 'name')] = name;
    fields[packField(index, 'size')] = size;
    fields[packField(index, 'barcodes')] = barcodes.join('\n');
  });
  return fields;
}

export function packsOf(fields: PackFields): PackValues[] {
  return fields.packIds.map((id, index) => ({
    id,
    name: fields[packField(index, 'name')] ?? '',
    size: fields[packField(index, 'size')] ?? '',
    barcodes: (fields[packField(index, 'barcodes')] ?? '').split('\n'),
  }));
}

export function toForm({ packs = [], barcodes = [], ...item }: NewItem): ItemFormValues {
  const blank = { tracking: null, shelf: '', taxCode: '', rate: '', taxRate: '', openingLots: [] };
  return { ...blank, ...item, ...packFields(packs), barcodes: barcodes.join('\n') };
}

export function fromForm(values: ItemFormValues): NewItem {
  return { ...values, packs: packsOf(values), barcodes: values.barcodes.split('\n') };
}
