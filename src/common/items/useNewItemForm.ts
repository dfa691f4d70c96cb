import { createItem } from '@/data/items/new-items';
import { EMPTY_ITEM, type ItemValues } from '@/domain/items/item';
import { itemFromCode } from '@/domain/items/item-edit';
import { useBooks } from '@/ui/books/BooksProvider';
import { useForm, type Form } from '@/ui/hooks/useForm';

export interface ItemStart {
  /** A scanned code that no item has. */
  code?: string;
  /** Words that a search did not find. */
  name?: string;
  category?: string;
}

export function useNewItemForm(
  { code, name = '', category = '' }: ItemStart,
  onDone: (id: number, values: ItemValues) => void,
): Form<ItemValues> {
  const books = useBooks();
  return useForm({
    initialValues: { ...(code ? itemFromCode(code) : EMPTY_ITEM), name, category },
    submit: (values, token) => books.write(createItem, values, { token }),
    onDone,
  });
}
