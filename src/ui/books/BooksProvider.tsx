import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Books } from '@/data/books/books';

const BooksContext = createContext<Books | null>(null);

function newClient(): QueryClient {
  return new QueryClient({
    // A read is true until the next commit, and needs no network.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/** Gives screens the books, and refreshes every visible read after each commit. */
export function BooksProvider({ books, children }: { books: Books; children: ReactNode }): ReactElement {
  const [client] = useState(newClient);
  useEffect(() => books.subscribe(() => void client.invalidateQueries()), [books, client]);
  return (
    <BooksContext value={books}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </BooksContext>
  );
}

export function useBooks(): Books {
  const books = useContext(BooksContext);
  if (!books) throw new Error('No BooksProvider above this component');
  return books;
}
