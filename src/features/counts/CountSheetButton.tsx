import { useState, type ReactElement } from 'react';

import { ExportMenu } from '@/common/export/ExportMenu';
import { countSheetTable, readCountSheet } from '@/common/printing/count-sheet';
import type { CountProgress } from '@/data/counts/count-lines';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import { countSheetName } from '@/printouts/count-pages';
import { checkPrintable } from '@/printouts/table-pages';
import { useBooks } from '@/ui/books/BooksProvider';
import { IconButton } from '@/ui/controls/IconButton';
import { useAction } from '@/ui/hooks/useAction';

/** Prints the count sheet, or exports one that is too long to print. */
export function CountSheetButton({ count }: { count: CountProgress }): ReactElement {
  const books = useBooks();
  // Lots have rows of their own, which are known only once the sheet has been read.
  const [provedTooLong, setProvedTooLong] = useState(false);
  const print = useAction(async () => {
    const sheet = await books.read(readCountSheet, count);
    setProvedTooLong(!sheet.ok);
    return sheet.ok ? printHtml(sheet.value) : sheet;
  });
  if (provedTooLong || !checkPrintable(count.counted + count.uncounted).ok) {
    return <ExportMenu name={countSheetName(count)} table={() => countSheetTable(books, count)} />;
  }
  return (
    <IconButton
      icon="printer"
      label={t('counts.printSheet')}
      disabled={print.busy}
      onPress={() => void print.run()}
    />
  );
}
