import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

export interface Sql {
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** The part of expo-sqlite's database that the app uses. */
export interface Connection extends Sql {
  execAsync(source: string): Promise<void>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface Database {
  /** Connects and migrates. It may be called again after a failure, and never wipes anything. */
  open(): Promise<void>;
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  transaction<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Leaves no trace of deleted rows in the files. */
  scrub(): Promise<void>;
}

export class NewerDatabaseError extends Error {}

async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Unknown database version ${version}`);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/**
 * One connection behind one queue. In expo-sqlite any query joins a transaction that happens to be open, and
 * an "exclusive" transaction runs on a second connection where foreign keys are off.
 */
export function createDatabase(connect: () => Promise<Connection>): Database {
  const queue = new Mutex();
  let connection: Connection | undefined;
  let migrated = false;

  const queued = <Result>(task: (connection: Connection) => Promise<Result>): Promise<Result> =>
    queue.runExclusive(() => {
      if (!connection || !migrated) throw new Error('The database is not open');
      return task(connection);
    });

  return {
    open: () =>
      queue.runExclusive(async () => {
        connection ??= await connect();
        await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;');
        await migrate(connection);
        migrated = true;
      }),
    read: queued,
    transaction: <Result>(task: (sql: Sql) => Promise<Result>) =>
      queued(async (sql) => {
        let result!: Result;
        await sql.withTransactionAsync(async () => {
          result = await task(sql);
        });
        return result;
      }),
    scrub: () => queued((sql) => sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
  };
}
