import { getPreference, setPreference, type Preference } from '@/data/preferences';

import { useAction } from '../useAction';
import { useStore } from './BooksProvider';
import { useRead } from './reads';

/** A remembered choice, which is undefined until it has been read, and a way to change it. */
export function usePreference<T>(preference: Preference<T>): [T | undefined, (value: T) => void] {
  const store = useStore();
  const { data } = useRead(getPreference<T>, preference);
  const save = useAction((value: T) => store.write(setPreference<T>, { preference, value }));
  return [data, (value) => void save.run(value)];
}
