import { useState, type ComponentProps, type ReactElement } from 'react';

import type { Page, PageArgs } from '@/data/page';
import type { Query } from '@/data/store';
import { t } from '@/i18n/t';
import { usePages } from '@/ui/books/reads';
import { PagedList } from '@/ui/PagedList';
import { SearchBox } from '@/ui/SearchBox';
import { EmptyState } from '@/ui/states';

interface Props<Row, Cursor> {
  label: string;
  query: Query<{ search: string } & PageArgs<Cursor>, Page<Row, Cursor>>;
  row(row: Row): ReactElement;
  /** Shown while the list has nothing in it at all. */
  empty: ComponentProps<typeof EmptyState>;
}

/** The body of a list in Settings: a search box over rows that load a page at a time. */
export function SearchedList<Row extends { id: number }, Cursor>(props: Props<Row, Cursor>): ReactElement {
  const [search, setSearch] = useState('');
  const pages = usePages<{ search: string }, Row, Cursor>(props.query, { search });
  if (search === '' && !pages.stale && pages.data?.length === 0) return <EmptyState {...props.empty} />;
  return (
    <>
      <SearchBox label={props.label} value={search} onChangeText={setSearch} />
      <PagedList
        pages={pages}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => props.row(item)}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('inventory.nothingFound')} />}
      />
    </>
  );
}
