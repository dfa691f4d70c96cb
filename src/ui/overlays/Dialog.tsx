import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/t';

import { NoticeShelf } from './NoticeShelf';
import { Overlay, type OverlayProps } from './Overlay';
import { useDiscardQuestion } from './useDiscardQuestion';
import { IconButton } from '../controls/IconButton';
import { useSqueezed } from '../hooks/useCramped';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { useRail } from '../layout/breakpoints';
import { ButtonRow } from '../layout/layout';
import { Page } from '../layout/Page';
import { RADIUS, space, useColors } from '../theme';

interface Props extends OverlayProps {
  /** For a dialog that holds typed text: a tap outside does nothing, and closing asks first. */
  sticky?: boolean;
  /** For a dialog that shows work under way: a tap outside does not stop it. */
  working?: boolean;
  /** No padding, for a list of rows. */
  flush?: boolean;
  /** For a body with nothing to tab to, which a keyboard could not otherwise scroll. */
  textOnly?: boolean;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
}

export type DialogBodyProps = Pick<Props, 'sticky' | 'working' | 'onClose' | 'children'>;

/** What stands around the contents of every dialog. A screen that takes scans puts one of its own here. */
export const DialogBody = createContext<{ Body: ComponentType<DialogBodyProps> }>({
  Body: ({ children }) => children,
});

/** A sheet at the foot of a phone, and a box in the middle of a tablet. It scrolls, and stays above the keyboard. */
export function Dialog({ visible, onShown, onGone, ...props }: Props): ReactElement | null {
  const { requestClose, question } = useDiscardQuestion(props.sticky ?? false, props.onClose);
  // Every line of a pass has a menu, and most are never opened.
  const [unopened, setUnopened] = useState(visible === false);
  if (unopened && visible) setUnopened(false);
  if (unopened) return null;
  return (
    <Overlay title={props.title} visible={visible} onShown={onShown} onGone={onGone} onClose={requestClose}>
      <Sheet {...props} actions={question ?? props.actions} onClose={requestClose} />
    </Overlay>
  );
}

function Sheet({ title, sticky, working, flush, textOnly, actions, onClose, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const centred = useRail();
  const squeezed = useSqueezed();
  const { Body } = useContext(DialogBody);
  const ground = { backgroundColor: colors.elevation.level3 };
  return (
    <AboveKeyboard inset={insets.bottom} style={{ paddingTop: insets.top }}>
      <View style={[styles.stage, centred && styles.centred]}>
        <View style={[styles.sheet, ground, centred && styles.box]}>
          <View style={[styles.head, squeezed && styles.gone]}>
            <Text variant="titleLarge" role="heading" style={styles.title}>
              {title}
            </Text>

            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <Body sticky={sticky} working={working} onClose={onClose}>
            <Page
              flush={flush}
              tabIndex={textOnly ? 0 : undefined}
              contentContainerStyle={!flush && styles.body}
            >
              {children}
            </Page>
          </Body>
          <NoticeShelf inline />
          {actions && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
        </View>
        {!sticky && !working && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {!centred && <View style={[styles.underHomeBar, ground, { height: insets.bottom }]} />}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', paddingTop: space.sm },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.sm },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopStartRadius: RADIUS * 2,
    borderTopEndRadius: RADIUS * 2,
    overflow: 'hidden',
  },
  box: { width: 520, borderRadius: RADIUS * 2 },
  underHomeBar: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingStart: space.lg },
  gone: { display: 'none' },
  title: { flex: 1, paddingVertical: space.sm },
  body: { paddingTop: 0, paddingBottom: space.sm, gap: space.md },
  actions: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
