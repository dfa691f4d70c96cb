import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanButton } from '@/common/camera/ScanButton';
import { AppLanguageMenu } from '@/common/language/LanguageMenus';
import { ScanArea } from '@/common/scanning/ScanArea';
import { UnseenScanBox } from '@/common/scanning/UnseenScanBox';
import { useScanner } from '@/common/scanning/useScanner';
import { PAIRINGS } from '@/data/guard/pairings';
import { decideScan, recordScan, type Scan } from '@/data/guard/scans';
import { getPreference } from '@/data/settings/preferences';
import { looksLikePairingCode, type Pairing } from '@/domain/gate/pairing';
import { readPassCode, type SignatureCheck } from '@/domain/gate/pass-code';
import { useDecision, type Waiting } from '@/features/gate/useDecision';
import { useOnDialogOpen } from '@/features/gate/useOnDialogOpen';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { logError } from '@/platform/errors/log';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { useNotify } from '@/ui/overlays/Notices';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { PairingsScreen } from './PairingsScreen';
import { ScanLog } from './ScanLog';
import { ScanResult } from './ScanResult';
import { useShareLog } from './useShareLog';

const loadCheck = async (): Promise<SignatureCheck> => (await import('@/domain/gate/ed25519')).isSignedBy;

function GuardMenu(): ReactElement {
  const navigation = useAppNavigation();
  const shareLog = useShareLog();
  return (
    <>
      <AppLanguageMenu />
      <ActionMenu
        label={t('gate.guard.menu')}
        choices={[
          {
            icon: 'share-variant',
            label: t('gate.guard.share'),
            detail: t('gate.guard.shareHint'),
            onPress: () => shareLog({ whole: false }),
          },
          { icon: 'history', label: t('gate.guard.shareWhole'), onPress: () => shareLog({ whole: true }) },
          {
            icon: 'cellphone-link',
            label: t('gate.guard.pairings'),
            onPress: () => navigation.navigate('Pairings'),
          },
        ]}
      />
    </>
  );
}

function AtTheGate(): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const colors = useColors();
  const [scan, setScan] = useState<Scan | null>(null);
  const { markAsLeft, ask, dialog } = useDecision(() => setScan(null));
  useEffect(() => void loadCheck().catch(logError), []);
  // A verdict belongs to one scan, and must not be taken for that of a code which the camera failed to read.
  useOnDialogOpen(() => dialog || setScan(null));

  const scanner = useScanner({
    async onScan({ text: scanned }) {
      setScan(null);
      const result = await books.write(recordScan, { scanned, isSignedBy: await loadCheck() });
      if (!result.ok) return notify(result.problems.map(describeProblem).join('\n'), 'error');
      setScan(result.value);
      // Pairing is never done from here, or a driver could hand over a code of their own.
      if (!readPassCode(scanned) && looksLikePairingCode(scanned)) notify(t('gate.guard.pairFromMenu'));
      return { text: t(`gate.verdict.${result.value.verdict}`), taken: result.value.verdict === 'genuine' };
    },
  });

  const waiting: Waiting | null =
    scan && scan.verdict !== 'notAPass'
      ? {
          number: scan.number,
          record: (action, note) =>
            books.write(decideScan, { scanId: scan.id, action, note }, { token: `scan-${scan.id}` }),
        }
      : null;
  const genuine = scan?.verdict === 'genuine';
  const stopButton = scan && waiting && (
    <Button
      grow
      kind={genuine ? 'outlined' : 'main'}
      label={t('gate.stopped')}
      onPress={() =>
        ask(waiting, {
          action: 'stopped',
          needsReason: true,
          suggested: genuine ? '' : t(`gate.verdict.${scan.verdict}`),
        })
      }
    />
  );
  return (
    <Screen
      title={t('gate.guard.title')}
      body="column"
      actions={<GuardMenu />}
      footer={
        <>
          <ScanButton kind={waiting ? undefined : 'main'} onCode={scanner.take} />
          {waiting && !genuine && (
            <Button
              grow
              label={t('gate.guard.leftAnyway')}
              onPress={() => ask(waiting, { action: 'left', needsReason: true })}
            />
          )}
          {stopButton}
          {waiting && genuine && (
            <Button grow kind="main" label={t('gate.mark.left')} onPress={() => markAsLeft(waiting)} />
          )}
        </>
      }
    >
      <ScanArea scanner={scanner}>
        <UnseenScanBox />
      </ScanArea>
      <View style={styles.fill}>
        {scan ? (
          <ScanResult key={scan.id} scan={scan}>
            {waiting && genuine && (
              <Button
                kind="text"
                label={t('gate.mark.withNote')}
                onPress={() => ask(waiting, { action: 'left', needsReason: false })}
              />
            )}
          </ScanResult>
        ) : (
          <ScanLog />
        )}
      </View>
      <Muted
        variant="bodySmall"
        maxFontSizeMultiplier={1.5}
        style={[styles.limit, { backgroundColor: colors.surfaceVariant }]}
      >
        {t('gate.guard.noCancellations')}
      </Muted>
      {dialog}
    </Screen>
  );
}

/** The whole of the app on a guard's phone. */
export function GuardScreen(): ReactElement {
  return (
    <Loaded read={useRead(getPreference<Pairing[]>, PAIRINGS)}>
      {(pairings) => (pairings.length > 0 ? <AtTheGate /> : <PairingsScreen />)}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  limit: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
