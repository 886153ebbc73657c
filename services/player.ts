import { applyRunChanges, selectRun } from '@/db/runs';
import type { Device } from '@/device/device';
import { withId } from '@/domain/lists';
import { finish, start, undo, type Move, type StepOutcome } from '@/domain/play';
import type { Problem, Run, Step } from '@/domain/types';

import { balanceOf, recordStars } from './stars';
import { write, type Write } from './write';

type StepRef = Pick<Step, 'id' | 'runId'>;

/** Loads a run, lets the rules decide, and stores their move. Null means that there was nothing to do. */
function play<Decision extends Move | Problem>(
  device: Device,
  runId: string,
  decide: (run: Run, context: Write) => Decision | null,
): Promise<Decision | null> {
  return write(device, async (context) => {
    const run = await selectRun(context.sql, runId);
    if (!run) return null;
    const decision = decide(run, context);
    if (decision && 'run' in decision) {
      await applyRunChanges(context.sql, [{ before: run, after: decision.run }]);
      await recordStars(context, run.childId, decision.stars);
    }
    return decision;
  });
}

export const startRun = (device: Device, runId: string): Promise<Move | null> =>
  play(device, runId, (run, { routines, now }) => start(run, withId(routines, run.routineId), now));

export const finishStep = (device: Device, step: StepRef, outcome: StepOutcome): Promise<Move | null> =>
  play(device, step.runId, (run, { now }) => finish(run, step.id, outcome, now));

export const undoStep = (device: Device, step: StepRef): Promise<Move | Problem | null> =>
  play(device, step.runId, (run, context) =>
    undo(run, step.id, balanceOf(context, run.childId), context.now),
  );
