import { withNumbering, type KnownNumbering, type Numbering } from '@/domain/backup/numbering';
import { changeNotes, readNotes } from '@/platform/device/device-notes';

/** The counters of each set of books that this device has held, the latest first. */
export function knownNumbers(): KnownNumbering[] {
  return readNotes().numbers ?? [];
}

/** Keeps the counters outside the books, for the day when these are unreadable or other books are in their place. */
export function rememberNumbers({ origin, business, series }: Numbering, { isComplete = false } = {}): void {
  const known = knownNumbers();
  const numbers = withNumbering(known, { origin, business, series, isComplete });
  if (JSON.stringify(numbers) !== JSON.stringify(known)) changeNotes({ numbers });
}
