import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useLanguage } from '@/features/settings/app-language';
import { rootViewProps } from '@/platform/direction';
import { Icon } from '@/ui/Icon';
import { Notices } from '@/ui/Notices';
import { darkTheme, lightTheme } from '@/ui/theme';

const PAPER_SETTINGS = { icon: (props: ComponentProps<typeof Icon>) => <Icon {...props} /> };

/** What every screen needs, whether or not the books have opened. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style="light" />
        <View
          {...rootViewProps(useLanguage())}
          style={[styles.ground, { backgroundColor: theme.colors.background }]}
        >
          <Notices>{children}</Notices>
        </View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
