import { useState, type ReactElement } from 'react';

import { RecordPreview } from '@/common/printing/RecordPreview';
import { DayHeading } from '@/common/records/DayHeading';
import { RecordRow } from '@/common/records/RecordRow';
import { Books } from '@/data/books/books';
import type { Connection } from '@/data/books/connection';
import { listHistory } from '@/data/records/history';
import { getNumberedRecord } from '@/data/records/records';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { sha256 } from '@/platform/device/sha256';
import { BooksProvider } from '@/ui/books/BooksProvider';
import { usePages, useRead } from '@/ui/books/reads';
import { useToday } from '@/ui/hooks/useToday';
import { Page } from '@/ui/layout/Page';
import { PagedList } from '@/ui/layout/PagedList';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';

function Printout({ id }: { id: number }): ReactElement {
  return (
    <Page>
      <Loaded read={useRead(getNumberedRecord, id)}>
        {(record) => record && <RecordPreview record={record} />}
      </Loaded>
    </Page>
  );
}

interface Props {
  subtitle: string;
  onBack(): void;
}

function Register({ subtitle, onBack }: Props): ReactElement {
  const today = useToday();
  const history = usePages(listHistory, {});
  // Only a record with a number has a printout to show.
  const pages = { ...history, data: history.data?.filter(({ number }) => number !== '') };
  const [shownId, setShownId] = useState<number>();
  const [place, setPlace] = useState(0);
  const goBack = (): void => (shownId === undefined ? onBack() : setShownId(undefined));
  useBackSteps(shownId === undefined ? 1 : 2, goBack);
  return (
    <Screen title={t('backup.confirm.records')} subtitle={subtitle} body="column" onBack={goBack}>
      {shownId === undefined ? (
        <PagedList
          pages={pages}
          initialScrollIndex={place}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item, index }) => (
            <>
              {item.day !== pages.data?.[index - 1]?.day && <DayHeading day={item.day} today={today} />}
              <RecordRow
                row={item}
                today={today}
                onPress={(id) => {
                  setPlace(index);
                  setShownId(id);
                }}
              />
            </>
          )}
        />
      ) : (
        <Printout id={shownId} />
      )}
    </Screen>
  );
}

/** The register of a backup or snapshot, to be read without restoring it. */
export function CopyRecords({ connection, ...props }: Props & { connection: Connection }): ReactElement {
  const [books] = useState(
    () => new Books(connection, { now: () => Date.now(), decimalMark: () => locale().decimalMark, sha256 }),
  );
  return (
    <BooksProvider books={books}>
      <Register {...props} />
    </BooksProvider>
  );
}
