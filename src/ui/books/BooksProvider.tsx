import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Store } from '@/data/store';

const StoreContext = createContext<Store | null>(null);

function newClient(): QueryClient {
  return new QueryClient({
    // A read is true until the next commit, and needs no network.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/** Gives screens the store, and refreshes every visible read after each commit. */
export function BooksProvider({ store, children }: { store: Store; children: ReactNode }): ReactElement {
  const [client] = useState(newClient);
  useEffect(() => store.subscribe(() => void client.invalidateQueries()), [store, client]);
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('No BooksProvider above this component');
  return store;
}
