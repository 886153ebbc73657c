import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

import type { Instant, LocalDate, WallTime } from './types';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const MINUTES_IN_DAY = 24 * 60;
export const MINUTES_IN_WEEK = 7 * MINUTES_IN_DAY;

/** Monday = 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const dayBit = (weekday: number): number => 1 << (weekday - 1);

export const hasWeekday = (days: number, weekday: number): boolean => (days & dayBit(weekday)) !== 0;

export const weekdaysIn = (days: number): number[] => WEEKDAYS.filter((weekday) => hasWeekday(days, weekday));

export const dateAt = (instant: Instant | Date): LocalDate => formatISO(instant, { representation: 'date' });

export const minuteOfDay = (time: WallTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A time that the clocks skip moves forward with them, and a repeated time is its first occurrence. */
export function instantOf(date: LocalDate, time: WallTime = '00:00'): Instant {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    0,
    minuteOfDay(time),
  ).getTime();
}

/** No zone changes its clocks at noon, so calendar arithmetic starts there. */
export const noonOf = (date: LocalDate): Instant => instantOf(date, '12:00');

export const shiftDate = (date: LocalDate, days: number): LocalDate => dateAt(addDays(noonOf(date), days));

export const weekdayOf = (date: LocalDate): number => getISODay(noonOf(date));

export const midnightAfter = (date: LocalDate): Instant => instantOf(shiftDate(date, 1));

export const datesBetween = (first: LocalDate, last: LocalDate): LocalDate[] =>
  first > last ? [] : eachDayOfInterval({ start: noonOf(first), end: noonOf(last) }).map(dateAt);

export const wrap = (value: number, period: number): number => ((value % period) + period) % period;

/** Wraps around midnight in both directions. */
export function wallTime(minutes: number): WallTime {
  const ofDay = wrap(minutes, MINUTES_IN_DAY);
  return [Math.floor(ofDay / 60), ofDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function wallTimeAt(instant: Instant): WallTime {
  const local = new Date(instant);
  return wallTime(local.getHours() * 60 + local.getMinutes());
}

export const minuteOfWeek = (weekday: number, time: WallTime): number =>
  (weekday - 1) * MINUTES_IN_DAY + minuteOfDay(time);
