import { useState, type ReactElement } from 'react';

import { listSeries, saveSeries, shareReturnableSeries, type StoredSeries } from '@/data/records/series';
import { getFeatures } from '@/data/settings/features';
import { ALL_SERIES_KINDS } from '@/domain/records/kinds';
import { recordNumber, seriesValues } from '@/domain/records/series';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useForm } from '@/ui/hooks/useForm';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { FormDialog } from '@/ui/overlays/FormDialog';

import { SeriesFields } from './SeriesFields';

type ShownSeries = Omit<StoredSeries, 'id' | 'key' | 'highest'>;

interface DialogProps {
  series: ShownSeries;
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
  const share = useAction(() => books.write(shareReturnableSeries, undefined));
  return (
    <FormDialog
      title={t(`common.kind.${series.kind}`)}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <SeriesFields form={form} known={known} />
      {series.kind === 'returnable' && series.current && (
        <Button
          kind="text"
          label={t('records.series.share')}
          busy={share.busy}
          onPress={() => void share.run().then(onClose)}
        />
      )}
    </FormDialog>
  );
}

/** What returnable passes are offered while they have no series of their own. */
const OFFERED: ShownSeries = { kind: 'returnable', prefix: 'RGP', nextNumber: 1, width: 5, current: false };

function shownSeries(known: readonly StoredSeries[], severalStores: boolean): ShownSeries[] {
  return ALL_SERIES_KINDS.filter((kind) => severalStores || kind !== 'transfer').flatMap((kind) => {
    const own = known.filter((each) => each.kind === kind);
    return own.find(({ current }) => current) ?? (kind === 'returnable' ? (own.at(-1) ?? OFFERED) : []);
  });
}

export function NumberingScreen(): ReactElement {
  const [editing, setEditing] = useState<ShownSeries | null>(null);
  const severalStores = useRead(getFeatures).data?.stores === true;
  return (
    <Screen title={t('settings.series.title')} subtitle={t('settings.series.intro')} body="rows">
      <Loaded read={useRead(listSeries)}>
        {(known) => (
          <>
            {shownSeries(known, severalStores).map((series) => (
              <Row
                key={series.kind}
                title={t(`common.kind.${series.kind}`)}
                detail={
                  series.current
                    ? t('settings.series.upcoming', { number: recordNumber(series, series.nextNumber) })
                    : t('records.series.shared')
                }
                onPress={() => setEditing(series)}
              />
            ))}
            {editing && <SeriesDialog series={editing} known={known} onClose={() => setEditing(null)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
