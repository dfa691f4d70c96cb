import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDocument, type DocumentHead } from '@/data/documents';
import { listDocumentLines } from '@/data/history';
import { MAX_LINES } from '@/domain/limits';
import { MAX_PRINTED_ROWS } from '@/domain/paper';
import { DocumentOutput } from '@/features/printing/DocumentOutput';
import { DocumentPreview } from '@/features/printing/DocumentPreview';
import { Signatures } from '@/features/printing/Signatures';
import { Settlements } from '@/features/returns/Settlements';
import { t } from '@/i18n/t';
import type { MenuChoice } from '@/ui/ActionMenu';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { ChipBar, ChoiceChips } from '@/ui/Chips';
import { Folded } from '@/ui/Folded';
import { ButtonRow, Section, TwoPanes } from '@/ui/layout';
import { Page } from '@/ui/Page';
import { PagedList } from '@/ui/PagedList';
import { Footer } from '@/ui/Footer';
import { EmptyState, Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { useShortWindow } from '@/ui/useCramped';

import { DocumentLineRow } from './DocumentLineRow';
import { DocumentSummary } from './DocumentSummary';

/** Every record but a long count comes in one page. */
const LINES_A_PAGE = MAX_LINES + 1;

function StoredPreview({ id }: { id: number }): ReactElement {
  return (
    <Loaded read={useRead(getDocument, id)}>
      {(record) => record && <DocumentPreview document={record} />}
    </Loaded>
  );
}

interface Props {
  head: DocumentHead;
  choices: MenuChoice[];
  /** Shows the printout in a second pane, and not folded under the lines. */
  previewBeside: boolean;
}

export function DocumentBody({ head, choices, previewBeside }: Props): ReactElement {
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const pages = usePages(listDocumentLines, { documentId: head.id, differencesOnly, size: LINES_A_PAGE });
  const open = pages.data?.some(({ out }) => out !== null) ?? false;
  const pinned = !useShortWindow();
  const preview = head.lineCount <= MAX_PRINTED_ROWS && <StoredPreview id={head.id} />;
  const output = <DocumentOutput documentId={head.id} />;

  const top = (
    <>
      {!pinned && <ButtonRow style={styles.output}>{output}</ButtonRow>}
      <DocumentSummary head={head} open={open} />
      <Section inset title={t('common.lines', { count: head.lineCount })}>
        {head.kind === 'count' && (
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
    </>
  );
  const foot = (
    <>
      {head.dueOn !== null && <Settlements passId={head.id} />}
      <View style={styles.foot}>
        <Signatures documentId={head.id} />
        {preview && !previewBeside && <Folded label={t('history.preview')}>{preview}</Folded>}
        <ButtonRow>
          {choices.map(({ label, icon, onPress }) => (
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
        renderItem={({ item }) => <DocumentLineRow line={item} />}
        ListHeaderComponent={top}
        ListFooterComponent={foot}
        ListEmptyComponent={<EmptyState icon="check-circle-outline" title={t('counts.noDifferences')} />}
      />
      {pinned && <Footer>{output}</Footer>}
    </>
  );
  return previewBeside && preview ? <TwoPanes list={record} detail={<Page>{preview}</Page>} /> : record;
}

const styles = StyleSheet.create({
  output: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  foot: { gap: space.lg, padding: space.lg },
});
