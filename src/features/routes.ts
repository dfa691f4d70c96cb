import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { BackupRoutes } from './backup/routes';
import type { CountsRoutes } from './counts/routes';
import type { HistoryRoutes } from './history/routes';
import type { ImportRoutes } from './import/routes';
import type { InventoryRoutes } from './inventory/routes';
import type { InwardRoutes } from './inward/routes';
import type { PassesRoutes } from './passes/routes';
import type { PrintingRoutes } from './printing/routes';
import type { ReportsRoutes } from './reports/routes';
import type { ReturnsRoutes } from './returns/routes';
import type { SettingsRoutes } from './settings/routes';

export type TabRoutes = {
  Inventory: undefined;
  History: { show?: 'open' | 'overdue' } | undefined;
  Reports: undefined;
  Settings: undefined;
};

type FeatureRoutes = BackupRoutes &
  CountsRoutes &
  HistoryRoutes &
  ImportRoutes &
  InventoryRoutes &
  InwardRoutes &
  PassesRoutes &
  PrintingRoutes &
  ReportsRoutes &
  ReturnsRoutes &
  SettingsRoutes;

/** Every screen of the stack, with its parameters. */
export type Routes = { [Name in keyof FeatureRoutes]: FeatureRoutes[Name] } & {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Setup: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** A feature's screens, by route. */
export type Screens<Own> = { [Name in keyof Own & keyof Routes]?: ComponentType<ScreenProps<Name>> };

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
