import tables from '../migrations/0000_tables.sql';
import guards from '../migrations/0001_guards.sql';

/** In order. A released migration never changes: add another with `npm run migrations`, and list it here. */
export const MIGRATIONS: readonly string[] = [tables, guards];
