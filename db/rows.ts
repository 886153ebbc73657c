import type { Sql, SqlValue } from './database';

type Table =
  | 'ActivityTemplate'
  | 'Child'
  | 'Goal'
  | 'ItemResult'
  | 'RewardClaim'
  | 'Routine'
  | 'RoutineItem'
  | 'RoutineRun'
  | 'ScheduledNotification'
  | 'Settings'
  | 'StarLedger';

type Columns<Row> = { [Column in keyof Row]: SqlValue | boolean };

const FLAGS = ['active', 'paused', 'archived', 'excused', 'onTime', 'soundOn', 'gateOn', 'harderGate'];

const toSqlValue = (value: SqlValue | boolean): SqlValue =>
  typeof value === 'boolean' ? Number(value) : value;

/** Matches a list that is bound as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export async function selectRows<Row>(sql: Sql, query: string, ...params: SqlValue[]): Promise<Row[]> {
  const rows = await sql.getAllAsync<Record<string, SqlValue | boolean>>(query, params);
  for (const row of rows) {
    for (const flag of FLAGS) if (typeof row[flag] === 'number') row[flag] = row[flag] === 1;
  }
  return rows as Row[];
}

/**
 * Inserts rows, or updates those whose id exists, in one statement. What differs between them travels as JSON.
 * Reading it is most of a large insert's time, so what they share is bound once, and each row is parsed once.
 */
export async function putRows<Row extends Columns<Row>>(sql: Sql, table: Table, rows: Row[]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first) as (keyof Row & string)[];
  const shared = columns.filter((column) => rows.every((row) => row[column] === first[column]));
  const differing = columns.filter((column) => !shared.includes(column));
  const values = [...differing.map((_, index) => `fields ->> '$[${index}]'`), ...shared.map(() => '?')];
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await sql.runAsync(
    `WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${table} (${[...differing, ...shared].join()}) SELECT ${values.join()} FROM incoming WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    [
      JSON.stringify(rows.map((row) => differing.map((column) => row[column]))),
      ...shared.map((column) => toSqlValue(first[column])),
    ],
  );
}

export async function updateRow<Changes extends Columns<Changes>>(
  sql: Sql,
  table: Table,
  id: string | number,
  changes: Changes,
): Promise<void> {
  const updates = Object.keys(changes).map((column) => `${column} = ?`);
  const values = Object.values<SqlValue | boolean>(changes).map(toSqlValue);
  await sql.runAsync(`UPDATE ${table} SET ${updates.join()} WHERE id = ?`, [...values, id]);
}

export async function deleteRows(sql: Sql, table: Table, ids: string[]): Promise<void> {
  if (ids.length > 0) await sql.runAsync(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export async function deleteEveryRow(sql: Sql): Promise<void> {
  // Every other table hangs from one of these.
  for (const table of ['Child', 'ActivityTemplate', 'Settings'])
    await sql.runAsync(`DELETE FROM ${table}`, []);
}
