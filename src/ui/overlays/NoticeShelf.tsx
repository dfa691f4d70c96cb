import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';

import { useShelvedNotice } from './Notices';
import { useLayer } from './Overlay';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { useScreenVisible } from '../hooks/useScreenVisible';
import { column, RADIUS, space, TARGET, useColors } from '../theme';

interface Props {
  /** Stands on a row of buttons, and so is chosen over the foot of the same screen. */
  onFooter?: boolean;
  /** Takes room of its own, where a small dialog has none to cover. */
  inline?: boolean;
}

/**
 * Where a notice may stand: just above this place, clear of the buttons and the keyboard.
 * Each screen and dialog has one, since nothing can be drawn over a dialog from outside it.
 */
export function NoticeShelf({ onFooter, inline }: Props): ReactElement | null {
  const colors = useColors();
  const notice = useShelvedNotice(useLayer().depth * 2 + (onFooter ? 1 : 0), useScreenVisible());
  // Good news from the screen below would only push a dialog's fields about.
  if (!notice || (inline && notice.kind === 'done')) return null;
  const failed = notice.kind === 'error';
  const color = failed ? colors.onErrorContainer : colors.inverseOnSurface;
  const backgroundColor = failed ? colors.errorContainer : colors.inverseSurface;
  return (
    <View style={styles.shelf}>
      <View style={[styles.place, !inline && styles.above, !failed && styles.untouchable]}>
        <View style={[styles.notice, { backgroundColor }]}>
          <Icon name={failed ? 'alert-circle' : 'information'} color={color} />
          <Text variant="bodyMedium" role={failed ? 'alert' : 'status'} style={[styles.text, { color }]}>
            {notice.text}
          </Text>
          {failed && <IconButton icon="close" label={t('common.close')} onPress={notice.close} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { ...column, zIndex: 1 },
  place: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  above: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  untouchable: { pointerEvents: 'none' },
  notice: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    paddingStart: space.md,
  },
  text: { flex: 1, padding: space.md },
});
