import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { StockItem } from '@/domain/items/stock';
import type { LineValues } from '@/domain/records/lines';
import { Section } from '@/ui/layout/layout';

import { ChoiceRow } from './ChoiceRow';
import { LineRow, type RowEvents } from './LineRow';
import type { Choice } from './useChoices';
import type { Lines } from './useLines';

export type Entry = Choice | { type: 'line'; key: string; line: LineValues; item: StockItem | null };

/** Newest first, so that the line being typed or scanned stands under the search box and above the keyboard. */
export function lineEntries({ values, itemOf }: Lines): Entry[] {
  return values
    .flatMap((line): Entry[] => {
      const item = itemOf(line.itemId);
      return item === undefined ? [] : [{ type: 'line', key: `line-${line.itemId}`, line, item }];
    })
    .reverse();
}

export interface EntryListProps {
  entries: readonly Entry[];
  lines: Lines;
  strict: boolean;
  events: RowEvents & { pick(item: StockItem): void };
  /** The list goes back to its top when this changes. */
  search?: string;
  onEndReached?: () => void;
  footer?: ReactElement | null;
}

/** A list that loses more height than this has met the keyboard, and not a banner. */
const KEYBOARD_AT_LEAST = 100;

/** Lines, items to choose from, or on a phone both in one list. */
export function EntryList(props: EntryListProps): ReactElement {
  const { entries, lines, strict, events, search, onEndReached, footer } = props;
  const { spotlight } = lines;
  const list = useRef<FlashListRef<Entry>>(null);
  const added = new Set(lines.values.map((line) => line.itemId));

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  const indexOf = (itemId?: number | null): number =>
    entries.findIndex((entry) => entry.type === 'line' && entry.line.itemId === itemId);
  const litIndex = indexOf(spotlight?.itemId);
  const reveal = useEffectEvent(() => {
    if (litIndex === 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    else if (litIndex > 0) void list.current?.scrollToIndex({ index: litIndex, viewPosition: 0.5 });
  });
  const listed = litIndex >= 0;
  useEffect(() => reveal(), [spotlight, listed]);

  const [typingIn, setTypingIn] = useState<number | null>(null);
  const height = useRef(0);
  function keepAboveKeyboard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const index = indexOf(typingIn);
    if (index >= 0 && height.current - layout.height > KEYBOARD_AT_LEAST)
      void list.current?.scrollToIndex({ index });
    height.current = layout.height;
  }

  function renderEntry({ item: entry }: { item: Entry }): ReactElement {
    if (entry.type === 'heading')
      return (
        <Section inset title={entry.text}>
          {null}
        </Section>
      );
    if (entry.type === 'choice') {
      return (
        <ChoiceRow
          item={entry.item}
          available={entry.available}
          added={added.has(entry.item.id)}
          onPick={events.pick}
        />
      );
    }
    const lit = entry.line.itemId === spotlight?.itemId;
    return (
      // The key stops the list from handing a field that has the cursor to another line.
      <LineRow
        key={entry.key}
        rules={lines.rules}
        line={entry.line}
        item={entry.item}
        strict={strict}

        lit={lit}
        wantsCursor={lit && spotlight.typing}
        actions={lines.actions}
        events={events}
        onCursor={setTypingIn}
      />
    );
  }

  return (
    <View style={styles.fill} onLayout={keepAboveKeyboard}>
      <FlashList
        ref={list}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={footer}
      />
    </View>
  );
}

const keyOf = (entry: Entry): string => entry.key;
const typeOf = (entry: Entry): string => entry.type;

const styles = StyleSheet.create({ fill: { flex: 1 } });
