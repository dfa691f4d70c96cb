import { createItem } from '@/data/items/new-items';
import { EMPTY_ITEM, type ItemValues } from '@/domain/items/item';
import { itemFromCode } from '@/domain/items/item-edit';
import type { LotFacts } from '@/domain/scanning/gs1';
import { lotsScanned } from '@/domain/scanning/lot-rows';
import { useBooks } from '@/ui/books/BooksProvider';
import { useForm, type Form } from '@/ui/hooks/useForm';

import { fromForm, toForm, type ItemFormValues } from './item-form';

export interface ItemStart {
  /** A scanned code that no item has. */
  code?: string;
  /** The batches or serial numbers that its scans named. */
  lots?: readonly LotFacts[];
  /** Whether Track by is preset to suit those lots. A business that tracks nothing yet is not led into it. */
  tracked?: boolean;
  /** Words that a search did not find. */
  name?: string;
  category?: string;
  /** Where its opening stock is. */
  storeId?: number;
  withoutOpening?: boolean;
}

export function useNewItemForm(
  { code, lots = [], tracked, name = '', category = '', storeId, withoutOpening }: ItemStart,
  onDone: (id: number, values: ItemValues) => void,
): Form<ItemFormValues> {
  const books = useBooks();
  const scanned = lotsScanned(lots);
  return useForm<ItemFormValues, number>({
    initialValues: toForm({
      ...(code ? itemFromCode(code) : EMPTY_ITEM),
      name,
      category,
      storeId,
      tracking: tracked ? scanned.tracking : null,
      openingLots: withoutOpening ? [] : scanned.lots,
    }),
    submit: (values, token) => books.write(createItem, fromForm(values), { token }),
    onDone,
  });
}
