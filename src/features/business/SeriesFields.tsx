import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredSeries } from '@/data/records/series';
import { TEXT_LIMITS } from '@/domain/limits';
import { checkSeries, recordNumber, type SeriesValues } from '@/domain/records/series';
import { uniqueKey } from '@/domain/text';
import { t } from '@/i18n/t';
import { FieldNote } from '@/ui/controls/FieldNote';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { Figure } from '@/ui/text';
import { space } from '@/ui/theme';

interface Props {
  form: Pick<Form<SeriesValues>, 'values' | 'field' | 'set'>;
  /** Every stored series, so that a prefix used before goes on from where it stopped. */
  known: readonly StoredSeries[];
  firstRun?: boolean;
}

function prefixForNextYear(prefix: string): string {
  const year = `/${(new Date().getFullYear() + 1) % 100}`;
  return prefix.replace(/[/-]+\d.*/, '').slice(0, TEXT_LIMITS.prefix - year.length) + year;
}

export function SeriesFields({ form, known, firstRun }: Props): ReactElement {
  const checked = checkSeries(form.values);
  const [example] = useState(() => prefixForNextYear(form.values.prefix));
  const [numberTyped, setNumberTyped] = useState(false);
  const changeNumber = (nextNumber: string): void => {
    setNumberTyped(nextNumber !== '');
    form.set({ nextNumber });
  };
  const changePrefix = (prefix: string): void => {
    const usedBefore = known.find((series) => series.key === uniqueKey(prefix));
    form.set(
      firstRun || numberTyped ? { prefix } : { prefix, nextNumber: String(usedBefore?.nextNumber ?? 1) },
    );
  };
  return (
    <>
      <TextField
        label={t('settings.series.prefix')}
        autoCapitalize="characters"
        {...form.field('prefix')}
        onChangeText={changePrefix}
      />
      <View style={styles.pair}>
        <TextField
          label={t(firstRun ? 'settings.series.start' : 'settings.series.next')}
          inputMode="numeric"
          style={styles.wide}
          {...form.field('nextNumber')}
          onChangeText={changeNumber}
        />
        <TextField
          label={t('settings.series.width')}
          inputMode="numeric"
          style={styles.narrow}
          {...form.field('width')}
        />
      </View>
      {checked.ok && (
        <Figure>
          {t('settings.series.upcoming', { number: recordNumber(checked.value, checked.value.nextNumber) })}
        </Figure>
      )}
      {!firstRun && <FieldNote hint={t('settings.series.newYear', { example })} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
