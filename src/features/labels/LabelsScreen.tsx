import type { ReactElement } from 'react';

import { useScanner } from '@/common/scanning/useScanner';
import { findItemByCode } from '@/data/items/item-search';
import { getLabelStart, type LabelStart } from '@/data/settings/labels';
import type { LabelItem } from '@/domain/printing/label';
import { refuse } from '@/domain/problem';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import type { ScreenProps } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { SearchBox } from '@/ui/controls/SearchBox';
import { useAction } from '@/ui/hooks/useAction';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';

import { LabelList } from './LabelList';
import { useLabelOrder } from './useLabelOrder';

function LabelsForm({ start }: { start: LabelStart }): ReactElement {
  const books = useBooks();
  const order = useLabelOrder(start);
  const scanner = useScanner(async (code, putBack) => {
    const item = await books.read(findItemByCode, code);
    if (item) order.add(item);
    else putBack();
  });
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
      body="column"
      footer={
        <Button
          grow
          kind="main"
          icon="printer"
          label={order.total > 0 ? t('printing.labels.print', { count: order.total }) : t('printing.print')}
          disabled={order.lines.length === 0}
          busy={print.busy}
          onPress={print.run}
        />
      }
    >
      <SearchBox label={t('printing.labels.search')} {...scanner.input} />
      <LabelList order={order} search={scanner.text.trim()} onPick={pick} />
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
