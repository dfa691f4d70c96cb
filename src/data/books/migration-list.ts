import type { Migration } from './migrate';
import { migrationsFrom } from './migration-steps';
import tables from '../migrations/0000_tables.sql';
import guards from '../migrations/0001_guards.sql';
import ledger from '../migrations/0002_ledger.sql';
import ledgerGuards from '../migrations/0002_ledger_guards.sql';

/** One for each format. A released migration never changes: add another, and list its files here in order of name. */
export const MIGRATIONS: readonly Migration[] = migrationsFrom([tables, guards, ledger, ledgerGuards]);
