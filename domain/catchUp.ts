import { dateAt, datesBetween, instantOf, midnightAfter, shiftDate } from './calendar';
import { closesAt, isStarted, opensAt, PENDING, plannedRun, runningStep } from './runs';
import type { Instant, LocalDate, Routine, Run } from './types';

/** A longer absence is more likely a wrong clock than a year of missed mornings. */
const MAX_GAP_DAYS = 400;

/** The stretch of time over which a routine's runs are brought up to date. */
export interface Span {
  routine: Routine;
  now: Instant;
  today: LocalDate;
  rewoundOn: LocalDate | null;
  /** The routine's last save, as it counts on the present clock. */
  savedAt: Instant;
  /** The routine has been as it is now since this instant. Earlier cutoffs are history. */
  since: Instant;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

function rewindDate({ savedAt, rewoundOn }: Routine, oldest: LocalDate, now: Instant): LocalDate | null {
  if (savedAt <= now) return null;
  const today = dateAt(now);
  return rewoundOn && rewoundOn >= oldest && rewoundOn <= today ? rewoundOn : today;
}

/**
 * `lastRunDate` is that of the latest run, up to today, that was made from the routine's present revision or was
 * played. A played day really came, so what precedes it is history even if a slow clock dated a save earlier.
 */
export function spanOf(routine: Routine, lastRunDate: LocalDate | null, now: Instant): Span {
  const today = dateAt(now);
  const oldest = shiftDate(today, -MAX_GAP_DAYS);
  const rewoundOn = rewindDate(routine, oldest, now);
  // When a save lies ahead, either clock may be the wrong one. This one is believed once it lasts into a new day.
  const savedAt = rewoundOn ? midnightAfter(rewoundOn) : routine.savedAt;
  const lastRunAt = lastRunDate ? Math.min(now, instantOf(lastRunDate, routine.startTime)) : -Infinity;
  const known = Math.max(savedAt <= now ? savedAt : -Infinity, lastRunAt);
  const since = known >= instantOf(oldest) ? known : now;
  return {
    routine,
    now,
    today,
    rewoundOn,
    savedAt,
    since,
    firstDate: shiftDate(dateAt(since), -1),
    lastDate: shiftDate(today, 1),
  };
}

/** The run that belongs on a date, before the passing of time is applied to it. */
function followRoutine(
  { routine, now, today, savedAt, since }: Span,
  date: LocalDate,
  stored?: Run,
): Run | null {
  if (stored && isStarted(stored)) return stored;
  const planned = plannedRun(routine, date);
  const due =
    planned && planned.cutoffAt >= since && (date <= today || now >= opensAt(planned)) ? planned : null;
  if (!stored) return due;

  const edited = stored.routineRevision !== routine.revision;
  // Planning an unedited run again moves it to the present time zone.
  if (stored.state === 'notStarted') return edited ? due : planned;

  const reopens = due !== null && due.cutoffAt >= now && (!edited || date >= today);
  // Only a clock that ran ahead can mark a run missed before an edit that precedes its cutoff.
  const missedInAdvance = edited && savedAt <= now && date <= today && stored.cutoffAt >= since;
  return reopens || missedInAdvance ? due : stored;
}

function followClock(run: Run, now: Instant): Run {
  const missed = now > run.cutoffAt && (run.state === 'notStarted' || run.state === 'inProgress');
  const abandoned = now > closesAt(run) && runningStep(run);
  if (!missed && !abandoned) return run;
  const steps = run.steps.map((step) => (step === abandoned ? { ...step, ...PENDING } : step));
  return { ...run, state: 'missed', steps };
}

const COMPARED = ['routineRevision', 'state', 'startsAt', 'limitAt', 'cutoffAt', 'excused'] as const;

const isSame = (a: Run, b: Run): boolean =>
  COMPARED.every((field) => a[field] === b[field]) && runningStep(a) === runningStep(b);

export interface RunChange {
  before: Run | null;
  after: Run | null;
}

/** What brings one routine's runs to now. `stored` holds those in the span, and any earlier ones left open. */
export function catchUpRoutine(span: Span, stored: Run[], dayOff: LocalDate | null): RunChange[] {
  const byDate = new Map(stored.map((run) => [run.date, run]));
  const scheduled = span.routine.active ? datesBetween(span.firstDate, span.lastDate) : [];

  return [...new Set([...byDate.keys(), ...scheduled])].flatMap((date): RunChange[] => {
    const before = byDate.get(date);
    const run = followRoutine(span, date, before);
    if (!run) return before ? [{ before, after: null }] : [];
    const after = followClock({ ...run, excused: before?.excused ?? date === dayOff }, span.now);
    return before && isSame(before, after) ? [] : [{ before: before ?? null, after }];
  });
}
