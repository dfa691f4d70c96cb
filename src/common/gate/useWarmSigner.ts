import { useEffect } from 'react';

import { useBooks } from '@/ui/books/BooksProvider';

const SCREEN_SETTLED_MS = 500;

/** Has the key ready while the pass is being typed, so that neither start-up nor Issue waits for it. */
export function useWarmSigner(): void {
  const books = useBooks();
  useEffect(() => {
    const timer = setTimeout(() => void books.signer?.(), SCREEN_SETTLED_MS);
    return () => clearTimeout(timer);
  }, [books]);
}
