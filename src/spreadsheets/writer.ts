import type { Rows } from './table';

/** One file format, written a few rows at a time. */
export interface TableWriter {
  mimeType: string;
  maxRows: number;
  add(rows: Rows): void;
  /** The file, in pieces. */
  end(): Uint8Array[];
}
