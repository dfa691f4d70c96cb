import type { Problem } from '../problem';
import type { Field } from './fields';
import { filledCells, type Line } from './grid';

export const FINDING_KINDS = ['refused', 'repaired', 'merged', 'skipped'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];
export const LABEL_LENGTH = 80;

/** Something the user should know about a row, so that nothing is changed or dropped silently. */
export interface Finding {
  kind: FindingKind;
  /** Empty where only one sheet is read. */
  sheet: string;
  row: number;
  sku: string;
  name: string;
  problem: Problem;
  /** The cell that the problem is about. A repair leaves it out. */
  cell?: { field: Field; text: string };
}

export function skipped({ sheet, row, cells }: Line, problem: Problem): Finding {
  const name = filledCells(cells).join(' · ').slice(0, LABEL_LENGTH);
  return { kind: 'skipped', sheet: sheet.name, row, sku: '', name, problem };
}

export const rowLabel = (row: number, sheet: string): string => (sheet ? `${row} (${sheet})` : String(row));

/** A row may have several findings of one kind, and counts once. */
export function countRows(findings: readonly Finding[], kind: FindingKind): number {
  return new Set(findings.flatMap((one) => (one.kind === kind ? rowLabel(one.row, one.sheet) : []))).size;
}
