import { createItem } from '@/data/items/new-items';
import { EMPTY_ITEM, type ItemValues } from '@/domain/items/item';
import { itemFromCode } from '@/domain/items/item-edit';
import { useBooks } from '@/ui/books/BooksProvider';
import { useForm, type Form } from '@/ui/hooks/useForm';

import { fromForm, toForm, type ItemFormValues } from './item-form';

export interface ItemStart {
  /** A scanned code that no item has. */
  code?: string;
  /** Words that a search did not find. */
  name?: string;
  category?: string;
  /** Where its opening stock is. */
  storeId?: number;
}

export function useNewItemForm(
  { code, name = '', category = '', storeId }: ItemStart,
  onDone: (id: number, values: ItemValues) => void,
): Form<ItemFormValues> {
  const books = useBooks();
  return useForm<ItemFormValues, number>({
    initialValues: toForm({ ...(code ? itemFromCode(code) : EMPTY_ITEM), name, category, storeId }),
    submit: (values, token) => books.write(createItem, fromForm(values), { token }),
    onDone,
  });
}
