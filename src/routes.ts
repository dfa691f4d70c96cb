import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { BackupRoutes } from '@/features/backup/routes';
import type { CountsRoutes } from '@/features/counts/routes';
import type { GateRoutes } from '@/features/gate/routes';
import type { GuardRoutes } from '@/features/guard/routes';
import type { HistoryRoutes } from '@/features/history/routes';
import type { ImportRoutes } from '@/features/import/routes';
import type { InventoryRoutes } from '@/features/inventory/routes';
import type { InwardRoutes } from '@/features/inward/routes';
import type { LabelsRoutes } from '@/features/labels/routes';
import type { PartiesRoutes } from '@/features/parties/routes';
import type { PassesRoutes } from '@/features/passes/routes';
import type { PrintingRoutes } from '@/features/printing/routes';
import type { ReportsRoutes } from '@/features/reports/routes';
import type { ReturnsRoutes } from '@/features/returns/routes';
import type { SettingsRoutes } from '@/features/settings/routes';

export type TabRoutes = {
  Inventory: undefined;
  History: { show?: 'open' | 'overdue' } | undefined;
  Reports: undefined;
  Settings: undefined;
};

type FeatureRoutes = BackupRoutes &
  CountsRoutes &
  GateRoutes &
  GuardRoutes &
  HistoryRoutes &
  ImportRoutes &
  InventoryRoutes &
  InwardRoutes &
  LabelsRoutes &
  PartiesRoutes &
  PassesRoutes &
  PrintingRoutes &
  ReportsRoutes &
  ReturnsRoutes &
  SettingsRoutes;

/** Every screen of the stack, with its parameters. */
export type Routes = { [Name in keyof FeatureRoutes]: FeatureRoutes[Name] } & {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Setup: undefined;
  Guard: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** A feature's screens, by route. Each is behind a function, so that its code first runs when it is opened. */
export type Screens<Own> = { [Name in keyof Own & keyof Routes]?: () => ComponentType<ScreenProps<Name>> };

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
