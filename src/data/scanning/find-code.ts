import type { Code } from '@/domain/scanning/code';

import type { Db } from '../books/books';
import { findItemByCode, type ItemRow } from '../items/item-search';

/** The item that a code names, archived or not. Two items may hold two forms of one code, and the exact one wins. */
export async function findCode(db: Db, { forms }: Code): Promise<ItemRow | null> {
  for (const form of forms) {
    const item = await findItemByCode(db, form);
    if (item) return item;
  }
  return null;
}
