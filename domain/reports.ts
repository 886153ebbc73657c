import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { dateAt, datesBetween, noonOf } from './calendar';
import { groupedBy } from './lists';
import { isStarted } from './runs';
import type { LocalDate, RunRecord } from './types';

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period {
  first: LocalDate;
  last: LocalDate;
}

/** Weeks run Monday to Sunday in every language. */
export function periodAround(date: LocalDate, unit: PeriodUnit): Period {
  const [startOf, endOf] = unit === 'week' ? [startOfISOWeek, endOfISOWeek] : [startOfMonth, endOfMonth];
  return { first: dateAt(startOf(noonOf(date))), last: dateAt(endOf(noonOf(date))) };
}

/** Whatever a wrong clock dated after today counts nowhere. */
export const upToToday = ({ first, last }: Period, today: LocalDate): Period => ({
  first,
  last: last < today ? last : today,
});

export interface Rate {
  count: number;
  total: number;
}

export const shareOf = ({ count, total }: Rate): number | null => (total === 0 ? null : count / total);

const isCompleted = (run: RunRecord): boolean => run.state === 'completed';

const rateOf = (runs: RunRecord[], counts: (run: RunRecord) => boolean): Rate => ({
  count: runs.filter(counts).length,
  total: runs.length,
});

export interface RunSummary {
  completion: Rate;
  days: { date: LocalDate; completion: Rate; completed: RunRecord[] }[];
  routines: { latest: RunRecord; completion: Rate; onTime: Rate }[];
}

/** `runs` are in the order of their start. */
export function summariseRuns(period: Period, runs: RunRecord[]): RunSummary {
  const counted = runs.filter((run) => !run.excused && (isCompleted(run) || run.state === 'missed'));
  const byDate = groupedBy(counted, (run) => run.date);
  return {
    completion: rateOf(counted, isCompleted),
    days: datesBetween(period.first, period.last).map((date) => {
      const ofDay = byDate.get(date) ?? [];
      return { date, completion: rateOf(ofDay, isCompleted), completed: ofDay.filter(isCompleted) };
    }),
    routines: [...groupedBy(counted, (run) => run.routineId).values()].flatMap((ofRoutine) =>
      ofRoutine.slice(-1).map((latest) => ({
        latest,
        completion: rateOf(ofRoutine, isCompleted),
        onTime: rateOf(ofRoutine.filter(isStarted), (run) => run.onTime === true),
      })),
    ),
  };
}

export interface ActivityAverage {
  templateId: string;
  name: string;
  timesDone: number;
  averageSeconds: number;
  plannedSeconds: number;
}

export interface StarTotals {
  earned: number;
  spent: number;
}

export interface Report extends RunSummary {
  activities: ActivityAverage[];
  stars: StarTotals;
}
