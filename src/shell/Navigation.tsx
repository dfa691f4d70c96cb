import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import { currentLetterhead } from '@/data/business';
import { SetupScreen } from '@/features/business/SetupScreen';
import type { Routes } from '@/features/routes';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Loaded } from '@/ui/states';

import { stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, primary: colors.primary, background: colors.background } };
}

export function Navigation(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <Loaded read={useRead(currentLetterhead)}>
      {(business) => (
        <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {business ? (
              <Stack.Screen name="Home" component={Tabs} />
            ) : (
              <Stack.Screen name="Setup" component={SetupScreen} />
            )}
            <Stack.Group navigationKey={business ? 'books' : 'setup'}>
              {Object.entries(stackScreens).map(([name, screen]) => (
                <Stack.Screen key={name} name={name as keyof Routes} component={screen as ComponentType} />
              ))}
            </Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </Loaded>
  );
}
