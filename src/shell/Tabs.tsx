import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/features/history/HistoryScreen';
import { InventoryScreen } from '@/features/inventory/InventoryScreen';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { t } from '@/i18n/t';
import type { TabRoutes } from '@/routes';
import { useRail } from '@/ui/layout/breakpoints';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const rail = useRail();
  // The navigator's left is the start of the line, so the rail mirrors with the language.
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarPosition: rail ? 'left' : 'bottom',
  };
  return (
    <Tab.Navigator screenOptions={options} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Inventory"
        getComponent={() => InventoryScreen}
        options={{ title: t('common.tabs.inventory') }}
      />
      <Tab.Screen
        name="History"
        getComponent={() => HistoryScreen}
        options={{ title: t('common.tabs.history') }}
      />
      <Tab.Screen
        name="Reports"
        getComponent={() => ReportsScreen}
        options={{ title: t('common.tabs.reports') }}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}
