import { useMemo, type ReactElement } from 'react';

import { getPrintChoices } from '@/data/print-choices';
import { getSignatures } from '@/data/signatures';
import { getPrintContext } from '@/documents/print-context';
import { recordPages } from '@/documents/records/record-pages';
import type { StoreDocument } from '@/domain/document';
import { t } from '@/i18n/t';
import { Problems } from '@/ui/Banner';
import { useRead } from '@/ui/books/reads';

import { PrintoutPreview } from './PrintoutPreview';
import { usePaper } from './usePaper';

/** A record as it will print, in all its copies. One that is not issued yet has the id 0 and no seal. */
export function DocumentPreview({ document: record }: { document: StoreDocument }): ReactElement | null {
  const { paper } = usePaper(record.id);
  const copies = useRead(getPrintChoices).data?.copies;
  const context = useRead(getPrintContext).data;
  const signed = useRead(getSignatures, record.id);
  const signatures = signed.stale ? undefined : signed.data;
  const pages = useMemo(
    () => paper && context && recordPages(record, { paper, copies, signatures }, context),
    [record, paper, copies, signatures, context],
  );
  if (!pages || !paper) return null;
  if (!pages.ok) return <Problems problems={pages.problems} />;
  return <PrintoutPreview printout={pages.value} paper={t(`printing.papers.${paper}`)} />;
}
