import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockWarning } from '@/common/records/ClockWarning';
import { recordReturn, writeOff, type OpenPass } from '@/data/records/returns';
import { dayOf } from '@/domain/day';
import { parseOptionalQuantity } from '@/domain/quantity';
import { lineField } from '@/domain/records/lines';
import type { OutLine } from '@/domain/records/returns';
import { inOneLine } from '@/i18n/bidi';
import { quantityInput } from '@/i18n/format';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { DayField } from '@/ui/controls/DayField';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { LeaveGuard } from '@/ui/overlays/LeaveGuard';
import { useNotify } from '@/ui/overlays/Notices';
import { Muted } from '@/ui/text';

import { OutLineField } from './OutLineField';

/** Besides these, one quantity under each line's field name. */
type Values = Record<'datedOn' | 'note' | 'reason', string> & Record<string, string>;

function quantities(out: readonly OutLine[], text: (line: OutLine) => string): Record<string, string> {
  return Object.fromEntries(out.map((line) => [lineField(line.itemId), text(line)]));
}

/** The screen opens with a screenful of fields, and the rest of up to 200 follow. */
const FIRST_LINES = 16;

interface Props extends OpenPass {
  title: string;
  /** A write-off, and not a return. */
  lost: boolean;
}

export function ReturnForm({ title, lost, pass, out }: Props): ReactElement {
  const books = useBooks();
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
        ? books.write(writeOff, { passId: pass.id, lines, reason }, { token })
        : books.write(recordReturn, { passId: pass.id, lines, datedOn, note }, { token });
    },
    onDone: ({ number }) => {
      notify(t('returns.recorded', { number }));
      navigation.goBack();
    },
  });
  const shown = useDeferredValue(out.length, Math.min(out.length, FIRST_LINES));
  const fields = out.map((line) => ({ line, ...form.field(lineField(line.itemId)) }));
  const anyTyped = fields.some(({ line, value = '' }) => {
    const quantity = parseOptionalQuantity(value, line.unit, locale().decimalMark);
    return !quantity.ok || quantity.value > 0;
  });
  const problems = form.problems.filter(({ code }) => code !== 'noQuantities' || !anyTyped);

  return (
    <Screen
      title={title}
      subtitle={inOneLine(pass.number, pass.partyName)}
      footer={
        <>
          {problems.length > 0 && (
            <View style={styles.problems}>
              <Problems problems={problems} />
            </View>
          )}
          <Button
            grow
            kind={lost ? 'danger' : 'main'}
            label={t(lost ? 'returns.writeOff' : 'returns.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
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
          {anyTyped && (
            <Chip label={t('returns.nothing')} onPress={() => form.set(quantities(out, () => ''))} />
          )}
        </ChipWrap>
        {fields.slice(0, shown).map((field) => (
          <OutLineField key={field.line.itemId} {...field} />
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

const styles = StyleSheet.create({ problems: { width: '100%' } });
