import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection } from '@/data/books/connection';

import { statementRunner } from './statements';

export const DATABASE_NAME = 'gate-pass.db';

const databases = new WeakMap<Connection, SQLiteDatabase>();

export function connectTo(database: SQLiteDatabase): Connection {
  const connection: Connection = {
    query: statementRunner(database),
    exec: (sql) => database.execAsync(sql),
  };
  databases.set(connection, database);
  return connection;
}

export function databaseBehind(connection: Connection): SQLiteDatabase {
  const database = databases.get(connection);
  if (!database) throw new Error('This connection was not made by connectTo');
  return database;
}

/** An empty database in memory, shared with no other caller. */
export async function openScratchDatabase(): Promise<Connection> {
  return connectTo(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}

export function closeDatabase(connection: Connection): Promise<void> {
  return databaseBehind(connection).closeAsync();
}

/** Replaces all of `to` in one transaction. SQLite validates nothing here: check `from` first. */
export function copyDatabase({ from, to }: { from: Connection; to: Connection }): Promise<void> {
  return backupDatabaseAsync({ sourceDatabase: databaseBehind(from), destDatabase: databaseBehind(to) });
}
