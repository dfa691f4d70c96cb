import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useLanguage } from '@/common/language/app-language';
import { getDeviceUse } from '@/data/guard/pairings';
import { directionOf } from '@/domain/language';
import { SetupScreen } from '@/features/business/SetupScreen';
import { GuardScreen } from '@/features/guard/GuardScreen';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import type { Routes } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Loaded } from '@/ui/layout/states';
import { useLeaveErrorBehind } from '@/ui/overlays/Notices';

import { stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
// On iOS each screen of the stack decides the status bar's colour, whatever the `StatusBar` around it says.
const SCREEN_OPTIONS = { headerShown: false, statusBarStyle: 'light' } as const;

function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: colors.primary, background: colors.background } };
  }, [dark, colors]);
}

/** How many times Back can be pressed: once for each screen above the tabs, and once from any tab but the first. */
function depthOf(state: NavigationState | undefined): number {
  return state ? state.index + (state.routes[0]?.state?.index ? 1 : 0) : 0;
}

export function Navigation(): ReactElement {
  const language = useLanguage();
  const container = useNavigationContainerRef();
  // A new language redraws every screen from scratch, and this puts the user back where they were.
  const lastState = useRef<NavigationState>(undefined);
  const [depth, setDepth] = useState(0);
  // React Navigation answers Android's Back itself.
  useBackSteps(Platform.OS === 'web' ? depth : 0, () => container.goBack());
  const theme = useNavigationTheme();
  const leaveErrorBehind = useLeaveErrorBehind();
  return (
    <Loaded read={useRead(getDeviceUse)}>
      {(use) => (
        <NavigationContainer
          key={language}
          ref={container}
          direction={directionOf(language)}
          initialState={lastState.current}
          onStateChange={(state) => {
            lastState.current = state;
            setDepth(depthOf(state));
            leaveErrorBehind();
          }}
          theme={theme}
          documentTitle={{ formatter: () => t('common.appName') }}
        >
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {use === 'store' && <Stack.Screen name="Home" component={Tabs} />}
            {use === 'guard' && <Stack.Screen name="Guard" component={GuardScreen} />}
            {use === 'new' && <Stack.Screen name="Setup" component={SetupScreen} />}
            <Stack.Group navigationKey={use}>
              {Object.entries(stackScreens).map(([name, screen]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof Routes}
                  getComponent={screen as () => ComponentType}
                />
              ))}
            </Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </Loaded>
  );
}
