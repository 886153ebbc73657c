import { Semaphore } from 'async-mutex';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Connection } from '@/db/database';

export const DATABASE_NAME = 'starhop.db';

export async function connectExpoDatabase(): Promise<Connection> {
  // On Android, a second wrapper of a shared handle closes it when collected, so this one gets its own.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  // Android also looks statements up without a lock, and can miss one while another is being made.
  const readers = new Semaphore(Platform.OS === 'android' ? 1 : Infinity);
  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, params) => database.runAsync(source, params),
    getAllAsync: (source, params) => readers.runExclusive(() => database.getAllAsync(source, params)),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
  };
}
