/** What the user chooses in the system's pickers. Undefined means that they cancel. Reset after each test. */
export const pickers = {
  file: undefined as { name: string; bytes: Uint8Array; size?: number } | undefined,
  /** A path under `OUTSIDE`. */
  folder: undefined as string | undefined,
  photo: undefined as { width: number; height: number; isDamaged?: boolean } | undefined,
  reset() {
    pickers.file = pickers.folder = pickers.photo = undefined;
  },
};
