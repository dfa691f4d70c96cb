import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrintChoices } from '@/data/settings/print-choices';
import { PAPERS } from '@/domain/printing/paper';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import type { Handover, PrintJob } from '@/platform/exchange/handover';
import { printHtml, savePdf, sharePdf } from '@/platform/exchange/print';
import { shareText } from '@/platform/exchange/share';
import { readRecordPages, readRecordText } from '@/printouts/records/stored-record';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ButtonRow } from '@/ui/layout/layout';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { useNotify } from '@/ui/overlays/Notices';
import { space } from '@/ui/theme';

import { usePaper } from './usePaper';

type Output = (job: PrintJob) => Promise<Result<Handover>>;

/** Every way in which a record leaves the app. It is rendered anew each time, so it is never out of date. */
export function RecordOutput({ recordId: id }: { recordId: number }): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const { paper = 'A4', chosen, choose } = usePaper(id);

  async function send(output: Output, choices: Partial<PrintChoices>): Promise<Result<Handover>> {
    const pages = await books.read(readRecordPages, { id, ...choices });
    const sent = pages.ok ? await output(pages.value) : pages;
    if (sent.ok && sent.value === 'saved') notify(t('printing.pdfSaved'));
    return sent;
  }
  const asFile = { paper: chosen ?? 'A4', copies: 1 } as const;
  const print = useAction(() => send(printHtml, { paper: chosen }));
  const save = useAction(() => send(savePdf, asFile));
  const share = useAction(() => send(sharePdf, asFile));
  const message = useAction(async () => {
    const words = await books.read(readRecordText, id);
    const sent = words.ok ? await shareText(words.value) : words;
    if (sent.ok && sent.value === 'copied') notify(t('printing.textCopied'));
    return sent;
  });

  const paperName = t(`printing.papers.${paper}`);
  return (
    <View style={styles.output}>
      <ButtonRow>
        <ActionMenu
          label={t('printing.paperChoice')}
          choices={PAPERS.map((each) => ({
            label: t(`printing.papers.${each}`),
            selected: each === paper,
            onPress: () => choose(each),
          }))}
          anchor={(open) => (
            <Button
              icon="menu-down"
              label={paperName}
              accessibilityLabel={t('printing.paperIs', { paper: paperName })}
              onPress={open}
              style={styles.paper}
            />
          )}
        />
        <Button
          grow
          kind="main"
          icon="printer"
          label={t('printing.print')}
          busy={print.busy}
          onPress={print.run}
        />
      </ButtonRow>
      <ButtonRow>
        <Button grow label={t('printing.exportPdf')} busy={save.busy} onPress={save.run} />
        <Button grow label={t('printing.share')} busy={share.busy} onPress={share.run} />
        <Button grow label={t('printing.shareText')} busy={message.busy} onPress={message.run} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  output: { width: '100%', gap: space.sm },
  paper: { alignSelf: 'stretch' },
});
