import type { Screens } from '../routes';
import { ArchivedItemsScreen } from './ArchivedItemsScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemFormScreen } from './ItemFormScreen';
import { UnitsScreen } from './UnitsScreen';

export interface InventoryRoutes {
  ItemDetail: { id: number };
  /** Without an id it adds an item, from a scanned code if there is one. */
  ItemForm: { id?: number; code?: string } | undefined;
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
