import type { Box } from './boxes';

export interface Logo {
  /** The picture itself, which a printout holds once however many copies show it. */
  shared: string;
  /** The logo as large as fits, and the width that it then has. */
  within(width: number, height: number): { box: Box; width: number };
}

const PNG_URI = /^data:image\/png;base64,([A-Za-z0-9+/]+)={0,2}$/;

/** A PNG gives its width and height in bytes 16 to 23. */
function proportion(base64: string): number {
  const header = base64.length >= 32 ? atob(base64.slice(0, 32)) : '';
  const size = (at: number): number => header.charCodeAt(at + 2) * 256 + header.charCodeAt(at + 3);
  return size(16) / size(20) || 1;
}

/** A restored file may hold anything in a logo's place, and only a PNG in a data URI is let onto the page. */
export function readLogo(uri: string): Logo | null {
  const base64 = PNG_URI.exec(uri)?.[1];
  if (!base64) return null;
  const ratio = Math.min(20, Math.max(0.05, proportion(base64)));
  const view = Math.round(100 * ratio);
  return {
    shared: `<svg width="0" height="0"><defs><image id="logo" width="${view}" height="100" href="${uri}"/></defs></svg>`,
    within(mostWidth, mostHeight) {
      const height = Math.ceil(Math.min(mostHeight, mostWidth / ratio));
      const width = Math.ceil(Math.min(mostWidth, height * ratio));
      const html = `<svg style="margin:0 auto" width="${width}" height="${height}" viewBox="0 0 ${view} 100"><use href="#logo"/></svg>`;
      return { width, box: () => ({ html, height }) };
    },
  };
}
