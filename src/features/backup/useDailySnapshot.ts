import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Books } from '@/data/books/books';

import { tendSnapshots } from './tend-snapshots';

const QUIET_MS = 20_000;

/** Takes the day's snapshot when nobody is waiting: in a lull between writes, or as the app is put away. */
export function useDailySnapshot(books: Books): void {
  useEffect(() => {
    const take = (): void => void tendSnapshots(books);
    let timer = setTimeout(take, QUIET_MS);
    const stopWatching = books.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(take, QUIET_MS);
    });
    const appState = AppState.addEventListener('change', (state) => state === 'background' && take());
    return () => {
      clearTimeout(timer);
      stopWatching();
      appState.remove();
    };
  }, [books]);
}
