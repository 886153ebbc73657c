import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '@/db/database';
import { connectExpoDatabase, DATABASE_NAME } from '@/device/expoDatabase';

import { usePhone } from './phone';

/** Writes that no tap asked for, and that would use up a planned failure unseen. */
const BOOKKEEPING = /gateUnlockedUntil|ScheduledNotification/;

/** For the benchmark. The instants are `performance.now()`. */
export const sqlActivity = { statements: 0, openedAt: 0, committedAt: 0 };

let failureIsPlanned = false;

export function failNextWrite(): void {
  failureIsPlanned = true;
}

async function wipeDatabase(): Promise<void> {
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
}

/** The real expo-sqlite, with ways to make it fail. */
export async function connectPreviewDatabase(): Promise<Connection> {
  const { nextOpenFails, nextStart } = usePhone.getState();
  usePhone.setState({ nextOpenFails: false });
  if (nextOpenFails) throw new Error('The preview was told not to open the database');
  if (nextStart) await wipeDatabase();
  const real = await connectExpoDatabase();
  sqlActivity.openedAt = performance.now();
  return {
    execAsync: real.execAsync,
    async withTransactionAsync(task) {
      await real.withTransactionAsync(task);
      sqlActivity.committedAt = performance.now();
    },
    getAllAsync(source, params) {
      sqlActivity.statements += 1;
      return real.getAllAsync(source, params);
    },
    async runAsync(source, params) {
      sqlActivity.statements += 1;
      if (!failureIsPlanned || BOOKKEEPING.test(source)) return real.runAsync(source, params);
      failureIsPlanned = false;
      throw new Error('The preview was told to fail this write');
    },
  };
}
