// Square brackets stay unescaped in a file's URI, which Android then refuses.
const FORBIDDEN = /[\u0000-\u001f\u007f\u202a-\u202e/\\:*?"<>|%#[\]]/g;
// A name in Arabic or Urdu has these unseen marks around its date.
const ISOLATES = /[\u2066-\u2069]/g;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 58;

/** A name that every file system and share target accepts: `GP/26-00001.pdf` becomes `GP-26-00001.pdf`. */
export function safeFileName(name: string): string {
  const { stem, extension } = splitName(name.replace(ISOLATES, '').replace(FORBIDDEN, '-'));
  const shortStem = [...stem.replace(/^[.\s]+/, '')].slice(0, MAX_STEM_LENGTH).join('');
  return `${shortStem || 'file'}${extension}`;
}

export function numberedFileName(name: string, copy: number): string {
  const { stem, extension } = splitName(name);
  return `${stem} (${copy})${extension}`;
}

function splitName(name: string): { stem: string; extension: string } {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}
