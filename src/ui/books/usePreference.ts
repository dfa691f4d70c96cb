import { getPreference, setPreference, type Preference } from '@/data/settings/preferences';

import { useBooks } from './BooksProvider';
import { useRead } from './reads';
import { useAction } from '../hooks/useAction';

/** A remembered choice, which is undefined until it has been read, and a way to change it. */
export function usePreference<T>(preference: Preference<T>): [T | undefined, (value: T) => void] {
  const books = useBooks();
  const { data } = useRead(getPreference<T>, preference);
  const save = useAction((value: T) => books.write(setPreference<T>, { preference, value }));
  return [data, (value) => void save.run(value)];
}
