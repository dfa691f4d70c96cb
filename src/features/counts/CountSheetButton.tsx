import type { ReactElement } from 'react';

import type { CountProgress } from '@/data/count-lines';
import { countSheetName, countSheetTable, readCountSheet } from '@/documents/count-sheet';
import { checkPrintable } from '@/documents/table-pages';
import { ExportMenu } from '@/features/export/ExportMenu';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import { useStore } from '@/ui/books/BooksProvider';
import { IconButton } from '@/ui/IconButton';
import { useAction } from '@/ui/useAction';

/** Prints the count sheet, or exports one that is too long to print. */
export function CountSheetButton({ count }: { count: CountProgress }): ReactElement {
  const store = useStore();
  const print = useAction(async () => {
    const sheet = await store.read(readCountSheet, count);
    return sheet.ok ? printHtml(sheet.value) : sheet;
  });
  if (!checkPrintable(count.counted + count.uncounted).ok) {
    return <ExportMenu name={countSheetName(count)} table={() => countSheetTable(store, count)} />;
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
