import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/t';

import { FORM_WIDTH } from './theme';

type Notify = (text: string, kind?: 'done' | 'error') => void;

const NotifyContext = createContext<Notify>(() => {
  throw new Error('No Notices above this component');
});

const DURATION = { done: 3000, error: 12_000 };

/** Shows short messages over the app bar, where neither the keyboard nor the main button is. */
export function Notices({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const [notice, setNotice] = useState<{ text: string; duration: number; id: number } | null>(null);
  const notify = useCallback<Notify>((text, kind = 'done') => {
    setNotice((last) => ({ text, duration: DURATION[kind], id: (last?.id ?? 0) + 1 }));
    // The snackbar is a live region, which iOS does not have.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, []);
  const close = (): void => setNotice(null);
  return (
    <NotifyContext value={notify}>
      {children}
      {notice && (
        <View style={[styles.shelf, { top }]}>
          <Snackbar
            key={notice.id}
            visible
            duration={notice.duration}
            onDismiss={close}
            icon="close"
            onIconPress={close}
            iconAccessibilityLabel={t('common.close')}
            wrapperStyle={styles.notice}
          >
            {notice.text}
          </Snackbar>
        </View>
      )}
    </NotifyContext>
  );
}

export function useNotify(): Notify {
  return useContext(NotifyContext);
}

const styles = StyleSheet.create({
  shelf: { position: 'absolute', start: 48, end: 0, alignItems: 'center', pointerEvents: 'box-none' },
  notice: { position: 'relative', maxWidth: FORM_WIDTH, paddingBottom: 0 },
});
