import { useState, type ReactElement } from 'react';

import { listSeries, saveSeries, type StoredSeries } from '@/data/records/series';
import { SERIES_KINDS } from '@/domain/records/kinds';
import { recordNumber, seriesValues } from '@/domain/records/series';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { useForm } from '@/ui/hooks/useForm';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { FormDialog } from '@/ui/overlays/FormDialog';

import { SeriesFields } from './SeriesFields';

interface DialogProps {
  series: StoredSeries;
  known: readonly StoredSeries[];
  onClose(): void;
}

function SeriesDialog({ series, known, onClose }: DialogProps): ReactElement {
  const books = useBooks();
  const shown = seriesValues(series);
  const form = useForm({
    initialValues: shown,
    submit: (values, token) => books.write(saveSeries, { kind: series.kind, values, shown }, { token }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t(`common.kind.${series.kind}`)}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <SeriesFields form={form} known={known} />
    </FormDialog>
  );
}

export function NumberingScreen(): ReactElement {
  const [editing, setEditing] = useState<StoredSeries | null>(null);
  return (
    <Screen title={t('settings.series.title')} subtitle={t('settings.series.intro')} body="rows">
      <Loaded read={useRead(listSeries)}>
        {(known) => (
          <>
            {SERIES_KINDS.flatMap((kind) => known.filter((each) => each.kind === kind && each.current)).map(
              (series) => (
                <Row
                  key={series.kind}
                  title={t(`common.kind.${series.kind}`)}
                  detail={t('settings.series.upcoming', {
                    number: recordNumber(series, series.nextNumber),
                  })}
                  onPress={() => setEditing(series)}
                />
              ),
            )}
            {editing && <SeriesDialog series={editing} known={known} onClose={() => setEditing(null)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
