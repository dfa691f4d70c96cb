import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findItemByCode, listItems } from '@/data/item-search';
import { getLabelStart } from '@/data/labels';
import { labelField } from '@/documents/labels/label-pages';
import {
  LABEL_CODES,
  LABEL_STOCKS,
  mostUsedLabels,
  type LabelItem,
  type LabelStockName,
} from '@/domain/label';
import { refuse } from '@/domain/problem';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { printHtml } from '@/platform/print';
import { ActionMenu } from '@/ui/ActionMenu';
import { useStore } from '@/ui/books/BooksProvider';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { Chip, ChipWrap, ChoiceChips } from '@/ui/Chips';
import { Folded } from '@/ui/Folded';
import { Icon } from '@/ui/Icon';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { EmptyState, Loaded } from '@/ui/states';
import { TextField } from '@/ui/TextField';
import { FORM_WIDTH, space } from '@/ui/theme';
import { useAction } from '@/ui/useAction';

import { useScanner } from '../lines/useScanner';
import type { ScreenProps } from '../routes';
import { LabelRow } from './LabelRow';
import { useLabelOrder } from './useLabelOrder';

type Order = ReturnType<typeof useLabelOrder>;

const STOCKS = Object.keys(LABEL_STOCKS) as LabelStockName[];

function errorAt({ problems }: Order, field: string): string | undefined {
  const problem = problems.find((each) => each.field === field);
  return problem && describeProblem(problem);
}

function Matches({ search, onPick }: { search: string; onPick(item: LabelItem): void }): ReactElement {
  return (
    <PagedList
      pages={usePages(listItems, { search })}
      keyExtractor={(item) => String(item.id)}
      ListEmptyComponent={<EmptyState icon="magnify" title={t('printing.labels.noMatch')} />}
      renderItem={({ item }) => (
        <Row
          title={item.name}
          detail={item.sku}
          end={<Icon name="plus" />}
          accessibilityLabel={t('printing.labels.add', { item: item.name })}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
}

function FormatChoice({ order }: { order: Order }): ReactElement {
  const { format, change } = order;
  return (
    <View style={styles.format}>
      <ChipWrap>
        <ActionMenu
          label={t('printing.labels.stock')}
          choices={STOCKS.map((stock) => ({
            label: t(`printing.labels.stocks.${stock}`),
            selected: stock === format.stock,
            onPress: () => change({ format: { ...format, stock } }),
          }))}
          anchor={(open) => <Chip opens label={t(`printing.labels.stocks.${format.stock}`)} onPress={open} />}
        />
        <ChoiceChips
          choices={LABEL_CODES.map((value) => ({ value, label: t(`printing.labels.code.${value}`) }))}
          value={format.code}
          onChange={(code) => change({ format: { ...format, code } })}
        />
      </ChipWrap>
      {mostUsedLabels(LABEL_STOCKS[format.stock]) > 0 && (
        <Folded label={t('printing.labels.partUsed')} open={order.used !== ''}>
          <TextField
            label={t('printing.labels.skip')}
            inputMode="numeric"
            value={order.used}
            error={errorAt(order, 'used')}
            onChangeText={(used) => change({ used })}
          />
        </Folded>
      )}
    </View>
  );
}

function Chosen({ order }: { order: Order }): ReactElement {
  const { lines, change } = order;
  return (
    <FlashList
      data={lines}
      extraData={order.problems}
      keyExtractor={({ item }) => String(item.id)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<FormatChoice order={order} />}
      ListEmptyComponent={
        <EmptyState
          icon="label-outline"
          title={t('printing.labels.empty')}
          body={t('printing.labels.emptyHelp')}
        />
      }
      renderItem={({ item: line }) => (
        <LabelRow
          {...line}
          error={errorAt(order, labelField(line.item.id))}
          onChange={(copies) =>
            change({ lines: lines.map((each) => (each === line ? { ...line, copies } : each)) })
          }
          onRemove={() => change({ lines: lines.filter((each) => each !== line) })}
        />
      )}
    />
  );
}

function LabelsForm({ start }: { start: Parameters<typeof useLabelOrder>[0] }): ReactElement {
  const store = useStore();
  const order = useLabelOrder(start);
  const scanner = useScanner(async (code, putBack) => {
    const item = await store.read(findItemByCode, code);
    if (item) order.add(item);
    else putBack();
  });
  const search = scanner.text.trim();
  const print = useAction(async () => {
    const pages = await order.render();
    // Each problem stands at its row. The first is also a notice, since its row may be out of sight.
    return pages.ok ? printHtml(pages.value) : refuse(...pages.problems.slice(0, 1));
  });

  function pick(item: LabelItem): void {
    order.add(item);
    scanner.setText('');
  }

  return (
    <Screen
      title={t('printing.labels.title')}
      body="fill"
      footer={
        <Button
          grow
          kind="main"
          icon="printer"
          label={t('printing.labels.print', { count: order.total })}
          disabled={order.lines.length === 0}
          busy={print.busy}
          onPress={print.run}
        />
      }
    >
      <View style={styles.column}>
        <SearchBox label={t('printing.labels.search')} {...scanner.input} />
        {search === '' ? <Chosen order={order} /> : <Matches search={search} onPick={pick} />}
      </View>
    </Screen>
  );
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactElement {
  const start = useRead(getLabelStart, route.params ?? {});
  if (start.data) return <LabelsForm start={start.data} />;
  return (
    <Screen title={t('printing.labels.title')}>
      <Loaded read={start}>{() => null}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
  format: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.xs },
});
