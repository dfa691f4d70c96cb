import type { Problem } from '../problem';
import type { Field } from './fields';

export const FINDING_KINDS = ['refused', 'repaired', 'merged', 'skipped'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** Something the user should know about a row, so that nothing is changed or dropped silently. */
export interface Finding {
  kind: FindingKind;
  /** As the user's spreadsheet numbers it. */
  row: number;
  sku: string;
  name: string;
  problem: Problem;
  /** The cell that the problem is about. */
  cell?: { field: Field; text: string; leftOut?: boolean };
}

/** A row may have several findings of one kind, and counts once. */
export function countRows(findings: readonly Finding[], kind: FindingKind): number {
  return new Set(findings.filter((finding) => finding.kind === kind).map(({ row }) => row)).size;
}
