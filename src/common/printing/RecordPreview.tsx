import { useMemo, type ReactElement } from 'react';

import { backgroundSubject, getBackground } from '@/data/printing/background';
import { getSignatures } from '@/data/records/signatures';
import { getPrintChoices } from '@/data/settings/print-choices';
import type { NumberedRecord } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { recordPages } from '@/printouts/records/record-pages';
import { useRead } from '@/ui/books/reads';
import { Problems } from '@/ui/layout/Banner';

import { PrintoutPreview } from './PrintoutPreview';
import { getPrintContext } from './stored-context';
import { usePaper } from './usePaper';

/** A record as it will print, in all its copies. One that is not issued yet has the id 0 and no seal. */
export function RecordPreview({ record }: { record: NumberedRecord }): ReactElement | null {
  const { paper } = usePaper(record.id);
  const copies = useRead(getPrintChoices).data?.copies;
  const context = useRead(getPrintContext).data;
  const signed = useRead(getSignatures, record.id);
  const signatures = signed.stale ? undefined : signed.data;
  const background = useRead(getBackground, backgroundSubject(record)).data;
  const pages = useMemo(
    () =>
      paper &&
      context &&
      background &&
      recordPages(record, { paper, copies, signatures, background }, context),
    [record, paper, copies, signatures, background, context],
  );
  if (!pages || !paper) return null;
  if (!pages.ok) return <Problems problems={pages.problems} />;
  return <PrintoutPreview printout={pages.value} paper={t(`printing.papers.${paper}`)} />;
}
