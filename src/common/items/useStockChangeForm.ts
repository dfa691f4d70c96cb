import { changeStock } from '@/data/items/stock';
import type { LotValues } from '@/domain/items/lots';
import type { StockChangeValues } from '@/domain/items/stock-change';
import { useBooks } from '@/ui/books/BooksProvider';
import { useForm, type Form } from '@/ui/hooks/useForm';

export interface StockFormValues extends StockChangeValues {
  lots: LotValues[];
  /** Undefined stands for the store that was used last. */
  storeId?: number;
}

export function useStockChangeForm(
  itemId: number,
  start: Pick<StockFormValues, 'mode' | 'storeId'>,
  onDone: () => void,
): Form<StockFormValues> {
  const books = useBooks();
  return useForm<StockFormValues, unknown>({
    initialValues: { ...start, quantity: '', lots: [], reason: '' },
    submit: (values, token) => books.write(changeStock, { ...values, itemId }, { token }),
    onDone: () => onDone(),
  });
}
