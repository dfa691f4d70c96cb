import { memo, useEffect, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { skuAndShelf } from '@/common/goods/goods-words';
import { isBlankAmount } from '@/domain/items/packs';
import { stockIn, type StockItem } from '@/domain/items/stock';
import { problemsOf } from '@/domain/problem';
import {
  checkLine,
  lineField,
  linePartField,
  lineRemarkField,
  type LineRules,
  type LineValues,
} from '@/domain/records/lines';
import { followingLine } from '@/domain/scanning/lot-rows';
import { quantityInput } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { whenDrawn } from '@/platform/device/scanner-focus';
import type { Focusable } from '@/ui/controls/TextField';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { ActionMenu, type MenuChoice } from '@/ui/overlays/ActionMenu';
import { space, useColors } from '@/ui/theme';

import { FreeFields } from './FreeFields';
import { LineAmount } from './LineAmount';
import { LineLots } from './LineLots';
import { LineProblem } from './LineProblem';
import { LineRemark } from './LineRemark';
import { LineValueFields } from './LineValueFields';
import type { LineActions } from './useLines';

export interface RowEvents {
  /** Enter was pressed in a line. */
  entered(): void;
  receive(itemId: number): void;
  remove(itemId: number): void;
}

interface Props {
  rules: LineRules;
  line: LineValues;
  item: StockItem | null;
  /** Set once the typist has tried to go on: until then an empty quantity is only waiting to be typed. */
  strict: boolean;
  lit: boolean;
  wantsCursor: boolean;
  actions: LineActions;
  events: RowEvents;
  /** Tells the list which line has the cursor. */
  onCursor(itemId: number | null): void;
}

/** What a line lacks only because the typist has not come to it yet. */
const STILL_TO_TYPE = ['required', 'batchMissing', 'serialsMissing', 'lotEmpty'];

export const LineRow = memo(function LineRow(props: Props): ReactElement {
  const { rules, item, strict, lit, wantsCursor, actions, events, onCursor } = props;
  const line = useSyncExternalStore(
    actions.watch,
    () => actions.current().find(({ itemId }) => itemId === props.line.itemId) ?? props.line,
  );
  const colors = useColors();
  const input = useRef<Focusable | null>(null);
  const [remarkAsked, setRemarkAsked] = useState(0);
  useEffect(() => {
    if (!wantsCursor) return undefined;
    return whenDrawn(() => {
      input.current?.focus();
      actions.focused();
    });
  }, [wantsCursor, actions]);

  const { itemId, free } = line;
  const name = free
    ? free.description.trim() || t('lines.notStock')
    : (item?.name ?? t('passes.lines.missing'));
  const goods = item ?? { unit: free?.unit ?? { code: '', wholeOnly: false } };
  const goesOut = rules.flow === 'issue';
  const checked = checkLine([line], item ?? undefined, rules);
  const [found] = problemsOf(checked);
  const waiting = found && STILL_TO_TYPE.includes(found.code) && !strict;
  const problem = waiting ? undefined : found;
  const error = problem && describeProblem(problem);
  useAnnouncement(lit ? error : undefined);
  const failing = problem?.field;
  const change = (changes: Partial<LineValues>): void => actions.change(itemId, changes);
  const typing = {
    onFocus: () => onCursor(itemId),
    onBlur: () => onCursor(null),
    onSubmitEditing: events.entered,
  };
  const allowExpired = (): void =>
    change({
      lots: line.lots?.map((lot, at) => (at === problem?.lotIndex ? { ...lot, expiredOk: true } : lot)),
    });

  const remove = (): void => events.remove(itemId);
  const receive = (): void => events.receive(itemId);
  const choices: MenuChoice[] = [
    {
      label: t('passes.lines.addRemark'),
      icon: 'comment-text-outline',
      onPress: () => setRemarkAsked(remarkAsked + 1),
    },
    ...(goesOut && item
      ? [{ label: t('passes.lines.receive'), icon: 'tray-arrow-down', onPress: receive }]
      : []),
    { label: t('common.remove'), icon: 'delete-outline', onPress: remove },
  ];
  const ground = problem ? colors.errorContainer : lit ? colors.surfaceVariant : colors.background;

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.line, { backgroundColor: ground, borderColor: colors.outlineVariant }]}
    >
      <LineAmount
        {...typing}
        name={name}
        sku={item ? skuAndShelf(item) : free && t('lines.notStock')}
        stock={
          item
            ? t(`passes.${goesOut ? 'pass' : 'inward'}.available`, {
                quantity: stockIn(item, rules.storeId),
                unit: item.unit.code,
              })
            : undefined
        }
        item={goods}
        value={line}
        placeholder={checked.ok && isBlankAmount(line) ? quantityInput(checked.value.quantity) : undefined}
        invalid={failing === lineField(itemId)}
        accessibilityHint={error}
        inputRef={(field) => (input.current = field)}
        onChange={(amount) => change({ ...amount, lots: followingLine(line.lots) })}
      >
        <ActionMenu label={t('passes.lines.options', { item: name })} choices={choices} />
      </LineAmount>
      {(free || item?.tracking || rules.values) && (
        <View style={[styles.below, styles.parts]}>
          {free && (
            <FreeFields
              {...typing}
              free={free}
              invalid={failing === linePartField(itemId, 'description')}
              onChange={(changed) => change({ free: changed })}
            />
          )}
          {item && <LineLots item={item} line={line} rules={rules} checked={checked} onChange={change} />}
          {rules.values && (
            <LineValueFields
              {...typing}
              name={name}
              item={item}
              line={line}
              failing={failing}
              onChange={change}
            />
          )}
        </View>
      )}
      <LineRemark
        {...typing}
        name={name}
        asked={remarkAsked}
        value={line.remark}
        invalid={failing === lineRemarkField(itemId)}
        onChangeText={(remark) => change({ remark })}
        style={styles.below}
      />
      {problem && (
        <LineProblem
          name={name}
          problem={problem}
          onReceive={receive}
          onRemove={remove}
          onUseExpired={allowExpired}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    paddingStart: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  parts: { gap: space.sm },
  below: { marginEnd: space.lg },
});
