import {
  dateAt,
  instantOf,
  minuteOfWeek,
  MINUTES_IN_DAY,
  MINUTES_IN_WEEK,
  shiftDate,
  wallTime,
  weekdayOf,
  weekdaysIn,
  wrap,
} from './calendar';
import { sortedBy } from './lists';
import type { Instant, RoutinePlan, WallTime } from './types';

export interface Reminder {
  routineId: string;
  /** Monday = 1. */
  weekday: number;
  fireTime: WallTime;
}

export function remindersFor(routines: RoutinePlan[], leadMinutes: number): Reminder[] {
  return routines.flatMap((routine) =>
    weekdaysIn(routine.active ? routine.days : 0).map((day) => {
      const minute = wrap(minuteOfWeek(day, routine.startTime) - leadMinutes, MINUTES_IN_WEEK);
      const weekday = Math.floor(minute / MINUTES_IN_DAY) + 1;
      return { routineId: routine.id, weekday, fireTime: wallTime(minute) };
    }),
  );
}

function nextRing({ weekday, fireTime }: Reminder, now: Instant): Instant {
  const today = dateAt(now);
  const date = shiftDate(today, wrap(weekday - weekdayOf(today), 7));
  return instantOf(instantOf(date, fireTime) > now ? date : shiftDate(date, 7), fireTime);
}

export function soonestReminders(reminders: Reminder[], count: number, now: Instant): Reminder[] {
  const rings = reminders.map((reminder) => ({ reminder, at: nextRing(reminder, now) }));
  return sortedBy(rings, (ring) => ring.at)
    .slice(0, count)
    .map((ring) => ring.reminder);
}
