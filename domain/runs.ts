import { dateAt, hasWeekday, HOUR, instantOf, MINUTE, minuteOfDay, weekdayOf } from './calendar';
import { DEFAULT_CUTOFF_MINUTES, totalMinutes } from './routines';
import type { Instant, LocalDate, Routine, Run, RunRecord, Step, WallTime } from './types';

/** How long before its start a run may be started. */
const EARLY_START = HOUR;
export const LATE_GRACE = HOUR;

export const opensAt = (run: RunRecord): Instant => run.startsAt - EARLY_START;

/** A child who has started may carry on for a while after the cutoff. */
export const closesAt = (run: RunRecord): Instant => run.cutoffAt + (isStarted(run) ? LATE_GRACE : 0);

export const isStarted = (run: RunRecord): boolean => run.startedAt !== null;

export const isFinished = (step: Step): boolean => step.state === 'done' || step.state === 'skipped';

export const runningStep = (run: Run): Step | undefined => run.steps.find((step) => step.state === 'running');

export function isPlayable(run: RunRecord, now: Instant): boolean {
  // A started run survives a clock that is set back to earlier in its day.
  const begun = isStarted(run)
    ? now >= opensAt(run) || run.date <= dateAt(now)
    : now >= opensAt(run) && run.state === 'notStarted';
  return begun && now <= closesAt(run) && run.finishedAt === null && !run.excused;
}

function deadlineInstant(date: LocalDate, startTime: WallTime, deadline: WallTime): Instant {
  const start = instantOf(date, startTime);
  const end = instantOf(date, deadline);
  // When the clocks skip the start time, it can land after the deadline. The deadline then moves along.
  return end > start ? end : start + (minuteOfDay(deadline) - minuteOfDay(startTime)) * MINUTE;
}

/** The untouched run that a routine, as it is now, has on a date. */
export function plannedRun(routine: Routine, date: LocalDate): Run | null {
  if (!routine.active || !hasWeekday(routine.days, weekdayOf(date))) return null;
  const startsAt = instantOf(date, routine.startTime);
  const deadlineAt =
    routine.deadline === null ? null : deadlineInstant(date, routine.startTime, routine.deadline);
  const cutoffAt = deadlineAt ?? startsAt + DEFAULT_CUTOFF_MINUTES * MINUTE;
  return {
    id: `${date}/${routine.id}`,
    routineId: routine.id,
    routineRevision: routine.revision,
    childId: routine.childId,
    date,
    name: routine.name,
    kind: routine.kind,
    stepCount: routine.items.length,
    startsAt,
    limitAt: deadlineAt ?? Math.min(cutoffAt, startsAt + totalMinutes(routine.items) * MINUTE),
    cutoffAt,
    state: 'notStarted',
    startedAt: null,
    finishedAt: null,
    onTime: null,
    excused: false,
    steps: [],
  };
}

export const PENDING = {
  state: 'pending',
  startedAt: null,
  doneAt: null,
  secondsTaken: null,
  starsAwarded: 0,
} as const;

/** A started run's own steps, or those that an untouched one would copy if it started now. */
export function stepsOf(run: Run, routine: Routine | undefined): Step[] {
  if (isStarted(run) || !routine) return run.steps;
  return routine.items.map((item, position) => ({
    id: `${run.id}/${position}`,
    runId: run.id,
    itemId: item.id,
    templateId: item.templateId,
    position,
    name: item.name,
    animationKey: item.animationKey,
    imageUri: item.imageUri,
    spokenLabel: item.spokenLabel,
    minutes: item.minutes,
    stars: item.stars,
    ...PENDING,
  }));
}
