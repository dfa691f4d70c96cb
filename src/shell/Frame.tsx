import { StatusBar } from 'expo-status-bar';
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useLanguage } from '@/common/language/app-language';
import { rootViewProps } from '@/platform/device/direction';
import { useDoubleTapGuard } from '@/platform/device/double-tap';
import { Icon } from '@/ui/controls/Icon';
import { Notices } from '@/ui/overlays/Notices';
import { darkTheme, fittedTo, lightTheme } from '@/ui/theme';

const PAPER_SETTINGS = { icon: (props: ComponentProps<typeof Icon>) => <Icon {...props} /> };

/** What every screen needs, whether or not the books have opened. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  const colours = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const theme = useMemo(() => fittedTo(language, colours), [language, colours]);
  const doubleTapGuard = useDoubleTapGuard();
  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style="light" />
        <View
          {...rootViewProps(language)}
          {...doubleTapGuard}
          style={[styles.ground, { backgroundColor: theme.colors.background }]}
        >
          <Notices>{children}</Notices>
        </View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
