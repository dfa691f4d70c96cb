import { bringBackItem } from '@/data/items/items';
import type { StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

/** What pressing Bring back does. */
export function useBringBack({ id, name }: StockItem): () => void {
  const books = useBooks();
  const notify = useNotify();
  const action = useAction(async () => {
    const result = await books.write(bringBackItem, id);
    if (result.ok) notify(t('inventory.detail.broughtBack', { name }));
    return result;
  });
  return () => void action.run();
}
