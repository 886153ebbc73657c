import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export const DATABASE_NAME = 'starhop.db';

// On Android, a second wrapper of a shared handle closes it when collected, so this one gets its own.
export const connectExpoDatabase = (): Promise<SQLiteDatabase> =>
  openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
