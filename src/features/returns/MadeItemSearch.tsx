import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemFormDialog } from '@/common/items/ItemFormDialog';
import { ScanBox } from '@/common/scanning/ScanBox';
import type { Scanner } from '@/common/scanning/useScanner';
import { listItems } from '@/data/items/item-search';
import { itemsMadeFrom } from '@/data/records/loans';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Row } from '@/ui/layout/Row';
import { space } from '@/ui/theme';

const SHOWN = 6;

interface Props {
  /** The item that was sent out. */
  fromId: number;
  addedIds: readonly number[];
  scanner: Scanner;
  onPick(itemId: number): void;
}

/** Finds what goods came back as. Until something is typed, it offers what they came back as before. */
export function MadeItemSearch({ fromId, addedIds, scanner, onPick }: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const search = scanner.text.trim();
  const before = useRead(itemsMadeFrom, fromId).data;
  const matches = useRead(
    listItems,
    { search, size: SHOWN + addedIds.length },
    { enabled: search !== '' },
  ).data;
  const offered = ((search === '' ? before : matches?.rows) ?? []).filter(({ id }) => !addedIds.includes(id));
  return (
    <View style={styles.edgeToEdge}>
      <ScanBox label={t('passes.lines.search')} scanner={scanner} />
      {offered.slice(0, SHOWN).map(({ id, name, sku }) => (
        <Row
          key={id}
          icon="plus"
          title={name}
          detail={sku}
          accessibilityLabel={t('passes.header.add', { field: `${name}, ${sku}` })}
          onPress={() => onPick(id)}
        />
      ))}
      {search !== '' && (
        <Row
          icon="plus-box-outline"
          title={t('returns.work.newItem', { name: search })}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ItemFormDialog
          withoutOpening
          name={search}
          onAdded={(id) => {
            setAdding(false);
            onPick(id);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg, marginTop: -space.md } });
