import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';

import { t } from '@/i18n/t';

import { Page } from './Page';
import type { Read } from '../books/reads';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Spinner } from '../controls/Spinner';
import { Muted } from '../text';
import { space, useColors } from '../theme';

interface EmptyProps {
  icon: string;
  title: string;
  /** What to do next. */
  body?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyProps): ReactElement {
  const colors = useColors();
  return (
    // It scrolls, or large text would push its buttons out of reach.
    <Page contentContainerStyle={styles.middle}>
      <Icon name={icon} size={48} color={colors.primary} />
      <Text variant="titleLarge" role="heading" style={styles.words}>
        {title}
      </Text>
      {body ? <Muted style={styles.words}>{body}</Muted> : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </Page>
  );
}

export function Loading(): ReactElement {
  return (
    <View style={styles.middle}>
      <Spinner aria-label={t('common.loading')} />
    </View>
  );
}

/** How far long work has come, from 0 to 1, or that it is under way. */
export function Progress({ label, done }: { label: string; done?: number }): ReactElement {
  return (
    <View style={styles.progress}>
      <Muted aria-live="polite">{label}</Muted>
      <View style={styles.track}>
        <ProgressBar aria-label={label} progress={done} indeterminate={done === undefined} />
      </View>
    </View>
  );
}

/** Shows its children once the read has answered, and until then that it is loading or has failed. */
export function Loaded<T>({
  read,
  children,
}: {
  read: Read<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (read.failed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.readFailed')}
        body={t('common.readFailedHelp')}
      >
        <Button label={t('common.retry')} onPress={read.retry} />
      </EmptyState>
    );
  }
  return read.data === undefined ? <Loading /> : children(read.data);
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  words: { textAlign: 'center', maxWidth: 420 },
  buttons: { gap: space.sm, marginTop: space.sm, minWidth: 220, maxWidth: '100%' },
  progress: { gap: space.sm },
  track: { height: 4 },
});
