import { useState, type ReactElement } from 'react';

import { listSeries, saveSeries, type StoredSeries } from '@/data/series';
import { DOCUMENT_KINDS } from '@/domain/document';
import { documentNumber, seriesValues } from '@/domain/series';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { FormDialog } from '@/ui/FormDialog';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/states';
import { useForm } from '@/ui/useForm';

import { SeriesFields } from './SeriesFields';

interface DialogProps {
  series: StoredSeries;
  known: readonly StoredSeries[];
  onClose(): void;
}

function SeriesDialog({ series, known, onClose }: DialogProps): ReactElement {
  const store = useStore();
  const shown = seriesValues(series);
  const form = useForm({
    initialValues: shown,
    submit: (values, token) => store.write(saveSeries, { kind: series.kind, values, shown }, { token }),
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
            {DOCUMENT_KINDS.flatMap((kind) => known.filter((each) => each.kind === kind && each.current)).map(
              (series) => (
                <Row
                  key={series.kind}
                  title={t(`common.kind.${series.kind}`)}
                  detail={t('settings.series.upcoming', {
                    number: documentNumber(series, series.nextNumber),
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
