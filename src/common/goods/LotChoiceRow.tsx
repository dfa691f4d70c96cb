import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Day } from '@/domain/day';
import type { LotValues, Tracked } from '@/domain/items/lots';
import { isBlankAmount } from '@/domain/items/packs';
import type { Quantity } from '@/domain/quantity';
import { inOneLine, isolated } from '@/i18n/bidi';
import { quantityInput } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Chip } from '@/ui/controls/Chips';
import { IconButton } from '@/ui/controls/IconButton';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { AmountField } from './AmountField';
import { describeExpiry, lotName } from './goods-words';
import type { OfferedLot } from './lot-props';

interface Props {
  item: Tracked;
  lot: OfferedLot;
  day: Day;
  choice?: LotValues;
  /** How much of it goes as things stand. */
  picked?: Quantity;
  /** Given for an expired lot, which cannot be chosen until that is confirmed. */
  onAsk?(): void;
  /** Null takes the lot off. */
  onChoose(choice: Partial<LotValues> | null): void;
}

const isOnePiece = ({ item, lot }: Props): boolean => item.tracking === 'serial' && lot.code !== '';

function Control(props: Props): ReactElement {
  const { item, lot, choice, picked, onAsk, onChoose } = props;
  const name = lotName(lot.code);
  const remove = (
    <IconButton
      icon="close"
      label={t('passes.lines.removeItem', { item: name })}
      onPress={() => onChoose(null)}
    />
  );
  if (lot.quantity === 0) return remove;
  const label = t(choice && !onAsk ? 'lines.chosen' : 'lines.choose');
  const chip = { label, accessibilityLabel: t('lines.labelled', { label, name }) };
  if (onAsk) {
    return (
      <>
        <Chip {...chip} icon="alert" onPress={onAsk} />
        {choice && remove}
      </>
    );
  }
  if (isOnePiece(props))
    return (
      <Chip
        {...chip}
        icon={choice && 'check'}
        selected={!!choice}
        onPress={() => onChoose(choice ? null : {})}
      />
    );
  return (
    <>
      <AmountField
        hideLabel
        label={t('passes.lines.quantity', { item: name })}
        item={choice?.packs ? item : { unit: item.unit }}
        placeholder={picked ? quantityInput(picked) : undefined}
        value={choice ?? {}}
        onChange={(changes) => onChoose(isBlankAmount({ ...choice, ...changes }) ? null : changes)}
        style={choice?.packs ? styles.whole : styles.amount}
      />
      {choice && isBlankAmount(choice) && remove}
    </>
  );
}

/** A batch with a field for how much of it to take, or a serial number to choose. */
export function LotChoiceRow(props: Props): ReactElement {
  const { item, lot, day, choice, picked } = props;
  const facts = inOneLine(
    !isOnePiece(props) && t('common.amount', { quantity: lot.quantity, unit: item.unit.code }),
    isOnePiece(props) && !choice && !!picked && t('lines.picked'),
    describeExpiry(lot.expiresOn, day),
  );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="titleMedium">{isolated(lotName(lot.code))}</Text>
        {facts !== '' && <Muted>{facts}</Muted>}
      </View>
      <Control {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexBasis: 100 },
  amount: { width: '40%' },
  whole: { width: '100%' },
});
