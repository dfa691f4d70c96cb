type Fault = 'error' | 'diskFull';

const messages: Record<Fault, string> = {
  error: 'Error code 10: disk I/O error',
  diskFull: 'Error code 13: database or disk is full',
};

let trap: { remaining: number; fault: Fault } | undefined;

/** Watches, and can fail, what reaches SQLite. Reset after each test. */
export const statements = {
  /** The SQL of everything run since the last reset. A script counts once, as does a backup. */
  log: [] as string[],
  /** Whether the failure set by `failNth` has happened. */
  failed: false,
  get count() {
    return statements.log.length;
  },
  reset() {
    statements.log = [];
    statements.failed = false;
    trap = undefined;
  },
  /** Makes the nth statement from now (1 is the next) fail without running, once. */
  failNth(n: number, fault: Fault = 'error') {
    statements.failed = false;
    trap = { remaining: n, fault };
  },
};

/** Records a statement. Gives the failure that it must meet, if any. */
export function admit(sql: string) {
  statements.log.push(sql);
  if (!trap || --trap.remaining > 0) return undefined;
  const { fault } = trap;
  trap = undefined;
  statements.failed = true;
  return { message: messages[fault], rollsBack: fault === 'diskFull' };
}
