import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDocumentHead, type DocumentHead } from '@/data/documents';
import type { ScreenProps } from '@/features/routes';
import { t } from '@/i18n/t';
import { ActionMenu } from '@/ui/ActionMenu';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { DocumentBody } from './DocumentBody';
import { useDocumentActions } from './useDocumentActions';

interface DocumentParts {
  head: DocumentHead | null | undefined;
  menu: ReactElement | null;
  body: ReactElement;
}

function useDocumentParts(id: number): DocumentParts {
  const read = useRead(getDocumentHead, id);
  const { choices, dialog } = useDocumentActions(read.data);
  return {
    head: read.data,
    menu: choices.length > 0 ? <ActionMenu label={t('common.more')} choices={choices} /> : null,
    body: (
      <>
        <Loaded read={read}>
          {(head) =>
            head ? (
              <DocumentBody key={head.id} head={head} choices={choices} />
            ) : (
              <EmptyState icon="file-question-outline" title={t('history.missing')} />
            )
          }
        </Loaded>
        {dialog}
      </>
    ),
  };
}

/** Pass detail, and the same for every other kind of record. */
export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { head, menu, body } = useDocumentParts(route.params.id);
  return (
    <Screen
      title={head?.number ?? t('common.tabs.history')}
      subtitle={head ? t(`common.kind.${head.kind}`) : undefined}
      actions={menu}
      body="column"
    >
      {body}
    </Screen>
  );
}

/** The record beside the list on a tablet. */
export function DocumentPane({ id }: { id: number }): ReactElement {
  const { head, menu, body } = useDocumentParts(id);
  return (
    <>
      {head && (
        <View style={styles.head}>
          <View style={styles.titles}>
            <Figure variant="headlineSmall" role="heading">
              {head.number}
            </Figure>
            <Muted>{t(`common.kind.${head.kind}`)}</Muted>
          </View>
          {menu}
        </View>
      )}
      {body}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingTop: space.md, paddingStart: space.lg, paddingEnd: space.xs },
  titles: { flex: 1 },
});
