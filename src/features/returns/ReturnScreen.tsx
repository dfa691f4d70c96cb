import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { findOpenPass, recordReturn, writeOff, type OpenPass } from '@/data/returns';
import { dayOf } from '@/domain/day';
import { lineField } from '@/domain/lines';
import type { OutLine } from '@/domain/returns';
import { useAppNavigation, type ScreenProps } from '@/features/routes';
import { inOneLine } from '@/i18n/bidi';
import { quantityInput } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Problems } from '@/ui/Banner';
import { useStore } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { Chip, ChipWrap } from '@/ui/Chips';
import { ClockWarning } from '@/ui/ClockWarning';
import { DayField } from '@/ui/DayField';
import { LeaveGuard } from '@/ui/LeaveGuard';
import { useNotify } from '@/ui/Notices';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/states';
import { Muted } from '@/ui/text';
import { TextField } from '@/ui/TextField';
import { useForm } from '@/ui/useForm';

import { OutLineField } from './OutLineField';

/** Besides these, one quantity under each line's field name. */
type Values = Record<'datedOn' | 'note' | 'reason', string> & Record<string, string>;

function quantities(out: readonly OutLine[], text: (line: OutLine) => string): Record<string, string> {
  return Object.fromEntries(out.map((line) => [lineField(line.itemId), text(line)]));
}

function ReturnForm({ title, lost, pass, out }: OpenPass & { title: string; lost: boolean }): ReactElement {
  const store = useStore();
  const navigation = useAppNavigation();
  const notify = useNotify();
  const [initialValues] = useState<Values>(() => ({
    ...quantities(out, () => ''),
    datedOn: dayOf(Date.now()),
    note: '',
    reason: '',
  }));
  const form = useForm({
    initialValues,
    submit: ({ datedOn, note, reason, ...typed }, token) => {
      const lines = out.map(({ itemId }) => ({ itemId, quantity: typed[lineField(itemId)] ?? '' }));
      return lost
        ? store.write(writeOff, { passId: pass.id, lines, reason }, { token })
        : store.write(recordReturn, { passId: pass.id, lines, datedOn, note }, { token });
    },
    onDone: ({ number }) => {
      notify(t('returns.recorded', { number }));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={title}
      subtitle={inOneLine(pass.number, pass.partyName)}
      footer={
        <Button
          grow
          kind={lost ? 'danger' : 'main'}
          label={t(lost ? 'returns.writeOff' : 'returns.save')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ClockWarning />
      <View>
        <Muted>{t(lost ? 'returns.writeOffHelp' : 'returns.returnHelp')}</Muted>
        <ChipWrap>
          <Chip
            icon="check-all"
            label={t('returns.everything')}
            onPress={() => form.set(quantities(out, (line) => quantityInput(line.quantity)))}
          />
          <Chip label={t('returns.nothing')} onPress={() => form.set(quantities(out, () => ''))} />
        </ChipWrap>
        <Problems problems={form.problems} />
        {out.map((line) => (
          <OutLineField key={line.itemId} line={line} {...form.field(lineField(line.itemId))} />
        ))}
      </View>
      {lost ? (
        <TextField label={t('common.reason')} required {...form.field('reason')} />
      ) : (
        <>
          <DayField
            label={t('returns.date')}
            value={form.values.datedOn}
            error={form.errorOf('datedOn')}
            onChange={(datedOn) => form.set({ datedOn })}
          />
          <TextField label={t('returns.note')} {...form.field('note')} />
        </>
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}

/** Record return, or Write off: part or all of what is out on a pass. */
export function ReturnScreen({ route }: ScreenProps<'RecordReturn'>): ReactElement {
  const { passId, writeOff: lost = false } = route.params;
  const read = useRead(findOpenPass, passId);
  // The form keeps the lines it opened with, since saving it changes them before it has left the screen.
  const [open, setOpen] = useState<OpenPass>();
  if (!open && read.data?.ok) setOpen(read.data.value);

  const title = t(lost ? 'returns.writeOff' : 'returns.record');
  if (open) return <ReturnForm title={title} lost={lost} {...open} />;
  return (
    <Screen title={title}>
      <Loaded read={read}>{(found) => !found.ok && <Problems problems={found.problems} />}</Loaded>
    </Screen>
  );
}
