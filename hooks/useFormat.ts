import type { TFunction } from 'i18next';

import { minuteOfDay, MINUTE, shiftDate, wallTimeAt } from '@/domain/calendar';
import type { Instant, LocalDate, Problem, WallTime } from '@/domain/types';

import { requiredContext } from './requiredContext';

const A_MONDAY = '2024-01-01';

export interface Format {
  uses24HourClock: boolean;
  time: (time: WallTime | Instant) => string;
  /** As it stands in a sentence: "Monday", "maandag". */
  weekday: (weekday: number) => string;
  /** "Mo". */
  shortWeekday: (weekday: number) => string;
  date: (date: LocalDate) => string;
  month: (date: LocalDate) => string;
  percent: (share: number | null) => string;
  problem: (problem: Problem) => string;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function createFormat(t: TFunction, locale: string, uses24HourClock: boolean): Format {
  // Dates and times arrive as local text already. Reading and writing them in UTC keeps any zone out of it.
  const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const twelveHours = formatter({ hour: 'numeric', minute: '2-digit', hour12: true });
  const weekdays = formatter({ weekday: 'long' });
  const dates = formatter({ day: 'numeric', month: 'short' });
  const months = formatter({ month: 'long', year: 'numeric' });

  const weekday: Format['weekday'] = (day) => weekdays.format(Date.parse(shiftDate(A_MONDAY, day - 1)));
  const time: Format['time'] = (value) => {
    const wall = typeof value === 'number' ? wallTimeAt(value) : value;
    return uses24HourClock ? wall : twelveHours.format(minuteOfDay(wall) * MINUTE);
  };

  return {
    uses24HourClock,
    time,
    weekday,
    shortWeekday: (day) => capitalised(weekday(day).slice(0, 2)),
    date: (date) => dates.format(Date.parse(date)),
    month: (date) => capitalised(months.format(Date.parse(date))),
    percent: (share) => (share === null ? '–' : `${Math.round(share * 100)}%`),
    problem: (problem) =>
      t(
        `problems.${problem.code}`,
        problem.code === 'overlap'
          ? { ...problem, day: weekday(problem.weekday), from: time(problem.from), to: time(problem.to) }
          : problem,
      ),
  };
}

export const [FormatProvider, useFormat] = requiredContext<Format>('format');
