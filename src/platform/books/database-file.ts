import type { Connection } from '@/data/books/connection';
import type { Result } from '@/domain/problem';
import type { Handover } from '@/platform/exchange/handover';

export const DATABASE_TYPE = 'application/octet-stream';

export type OfferWay = 'share' | 'save';

export interface OpenCopy extends Connection {
  /** Replaces all of another database in one transaction. SQLite validates nothing here: check the copy first. */
  copyInto(to: Connection): Promise<void>;
  close(): Promise<void>;
}

/** A private copy of a database file, or of what claims to be one. On a phone it stays out of JavaScript. */
export interface DatabaseFile {
  name: string;
  size: number;
  readStart(length: number): Promise<Uint8Array>;
  /** Each call gives a connection of its own, whose work holds up neither another one nor the live books. */
  open(): Promise<OpenCopy>;
  /** Writes to the file itself, which a connection from `open` need not do. */
  edit(change: (connection: Connection) => Promise<unknown>): Promise<void>;
  /** The browser downloads it either way. */
  offer(way: OfferWay): Promise<Result<Handover>>;
  /** Frees its space at once. Not after sharing: the other app may read it later. */
  discard(): void;
}

/** Lends the live connection while nothing else uses it. `Books` is one. */
export interface Lender {
  borrow<T>(job: (connection: Connection) => Promise<T>): Promise<T>;
}
