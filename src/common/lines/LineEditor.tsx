import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArchivedMatches } from '@/common/items/ArchivedMatches';
import { ItemFormDialog } from '@/common/items/ItemFormDialog';
import { ReceiveDialog } from '@/common/items/ReceiveDialog';
import { ScanBox } from '@/common/scanning/ScanBox';
import { getStockItems } from '@/data/records/ledger';
import type { UnknownCode } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { whenDrawn } from '@/platform/device/scanner-focus';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { usePanes } from '@/ui/layout/breakpoints';
import { TwoPanes } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { space } from '@/ui/theme';

import { EntryList, lineEntries, type EntryListProps } from './EntryList';
import { UnknownCodes } from './UnknownCodes';
import { useChoices, type ChoiceSource } from './useChoices';
import type { Lines } from './useLines';
import type { LineScans } from './useLineScans';

interface Props extends ChoiceSource {
  lines: Lines;
  scans: LineScans;
  /** Marks empty quantities too. */
  strict: boolean;
}

/** Search or scan items, and type a quantity for each. It stands in a `ScanArea`. */
export function LineEditor({ lines, scans, strict, ...source }: Props): ReactElement {
  const books = useBooks();
  const { twoPane } = usePanes();
  const box = scans.scanner.actions;
  const [adding, setAdding] = useState<{ name?: string; unknown?: UnknownCode } | null>(null);
  const [receiving, setReceiving] = useState<number | null>(null);
  const { search } = scans;
  const choices = useChoices(source, lines.rules.storeId, search);

  // A scanner's keys go nowhere unless the box has the cursor, so it takes it back after each detour.
  const [detours, setDetours] = useState(0);
  useEffect(() => (detours > 0 ? whenDrawn(box.focus) : undefined), [detours, box]);
  function resume(): void {
    setAdding(null);
    setReceiving(null);
    setDetours((count) => count + 1);
  }

  const { actions } = lines;
  const events = useMemo(
    (): EntryListProps['events'] => ({
      pick: (item) => {
        box.setText('');
        actions.add(item);
      },
      entered: box.focus,
      receive: setReceiving,
      remove: (itemId) => {
        actions.remove(itemId);
        setDetours((count) => count + 1);
      },
    }),
    [actions, box],
  );

  function addCreated(itemId: number): void {
    const unknown = adding?.unknown;
    resume();
    scans.scanner.setText('');
    if (unknown) return scans.addAs(unknown, itemId);
    void scans.scanner.enqueue(async () => {
      const item = (await books.read(getStockItems, [itemId])).get(itemId);
      if (item) actions.add(item);
    });
  }

  const newItem = (): void => setAdding({ name: search });
  const offerNew = (
    <EmptyState
      icon={search ? 'magnify' : 'package-variant'}
      title={search ? t('passes.lines.noMatch', { search }) : t('passes.lines.noItems')}
      body={search ? t('passes.lines.noMatchHelp') : t('passes.lines.noItemsHelp')}
    >
      <Button kind="tonal" icon="plus" label={t('passes.lines.newItem')} onPress={newItem} />
    </EmptyState>
  );
  const nothingToChoose = (
    <Loaded read={choices}>
      {(rows) =>
        rows.length === 0 &&
        (search ? <ArchivedMatches search={search}>{offerNew}</ArchivedMatches> : offerNew)
      }
    </Loaded>
  );
  function addFree(): void {
    box.setText('');
    actions.addFree(search);
  }
  const withoutStock = source.party && search !== '' && (
    <Row
      icon="text-box-plus-outline"
      title={t('lines.addFree')}
      detail={t('lines.freeHelp')}
      accessibilityLabel={t('lines.addFree')}
      onPress={addFree}
    />
  );
  const shared = { lines, strict, events };
  const entered = lineEntries(lines);
  const picker = (
    <View style={styles.fill}>
      <ScanBox many autoFocus label={t('passes.lines.search')} scanner={scans.scanner}>
        <IconButton icon="plus-box-outline" label={t('passes.lines.newItem')} onPress={newItem} />
      </ScanBox>
      <View style={styles.unknown}>
        {search === '' && (
          <UnknownCodes scans={scans} onSkipped={resume} onAdd={(unknown) => setAdding({ unknown })} />
        )}
      </View>
      <EntryList
        {...shared}
        entries={[...(twoPane || search ? [] : entered), ...(choices.data ?? [])]}
        search={search}
        onEndReached={choices.loadMore}
        footer={
          <>
            {withoutStock}
            {nothingToChoose}
          </>
        }
      />
    </View>
  );
  const beside =
    lines.values.length > 0 ? (
      <EntryList {...shared} entries={entered} />
    ) : (
      <EmptyState icon="playlist-plus" title={t('passes.lines.none')} body={t('passes.lines.noneHelp')} />
    );

  return (
    <>
      {twoPane ? <TwoPanes list={picker} detail={beside} /> : picker}
      {adding && (
        <ItemFormDialog
          code={adding.unknown?.code}
          lots={adding.unknown?.lots}
          name={adding.name}
          storeId={lines.rules.storeId}
          // What has been delivered goes on the line, and as opening stock too it would be counted twice.
          withoutOpening={lines.rules.flow === 'inward'}
          onAdded={addCreated}
          onClose={resume}
        />
      )}
      {receiving !== null && (
        <ReceiveDialog storeId={lines.rules.storeId} itemId={receiving} onClose={resume} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unknown: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
