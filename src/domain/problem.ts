import type { BackupProblem } from './problems/backup';
import type { CoreProblem } from './problems/core';
import type { DeviceProblem } from './problems/device';
import type { GateProblem } from './problems/gate';
import type { ImportProblem } from './problems/import';
import type { InventoryProblem } from './problems/inventory';
import type { PartiesProblem } from './problems/parties';
import type { PrintProblem } from './problems/print';
import type { RecordsProblem } from './problems/records';
import type { ReportProblem } from './problems/report';
import type { StoresProblem } from './problems/stores';

/** A refusal: what went wrong, the facts that explain it, and the field it belongs beside. */
export type Problem = (
  | CoreProblem
  | InventoryProblem
  | GateProblem
  | BackupProblem
  | ImportProblem
  | PrintProblem
  | ReportProblem
  | DeviceProblem
  | PartiesProblem
  | RecordsProblem
  | StoresProblem
) & {
  field?: string;
  /** Which of a line's typed lots it is about. */
  lotIndex?: number;
};

export interface Refusal {
  ok: false;
  problems: Problem[];
}
export type Result<T> = { ok: true; value: T } | Refusal;

export function ok(): Result<void>;
export function ok<T>(value: T): Result<T>;
export function ok(value?: unknown): Result<unknown> {
  return { ok: true, value };
}

export function refuse(...problems: Problem[]): Refusal {
  return { ok: false, problems };
}

export function problemsOf(result: Result<unknown>): Problem[] {
  return result.ok ? [] : result.problems;
}

/** Joins one result per field into one, keeping every problem and naming the field of each. */
export function combine<T extends object>(fields: { [K in keyof T]: Result<T[K]> }): Result<T> {
  const value: Record<string, unknown> = {};
  const problems: Problem[] = [];
  for (const [field, result] of Object.entries<Result<unknown>>(fields)) {
    if (result.ok) value[field] = result.value;
    else problems.push(...result.problems.map((problem) => ({ field, ...problem })));
  }
  return problems.length > 0 ? { ok: false, problems } : ok(value as T);
}

/** Every value in order, or every problem. */
export function allOf<T>(results: readonly Result<T>[]): Result<T[]> {
  const problems = results.flatMap(problemsOf);
  return problems.length > 0
    ? { ok: false, problems }
    : ok(results.flatMap((each) => (each.ok ? [each.value] : [])));
}

/** Puts beside a field the problems that have none yet. */
export function atField<T>(field: string, result: Result<T>): Result<T> {
  return result.ok ? result : refuse(...result.problems.map((problem) => ({ field, ...problem })));
}
