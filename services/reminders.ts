import { Mutex } from 'async-mutex';

import { selectChildren } from '@/db/children';
import { storeScheduledReminders } from '@/db/reminders';
import { selectRoutines } from '@/db/routines';
import { selectSettings } from '@/db/settings';
import type { Device } from '@/device/device';
import { reminderId, type ReminderContent, type ReminderStatus } from '@/device/reminderScheduler';
import { withId } from '@/domain/lists';
import { remindersFor, soonestReminders, type Reminder } from '@/domain/reminders';
import type { Child, Routine, Settings } from '@/domain/types';
import { i18n } from '@/locales/i18n';

export type ReminderHealth = ReminderStatus | 'failed';

interface WantedReminders {
  reminders: Reminder[];
  content: ReminderContent;
}

export function wantedReminders(settings: Settings, children: Child[], routines: Routine[]): WantedReminders {
  const { language, leadMinutes, soundOn } = settings;
  const t = i18n.getFixedT(language);
  const messages = routines
    .filter((routine) => routine.active)
    .map(({ id, childId, name }) => ({
      childId,
      routineId: id,
      title: `${withId(children, childId)?.name} · ${name}`,
      body: leadMinutes === 0 ? t('reminder.now') : t('reminder.soon', { minutes: leadMinutes }),
    }));
  const channelNames = { withSound: t('reminder.channel'), silent: t('reminder.silentChannel') };
  return { reminders: remindersFor(routines, leadMinutes), content: { soundOn, channelNames, messages } };
}

async function matchPhoneToRoutines({ database, clock, reminders: phone }: Device): Promise<ReminderHealth> {
  const { reminders, content } = await database.read(async (sql) =>
    wantedReminders(await selectSettings(sql), await selectChildren(sql), await selectRoutines(sql)),
  );
  await phone.setContent(content);
  const status = await phone.getStatus();
  const wanted = soonestReminders(reminders, status === 'granted' ? phone.capacity : 0, clock.now());

  // Cancelling comes first, to make room on a phone that is full.
  const wantedIds = new Set(wanted.map(({ routineId, weekday }) => reminderId(routineId, weekday)));
  const cancelled = await Promise.allSettled([
    phone.listIds().then((held) => phone.cancel(held.filter((id) => !wantedIds.has(id)))),
  ]);
  // Every reminder is set again: Android still lists one whose alarm a force-stop or a clock change has spoilt.
  const attempts = await Promise.allSettled(
    wanted.map(async (reminder) => {
      const id = await phone.schedule(reminder.routineId, reminder.weekday, reminder.fireTime);
      return id === null ? [] : [{ id, ...reminder }];
    }),
  );

  const scheduled = attempts.flatMap((attempt) => (attempt.status === 'fulfilled' ? attempt.value : []));
  await database.transaction((sql) => storeScheduledReminders(sql, scheduled));
  return [...cancelled, ...attempts].some((attempt) => attempt.status === 'rejected') ? 'failed' : status;
}

const oneAtATime = new Mutex();

/** Makes the phone and ScheduledNotification match the routines. It never rejects: the next sync repairs. */
export const syncReminders = (device: Device): Promise<ReminderHealth> =>
  oneAtATime.runExclusive(() => matchPhoneToRoutines(device).catch(() => 'failed' as const));

export async function askForReminders(device: Device): Promise<ReminderHealth> {
  // Android shows its prompt only once a channel exists, and a sync makes the channels.
  await syncReminders(device);
  await Promise.allSettled([device.reminders.requestPermission()]);
  return syncReminders(device);
}
