const KEY = 'gate-pass-device-notes';

export const notesFile = {
  read: (): string | null => localStorage.getItem(KEY),
  write: (text: string): void => localStorage.setItem(KEY, text),
};
