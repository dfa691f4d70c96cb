import { useState, type ReactElement } from 'react';

import { PAGE_SIZE } from '@/data/books/page';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';

interface Props<Row> {
  rows: readonly Row[];
  first?: number;
  children(row: Row, index: number): ReactElement;
}

/** The start of a list within a page, and a button for more of it. */
export function FirstFew<Row>({ rows, first = 5, children }: Props<Row>): ReactElement {
  const [shown, setShown] = useState(first);
  return (
    <>
      {rows.slice(0, shown).map(children)}
      {rows.length > shown && (
        <Button
          kind="text"
          label={t('inventory.lots.more', { left: rows.length - shown })}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </>
  );
}
