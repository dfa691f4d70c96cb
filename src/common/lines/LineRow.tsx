import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StockItem } from '@/domain/items/stock';
import { problemsOf } from '@/domain/problem';
import { LINE_FLOW, type DraftKind } from '@/domain/records/draft';
import { checkItemLines, type LineValues } from '@/domain/records/lines';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { whenDrawn } from '@/platform/device/scanner-focus';
import type { Focusable } from '@/ui/controls/TextField';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { useCramped } from '@/ui/hooks/useCramped';
import { ActionMenu, type MenuChoice } from '@/ui/overlays/ActionMenu';
import { space, useColors } from '@/ui/theme';

import { LineProblem } from './LineProblem';
import { LineRemark } from './LineRemark';
import { QuantityRow } from './QuantityRow';
import type { LineActions } from './useLines';

export interface RowEvents {
  /** Enter was pressed in a line. */
  entered(): void;
  receive(itemId: number): void;
  remove(itemId: number): void;
}

interface Props {
  kind: DraftKind;
  line: LineValues;
  item: StockItem | null;
  /** Set once the typist has tried to go on: until then an empty quantity is only waiting to be typed. */
  strict: boolean;
  late?: boolean;
  lit: boolean;
  wantsCursor: boolean;
  actions: LineActions;
  events: RowEvents;
  /** Tells the list which line has the cursor. */
  onCursor(itemId: number | null): void;
}

export const LineRow = memo(function LineRow(props: Props): ReactElement {
  const { kind, line, item, strict, late, lit, wantsCursor, actions, events, onCursor } = props;
  const cramped = useCramped();
  const colors = useColors();
  const input = useRef<Focusable | null>(null);
  const [remarkAsked, setRemarkAsked] = useState(0);
  // Selecting comes a moment after the focus, and in an empty field would catch the first digit typed.
  const [filled, setFilled] = useState(line.quantity !== '');
  useEffect(() => {
    if (!wantsCursor) return undefined;
    return whenDrawn(() => {
      input.current?.focus();
      actions.focused();
    });
  }, [wantsCursor, actions]);

  const { itemId } = line;
  const name = item?.name ?? t('passes.lines.missing');
  const unit = item?.unit.code ?? '';
  const [found] = problemsOf(
    checkItemLines([line], item ?? undefined, late ? null : LINE_FLOW[kind], locale().decimalMark),
  );
  const waiting = found?.code === 'required' && !strict;
  const problem = waiting ? undefined : found;
  const error = problem && describeProblem(problem);
  useAnnouncement(lit ? error : undefined);
  const atRemark = problem?.field !== undefined;

  const remove = (): void => events.remove(itemId);
  const receive = (): void => events.receive(itemId);
  const choices: MenuChoice[] = [
    {
      label: t('passes.lines.addRemark'),
      icon: 'comment-text-outline',
      onPress: () => setRemarkAsked(remarkAsked + 1),
    },
    ...(kind === 'pass' && item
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
      <QuantityRow
        name={name}
        sku={item?.sku}
        stock={item ? t(`passes.${kind}.available`, { quantity: item.quantity, unit }) : undefined}
        unit={unit}
        brief={cramped}
        value={line.quantity}
        invalid={problem !== undefined && !atRemark}
        accessibilityHint={error}
        inputRef={(field) => (input.current = field)}
        onChangeText={(quantity) => actions.change(itemId, { quantity })}
        selectTextOnFocus={filled}
        onFocus={() => onCursor(itemId)}
        onBlur={() => {
          setFilled(line.quantity !== '');
          onCursor(null);
        }}
        onSubmitEditing={events.entered}
      >
        <ActionMenu label={t('passes.lines.options', { item: name })} choices={choices} />
      </QuantityRow>
      <LineRemark
        name={name}
        asked={remarkAsked}
        value={line.remark}
        invalid={atRemark}
        onFocus={() => onCursor(itemId)}
        onBlur={() => onCursor(null)}
        onChangeText={(remark) => actions.change(itemId, { remark })}
        onSubmitEditing={events.entered}
        style={styles.below}
      />
      {problem && <LineProblem name={name} problem={problem} onReceive={receive} onRemove={remove} />}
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
  below: { marginEnd: space.lg },
});
