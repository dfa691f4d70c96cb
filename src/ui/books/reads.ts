import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useMemo } from 'react';

import type { Query } from '@/data/books/books';
import type { Page, PageArgs } from '@/data/books/page';
import { logError } from '@/platform/errors/log';

import { useBooks } from './BooksProvider';
import { useScreenVisible } from '../hooks/useScreenVisible';

export interface Read<T> {
  /** Undefined until the first answer. After the arguments change it is the last answer, and `stale` is set. */
  data: T | undefined;
  stale: boolean;
  failed: boolean;
  retry(): void;
}

export interface Pages<Row> extends Read<Row[]> {
  loadMore(): void;
}

/**
 * Each caller has a cache entry of its own, so a form never opens on an older screen's answer.
 * A hidden screen is unsubscribed: it reads again when it is next seen.
 */
function useReadOptions(args: unknown): {
  queryKey: unknown[];
  subscribed: boolean;
  placeholderData: typeof keepPreviousData;
} {
  const id = useId();
  const client = useQueryClient();
  useEffect(() => () => client.removeQueries({ queryKey: [id] }), [client, id]);
  return { queryKey: [id, args], subscribed: useScreenVisible(), placeholderData: keepPreviousData };
}

async function logged<T>(read: Promise<T>, signal: AbortSignal): Promise<T> {
  try {
    return await read;
  } catch (error) {
    if (!signal.aborted) logError(error);
    throw error;
  }
}

/** Shows a query's answer and keeps it current. `args` are plain JSON; a query gives null, never undefined. */
export function useRead<T>(query: Query<void, T>): Read<T>;
export function useRead<Args, T>(query: Query<Args, T>, args: Args, options?: { enabled: boolean }): Read<T>;
export function useRead<Args, T>(
  query: Query<Args, T>,
  args?: Args,
  options?: { enabled: boolean },
): Read<T> {
  const books = useBooks();
  const { data, isPlaceholderData, isError, refetch } = useQuery({
    ...useReadOptions(args),
    enabled: options?.enabled ?? true,
    queryFn: ({ signal }) => logged(books.read(query, args as Args, signal), signal),
  });
  return {
    data: data as T | undefined,
    stale: isPlaceholderData,
    failed: isError,
    retry: () => void refetch(),
  };
}

/** Like `useRead`, for a list that loads a page at a time. */
export function usePages<Args extends object, Row, Cursor>(
  query: Query<Args & PageArgs<Cursor>, Page<Row, Cursor>>,
  args: NoInfer<Args>,
): Pages<Row> {
  const books = useBooks();
  const { data, isPlaceholderData, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useReadOptions(args),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page: Page<Row, Cursor>) => page.next,
    queryFn: ({ pageParam, signal }) =>
      logged(books.read(query, { ...args, after: pageParam as Cursor | undefined }, signal), signal),
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  return {
    data: rows,
    stale: isPlaceholderData,
    failed: isError,
    retry: () => void refetch(),
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
