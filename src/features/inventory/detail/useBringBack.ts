import { bringBackItem } from '@/data/items';
import type { StockItem } from '@/domain/stock';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { useNotify } from '@/ui/Notices';
import { useAction } from '@/ui/useAction';

/** What pressing Bring back does. */
export function useBringBack({ id, name }: StockItem): () => void {
  const store = useStore();
  const notify = useNotify();
  const action = useAction(async () => {
    const result = await store.write(bringBackItem, id);
    if (result.ok) notify(t('inventory.detail.broughtBack', { name }));
    return result;
  });
  return () => void action.run();
}
