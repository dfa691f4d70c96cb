import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { useShortWindow } from '@/ui/hooks/useCramped';

/** Add item and New gate pass. In a short window Add item is only an icon, so that the two share one line. */
export const MainActions = memo(function MainActions({ onBar }: { onBar?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const add = { icon: 'plus', label: t('inventory.addItem'), onPress: () => navigation.navigate('ItemForm') };
  return (
    <>
      {useShortWindow() ? <IconButton {...add} /> : <Button grow {...add} />}
      <Button
        style={onBar ? styles.onBar : styles.main}
        kind={onBar ? 'tonal' : 'main'}
        icon="truck-outline"
        label={t('inventory.newPass')}
        onPress={() => navigation.navigate('NewPass')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  main: { flexGrow: 8, flexShrink: 1 },
  onBar: { maxWidth: '40%' },
});
