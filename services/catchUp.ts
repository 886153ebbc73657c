import { selectChildren } from '@/db/children';
import type { Sql } from '@/db/database';
import { selectRoutines } from '@/db/routines';
import { updateRow } from '@/db/rows';
import { applyRunChanges, selectLastRunDates, selectRunsToCatchUp } from '@/db/runs';
import { dateAt } from '@/domain/calendar';
import { catchUpRoutine, spanOf } from '@/domain/catchUp';
import { groupedBy, withId } from '@/domain/lists';
import type { Child, Instant, Routine } from '@/domain/types';

export interface Household {
  children: Child[];
  routines: Routine[];
}

/** Creates the runs that are due and marks the missed ones. Gives what it read, for the write that follows. */
export async function catchUpRuns(sql: Sql, now: Instant): Promise<Household> {
  const today = dateAt(now);
  const [children, routines, lastRuns] = await Promise.all([
    selectChildren(sql),
    selectRoutines(sql),
    selectLastRunDates(sql, today),
  ]);
  const spans = routines.map((routine) => spanOf(routine, withId(lastRuns, routine.id)?.date ?? null, now));
  const stored = groupedBy(await selectRunsToCatchUp(sql, spans, today), (run) => run.routineId);

  const changes = spans.flatMap((span) => {
    const { id, childId } = span.routine;
    return catchUpRoutine(span, stored.get(id) ?? [], withId(children, childId)?.dayOff ?? null);
  });
  await applyRunChanges(sql, changes);
  for (const { routine, rewoundOn } of spans) {
    if (rewoundOn !== routine.rewoundOn) await updateRow(sql, 'Routine', routine.id, { rewoundOn });
  }
  return { children, routines };
}
