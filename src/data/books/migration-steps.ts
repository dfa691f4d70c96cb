import type { Migration } from './migrate';
import { upgradeToLedger } from '../upgrade/to-ledger';

/** The migrations, given the texts of their SQL files, which the app and Node's scripts each load in their own way. */
export function migrationsFrom(files: readonly string[]): Migration[] {
  const [tables = '', guards = '', ledger = '', ledgerGuards = ''] = files;
  return [
    (connection) => connection.exec(tables),
    (connection) => connection.exec(guards),
    (connection, options) => upgradeToLedger(connection, { tables: ledger, guards: ledgerGuards }, options),
  ];
}
