import initSqlJs from 'sql.js';

/**
 * Real SQLite behind the part of expo-sqlite's API that the app uses. As there, foreign keys start off.
 * `beforeStatement` sees every statement, and may throw to make it fail.
 */
export async function connectSqlJs(bytes?: Uint8Array) {
  const db = new (await initSqlJs()).Database(bytes);
  const connection = {
    db,
    beforeStatement: (_source: string): unknown => undefined,
    async execAsync(source: string) {
      await connection.beforeStatement(source);
      db.exec(source);
    },
    async runAsync(source: string, params: unknown[]) {
      await connection.beforeStatement(source);
      db.run(source, params);
    },
    async getAllAsync(source: string, params: unknown[]) {
      await connection.beforeStatement(source);
      return connection.rows(source, params);
    },
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    /** For a test's own look at the data, outside the app's queue. */
    rows(source: string, params: unknown[] = []) {
      const [result] = db.exec(source, params);
      return (result?.values ?? []).map((values) =>
        Object.fromEntries(values.map((value, index) => [result.columns[index], value])),
      );
    },
  };
  return connection;
}
