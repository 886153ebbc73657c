import type { Reminder } from '@/domain/reminders';

import type { Sql } from './database';
import { deleteRows, putRows, selectRows } from './rows';

export type ScheduledReminder = Reminder & { id: string };

const signature = ({ id, routineId, weekday, fireTime }: ScheduledReminder): string =>
  [id, routineId, weekday, fireTime].join();

function without(reminders: ScheduledReminder[], others: ScheduledReminder[]): ScheduledReminder[] {
  const known = new Set(others.map(signature));
  return reminders.filter((reminder) => !known.has(signature(reminder)));
}

/** Writes only the difference, since most syncs change nothing. */
export async function storeScheduledReminders(sql: Sql, scheduled: ScheduledReminder[]): Promise<void> {
  const stored = await selectRows<ScheduledReminder>(sql, 'SELECT * FROM ScheduledNotification');
  const outdated = without(stored, scheduled).map((reminder) => reminder.id);
  await deleteRows(sql, 'ScheduledNotification', outdated);
  await putRows(sql, 'ScheduledNotification', without(scheduled, stored));
}
