import { useBooks } from '@/ui/books/BooksProvider';
import { useShareText } from '@/ui/hooks/useShareText';

import { readRecordText } from './stored-record';

export function useShareAsText(): (recordId: number) => void {
  const books = useBooks();
  return useShareText((id: number) => books.read(readRecordText, id));
}
