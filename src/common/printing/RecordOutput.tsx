import type { ReactElement } from 'react';

import type { PrintChoices } from '@/data/settings/print-choices';
import { PAPERS } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import type { Handover, PrintJob } from '@/platform/exchange/handover';
import { printHtml, savePdf, sharePdf } from '@/platform/exchange/print';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { useNotify } from '@/ui/overlays/Notices';

import { readRecordPages } from './stored-record';
import { ToolButton } from './ToolButton';
import { usePaper } from './usePaper';

type Output = (job: PrintJob) => Promise<Result<Handover>>;

/** Print, Share and Export PDF, all on the paper shown beside them. Each lays the record out anew, so none is out of date. */
export function RecordOutput({ recordId: id }: { recordId: number }): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const { paper = 'A4', chosen, choose } = usePaper(id);

  async function send(output: Output, copies?: PrintChoices['copies']): Promise<Result<Handover>> {
    const pages = await books.read(readRecordPages, { id, paper: chosen, copies });
    const sent = pages.ok ? await output(pages.value) : pages;
    if (sent.ok && sent.value === 'saved') notify(t('printing.pdfSaved'));
    return sent;
  }
  const print = useAction(() => send(printHtml));
  const save = useAction(() => send(savePdf, 1));
  const share = useAction(() => send(sharePdf, 1));

  const paperName = t(`printing.papers.${paper}`);
  return (
    <>
      <ActionMenu
        label={t('printing.paperChoice')}
        choices={PAPERS.map((each) => ({
          label: t(`printing.papers.${each}`),
          selected: each === paper,
          onPress: () => choose(each),
        }))}
        anchor={(open) => (
          <ToolButton
            icon="file-cog-outline"
            label={paperName}
            accessibilityLabel={t('printing.paperIs', { paper: paperName })}
            onPress={open}
          />
        )}
      />
      <ToolButton
        icon="tray-arrow-down"
        label={t('printing.exportPdf')}
        busy={save.busy}
        onPress={save.run}
      />
      <ToolButton icon="share-variant" label={t('printing.share')} busy={share.busy} onPress={share.run} />
      <Button
        grow
        kind="main"
        icon="printer"
        label={t('printing.print')}
        busy={print.busy}
        onPress={print.run}
      />
    </>
  );
}
