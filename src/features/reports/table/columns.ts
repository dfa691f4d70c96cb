import { formatChange } from '@/i18n/format';
import { textWidth } from '@/printouts/layout/measure';
import { cellText } from '@/printouts/report-pages';
import type { Cell } from '@/spreadsheets/table';

import { SIGNED, type ReportColumn } from '../definitions/parts';

export const CELL_TEXT_SIZE = 13;
export const SORT_ARROW = 12;

/** A longer word is broken, and a longer text wins its column no more room. */
const WIDEST_WORD = 130;
const WIDEST_TEXT = 300;

export interface ShownColumn extends ReportColumn {
  /** Its place among a row's cells. */
  at: number;
  /** The width that breaks no word, and the width that wraps no line. */
  least: number;
  whole: number;
}

export function textOf({ name, type }: ReportColumn, cell: Cell = null): string {
  const signed = typeof cell === 'number' && SIGNED.includes(name);
  return signed ? formatChange(cell) : cellText(cell, type);
}

function widest(texts: readonly string[], most: number): number {
  return Math.min(
    most,
    Math.max(...[...new Set(texts)].map((text) => textWidth(text, { size: CELL_TEXT_SIZE }))),
  );
}

/** Sizes the columns from some of the rows, so that names wrap before a number or a date has to. */
export function measureColumns(columns: readonly ReportColumn[], sample: readonly Cell[][]): ShownColumn[] {
  return columns.map((column, at) => {
    const texts = sample.map((cells) => textOf(column, cells[at]));
    // Words may wrap at any space, and a date only before its time.
    const unbroken = texts.flatMap((text) => text.split(column.type === 'text' ? ' ' : / (?=\S+:)/));
    const least = Math.max(
      widest(column.heading.split(' '), WIDEST_WORD) + SORT_ARROW,
      widest(unbroken, WIDEST_WORD),
    );
    return { ...column, at, least, whole: Math.max(least, widest(texts, WIDEST_TEXT)) };
  });
}
