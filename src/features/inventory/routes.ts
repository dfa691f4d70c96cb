import type { Screens } from '../routes';

export interface InventoryRoutes {
  ItemDetail: { id: number };
  /** Without an id it adds an item, from a scanned code if there is one. */
  ItemForm: { id?: number; code?: string } | undefined;
  Categories: undefined;
  Units: undefined;
  ArchivedItems: undefined;
}

export const inventoryScreens: Screens<InventoryRoutes> = {};
