import type { Screens } from '@/routes';

import { ItemDetailScreen } from './detail/ItemDetailScreen';
import { ItemFormScreen } from './form/ItemFormScreen';
import { ArchivedItemsScreen } from './lists/ArchivedItemsScreen';
import { CategoriesScreen } from './lists/CategoriesScreen';
import { StoresScreen } from './lists/StoresScreen';
import { UnitsScreen } from './lists/UnitsScreen';
import { LotScreen } from './lots/LotScreen';

export interface InventoryRoutes {
  ItemDetail: { id: number; storeId?: number };
  /** Without an id it adds an item, starting from what a scan or a search did not find. */
  ItemForm: { id?: number; code?: string; name?: string } | undefined;
  Lot: { id: number };
  Categories: undefined;
  Stores: undefined;
  Units: undefined;
  ArchivedItems: undefined;
}

export const inventoryScreens: Screens<InventoryRoutes> = {
  ItemDetail: () => ItemDetailScreen,
  ItemForm: () => ItemFormScreen,
  Lot: () => LotScreen,
  Categories: () => CategoriesScreen,
  Stores: () => StoresScreen,
  Units: () => UnitsScreen,
  ArchivedItems: () => ArchivedItemsScreen,
};
