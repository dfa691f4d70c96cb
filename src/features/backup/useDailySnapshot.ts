import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Store } from '@/data/store';
import { logError } from '@/platform/errors/log';

import { takeDailySnapshotIfDue } from './snapshots';

const QUIET_MS = 20_000;

/** Takes the day's snapshot when nobody is waiting: in a lull between writes, or as the app is put away. */
export function useDailySnapshot(store: Store): void {
  useEffect(() => {
    const take = (): void => void takeDailySnapshotIfDue(store).catch(logError);
    let timer = setTimeout(take, QUIET_MS);
    const stopWatching = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(take, QUIET_MS);
    });
    const appState = AppState.addEventListener('change', (state) => state === 'background' && take());
    return () => {
      clearTimeout(timer);
      stopWatching();
      appState.remove();
    };
  }, [store]);
}
