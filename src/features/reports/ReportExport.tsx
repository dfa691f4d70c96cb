import type { ReactElement } from 'react';

import type { ReportArgs } from '@/data/reports/reading';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';

import { ExportMenu } from '../export/ExportMenu';
import { REPORTS } from './definitions/catalogue';
import { reportTable, type ReportName } from './definitions/report';

interface Props {
  name: ReportName;
  args: Omit<ReportArgs, 'now'>;
  scopeLabel?: string;
}

export function ReportExport({ name, args }: Props): ReactElement {
  const store = useStore();
  return (
    <ExportMenu
      name={t(`reports.${name}.title`)}
      table={() => reportTable(REPORTS[name], store, { ...args, now: Date.now() })}
    />
  );
}
