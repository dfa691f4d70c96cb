import type { Result } from '@/domain/problem';

/**
 * How far the app knows that something has gone. A share sheet and a print dialog never tell whether the
 * user went through with it, so `offered` must not be worded as sent or printed.
 */
export type Handover = 'offered' | 'saved' | 'downloaded' | 'copied' | 'cancelled';

/** Opens the system's dialog for a file that has been made. Call it once the app's own dialogs have gone. */
export type Delivery = () => Promise<Result<Handover>>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file that is already in the app's storage, under the name that it will leave with. */
export interface StoredFile {
  uri: string;
  mimeType: string;
}

export interface PrintJob {
  html: string;
  /** The paper, in points. */
  width: number;
  height: number;
  /** Names the PDF, without its extension: a receipt number, say. */
  name: string;
}
