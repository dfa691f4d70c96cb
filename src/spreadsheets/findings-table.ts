import { rowLabel, type Finding } from '@/domain/import/findings';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';

import { listPages, type Table } from './table';

export function describeFinding({ kind, problem, cell }: Finding): string {
  const reason = describeProblem(problem);
  if (!cell) return reason;
  const facts = { field: t(`exporting.fields.${cell.field}`), text: cell.text, reason };
  return t(kind === 'repaired' ? 'importing.cellLeftOut' : 'importing.cell', facts);
}

export function findingsTable(findings: readonly Finding[]): Table {
  return {
    columns: [
      { heading: t('importing.lists.rowHeading'), type: 'text', width: 12 },
      { heading: t('exporting.fields.sku'), type: 'text' },
      { heading: t('exporting.fields.name'), type: 'text', width: 40 },
      { heading: t('common.reason'), type: 'text', width: 80 },
    ],
    rowCount: findings.length,
    pages: () =>
      listPages(findings, (finding) => [
        rowLabel(finding.row, finding.sheet),
        finding.sku,
        finding.name,
        describeFinding(finding),
      ]),
  };
}
