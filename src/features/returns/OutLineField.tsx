import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AmountField } from '@/common/goods/AmountField';
import { QuantityRow } from '@/common/lines/QuantityRow';
import type { GoodsValues } from '@/domain/items/lots';
import type { OutLine } from '@/domain/records/returns';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { FieldNote } from '@/ui/controls/FieldNote';
import type { TextFieldProps } from '@/ui/controls/TextField';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { goesByLot } from './goods-back';
import { OutLots } from './OutLots';
import type { PacksAndLots, Work } from './useReturnForm';
import { WorkSummary } from './WorkSummary';

interface Props extends Pick<TextFieldProps, 'value' | 'error' | 'inputRef' | 'onSubmitEditing'> {
  line: OutLine;
  packsAndLots: PacksAndLots;
  onGoods(goods: GoodsValues): void;
  work: Work | null;
  workError?: string;
  onEditWork(): void;
  onRemoveWork(): void;
}

/** A line that is out, with the fields for how much of it is settled. Its error gets the row's whole width. */
function LineField(props: Props): ReactElement {
  const { line, value = '', error, packsAndLots, onGoods, work, inputRef, onSubmitEditing } = props;
  const colors = useColors();
  const unit = line.unit.code;
  const goods = { ...packsAndLots, quantity: value };
  const field = { inputRef, onSubmitEditing, invalid: error !== undefined, accessibilityHint: error };
  const byLot = goesByLot(line);
  const batch = !byLot && line.lots?.[0];
  const stillOut = inOneLine(
    t('returns.out', { quantity: line.quantity, unit }),
    batch && t('lines.labelled', { label: t('lines.batch.one'), name: batch.code }),
  );
  return (
    <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
      {byLot || line.packs?.length ? (
        <>
          <View>
            <Text variant="titleMedium">{isolated(line.name)}</Text>
            <Muted>{inOneLine(line.sku, stillOut)}</Muted>
          </View>
          {byLot ? (
            <OutLots line={line} value={goods} onChange={onGoods} />
          ) : (
            <AmountField
              hideLabel
              label={t('passes.lines.quantity', { item: line.name })}
              item={line}
              value={goods}
              onChange={(changes) => onGoods({ ...goods, ...changes })}
              {...field}
            />
          )}
        </>
      ) : (
        <QuantityRow
          name={line.name}
          sku={line.sku || t('lines.notStock')}
          stock={stillOut}
          unit={unit}
          value={value}
          onChangeText={(quantity) => onGoods({ quantity })}
          {...field}
        />
      )}
      <FieldNote error={error} />
      {work && <WorkSummary work={work} onEdit={props.onEditWork} onRemove={props.onRemoveWork} />}
      <FieldNote error={props.workError} />
    </View>
  );
}

const SHOWN = ['line', 'value', 'packsAndLots', 'error', 'work', 'workError'] as const;

/**
 * Memoised, so that a keystroke redraws one line and not up to 200. The handlers are not compared, since those of any
 * render do the same.
 */
export const OutLineField = memo(LineField, (last, next) => SHOWN.every((prop) => last[prop] === next[prop]));

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
});
