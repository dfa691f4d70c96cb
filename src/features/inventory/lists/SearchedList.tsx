import { useState, type ComponentProps, type ReactElement } from 'react';

import type { Query } from '@/data/books/books';
import type { Page, PageArgs } from '@/data/books/page';
import { t } from '@/i18n/t';
import { usePages } from '@/ui/books/reads';
import { SearchBox } from '@/ui/controls/SearchBox';
import { PagedList } from '@/ui/layout/PagedList';
import { EmptyState } from '@/ui/layout/states';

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
