import type { KnownNumbering } from '@/domain/backup/numbering';
import type { Health, SnapshotNote } from '@/domain/backup/snapshot';
import type { Language } from '@/domain/language';
import { logError } from '@/platform/errors/log';

import { notesFile } from './notes-file';

export interface BackupFolder {
  uri: string;
  name: string;
  /** The files that the app put there, oldest first. It deletes no others. */
  copies: string[];
  failed: boolean;
}

/** What is true of this device and not of the books, and so must not travel in a backup. */
export interface DeviceNotes {
  /** A database has been made here, so an empty one means that it was lost. */
  hasBooks?: boolean;
  /** Up to when the books are in a file made for outside the app. */
  backedUpAt?: number;
  folder?: BackupFolder;
  /** By the snapshot's name. */
  snapshots?: Record<string, SnapshotNote>;
  /** Why the last daily snapshot was not taken, or not checked. */
  snapshotTrouble?: 'storageFull' | 'snapshotFailed';
  /** The live books, as their latest copy was found. */
  health?: Health;
  /** The faults that the user has been shown already. */
  seenFaults?: string;
  numbers?: KnownNumbering[];
  /** The language chosen in the books, for the screens that show before they are open. */
  language?: Language | null;
  /** The name of the camera last chosen for scanning. */
  lens?: string;
}

const listeners = new Set<() => void>();

// Losing a note costs no record: a snapshot is checked again, or a question is asked. So neither reading nor writing
// may stop the app.

export function readNotes(): DeviceNotes {
  try {
    return { ...(JSON.parse(notesFile.read() ?? '{}') as DeviceNotes) };
  } catch (error) {
    logError(error);
    return {};
  }
}

export function changeNotes(change: DeviceNotes): void {
  try {
    notesFile.write(JSON.stringify({ ...readNotes(), ...change }));
  } catch (error) {
    logError(error);
  }
  for (const listener of listeners) listener();
}

export function watchNotes(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
