import type { ReactElement } from 'react';

import { findItemByCode } from '@/data/item-search';
import { getLabelStart, type LabelStart } from '@/data/labels';
import type { LabelItem } from '@/domain/label';
import { refuse } from '@/domain/problem';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import { useStore } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { Loaded } from '@/ui/states';
import { useAction } from '@/ui/useAction';

import { useScanner } from '../lines/useScanner';
import type { ScreenProps } from '../routes';
import { LabelList } from './LabelList';
import { useLabelOrder } from './useLabelOrder';

function LabelsForm({ start }: { start: LabelStart }): ReactElement {
  const store = useStore();
  const order = useLabelOrder(start);
  const scanner = useScanner(async (code, putBack) => {
    const item = await store.read(findItemByCode, code);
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
