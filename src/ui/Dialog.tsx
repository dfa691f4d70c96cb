import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/back';

import { useBreakpoints } from './breakpoints';
import { Button } from './Button';
import { IconButton, OnBar } from './IconButton';
import { ButtonRow } from './layout';
import { RADIUS, space, useColors } from './theme';

export interface DialogProps {
  title: string;
  onClose(): void;
  /** Most dialogs are simply mounted while they are open. */
  visible?: boolean;
  /** Called on iOS once a dialog that is no longer `visible` has left the screen. */
  onGone?: () => void;
  /** For a dialog that holds typed text: a tap outside does nothing, and closing asks first. */
  sticky?: boolean;
  /** No padding, for a list of rows. */
  flush?: boolean;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** How a dialog tells the one that it opens over. */
const CoverDialog = createContext<((covered: boolean) => void) | null>(null);

/** Whether another dialog is open over this one, which screen readers should then pass by. */
function useCovered(visible: boolean): [boolean, (covered: boolean) => void] {
  const coverParent = useContext(CoverDialog);
  useEffect(() => {
    if (!visible) return undefined;
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [visible, coverParent]);
  return useState(false);
}

/** A sheet at the foot of a phone, and a box in the middle of a tablet. It scrolls, and stays above the keyboard. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, visible = true, onGone, sticky, flush, actions, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [covered, setCovered] = useCovered(visible);
  const [closing, setClosing] = useState(false);
  const asking = closing && sticky;
  const onClose = (): void => (sticky ? setClosing(!closing) : props.onClose());
  useBackSteps(visible ? 1 : 0, onClose);
  const centred = useBreakpoints().rail;
  return (
    <Modal
      transparent
      visible={visible}
      aria-label={title}
      aria-hidden={covered}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, { paddingTop: insets.top + space.lg }, centred && styles.centred]}>
          <View
            style={[
              styles.sheet,
              { backgroundColor: colors.background, borderColor: colors.outlineVariant },
              centred ? styles.box : { paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.head}>
              <Text variant="titleLarge" role="heading" style={styles.title}>
                {title}
              </Text>
              <OnBar value={false}>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </OnBar>
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.body}>
              <CoverDialog value={setCovered}>{children}</CoverDialog>
            </ScrollView>
            {asking ? (
              <ButtonRow style={styles.actions}>
                <Text variant="titleMedium" role="alert" style={styles.question}>
                  {t('common.leave.title')}
                </Text>
                <Button grow label={t('common.leave.stay')} onPress={() => setClosing(false)} />
                <Button grow kind="danger" label={t('common.leave.discard')} onPress={props.onClose} />
              </ButtonRow>
            ) : (
              actions && <ButtonRow style={styles.actions}>{actions}</ButtonRow>
            )}
          </View>
          {!sticky && (
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: 'rgba(4, 18, 22, 0.6)' },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.lg },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopStartRadius: RADIUS * 2,
    borderTopEndRadius: RADIUS * 2,
    overflow: 'hidden',
  },
  box: { width: 520, borderRadius: RADIUS * 2 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingStart: space.lg },
  title: { flex: 1, paddingVertical: space.sm },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  question: { width: '100%', paddingTop: space.sm },
  actions: { padding: space.lg, paddingTop: 0 },
});
