import { useState, type ReactElement } from 'react';

import type { Query } from '@/data/books/books';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/controls/Chips';
import { SearchBox } from '@/ui/controls/SearchBox';
import { Row } from '@/ui/layout/Row';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';

export interface Found {
  id: number;
  title: string;
  detail: string;
}

interface Props {
  subject: 'item' | 'party';
  /** The name of the one that is chosen, if any is. */
  chosen?: string;
  find: Query<string, Found[]>;
  onChoose(id: number | undefined): void;
}

function Choices({ subject, find, onChoose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchBox label={t(`reports.filter.${subject}.search`)} value={search} onChangeText={setSearch} />
      <Row title={t(`reports.filter.${subject}.all`)} onPress={() => onChoose(undefined)} />
      <Loaded read={useRead(find, search)}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState icon="magnify" title={t('history.noMatch')} />
          ) : (
            rows.map(({ id, ...words }) => <Row key={id} {...words} onPress={() => onChoose(id)} />)
          )
        }
      </Loaded>
    </>
  );
}

/** Narrows the ledger to one of a list that is too long for a menu. */
export function SearchChip(props: Props): ReactElement {
  const { subject, chosen, onChoose } = props;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        opens
        label={chosen ?? t(`reports.filter.${subject}.all`)}
        selected={chosen !== undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title={t(`reports.filter.${subject}.choose`)} flush onClose={() => setChoosing(false)}>
          <Choices
            {...props}
            onChoose={(id) => {
              setChoosing(false);
              onChoose(id);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
