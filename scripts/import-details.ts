import type { PlannedItem } from '@/domain/import/plan';
import { quantityText } from '@/domain/quantity';

/** What `import-preview --details` adds to an item: its packs, and its stock by store and lot. */
export const detailsOf = ({ item, parts }: PlannedItem): object => ({
  packs: (item.packs ?? []).map(({ name, size }) => ({ name, size: quantityText(size) })),
  stock: parts.map(({ store, code, expiresOn, quantity }) => ({
    store,
    lot: code,
    expiresOn,
    quantity: quantityText(quantity),
  })),
});
