import { Paths } from 'expo-file-system';

const NEARLY_FULL_BYTES = 5_000_000;

/** Neither phone has an error code for a full disk, and the print module hides the system's message. */
export function isStorageFull(error: unknown): boolean {
  return (
    /ENOSPC|No space left|enough space/i.test(String(error)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES
  );
}

export async function freeBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}
