import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AmountField } from '@/common/goods/AmountField';
import { describeExpiry, lotName } from '@/common/goods/goods-words';
import { LotFields } from '@/common/goods/LotFields';
import type { CountLine, OpenCount } from '@/data/counts/count-lines';
import { listCountLots, type CountLot } from '@/data/counts/count-lots';
import type { AmountValues } from '@/domain/items/packs';
import { quantityText } from '@/domain/quantity';
import { uniqueKey } from '@/domain/text';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { FieldNote } from '@/ui/controls/FieldNote';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { useToday } from '@/ui/hooks/useToday';
import { Loaded } from '@/ui/layout/states';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { lotField, type FigureValues } from './enter-figures';

interface Props {
  count: OpenCount;
  line: CountLine;
  form: Form<FigureValues>;
}

/** A longer list is searched. */
const SHOWN = 12;
const SERIAL_FIGURES = [
  ['there', '1'],
  ['missing', '0'],
] as const;

function LotFigure({ count, line, form, lot }: Props & { lot: CountLot }): ReactElement {
  const today = useToday();
  const { lotId, entry, quantity } = lot;
  const name = lotName(lot.code);
  const unit = line.unit.code;
  const typed = form.values.byLot[lotId] ?? {};
  const change = (changes: Partial<AmountValues>): void =>
    form.set({ byLot: { ...form.values.byLot, [lotId]: { ...typed, ...changes } } });
  const again = entry?.again && t('counts.countAgain');

  if (line.tracking === 'serial' && lot.code !== '') {
    const figure = typed.quantity ?? (entry && !again && quantityText(entry.counted));
    return (
      <View style={styles.serial}>
        <Text variant="titleMedium">{inOneLine(name, again)}</Text>
        <ChipWrap>
          {SERIAL_FIGURES.map(([word, value]) => (
            <Chip
              key={word}
              label={t(`counts.${word}`)}
              accessibilityLabel={t('lines.labelled', { label: t(`counts.${word}`), name })}
              selected={figure === value}
              onPress={() => change({ quantity: value })}
            />
          ))}
        </ChipWrap>
      </View>
    );
  }
  const problem = form.problems.find(({ field }) => field === lotField(lotId));
  return (
    <AmountField
      label={name}
      item={line}
      hint={inOneLine(
        describeExpiry(lot.expiresOn, today),
        !count.hideBook && t('counts.book', { quantity, unit }),
        again || (entry && t('counts.lotCounted', { quantity: entry.counted, unit })),
      )}
      error={problem && describeProblem(problem)}
      value={typed}
      onChange={change}
    />
  );
}

/** A figure for each batch or serial number of an item, and for any that the books do not list. */
export function LotFigures(props: Props): ReactElement {
  const { count, line, form } = props;
  const [search, setSearch] = useState('');
  const { found } = form.values;
  return (
    <Loaded read={useRead(listCountLots, { countId: count.id, itemId: line.id })}>
      {(lots) => {
        const matches = lots.filter(({ code }) => uniqueKey(code).includes(uniqueKey(search)));
        const done = ({ entry }: CountLot): number => Number(entry !== null && !entry.again);
        return (
          <>
            {lots.length > SHOWN && (
              <TextField label={t('lines.findLot')} value={search} onChangeText={setSearch} />
            )}
            {matches
              .sort((one, other) => done(one) - done(other))
              .slice(0, SHOWN)
              .map((lot) => (
                <LotFigure key={lot.lotId} {...props} lot={lot} />
              ))}
            {matches.length > SHOWN && <Muted>{t('lines.moreLots', { more: matches.length - SHOWN })}</Muted>}
            {found.length > 0 ? (
              <LotFields
                direction="in"
                item={line}
                value={found}
                onChange={(more) => form.set({ found: more })}
              />
            ) : (
              <ChipWrap>
                <Chip
                  icon="plus"
                  label={t(`lines.${line.tracking ?? 'batch'}.another`)}
                  onPress={() => form.set({ found: [{ code: '', quantity: '' }] })}
                />
              </ChipWrap>
            )}
            <FieldNote error={form.errorOf('found')} />
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  serial: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
