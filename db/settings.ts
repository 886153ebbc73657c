import type { Language, Settings } from '@/domain/types';

import type { Sql } from './database';
import { selectRows, updateRow } from './rows';

const SETTINGS_ID = 1;

export async function ensureSettings(sql: Sql, language: Language): Promise<void> {
  await sql.runAsync('INSERT INTO Settings (id, language) VALUES (?, ?) ON CONFLICT DO NOTHING', [
    SETTINGS_ID,
    language,
  ]);
}

export async function selectSettings(sql: Sql): Promise<Settings> {
  const [settings] = await selectRows<Settings>(sql, 'SELECT * FROM Settings');
  if (!settings) throw new Error('The settings row is missing');
  return settings;
}

export const updateSettings = (sql: Sql, changes: Partial<Settings>): Promise<void> =>
  updateRow(sql, 'Settings', SETTINGS_ID, changes);
