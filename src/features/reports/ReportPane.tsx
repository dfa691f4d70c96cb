import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { ChipWrap } from '@/ui/controls/Chips';
import { PeriodChip } from '@/ui/controls/PeriodChip';
import { PagedList } from '@/ui/layout/PagedList';
import { EmptyState, Progress } from '@/ui/layout/states';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { REPORTS } from './definitions/catalogue';
import { USUAL_FILTERS, type ReportChoice, type RowLink, type Scope } from './definitions/report';
import { ScopeChips } from './filters/ScopeChips';
import { ReportExport } from './ReportExport';
import { ReportRow } from './ReportRow';
import { RestatedNote } from './RestatedNote';
import { ReportTable } from './table/ReportTable';
import { useReportPeriod } from './useReportPeriod';
import { useReportRows } from './useReportRows';

/** The narrowest window in which a table fits beside the list of reports, at the usual size of text. */
const TABLE_WIDTH = 1200;

export interface FrameProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

interface Props {
  choice: ReportChoice;
  /** A whole screen, or a pane beside the list of reports. */
  Frame: ComponentType<FrameProps>;
  wide?: boolean;
}

/** Any one report: its period, its rows and its exports. Give it a new `key` to show another. */
export function ReportPane({ choice, Frame, wide = false }: Props): ReactElement {
  const { name } = choice;
  const report = REPORTS[name];
  const colors = useColors();
  const navigation = useAppNavigation();
  const [period, setPeriod] = useReportPeriod(
    choice.period === undefined ? report.usualPeriod : choice.period,
  );
  const [scope, setScope] = useState<Scope>(choice.scope ?? {});
  const { storeId } = scope;
  const { filters = USUAL_FILTERS } = report;
  const args = useMemo(() => ({ period, ...scope }), [period, scope]);
  const { width, fontScale } = useWindowDimensions();
  const asTable = width / fontScale >= TABLE_WIDTH;
  const pages = useReportRows(report, args, asTable);

  function open(link: RowLink): void {
    if ('recordId' in link) navigation.push('Record', { id: link.recordId });
    else if ('itemId' in link) navigation.push('ItemDetail', { id: link.itemId });
    else if ('lotId' in link) navigation.push('Lot', { id: link.lotId });
    else navigation.push('Report', { name: 'ledger', period, scope: { ...link.ledger, storeId } });
  }

  const note = (
    <>
      <Muted variant="bodySmall" style={styles.note}>
        {t(`reports.${name}.note`)}
      </Muted>
      <RestatedNote name={name} period={period} storeId={storeId} />
    </>
  );
  const working =
    pages.progress === null ? null : (
      <View style={styles.progress}>
        <Progress label={t('reports.working')} done={pages.progress} />
      </View>
    );
  const empty = working ? null : (
    <EmptyState
      icon={report.icon}
      title={t(`reports.${name}.empty`)}
      body={period && name !== 'reorder' ? t('reports.tryAnotherPeriod') : undefined}
    />
  );
  return (
    <Frame title={t(`reports.${name}.title`)} actions={<ReportExport name={name} args={args} />}>
      <View style={[styles.filters, { borderColor: colors.outlineVariant }]}>
        <ChipWrap>
          {filters.includes('period') && (
            <PeriodChip value={period} onChange={setPeriod} onClear={() => setPeriod(null)} />
          )}
          <ScopeChips
            filters={filters}
            scope={scope}
            onChange={(changes) => setScope({ ...scope, ...changes })}
          />
        </ChipWrap>
      </View>
      {asTable ? (
        <>
          {note}
          <ReportTable key={JSON.stringify(args)} report={report} pages={pages} empty={empty} onOpen={open} />
          {working}
        </>
      ) : (
        <PagedList
          key={JSON.stringify(args)}
          pages={pages}
          renderItem={({ item, index }) => (
            <ReportRow view={report.view(item, pages.data?.[index - 1], scope)} wide={wide} onOpen={open} />
          )}
          ListHeaderComponent={note}
          ListEmptyComponent={empty}
          ListFooterComponent={working}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  note: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  progress: { padding: space.lg },
});
