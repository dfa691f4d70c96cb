import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordOutput } from '@/common/printing/RecordOutput';
import { RecordPreview } from '@/common/printing/RecordPreview';
import { Signatures } from '@/common/signatures/Signatures';
import { listRecordLines } from '@/data/records/history';
import { getLoanLines } from '@/data/records/loans';
import { getNumberedRecord, type RecordHead } from '@/data/records/records';
import { MAX_LINES } from '@/domain/limits';
import { MAX_PRINTED_ROWS } from '@/domain/printing/paper';
import { KINDS } from '@/domain/records/kinds';
import { Settlements } from '@/features/returns/Settlements';
import { t } from '@/i18n/t';
import { totalValues } from '@/printouts/records/challan-words';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { ChipBar, ChoiceChips } from '@/ui/controls/Chips';
import { Folded } from '@/ui/controls/Folded';
import { useShortWindow } from '@/ui/hooks/useCramped';
import { Footer } from '@/ui/layout/Footer';
import { ButtonRow, Section, TwoPanes } from '@/ui/layout/layout';
import { Page } from '@/ui/layout/Page';
import { PagedList } from '@/ui/layout/PagedList';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Facts } from '@/ui/text';
import { space } from '@/ui/theme';

import { Corrections } from './Corrections';
import { RecordDetails } from './RecordDetails';
import { RecordLineRow } from './RecordLineRow';
import { RecordSummary } from './RecordSummary';
import type { RecordAction } from './useRecordActions';

/** Every record but a long count comes in one page. */
const LINES_A_PAGE = MAX_LINES + 1;

function StoredPreview({ id }: { id: number }): ReactElement {
  return (
    <Loaded read={useRead(getNumberedRecord, id)}>
      {(record) => record && <RecordPreview record={record} />}
    </Loaded>
  );
}

function ChallanTotals({ id }: { id: number }): ReactElement | null {
  const record = useRead(getNumberedRecord, id).data;
  const totals = record ? totalValues(record, t) : [];
  if (totals.length === 0) return null;
  return (
    <View style={styles.totals}>
      <Facts facts={totals.map(({ label, value }) => [label, value])} />
    </View>
  );
}

interface Props {
  head: RecordHead;
  choices: RecordAction[];
  /** Shows the printout in a second pane, and not folded under the lines. */
  previewBeside: boolean;
}

export function RecordBody({ head, choices, previewBeside }: Props): ReactElement {
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const pages = usePages(listRecordLines, { recordId: head.id, differencesOnly, size: LINES_A_PAGE });
  const open = pages.data?.some(({ out }) => out !== null) ?? false;
  const isLoan = KINDS[head.kind].opensGate && head.dueOn !== null;
  const loan = useRead(getLoanLines, head.id, { enabled: isLoan }).data;
  const pinned = !useShortWindow();
  const { numbered, figures } = KINDS[head.kind];
  const preview = numbered && head.lineCount <= MAX_PRINTED_ROWS && <StoredPreview id={head.id} />;
  const output = numbered && <RecordOutput recordId={head.id} />;

  const top = (
    <>
      {output && !pinned && <ButtonRow style={styles.output}>{output}</ButtonRow>}
      <RecordSummary head={head} open={open} />
      {head.lineCount > 0 && (
        <Section inset title={t('common.lines', { count: head.lineCount })}>
          {figures && head.lineCount > 1 && (
            <ChipBar>
              <ChoiceChips
                choices={[
                  { value: false, label: t('counts.view.all') },
                  { value: true, label: t('counts.view.differences') },
                ]}
                value={differencesOnly}
                onChange={setDifferencesOnly}
              />
            </ChipBar>
          )}
        </Section>
      )}
    </>
  );
  const foot = (
    <>
      {head.taxLayout !== null && <ChallanTotals id={head.id} />}
      {isLoan && <Settlements passId={head.id} />}
      <Corrections head={head} />
      <View style={styles.foot}>
        <RecordDetails head={head} />
        {numbered && <Signatures recordId={head.id} />}
        {preview && !previewBeside && <Folded label={t('history.preview')}>{preview}</Folded>}
        <ButtonRow>
          {choices
            .filter(({ menuOnly }) => !menuOnly)
            .map(({ label, icon, onPress }) => (
              <Button key={label} grow label={label} icon={icon} onPress={onPress} />
            ))}
        </ButtonRow>
      </View>
    </>
  );
  const record = (
    <>
      <PagedList
        pages={pages}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item }) => (
          <RecordLineRow
            head={head}
            line={item}
            loan={loan?.[item.position - 1]}
            madeFrom={
              item.madeFrom ? pages.data?.find(({ settles }) => settles === item.madeFrom)?.name : undefined
            }
          />
        )}
        ListHeaderComponent={top}
        ListFooterComponent={foot}
        ListEmptyComponent={
          differencesOnly ? (
            <EmptyState icon="check-circle-outline" title={t('counts.noDifferences')} />
          ) : null
        }
      />
      {output && pinned && <Footer>{output}</Footer>}
    </>
  );
  return previewBeside && preview ? <TwoPanes list={record} detail={<Page>{preview}</Page>} /> : record;
}

const styles = StyleSheet.create({
  output: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  totals: { paddingHorizontal: space.lg, paddingTop: space.md },
  foot: { gap: space.lg, padding: space.lg },
});
