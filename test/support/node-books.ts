import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { Connection } from '@/data/books/connection';
import { migrate } from '@/data/books/migrate';
import { migrationsFrom } from '@/data/books/migration-steps';
import { Books, type Device } from '@/data/books/books';

import { sha256 } from './sha256';

const folder = path.join(__dirname, '../../src/data/migrations');

/** The app's migrations, read from disk, for scripts that run without the bundler. */
export function readMigrations(): string[] {
  const files = readdirSync(folder).filter((file) => file.endsWith('.sql'));
  return files.sort().map((file) => readFileSync(path.join(folder, file), 'utf8'));
}

function connectTo(database: Database, prepared: Map<string, Statement>): Connection {
  return {
    query: async (sql, params = []) => {
      const statement = prepared.get(sql) ?? database.prepare(sql);
      prepared.set(sql, statement);
      try {
        statement.bind([...params]);
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.reset();
      }
    },
    exec: async (sql) => void database.exec(sql),
  };
}

export interface NodeBooks {
  books: Books;
  connection: Connection;
  /** The database as a file. */
  bytes(): Uint8Array;
}

/** The app's books on SQLite in plain Node, for scripts and for seeding the browser. */
export async function openNodeBooks(
  options: Partial<Device> & { bytes?: Uint8Array } = {},
): Promise<NodeBooks> {
  const { bytes, now = Date.now, decimalMark = () => '.', signer } = options;
  const database = new (await initSqlJs()).Database(bytes);
  const prepared = new Map<string, Statement>();
  const connection = connectTo(database, prepared);
  await migrate(connection, migrationsFrom(readMigrations()), { sha256, now });
  return {
    books: new Books(connection, { now, decimalMark, sha256, signer }),
    connection,
    bytes: () => {
      const file = database.export();
      // Exporting reopens the database, which forgets its statements and settings.
      prepared.clear();
      database.exec('PRAGMA foreign_keys = ON');
      return file;
    },
  };
}
