import {
  MINUTES_IN_DAY,
  MINUTES_IN_WEEK,
  minuteOfDay,
  minuteOfWeek,
  wallTime,
  weekdaysIn,
  wrap,
} from './calendar';
import { checkInput, TEXT_RULES } from './input';
import { sumOf } from './lists';
import type { Problem, Routine, RoutineKind, RoutinePlan, WallTime } from './types';

const MAX_MINUTES = 240;
const MIN_SLACK_MINUTES = 5;
export const DEFAULT_CUTOFF_MINUTES = 180;

export const SCHOOL_DAYS = 0b0011111;
export const WEEKEND = 0b1100000;
export const EVERY_DAY = SCHOOL_DAYS | WEEKEND;

type Timing = Pick<RoutinePlan, 'startTime' | 'deadline'> & { items: { minutes: number }[] };

const USUAL_TIMES: Record<RoutineKind, Pick<RoutinePlan, 'days' | 'startTime'>> = {
  morning: { days: SCHOOL_DAYS, startTime: '07:00' },
  evening: { days: EVERY_DAY, startTime: '19:00' },
  other: { days: SCHOOL_DAYS, startTime: '16:00' },
};

export function emptyPlan(identity: Pick<RoutinePlan, 'id' | 'childId' | 'kind' | 'name'>): RoutinePlan {
  return { ...identity, ...USUAL_TIMES[identity.kind], deadline: null, active: false, items: [] };
}

/** A paused routine counts as on: it keeps its place in the week, so that Resume can't cause a clash. */
export const isSwitchedOn = (routine: Routine): boolean => routine.active || routine.paused;

export const SWITCHED_OFF = { active: false, paused: false };

export function switchState(switchedOn: boolean, childPaused: boolean): Pick<Routine, 'active' | 'paused'> {
  return { active: switchedOn && !childPaused, paused: switchedOn && childPaused };
}

export function planOf(routine: Routine): RoutinePlan {
  const { id, childId, name, kind, days, startTime, deadline } = routine;
  const items = routine.items.map(({ id, templateId, minutes, stars }) => ({
    id,
    templateId,
    minutes,
    stars,
  }));
  return { id, childId, name, kind, days, startTime, deadline, active: isSwitchedOn(routine), items };
}

export const totalMinutes = (items: { minutes: number }[]): number => sumOf(items, (item) => item.minutes);

const endMinute = (timing: Omit<Timing, 'deadline'>): number =>
  minuteOfDay(timing.startTime) + totalMinutes(timing.items);

/** A round time with a fifth or so to spare. Null if the steps pass midnight, which a deadline can't. */
export function deadlineThatFits(timing: Omit<Timing, 'deadline'>): WallTime | null {
  const end = endMinute(timing);
  if (end >= MINUTES_IN_DAY) return null;
  const slack = Math.max(MIN_SLACK_MINUTES, totalMinutes(timing.items) / 5);
  return wallTime(Math.min(Math.ceil((end + slack) / 5) * 5, MINUTES_IN_DAY - 1));
}

interface Outlook {
  endTime: WallTime;
  cutoffTime: WallTime;
  /** Negative when the steps add up past the cutoff. */
  spareMinutes: number;
}

export function outlookOf(timing: Timing): Outlook {
  const end = endMinute(timing);
  const cutoff = timing.deadline
    ? minuteOfDay(timing.deadline)
    : minuteOfDay(timing.startTime) + DEFAULT_CUTOFF_MINUTES;
  return { endTime: wallTime(end), cutoffTime: wallTime(cutoff), spareMinutes: cutoff - end };
}

export function itemStartTimes({ startTime, items }: Omit<Timing, 'deadline'>): WallTime[] {
  return items.map((_, index) => wallTime(endMinute({ startTime, items: items.slice(0, index) })));
}

function occupiedMinutes(timing: Timing): number {
  const end = Math.max(endMinute(timing), timing.deadline ? minuteOfDay(timing.deadline) : 0);
  return end - minuteOfDay(timing.startTime);
}

function findOverlap(plan: RoutinePlan, routines: Routine[]): Problem | null {
  const starts = weekdaysIn(plan.days).map((weekday) => minuteOfWeek(weekday, plan.startTime));
  for (const other of routines) {
    if (other.id === plan.id || other.childId !== plan.childId || !isSwitchedOn(other)) continue;
    const length = occupiedMinutes(other);
    const weekday = weekdaysIn(other.days).find((day) =>
      starts.some((start) => {
        const gap = start - minuteOfWeek(day, other.startTime);
        return wrap(gap, MINUTES_IN_WEEK) < length || wrap(-gap, MINUTES_IN_WEEK) < occupiedMinutes(plan);
      }),
    );
    if (weekday) {
      const to = wallTime(minuteOfDay(other.startTime) + length);
      return { code: 'overlap', routineName: other.name, weekday, from: other.startTime, to };
    }
  }
  return null;
}

type PlanProblems = Partial<Record<'name' | 'days' | 'startTime' | 'deadline' | 'items', Problem>>;

/** What stops a plan from being saved beside `routines`, by the field to change. */
export function checkPlan(plan: RoutinePlan, routines: Routine[]): PlanProblems {
  const problems: PlanProblems = {};
  const minutes = totalMinutes(plan.items);
  const overlap = plan.active && findOverlap(plan, routines);
  const badName = checkInput(plan.name, TEXT_RULES.name);
  if (badName) problems.name = badName;
  if (plan.days === 0) problems.days = { code: 'noDays' };
  if (plan.deadline && plan.deadline <= plan.startTime) problems.deadline = { code: 'deadlineNotAfterStart' };
  if (plan.active && minutes === 0) problems.items = { code: 'noItems' };
  if (minutes > MAX_MINUTES) problems.items = { code: 'routineTooLong', max: MAX_MINUTES, actual: minutes };
  if (overlap) problems.startTime = overlap;
  return problems;
}
