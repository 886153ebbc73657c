import type { Sql } from '@/db/database';
import type { Device } from '@/device/device';
import type { Instant } from '@/domain/types';

import { catchUpRuns, type Household } from './catchUp';

export interface Write extends Household {
  sql: Sql;
  now: Instant;
  newId: () => string;
}

/** One transaction, on one reading of the clock, over runs that were first brought up to that instant. */
export function write<Result>(device: Device, change: (write: Write) => Promise<Result>): Promise<Result> {
  return device.database.transaction(async (sql) => {
    const now = device.clock.now();
    return change({ sql, now, newId: device.newId, ...(await catchUpRuns(sql, now)) });
  });
}

/** A write that changes routines, which the untouched runs then follow in the same transaction. */
export function writeSchedule<Result>(
  device: Device,
  change: (write: Write) => Promise<Result>,
): Promise<Result> {
  return write(device, async (context) => {
    const result = await change(context);
    await catchUpRuns(context.sql, context.now);
    return result;
  });
}

export const catchUp = (device: Device): Promise<void> => write(device, () => Promise.resolve());
