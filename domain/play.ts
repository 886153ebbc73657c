import { SECOND } from './calendar';
import { sumOf } from './lists';
import { isFinished, isPlayable, PENDING, runningStep, stepsOf } from './runs';
import { elapsedMs } from './timer';
import type { Instant, Problem, Routine, Run, StarChange, Step } from './types';

export const ON_TIME_BONUS = 2;

export type StepOutcome = 'done' | 'skipped';

/** A run's next state, with the stars that change hands in the same transaction. */
export interface Move {
  run: Run;
  stars: StarChange[];
}

function startNextStep(steps: Step[], now: Instant): Step[] {
  const next = steps.find((step) => step.state === 'pending');
  return steps.map((step) => (step === next ? { ...step, state: 'running', startedAt: now } : step));
}

export function start(run: Run, routine: Routine | undefined, now: Instant): Move | null {
  if (!isPlayable(run, now) || runningStep(run)) return null;
  const steps = startNextStep(stepsOf(run, routine), now);
  const state = run.state === 'notStarted' ? 'inProgress' : run.state;
  return { run: { ...run, state, startedAt: run.startedAt ?? now, steps }, stars: [] };
}

export function finish(run: Run, stepId: string, outcome: StepOutcome, now: Instant): Move | null {
  const step = runningStep(run);
  if (step?.id !== stepId || run.excused) return null;

  const done = outcome === 'done';
  const finished: Step = {
    ...step,
    state: outcome,
    doneAt: now,
    secondsTaken: done ? Math.floor(elapsedMs(step, now) / SECOND) : null,
    starsAwarded: done ? step.stars : 0,
  };
  const steps = startNextStep(
    run.steps.map((other) => (other === step ? finished : other)),
    now,
  );
  const payment: StarChange = { delta: finished.starsAwarded, reason: 'activity', refId: step.id };
  if (!steps.every(isFinished)) return { run: { ...run, steps }, stars: [payment] };

  const state = run.state === 'missed' ? 'missed' : 'completed';
  const onTime = state === 'completed' && now <= run.limitAt;
  const ended: Run = { ...run, steps, state, finishedAt: now, onTime };
  return { run: ended, stars: [payment, { delta: bonusOf(ended), reason: 'routineBonus', refId: run.id }] };
}

const bonusOf = (run: Run): number => (run.onTime ? ON_TIME_BONUS : 0);

export const starsEarnedIn = (run: Run): number =>
  sumOf(run.steps, (step) => step.starsAwarded) + bonusOf(run);

export const lastFinishedStep = (run: Run): Step | undefined => run.steps.findLast(isFinished);

const starsToTakeBack = (run: Run): number => (lastFinishedStep(run)?.starsAwarded ?? 0) + bonusOf(run);

export function undoProblem(run: Run, starBalance: number, now: Instant): Problem | null {
  if (now > run.cutoffAt || run.state === 'missed') return { code: 'undoTooLate' };
  return starsToTakeBack(run) > starBalance ? { code: 'starsAlreadySpent' } : null;
}

export function undo(run: Run, stepId: string, starBalance: number, now: Instant): Move | Problem | null {
  const step = lastFinishedStep(run);
  if (step?.id !== stepId || run.excused) return null;
  const problem = undoProblem(run, starBalance, now);
  if (problem) return problem;

  const steps = run.steps.map((other): Step => {
    if (other === step) return { ...step, ...PENDING, state: 'running', startedAt: step.startedAt };
    return other.state === 'running' ? { ...other, ...PENDING } : other;
  });
  return {
    run: { ...run, steps, state: 'inProgress', finishedAt: null, onTime: null },
    stars: [{ delta: -starsToTakeBack(run), reason: 'adjust', refId: step.id }],
  };
}
