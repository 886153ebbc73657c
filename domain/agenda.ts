import { dateAt, datesBetween, instantOf, midnightAfter, MINUTE, shiftDate } from './calendar';
import { sortedBy, sumOf, withId } from './lists';
import { closesAt, isFinished, isPlayable, isStarted, opensAt, plannedRun, runningStep } from './runs';
import type { Family, Instant, Profile, Run } from './types';

const NIGHT = { from: '19:00', until: '05:00' };

/** What a child can do now. */
export interface Agenda {
  /** The run whose cards Child Home shows. */
  current: Run | undefined;
  /** Every other playable run: open as well, in its hour of grace, or about to begin. */
  offered: Run[];
  /** What Child Home says when there are no cards. */
  rest: 'freeTime' | 'allDone' | 'dayOff' | 'paused' | 'noRoutine';
}

const runsToday = (child: Profile, now: Instant): Run[] =>
  child.runs.filter((run) => run.date === dateAt(now) && !run.excused);

/** The child holds only the latest day off. One that a wrong clock gave earlier shows in its runs. */
export const hasDayOff = (child: Profile, now: Instant): boolean =>
  child.dayOff === dateAt(now) || child.runs.some((run) => run.date === dateAt(now) && run.excused);

function restOf(child: Profile, now: Instant): Agenda['rest'] {
  const today = runsToday(child, now);
  if (child.paused) return 'paused';
  if (hasDayOff(child, now)) return 'dayOff';
  if (today.length > 0 && today.every((run) => run.finishedAt !== null)) return 'allDone';
  return child.routines.some((routine) => routine.active) ? 'freeTime' : 'noRoutine';
}

/** The runs under way, that with the most recently started step first. */
export const runsInProgress = (runs: Run[], now: Instant): Run[] =>
  sortedBy(
    runs.filter((run) => run.state === 'inProgress' && isPlayable(run, now)),
    (run) => -(runningStep(run)?.startedAt ?? 0),
  );

const remindsAt = (run: Run, { settings }: Family): Instant => run.startsAt - settings.leadMinutes * MINUTE;

export function agendaOf(child: Profile, family: Family, notifiedRoutineId?: string): Agenda {
  const now = family.readAt;
  const playable = sortedBy(
    child.runs.filter((run) => isPlayable(run, now)),
    (run) => run.startsAt,
  );
  const underWay = runsInProgress(playable, now);
  const waiting = playable.filter((run) => run.state === 'notStarted' && now >= remindsAt(run, family));
  const open = child.paused ? [] : [...underWay, ...waiting.reverse()];
  const current = open.find((run) => run.routineId === notifiedRoutineId) ?? open[0];
  return { current, offered: playable.filter((run) => run !== current), rest: restOf(child, now) };
}

/** The run that a tap on this child's avatar leads to. */
export function runToPlay(child: Profile, family: Family): Run | undefined {
  const { current, offered } = agendaOf(child, family);
  return current ?? offered[0];
}

/** A finished run's screen stays until the run closes, or until the child is reminded of their next one. */
export function isCelebrated(run: Run, child: Profile, family: Family): boolean {
  if (run.finishedAt === null || family.readAt < opensAt(run) || family.readAt > closesAt(run)) return false;
  const { current } = agendaOf(child, family);
  return !current || remindsAt(current, family) <= run.finishedAt;
}

/** The next start still to come, up to a week ahead. */
export function nextRun(child: Profile, now: Instant): Run | undefined {
  const today = dateAt(now);
  const ahead = plannedRuns(child, datesBetween(today, shiftDate(today, 7))).filter((planned) => {
    const stored = withId(child.runs, planned.id);
    return planned.startsAt > now && !(stored && (isStarted(stored) || stored.excused));
  });
  return sortedBy(ahead, (run) => run.startsAt)[0];
}

const plannedRuns = (child: Profile, dates: string[]): Run[] =>
  child.routines.flatMap((routine) => dates.flatMap((date) => plannedRun(routine, date) ?? []));

/** A routine's kind decides between the day and night look. With no routine on screen, the hour does. */
export function isNight(run: Run | undefined, now: Instant): boolean {
  if (run) return run.kind === 'evening';
  return now >= instantOf(dateAt(now), NIGHT.from) || now < instantOf(dateAt(now), NIGHT.until);
}

/** The share of today's planned steps that are finished, or null with none planned. */
export function shareDoneToday(child: Profile, now: Instant): number | null {
  const runs = runsToday(child, now);
  const planned = sumOf(runs, (run) => run.stepCount);
  return planned === 0 ? null : sumOf(runs, (run) => run.steps.filter(isFinished).length) / planned;
}

/** The first instant at which time alone changes what is stored or shown. */
export function nextBoundary(family: Family): Instant {
  const today = dateAt(family.readAt);
  const runs = family.children.flatMap((child) => [
    ...child.runs,
    ...plannedRuns(child, [shiftDate(today, 1)]),
  ]);
  const boundaries = [
    midnightAfter(today),
    ...Object.values(NIGHT).map((time) => instantOf(today, time)),
    ...runs.flatMap((run) => [opensAt(run), remindsAt(run, family), run.cutoffAt + 1, closesAt(run) + 1]),
  ];
  return Math.min(...boundaries.filter((instant) => instant > family.readAt));
}
