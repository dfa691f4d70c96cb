import type { ReactElement } from 'react';

import { unknownAnswer } from '@/common/scanning/answers';
import { ScanArea } from '@/common/scanning/ScanArea';
import { ScanBox } from '@/common/scanning/ScanBox';
import { useScanner } from '@/common/scanning/useScanner';
import { findGoods } from '@/data/scanning/find-code';
import { getLabelStart, type LabelStart } from '@/data/settings/labels';
import type { Db } from '@/data/books/books';
import type { Code } from '@/domain/scanning/code';
import type { LabelItem } from '@/domain/printing/label';
import { refuse } from '@/domain/problem';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import type { ScreenProps } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { useNotify } from '@/ui/overlays/Notices';

import { labelName } from './label-words';
import { LabelList } from './LabelList';
import { useLabelOrder } from './useLabelOrder';

/** A pack's barcode asks for the pack's label. */
async function findLabel(db: Db, code: Code): Promise<LabelItem | null> {
  const item = (await findGoods(db, code))[0]?.item ?? null;
  return item && { ...item, pack: item.packs?.find(({ id }) => id === item.packId) };
}

function LabelsForm({ start }: { start: LabelStart }): ReactElement {
  const books = useBooks();
  const order = useLabelOrder(start);
  const notify = useNotify();
  const scanner = useScanner({
    onScan: async (code) => {
      const item = await books.read(findLabel, code);
      if (item)
        return {
          taken: true,
          text: t('lines.labels', { item: isolated(labelName(item)), copies: order.add(item) }),
        };
      const answer = unknownAnswer(code.text);
      notify(answer.text, 'error');
      return answer;
    },
    onTyped: async (code, putBack) => {
      const item = await books.read(findLabel, code);
      return item ? order.add(item) : putBack();
    },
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
    <ScanArea scanner={scanner}>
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
        <ScanBox many label={t('printing.labels.search')} scanner={scanner} />
        <LabelList order={order} search={scanner.text.trim()} onPick={pick} />
      </Screen>
    </ScanArea>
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
