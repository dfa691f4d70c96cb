import type { ReactElement } from 'react';

import { listItems } from '@/data/items/item-search';
import type { LabelItem } from '@/domain/printing/label';
import { t } from '@/i18n/t';
import { labelField } from '@/printouts/labels/label-pages';
import { usePages } from '@/ui/books/reads';
import { Icon } from '@/ui/controls/Icon';
import { PagedList } from '@/ui/layout/PagedList';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/layout/states';

import { LabelFormatChoice } from './LabelFormatChoice';
import { LabelRow } from './LabelRow';
import { isFor, type LabelLine, type LabelOrder } from './useLabelOrder';

interface Props {
  order: LabelOrder;
  search: string;
  onPick(item: LabelItem): void;
}

/** The item's unit and packs that have no label yet. Its first row offers them. */
function otherLabels(line: LabelLine, lines: readonly LabelLine[]): LabelItem[] {
  const { item } = line;
  if (!item.packs?.length || lines.find((each) => each.item.id === item.id) !== line) return [];
  return [undefined, ...item.packs]
    .map((pack) => ({ ...item, pack }))
    .filter((other) => !lines.some((each) => isFor(each, other)));
}

/** The chosen items, and below them the rest to choose from. A search shows only its matches. */
export function LabelList({ order, search, onPick }: Props): ReactElement {
  const { lines, change } = order;
  const found = usePages(listItems, { search });
  const chosen = search === '' ? lines : [];
  const chosenIds = new Set(chosen.map(({ item }) => item.id));
  const offered = found.data?.filter(({ id }) => !chosenIds.has(id)).map((item) => ({ item }));

  function row(line: LabelLine | { item: LabelItem }): ReactElement {
    const { item } = line;
    return 'copies' in line ? (
      <LabelRow
        {...line}
        error={order.errorAt(labelField(item))}
        onChange={(copies) => order.setCopies(item, copies)}
        others={otherLabels(line, lines)}
        onAdd={onPick}
        onRemove={() => change({ lines: lines.filter((each) => each !== line) })}
      />
    ) : (
      <Row
        title={item.name}
        detail={item.sku}
        end={<Icon name="plus" />}
        accessibilityLabel={t('printing.labels.add', { item: item.name })}
        onPress={() => onPick(item)}
      />
    );
  }

  return (
    <PagedList
      pages={{ ...found, data: offered && [...chosen, ...offered] }}
      keyExtractor={({ item }) => labelField(item)}
      getItemType={(line) => ('copies' in line ? 'chosen' : 'offered')}
      renderItem={({ item: line }) => row(line)}
      ListHeaderComponent={search === '' ? <LabelFormatChoice order={order} /> : null}
      ListEmptyComponent={
        search === '' ? (
          <EmptyState
            icon="label-outline"
            title={t('printing.labels.empty')}
            body={t('printing.labels.emptyHelp')}
          />
        ) : (
          <EmptyState icon="magnify" title={t('printing.labels.noMatch')} />
        )
      }
    />
  );
}
