import type { Sql } from './database';
import { selectRows } from './rows';

export async function selectUnusedPhotos(sql: Sql, paths: string[]): Promise<string[]> {
  const rows = await selectRows<{ value: string }>(
    sql,
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM Child WHERE avatarUri = value)
       AND NOT EXISTS (SELECT 1 FROM Goal WHERE rewardImageUri = value)
       AND NOT EXISTS (SELECT 1 FROM ActivityTemplate WHERE imageUri = value)
       AND NOT EXISTS (SELECT 1 FROM ItemResult WHERE imageUri = value)`,
    JSON.stringify(paths),
  );
  return rows.map((row) => row.value);
}
