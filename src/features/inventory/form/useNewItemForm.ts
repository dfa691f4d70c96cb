import { createItem } from '@/data/new-items';
import { EMPTY_ITEM, type ItemValues } from '@/domain/item';
import { itemFromCode } from '@/domain/item-edit';
import { useStore } from '@/ui/books/BooksProvider';
import { useForm, type Form } from '@/ui/useForm';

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
  const store = useStore();
  return useForm({
    initialValues: { ...(code ? itemFromCode(code) : EMPTY_ITEM), name, category },
    submit: (values, token) => store.write(createItem, values, { token }),
    onDone,
  });
}
