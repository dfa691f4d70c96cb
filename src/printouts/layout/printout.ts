import type { PrintContext } from '../print-context';
import { escapeHtml } from './escape';

/** Pages that are ready for the print service. The size is in points, and the name is the PDF's. */
export interface Printout {
  html: string;
  width: number;
  height: number;
  name: string;
  pages: number;
}

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'";

// Naskh faces are named because Nastaliq, which iOS prefers for Urdu, is twice as tall as a line.
const FACES =
  "Roboto,'Noto Sans','Helvetica Neue',Arial,'Noto Sans Arabic','Geeza Pro','Noto Naskh Arabic',sans-serif";

function baseStyle(direction: PrintContext['direction']): string {
  const [start, end] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  return [
    '*{box-sizing:border-box;margin:0;border:0 solid #000}',
    `html{color:#000;background:#fff;font-family:${FACES};-webkit-text-size-adjust:none;text-size-adjust:none}`,
    'p{white-space:pre-line;overflow-wrap:break-word}svg{display:block}.bold{font-weight:700}',
    `.start{text-align:${start}}.end{text-align:${end}}.center{text-align:center}`,
    `.across{display:flex}.across>div{flex:1 1 0;min-width:0}.across>div+div{margin-${start}:var(--gap)}`,
    '.fill{height:100%}.page{position:relative}.page+.page{page-break-before:always}',
  ].join('');
}

interface Content {
  name: string;
  width: number;
  height: number;
  style: string;
  /** Drawings that the pages refer to. */
  shared?: string;
  pages: readonly string[];
}

export function printout(
  { name, width, height, style, shared = '', pages }: Content,
  context: PrintContext,
): Printout {
  // The direction is each page's own: a right-to-left root is shifted when an engine scales it to the paper.
  const html =
    `<!doctype html><html lang="${context.language}"><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}"><title>${escapeHtml(name)}</title>` +
    `<style>@page{size:${width}pt ${height}pt;margin:0}${baseStyle(context.direction)}${style}</style></head>` +
    `<body>${shared}${pages.map((page) => `<section class="page" dir="${context.direction}">${page}</section>`).join('')}</body></html>`;
  return { html, width, height, name, pages: pages.length };
}
