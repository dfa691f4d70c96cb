import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

import { PAIRED_KEYS } from '@/data/gate/paired';
import { getPairing, setPassHours } from '@/data/gate/signing';
import { setPreference } from '@/data/settings/preferences';
import { writePairingCode, type Pairing } from '@/domain/gate/pairing';
import { keyName } from '@/domain/gate/pass-code';
import { ok } from '@/domain/problem';
import { t } from '@/i18n/t';
import { qrCode } from '@/printouts/layout/codes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { useShareText } from '@/ui/hooks/useShareText';
import { Banner } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { Loaded, Loading } from '@/ui/layout/states';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { Muted } from '@/ui/text';

function HoursDialog({ hours, onClose }: { hours: number; onClose(): void }): ReactElement {
  const books = useBooks();
  const form = useForm({
    initialValues: { hours: String(hours) },
    submit: (values) => books.write(setPassHours, values),
    onDone: onClose,
  });
  return (
    <FormDialog title={t('gate.verdict.tooOld')} form={form} confirm={t('common.save')} onClose={onClose}>
      <TextField
        label={t('gate.pair.hours')}
        hint={t('gate.pair.hoursHint')}
        inputMode="numeric"
        required
        autoFocus
        selectTextOnFocus
        {...form.field('hours')}
      />
    </FormDialog>
  );
}

function PairingCode({ pairing }: { pairing: Pairing }): ReactElement {
  const [changingHours, setChangingHours] = useState(false);
  const books = useBooks();
  const keys = [pairing.publicKey, ...pairing.earlierKeys].join(' ');
  useEffect(
    () => void books.write(setPreference<string[]>, { preference: PAIRED_KEYS, value: keys.split(' ') }),
    [books, keys],
  );
  const { modules, path } = useMemo(() => qrCode(writePairingCode(pairing)), [pairing]);
  return (
    <>
      <Text variant="bodyLarge">{t('gate.pair.how')}</Text>
      <View accessible role="img" aria-label={t('gate.pair.code')} style={styles.code}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${modules} ${modules}`}>
          <Rect width={modules} height={modules} fill="white" />
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <Button
        icon="timer-sand"
        label={t('gate.pair.goodFor', { hours: pairing.hours })}
        onPress={() => setChangingHours(true)}
      />
      <Muted>{t('gate.pair.keyNote')}</Muted>
      {changingHours && <HoursDialog hours={pairing.hours} onClose={() => setChangingHours(false)} />}
    </>
  );
}

interface OwnKey {
  publicKey: string;
  now: number;
}

function WithKey({ ownKey }: { ownKey: OwnKey }): ReactElement {
  const read = useRead(getPairing, ownKey);
  const share = useShareText(async (pairing: Pairing) => ok(writePairingCode(pairing)));
  const { data: pairing } = read;
  return (
    <Screen
      title={t('gate.pair.title')}
      subtitle={t('gate.pair.device', { name: keyName(ownKey.publicKey) })}
      footer={
        pairing && (
          <Button
            grow
            kind="tonal"
            icon="message-text-outline"
            label={t('printing.shareText')}
            onPress={() => share(pairing)}
          />
        )
      }
    >
      <Loaded read={read}>{(loaded) => <PairingCode pairing={loaded} />}</Loaded>
    </Screen>
  );
}

export function PairGuardScreen(): ReactElement {
  const { signer } = useBooks();
  const [ownKey, setOwnKey] = useState<OwnKey | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (ownKey === 'loading')
      void signer?.().then((key) =>
        setOwnKey(key ? { publicKey: key.publicKey, now: Date.now() } : 'failed'),
      );
  }, [signer, ownKey]);

  if (typeof ownKey === 'object') return <WithKey ownKey={ownKey} />;
  return (
    <Screen title={t('gate.pair.title')}>
      {!signer && <Banner text={t('gate.pair.notInSample')} />}
      {signer && ownKey === 'loading' && <Loading />}
      {ownKey === 'failed' && (
        <Banner tone="red" text={t('problems.noSigningKey')}>
          <Button kind="text" label={t('common.retry')} onPress={() => setOwnKey('loading')} />
        </Banner>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { width: '100%', maxWidth: 300, aspectRatio: 1, alignSelf: 'center' },
});
