import { keepFigures } from '@/i18n/order';

import { escapeHtml } from './escape';
import { countLines, textWidth, type Font } from './measure';

/** Markup together with the most height that it takes, in CSS pixels. One function makes both, so they agree. */
export interface Block {
  html: string;
  height: number;
}

/** Something that lays itself out in a given width. */
export type Box = (width: number) => Block;

/** A box, or nothing where there is nothing to show. */
export type Part = Box | null;

export interface TextStyle extends Font {
  align?: 'start' | 'center' | 'end';
  /** Sets the lines close, where paper is short. */
  tight?: boolean;
}

/** Scripts whose marks reach further above and below the line than Latin does. */
const TALL = /[\u0590-\u1dff]/;

function lineHeight(value: string, { size, tight }: TextStyle): number {
  if (tight) return Math.round(size * (TALL.test(value) ? 1.33 : 1.17));
  return Math.round(size * (size > 16 ? 1.25 : 1.4));
}

export function isPresent<T>(part: T | null): part is T {
  return part !== null;
}

/** The only way in which words reach a page. Each text takes its reading direction from its own letters. */
export function text(value: string, style: TextStyle): Part {
  if (value === '') return null;
  const { size, bold, align = 'start' } = style;
  const line = lineHeight(value, style);
  const classes = bold ? `${align} bold` : align;
  const html = `<p dir="auto" class="${classes}" style="font-size:${size}px;line-height:${line}px">${escapeHtml(keepFigures(value))}</p>`;
  return (width) => ({ html, height: countLines(value, style, width) * line });
}

/** Text that is made smaller, down to `least`, before it is allowed to wrap. */
export function fittedText(value: string, style: TextStyle, least: number): Part {
  if (value === '') return null;
  return (width) => {
    const fitting = Math.floor((style.size * width) / textWidth(value, style));
    return text(value, { ...style, size: Math.max(least, Math.min(style.size, fitting)) })!(width);
  };
}

export function blank(height: number): Box {
  return () => ({ html: `<div style="height:${height}px"></div>`, height });
}

export function joinBlocks(blocks: readonly Block[]): Block {
  const joined = { html: '', height: 0 };
  for (const { html, height } of blocks) {
    joined.html += html;
    joined.height += height;
  }
  return joined;
}

export function stack(parts: readonly Part[], gap = 0): Box {
  const present = parts.filter(isPresent);
  const boxes = gap > 0 ? present.flatMap((box) => [blank(gap), box]).slice(1) : present;
  return (width) => joinBlocks(boxes.map((box) => box(width)));
}

/** Cells without a width share what the others leave. */
export interface Cell {
  box: Part;
  width?: number;
}

export function across(
  cells: readonly (Cell | null)[],
  gap: number,
  align: 'stretch' | 'center' = 'stretch',
): Box {
  const present = cells.filter(isPresent);
  const taken = present.reduce((sum, cell) => sum + (cell.width ?? 0) + gap, -gap);
  const sharing = present.filter((cell) => cell.width === undefined).length;
  return (width) => {
    let html = '';
    let height = 0;
    for (const cell of present) {
      const block = cell.box?.(cell.width ?? (width - taken) / sharing);
      const size = cell.width === undefined ? '' : ` style="flex:0 0 ${cell.width}px"`;
      html += `<div${size}>${block?.html ?? ''}</div>`;
      height = Math.max(height, block?.height ?? 0);
    }
    return { html: `<div class="across" style="align-items:${align};--gap:${gap}px">${html}</div>`, height };
  };
}

interface Frame {
  /** Padding. */
  above?: number;
  below?: number;
  sides?: number;
  /** The weight of a rule on every side, or over or under only. */
  border?: number;
  over?: number;
  under?: number;
  /** Takes the height of the tallest cell beside it. */
  fill?: boolean;
}

export function framed(part: Part, frame: Frame): Box {
  const { above = 0, below = 0, sides = 0, border = 0, over = border, under = border, fill } = frame;
  const style = `padding:${above}px ${sides}px ${below}px;border-width:${over}px ${border}px ${under}px`;
  return (width) => {
    const inner = (part ?? blank(0))(width - 2 * (sides + border));
    return {
      html: `<div${fill ? ' class="fill"' : ''} style="${style}">${inner.html}</div>`,
      height: inner.height + above + below + over + under,
    };
  };
}
