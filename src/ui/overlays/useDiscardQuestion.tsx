import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';

import { Button } from '../controls/Button';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface DiscardQuestion {
  /** Closes, or asks first. While the question stands, it takes the question back. */
  requestClose(): void;
  /** The question and its answers, to stand in place of the overlay's own buttons. */
  question: ReactElement | null;
}

/** Asks before an overlay with unsaved work is closed. It asks in place, as iOS cannot close two dialogs at once. */
export function useDiscardQuestion(unsaved: boolean, onClose: () => void): DiscardQuestion {
  const [asking, setAsking] = useState(false);
  if (asking && !unsaved) setAsking(false);
  const title = t('common.leave.title');
  useAnnouncement(asking ? title : undefined);
  return {
    requestClose: () => (unsaved ? setAsking(!asking) : onClose()),
    question: asking ? (
      <>
        <Text variant="titleMedium" role="alert" style={styles.title}>
          {title}
        </Text>
        <Button grow label={t('common.leave.stay')} onPress={() => setAsking(false)} />
        <Button grow kind="danger" label={t('common.leave.discard')} onPress={onClose} />
      </>
    ) : null,
  };
}

const styles = StyleSheet.create({ title: { width: '100%' } });
