import { MINUTE, SECOND } from './calendar';
import { totalMinutes } from './routines';
import { isFinished } from './runs';
import type { Instant, Step } from './types';

type Timed = Pick<Step, 'startedAt' | 'minutes'>;

export const elapsedMs = (step: Timed, now: Instant): number => Math.max(0, now - (step.startedAt ?? now));

/** Zero once the time is up, and negative after that. */
export const secondsLeft = (step: Timed, now: Instant): number =>
  step.minutes * 60 - Math.floor(elapsedMs(step, now) / SECOND);

export const isOvertime = (step: Timed, now: Instant): boolean => secondsLeft(step, now) <= 0;

export interface Interval {
  from: Instant;
  to: Instant;
}

export function plannedInterval(step: Timed): Interval {
  const from = step.startedAt ?? 0;
  return { from, to: from + step.minutes * MINUTE };
}

/** "4:59". */
export const clockText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** "4:59" while time remains, then "+0:12". */
export const timerText = (left: number): string =>
  left > 0 ? clockText(left) : `+${clockText(Math.abs(left))}`;

/** How far along the routine the finished steps reach, by planned minutes, from 0 to 1. */
export const paceOf = (steps: Step[]): number => totalMinutes(steps.filter(isFinished)) / totalMinutes(steps);

/** How much of an interval has passed, from 0 to 1. */
export function sharePassed({ from, to }: Interval, now: Instant): number {
  'worklet';
  return Math.min(1, Math.max(0, (now - from) / (to - from)));
}

/** Overtime fills the timer again at the pace at which it emptied. */
export const overtimeInterval = ({ from, to }: Interval): Interval => ({ from: to, to: to + (to - from) });
