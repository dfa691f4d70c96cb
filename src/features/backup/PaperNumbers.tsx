import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Counter, NumberingPlan } from '@/domain/backup/numbering';
import { recordNumber } from '@/domain/records/series';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { FieldLabel } from '@/ui/controls/FieldNote';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { Figure } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';

import { needsAnswer } from './confirmation';
import { NewSeriesDialog } from './NewSeriesDialog';

export interface Question {
  counter: Counter;
  field: Omit<TextFieldProps, 'label'>;
}

interface FieldProps extends Question {
  label: string;
  required: boolean;
  onRemove?: () => void;
}

function hintFor(counter: Counter, required: boolean): string {
  if (counter.highest > 0) return t('backup.paper.known', { last: recordNumber(counter, counter.highest) });
  return t(required ? 'backup.paper.zeroIfNone' : 'backup.paper.emptyIfNone');
}

function LastNumberField({ counter, field, label, required, onRemove }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel text={required ? `${label} *` : label} />
      <View style={styles.row}>
        <View style={styles.prefix}>
          <Figure>{isolated(`${counter.prefix}-`)}</Figure>
        </View>
        <TextField
          hideLabel
          label={label}
          required={required}
          hint={hintFor(counter, required)}
          inputMode="numeric"
          style={styles.number}
          {...field}
        />
        {onRemove && <IconButton icon="close" label={t('common.remove')} onPress={onRemove} />}
      </View>
    </View>
  );
}

interface Props {
  plan: NumberingPlan;
  questions: readonly Question[];
  onAdd(counter: Counter): void;
  onRemove(counter: Counter): void;
}

/** Asks how far each series has gone on paper. A prefix is never typed with its number, so no slip can start a series. */
export function PaperNumbers({ plan, questions, onAdd, onRemove }: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const asked = questions.map(({ counter }) => counter);
  const labelOf = (counter: Counter): string =>
    asked.find(({ kind }) => kind === counter.kind) === counter
      ? t(`backup.paper.label.${counter.kind}`)
      : t('backup.paper.labelOfPrefix', { prefix: counter.prefix });
  return (
    <>
      {questions.map(({ counter, field }) => (
        <LastNumberField
          key={counter.key}
          counter={counter}
          field={field}
          label={labelOf(counter)}
          required={needsAnswer(counter, plan)}
          onRemove={plan.inUse.includes(counter) ? undefined : () => onRemove(counter)}
        />
      ))}
      <Button icon="plus" label={t('backup.paper.newPrefix')} onPress={() => setAdding(true)} />
      {adding && (
        <NewSeriesDialog series={plan.series} asked={asked} onAdd={onAdd} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  prefix: { minHeight: TARGET, minWidth: 56, maxWidth: '45%', justifyContent: 'center' },
  number: { flex: 1 },
});
