import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/common/language/app-language';
import type { Books } from '@/data/books/books';
import { ok } from '@/domain/problem';
import { t } from '@/i18n/t';
import { logError } from '@/platform/errors/log';
import { BooksProvider } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { space, useColors } from '@/ui/theme';

interface Sample {
  books: Books;
  close(): Promise<void>;
}

const EnterSample = createContext<(sample: Sample) => void>(() => {
  throw new Error('No SampleSwitch above this component');
});

/** Shows the app on the real books, or on the sample store with a strip that says so on every screen. */
export function SampleSwitch({ children }: { children: ReactNode }): ReactElement {
  const [sample, setSample] = useState<Sample | null>(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useLanguage();
  if (!sample) return <EnterSample value={setSample}>{children}</EnterSample>;

  const side = Math.max(insets.left, insets.right);
  const leave = (): void => {
    setSample(null);
    sample.close().catch(logError);
  };
  return (
    <BooksProvider books={sample.books}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      </View>
      <View
        role="status"
        style={[
          styles.strip,
          {
            backgroundColor: colors.primaryContainer,
            paddingBottom: insets.bottom,
            paddingStart: side + space.lg,
            paddingEnd: side,
          },
        ]}
      >
        <Text
          variant="titleSmall"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.fill, { color: colors.onPrimaryContainer }]}
        >
          {t('sample.banner')}
        </Text>
        <Button kind="text" label={t('sample.leave')} onPress={leave} style={styles.leave} />
      </View>
    </BooksProvider>
  );
}

export function TrySampleButton(): ReactElement {
  const enter = useContext(EnterSample);
  const open = useAction(async () => {
    const { openSampleStore } = await import('./sample-store');
    enter(await openSampleStore());
    return ok();
  });
  return <Button grow label={t('sample.try')} busy={open.busy} onPress={() => void open.run()} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexDirection: 'row', alignItems: 'center' },
  leave: { maxWidth: '50%' },
});
