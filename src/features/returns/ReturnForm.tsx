import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanButton } from '@/common/camera/ScanButton';
import { StoreField } from '@/common/goods/StoreField';
import { ClockWarning } from '@/common/records/ClockWarning';
import { LateFields } from '@/common/records/LateFields';
import { LateNotes } from '@/common/records/LateNotes';
import { ScanArea } from '@/common/scanning/ScanArea';
import { ScanBox } from '@/common/scanning/ScanBox';
import { UnseenScanBox } from '@/common/scanning/UnseenScanBox';
import type { OpenPass } from '@/data/records/returns';
import { isLate } from '@/domain/records/late';
import type { OutLine } from '@/domain/records/returns';
import { inOneLine } from '@/i18n/bidi';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { Folded } from '@/ui/controls/Folded';
import { TextField } from '@/ui/controls/TextField';
import { useToday } from '@/ui/hooks/useToday';
import { Banner, Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { LeaveGuard } from '@/ui/overlays/LeaveGuard';
import { useNotify } from '@/ui/overlays/Notices';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { everythingOf, goesByLot, NOTHING } from './goods-back';
import { OutLineField } from './OutLineField';
import { packsAndLotsField, quantityField, useReturnForm, workField } from './useReturnForm';
import { useReturnScans } from './useReturnScans';
import { WorkChip } from './WorkChip';
import { WorkDialog } from './WorkDialog';

/** The screen opens with a screenful of fields, and the rest of up to 200 follow. */
const FIRST_LINES = 16;

interface Props extends OpenPass {
  title: string;
  /** A write-off, and not a return. */
  lost: boolean;
}

export function ReturnForm({ title, lost, pass, out }: Props): ReactElement {
  const navigation = useAppNavigation();
  const notify = useNotify();
  const today = useToday();
  const state = useReturnForm({ pass, out }, lost, ({ number }) => {
    notify(t('returns.recorded', { number }));
    navigation.goBack();
  });
  const { form, settled, setGoods, setWork } = state;
  const { values } = form;
  const { datedOn, paperNumber, storeId, beforeCount } = values;
  const scanner = useReturnScans(out, state);
  const [working, setWorking] = useState<OutLine>();
  const shown = useDeferredValue(out.length, Math.min(out.length, FIRST_LINES));

  const hasSerials = out.some((line) => line.tracking === 'serial' && goesByLot(line));
  const mended = [settled.length > 0 && 'noQuantities', beforeCount !== null && 'orderUnanswered'];
  const problems = form.problems.filter(({ code }) => !mended.includes(code));
  // These have no one field for the cursor to go to, so they may be out of sight.
  const failing = out.filter(
    (line) => form.errorOf(workField(line)) ?? (goesByLot(line) && form.errorOf(quantityField(line))),
  );
  const fillAll = (): void =>
    out.forEach((line) =>
      setGoods(line, everythingOf(line, values[workField(line)]?.used, locale().decimalMark)),
    );

  return (
    <Screen
      title={title}
      subtitle={inOneLine(pass.number, pass.partyName)}
      actions={!hasSerials && <ScanButton many onCode={scanner.take} />}
      footer={
        <>
          {problems.length + failing.length > 0 && (
            <View style={styles.problems}>
              <Problems problems={problems} />
              {failing.length > 0 && (
                <Banner tone="red" text={t('passes.lines.failing', { count: failing.length })} />
              )}
            </View>
          )}
          <Button
            grow
            kind={lost ? 'danger' : 'main'}
            label={t(lost ? 'returns.writeOff' : 'returns.save')}
            busy={form.isSubmitting}
            // It waits its turn among the scans, so that none is left off.
            onPress={() => void scanner.enqueue(form.submit)}
          />
        </>
      }
    >
      <ScanArea scanner={scanner}>
        <ClockWarning />
        <View>
          <Muted>{t(lost ? 'returns.writeOffHelp' : 'returns.returnHelp')}</Muted>
          {hasSerials ? (
            <View style={styles.edgeToEdge}>
              <ScanBox many label={t('returns.findSerial')} scanner={scanner} />
            </View>
          ) : (
            <UnseenScanBox amongFields />
          )}
          <ChipWrap>
            <Chip icon="check-all" label={t('returns.everything')} onPress={fillAll} />
            {settled.some(({ madeInto }) => !madeInto) && (
              <Chip
                label={t('returns.nothing')}
                onPress={() => out.forEach((line) => setGoods(line, NOTHING))}
              />
            )}
          </ChipWrap>
          {out.slice(0, shown).map((line) => (
            <OutLineField
              key={line.itemId}
              line={line}
              {...form.field(quantityField(line))}
              packsAndLots={values[packsAndLotsField(line)] ?? {}}
              onGoods={(goods) => setGoods(line, goods)}
              work={values[workField(line)] ?? null}
              workError={form.errorOf(workField(line))}
              onEditWork={() => setWorking(line)}
              onRemoveWork={() => setWork(line, null)}
            />
          ))}
          {!lost && <WorkChip out={out} onLine={setWorking} />}
        </View>
        {lost ? (
          <TextField label={t('common.reason')} required {...form.field('reason')} />
        ) : (
          <>
            <StoreField
              label={t('returns.store')}
              value={storeId}
              error={form.errorOf('storeId')}
              onChange={(id) => form.set({ storeId: id, beforeCount: null })}
            />
            <TextField label={t('returns.note')} {...form.field('note')} />
            <Folded label={t('passes.header.more')} open={form.errorOf('datedOn') !== undefined}>
              <LateFields
                label={t('returns.date')}
                day={datedOn}
                error={form.errorOf('datedOn')}
                paperNumber={form.field('paperNumber')}
                onDay={(day) => form.set({ datedOn: day, beforeCount: null })}
              />
            </Folded>
            {isLate({ day: datedOn, paperNumber }, today) && (
              <LateNotes
                itemIds={settled.flatMap((each) => (each.madeInto ?? [each]).map(({ itemId }) => itemId))}
                storeId={storeId}
                day={datedOn || today}
                answer={beforeCount ?? undefined}
                onAnswer={(answer) => form.set({ beforeCount: answer })}
              />
            )}
          </>
        )}
      </ScanArea>
      {working && (
        <WorkDialog
          line={working}
          work={values[workField(working)] ?? null}
          storeId={storeId}
          day={datedOn || today}
          onDone={(work) => {
            setWork(working, work);
            setWorking(undefined);
          }}
          onClose={() => setWorking(undefined)}
        />
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  problems: { width: '100%', gap: space.xs },
  edgeToEdge: { marginHorizontal: -space.lg },
});
