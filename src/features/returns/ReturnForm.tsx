import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockWarning } from '@/common/records/ClockWarning';
import { LateNotes } from '@/common/records/LateNotes';
import { Folded } from '@/ui/controls/Folded';
import { useToday } from '@/ui/hooks/useToday';
import { NoScans } from '@/common/scanning/NoScans';
import { recordReturn, writeOff, type OpenPass } from '@/data/records/returns';
import { dayOf } from '@/domain/day';
import { parseOptionalQuantity } from '@/domain/quantity';
import { isLate } from '@/domain/records/late';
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
import { LateFields } from '@/common/records/LateFields';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { LeaveGuard } from '@/ui/overlays/LeaveGuard';
import { useNotify } from '@/ui/overlays/Notices';
import { Muted } from '@/ui/text';

import { OutLineField } from './OutLineField';

/** `datedOn` is empty for today. Besides these, there is one quantity under each line's field name. */
type Values = Record<'datedOn' | 'paperNumber' | 'note' | 'reason', string> & Record<string, string>;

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
    datedOn: '',
    paperNumber: '',
    note: '',
    reason: '',
  }));
  const today = useToday();
  const [beforeCount, setBeforeCount] = useState<boolean>();
  const form = useForm({
    initialValues,
    submit: ({ datedOn, paperNumber, note, reason, ...typed }, token) => {
      const lines = out.map(({ itemId }) => ({ itemId, quantity: typed[lineField(itemId)] ?? '' }));
      return lost
        ? books.write(writeOff, { passId: pass.id, lines, reason }, { token })
        : books.write(
            recordReturn,
            { passId: pass.id, lines, datedOn: datedOn || dayOf(Date.now()), paperNumber, beforeCount, note },
            { token },
          );
    },
    onDone: ({ number }) => {
      notify(t('returns.recorded', { number }));
      navigation.goBack();
    },
  });
  const shown = useDeferredValue(out.length, Math.min(out.length, FIRST_LINES));
  const fields = out.map((line) => ({ line, ...form.field(lineField(line.itemId)) }));
  const typedIn = fields.filter(({ line, value = '' }) => {
    const quantity = parseOptionalQuantity(value, line.unit, locale().decimalMark);
    return !quantity.ok || quantity.value > 0;
  });
  const anyTyped = typedIn.length > 0;
  const mended = [anyTyped && 'noQuantities', beforeCount !== undefined && 'orderUnanswered'];
  const problems = form.problems.filter(({ code }) => !mended.includes(code));
  const { datedOn } = form.values;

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
        <NoScans>
          {fields.slice(0, shown).map((field) => (
            <OutLineField key={field.line.itemId} {...field} />
          ))}
        </NoScans>
      </View>
      {lost ? (
        <TextField label={t('common.reason')} required {...form.field('reason')} />
      ) : (
        <>
          <TextField label={t('returns.note')} {...form.field('note')} />
          <Folded label={t('passes.header.more')} open={form.errorOf('datedOn') !== undefined}>
            <LateFields
              label={t('returns.date')}
              day={datedOn}
              error={form.errorOf('datedOn')}
              paperNumber={form.field('paperNumber')}
              onDay={(day) => {
                form.set({ datedOn: day });
                setBeforeCount(undefined);
              }}
            />
          </Folded>
          {isLate({ day: datedOn, paperNumber: form.values.paperNumber }, today) && (
            <LateNotes
              itemIds={typedIn.map(({ line }) => line.itemId)}
              day={datedOn || today}
              answer={beforeCount}
              onAnswer={setBeforeCount}
            />
          )}
        </>
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ problems: { width: '100%' } });
