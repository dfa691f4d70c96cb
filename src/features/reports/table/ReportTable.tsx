import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n/t';
import { PagedList } from '@/ui/layout/PagedList';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { nextSorting, sortRows, type Sorting } from './arrange';
import { measureColumns } from './columns';
import { TableHead, TableRow, TableTotals } from './TableRows';
import type { Report, RowLink } from '../definitions/report';
import { GroupHeading } from '../ReportRow';
import { MAX_TABLE_ROWS, type ReportRows } from '../useReportRows';

/** From each end of the report. */
const MEASURED_ROWS = 30;

interface Props<Row> {
  report: Report<Row>;
  pages: ReportRows<Row>;
  empty: ReactElement | null;
  onOpen(link: RowLink): void;
}

/** A report in the columns of its export. Sorting breaks its groups up, so their headings then go. */
export function ReportTable<Row>({ report, pages, empty, onOpen }: Props<Row>): ReactElement {
  const { data, usedColumns, totals, progress } = pages;
  const [chosen, setChosen] = useState<Sorting | null>(null);
  const sorting = totals ? chosen : null;
  const rows = useMemo(
    () => (data && sorting ? sortRows(data, report.cells, sorting) : data),
    [data, report, sorting],
  );
  const columns = useMemo(() => {
    const sample = data
      ? [...data.slice(0, MEASURED_ROWS), ...data.slice(-MEASURED_ROWS)].map(report.cells)
      : [];
    return measureColumns(report.columns(), [...sample, ...(totals ?? [])]).filter(
      ({ at, name }) => usedColumns?.includes(at) && (sorting || !report.inHeading?.includes(name)),
    );
  }, [report, data, totals, usedColumns, sorting]);
  const any = columns.length > 0;
  return (
    <>
      {any && (
        <TableHead
          columns={columns}
          sorting={sorting}
          onSort={totals && ((at) => setChosen(nextSorting(sorting, at)))}
        />
      )}
      <PagedList
        key={JSON.stringify(chosen)}
        pages={{ ...pages, data: rows }}
        renderItem={({ item, index }) => {
          const { heading, link, tag } = report.view(item, rows?.[index - 1]);
          return (
            <>
              {heading && !sorting && <GroupHeading {...heading} onOpen={onOpen} />}
              <TableRow
                columns={columns}
                cells={report.cells(item)}
                alarming={tag?.tone === 'red'}
                onPress={link && (() => onOpen(link))}
              />
            </>
          );
        }}
        ListEmptyComponent={empty}
      />
      {any && totals && <TableTotals columns={columns} totals={totals} />}
      {any && !totals && progress === null && !pages.failed && (
        <Muted style={styles.tooLong}>{t('reports.table.tooLong', { max: MAX_TABLE_ROWS })}</Muted>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tooLong: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
