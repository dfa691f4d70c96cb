import type { ReactElement } from 'react';

import { ExportMenu } from '@/common/export/ExportMenu';
import type { ReportArgs } from '@/data/reports/reading';
import { currentLetterhead } from '@/data/settings/business';
import { dayOf } from '@/domain/day';
import type { Watcher } from '@/domain/pace';
import type { Result } from '@/domain/problem';
import { inOneLine } from '@/i18n/bidi';
import { printLanguage } from '@/i18n/languages';
import { t } from '@/i18n/t';
import type { Delivery } from '@/platform/exchange/handover';
import { preparePdf } from '@/platform/exchange/print';
import { getPrintContext } from '@/common/printing/stored-context';
import { reportPages } from '@/printouts/report-pages';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';

import { REPORTS } from './definitions/catalogue';
import type { ReportName } from './definitions/report';
import { reportSheet, reportTable } from './exported';
import { readScopeNames } from './filters/scope-names';
import { describeRestatement, readRestatements } from './restated';
import { recordName } from '@/i18n/record-words';

interface Props {
  name: ReportName;
  args: Omit<ReportArgs, 'now'>;
}

export function ReportExport({ name, args }: Props): ReactElement {
  const books = useBooks();
  const { period, ...scope } = args;
  const { item, sku, party, store } = useRead(readScopeNames, scope).data ?? {};
  const title = t(`reports.${name}.title`);
  const days = period ? new Set([period.from, period.to]) : [dayOf(new Date())];
  const fileName = [title, ...days, store, sku, party].filter(Boolean).join(' ');
  const asOfNow = (): ReportArgs => ({ ...args, now: Date.now() });

  async function exportPdf(watcher: Watcher): Promise<Result<Delivery>> {
    const report = reportTable(REPORTS[name], books, asOfNow());
    const dates = period ? t('common.dates.range', { ...period }) : t('common.dates.anyDate');
    const restated = (await books.read(readRestatements, { name, period, storeId: scope.storeId })).map(
      (entry) => inOneLine(recordName(entry.record), describeRestatement(entry)),
    );
    const notes = restated.length > 0 ? [t('reports.restated.note'), ...restated] : [];
    const titles = {
      name: fileName,
      title,
      subtitle: inOneLine(item, party, store, dates, t('reports.asAt', { at: Date.now() })),
      business: (await books.read(currentLetterhead))?.name ?? '',
      empty: t(`reports.${name}.empty`),
      totals: () => [...report.totals(), ...notes],
    };
    // A report is for whoever reads the screen, so it takes the app's language, not that of printed passes.
    const context = { ...(await books.read(getPrintContext)), ...(await printLanguage(null)) };
    const pages = await reportPages(report, titles, context, watcher);
    return pages.ok ? preparePdf(pages.value) : pages;
  }

  return (
    <ExportMenu name={fileName} table={() => reportSheet(REPORTS[name], books, asOfNow())} pdf={exportPdf} />
  );
}
