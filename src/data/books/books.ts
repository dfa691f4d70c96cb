import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import PQueue from 'p-queue';

import type { PassSigner } from '@/domain/gate/pass-code';
import { refuse, type Result } from '@/domain/problem';
import type { DecimalMark } from '@/domain/quantity';
import type { Sha256 } from '@/domain/records/seal';

import { isStorageFull, transaction, type Connection } from './connection';

export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** What a command works with. It holds no way back to the books, so a command cannot wait on its own queue. */
export interface Tx {
  db: Db;
  /** The clock, read once for the whole command. */
  now: number;
  decimalMark: DecimalMark;
  sha256: Sha256;
  signer?: Device['signer'];
  /** Whether the write with this token has been committed. */
  isDone(token: string): boolean;
}

export type Query<Args, T> = (db: Db, args: Args) => Promise<T>;
export type Command<Input, T> = (tx: Tx, input: Input) => Promise<Result<T>>;

export interface WriteOptions {
  /** Writes that share a token happen once: the later ones give the first one's result. */
  token?: string;
  /** Leaves visible reads as they are. For autosaves, whose screen already shows what they write. */
  quiet?: boolean;
}

export interface Device {
  now(): number;
  decimalMark(): DecimalMark;
  sha256: Sha256;
  /** Gives the key that signs passes, or null if it cannot be had. Books with none, as the sample's, sign nothing. */
  signer?: () => Promise<PassSigner | null>;
}

const REMEMBERED_TOKENS = 500;
const WRITE_PRIORITY = 1;

/** The one place where drizzle meets the connection. */
export function drizzleOver(connection: Connection): Db {
  return drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
}

/** Drizzle's own error quotes the statement's values, which must never reach the log. */
function withoutValues(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The books: one connection behind one queue, with one gate for every write. */
export class Books {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = new Set<() => void>();
  private readonly done = new Map<string, Result<unknown>>();
  private readonly db: Db;
  readonly sha256: Sha256;
  readonly signer: Device['signer'];

  constructor(
    private readonly connection: Connection,
    private readonly device: Device,
  ) {
    this.db = drizzleOver(connection);
    this.sha256 = device.sha256;
    this.signer = device.signer;
  }

  /** No write comes between the statements of one query. One aborted while it waits is never run. */
  read<T>(query: Query<void, T>): Promise<T>;
  read<Args, T>(query: Query<Args, T>, args: Args, signal?: AbortSignal): Promise<T>;
  read<Args, T>(query: Query<Args, T>, args?: Args, signal?: AbortSignal): Promise<T> {
    return this.enqueue(0, () => {
      if (signal?.aborted) throw new Error('The read was no longer wanted');
      return query(this.db, args as Args);
    });
  }

  /** Runs a command in a transaction, ahead of waiting reads. A refusal or a failure changes nothing. */
  write<Input, T>(command: Command<Input, T>, input: Input, options: WriteOptions = {}): Promise<Result<T>> {
    const { token, quiet = false } = options;
    return this.enqueue(WRITE_PRIORITY, async () => {
      const earlier = token === undefined ? undefined : this.done.get(token);
      if (earlier) return earlier as Result<T>;

      const result = await this.commit(command, input);
      if (result.ok && token !== undefined) this.remember(token, result);
      if (result.ok && !quiet) this.announce();
      return result;
    });
  }

  /** Lends the bare connection, outside any transaction, for a copy of the whole database. */
  borrow<T>(job: (connection: Connection) => Promise<T>): Promise<T> {
    return this.enqueue(WRITE_PRIORITY, () => job(this.connection));
  }

  /** Like `borrow`, for a job that may put other books in the database's place. */
  replace<T>(job: (connection: Connection) => Promise<T>): Promise<T> {
    return this.borrow(async (connection) => {
      try {
        return await job(connection);
      } finally {
        this.done.clear();
        this.announce();
      }
    });
  }

  /** Calls the listener after each commit, until the function it returns is called. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async commit<Input, T>(command: Command<Input, T>, input: Input): Promise<Result<T>> {
    const tx: Tx = {
      db: this.db,
      now: this.device.now(),
      decimalMark: this.device.decimalMark(),
      sha256: this.sha256,
      signer: this.signer,
      isDone: (token) => this.done.has(token),
    };
    try {
      return await transaction(
        this.connection,
        () => command(tx, input),
        (result) => result.ok,
      );
    } catch (error) {
      if (isStorageFull(withoutValues(error))) return refuse({ code: 'storageFull' });
      throw error;
    }
  }

  private enqueue<T>(priority: number, job: () => Promise<T>): Promise<T> {
    return this.queue.add(job, { priority }).catch((error: unknown) => {
      throw withoutValues(error);
    });
  }

  private remember(token: string, result: Result<unknown>): void {
    this.done.set(token, result);
    const [oldest] = this.done.keys();
    if (this.done.size > REMEMBERED_TOKENS && oldest !== undefined) this.done.delete(oldest);
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}

/** Names one intended write, or one draft. It need only differ from the others on this device. */
export function newToken(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
