import type { Screens } from '@/routes';

import { ItemDetailScreen } from './detail/ItemDetailScreen';
import { ItemFormScreen } from './form/ItemFormScreen';
import { ArchivedItemsScreen } from './lists/ArchivedItemsScreen';
import { CategoriesScreen } from './lists/CategoriesScreen';
import { UnitsScreen } from './lists/UnitsScreen';

export interface InventoryRoutes {
  ItemDetail: { id: number };
  /** Without an id it adds an item, starting from what a scan or a search did not find. */
  ItemForm: { id?: number; code?: string; name?: string } | undefined;
  Categories: undefined;
  Units: undefined;
  ArchivedItems: undefined;
}

export const inventoryScreens: Screens<InventoryRoutes> = {
  ItemDetail: ItemDetailScreen,
  ItemForm: ItemFormScreen,
  Categories: CategoriesScreen,
  Units: UnitsScreen,
  ArchivedItems: ArchivedItemsScreen,
};
