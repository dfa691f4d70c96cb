import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ScanButton } from '@/common/camera/ScanButton';
import { GUARDS_PHONE, pairDevice, PAIRINGS, unpairDevice } from '@/data/guard/pairings';
import { readPairingCode, type Pairing } from '@/domain/gate/pairing';
import { keyName } from '@/domain/gate/pass-code';
import { atField, type Result } from '@/domain/problem';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { usePreference } from '@/ui/books/usePreference';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { useAction } from '@/ui/hooks/useAction';
import { useForm } from '@/ui/hooks/useForm';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useNotify } from '@/ui/overlays/Notices';
import { space } from '@/ui/theme';

const deviceName = ({ publicKey }: Pairing): string => t('gate.pair.device', { name: keyName(publicKey) });

function PairedDevice({ pairing, succeeded }: { pairing: Pairing; succeeded: boolean }): ReactElement {
  const books = useBooks();
  const [removing, setRemoving] = useState(false);
  const remove = useAction(() => books.write(unpairDevice, pairing.publicKey));
  const removal = `${t('common.remove')}: ${deviceName(pairing)}`;
  return (
    <Row
      title={pairing.business}
      detail={inOneLine(deviceName(pairing), t('gate.pair.goodFor', { hours: pairing.hours }))}
      end={<IconButton icon="delete-outline" label={removal} onPress={() => setRemoving(true)} />}
    >
      {succeeded && <Text variant="titleSmall">{t('gate.guard.succeeded')}</Text>}
      {removing && (
        <ConfirmDialog
          danger
          title={removal}
          body={t('gate.guard.removeHelp')}
          confirm={t('common.remove')}
          busy={remove.busy}
          onConfirm={() => void remove.run()}
          onClose={() => setRemoving(false)}
        />
      )}
    </Row>
  );
}

/** The issuing devices that a guard's phone trusts. It is that phone's first screen until there is one. */
export function PairingsScreen(): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const navigation = useAppNavigation();
  const [pairings = []] = usePreference(PAIRINGS);
  const [, setGuardsPhone] = usePreference(GUARDS_PHONE);

  async function pair(code: string): Promise<Result<unknown>> {
    const read = readPairingCode(code);
    if (!read.ok) return read;
    const paired = await books.write(pairDevice, read.value);
    if (!paired.ok) return paired;
    notify(t('gate.guard.paired', { name: inOneLine(read.value.business, deviceName(read.value)) }));
    // If the new device takes an old one's place, this screen stays open, so that the guard sees the advice to remove
    // the old one.
    const succeeds = pairings.some(({ publicKey }) => read.value.earlierKeys.includes(publicKey));
    if (!succeeds && navigation.canGoBack()) navigation.goBack();
    return paired;
  }
  const scanned = useAction(pair);
  const form = useForm({
    initialValues: { code: '' },
    submit: async ({ code }) => atField('code', await pair(code)),
    onDone: (): void => form.set({ code: '' }),
  });
  const typed = form.values.code !== '';

  return (
    <Screen
      title={t(pairings.length > 0 ? 'gate.guard.pairings' : 'gate.guard.title')}
      footer={
        <>
          <ScanButton
            kind={typed ? 'outlined' : 'main'}
            onCode={async (code) => ({ text: code, taken: (await scanned.run(code)).ok })}
          />
          {typed && (
            <Button
              grow
              kind="main"
              label={t('gate.guard.pair')}
              busy={form.isSubmitting}
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      {pairings.length > 0 && (
        <View style={styles.rows}>
          {pairings.map((pairing) => (
            <PairedDevice
              key={pairing.publicKey}
              pairing={pairing}
              succeeded={pairings.some(({ earlierKeys }) => earlierKeys.includes(pairing.publicKey))}
            />
          ))}
        </View>
      )}
      <Text variant="bodyLarge">{t('gate.guard.pairHow')}</Text>
      <TextField
        label={t('gate.pair.code')}
        hint={t('gate.guard.pasteHint')}
        autoCapitalize="characters"
        {...form.field('code')}
      />
      <Button kind="text" label={t('gate.guard.leave')} onPress={() => setGuardsPhone(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg, marginTop: -space.lg } });
