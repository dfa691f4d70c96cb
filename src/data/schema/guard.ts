import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LogEntry } from '@/domain/gate/gate-entry';

/** The log of a guard's phone, which is no part of any books. `LogEntry` in the domain describes most columns. */
export const guardLog = sqliteTable(
  'guard_log',
  {
    id: integer('id').primaryKey(),
    token: text('token').notNull(),
    at: integer('at').notNull(),
    action: text('action').$type<LogEntry['action']>().notNull(),
    verdict: text('verdict').$type<LogEntry['verdict']>().notNull(),
    number: text('number').notNull(),
    mark: text('mark').notNull(),
    note: text('note').notNull(),
    /** The same for a pass and all that replace it. Empty for a code that is forged, foreign or no pass. */
    trip: text('trip').notNull(),
    reissues: integer('reissues').notNull(),
  },
  (table) => [index('guard_log_trip').on(table.trip)],
);
