import { instantOf, shiftDate } from '@/domain/calendar';
import type { RunChange, Span } from '@/domain/catchUp';
import { groupedBy, sortedBy } from '@/domain/lists';
import { LATE_GRACE } from '@/domain/runs';
import type { LocalDate, Run, RunRecord, Step } from '@/domain/types';

import type { Sql, SqlValue } from './database';
import { deleteRows, putRows, selectRows } from './rows';

const WITH_RUNNING_STEP = "SELECT runId FROM ItemResult WHERE state = 'running'";

async function withSteps(records: Promise<RunRecord[]>, theirSteps: Promise<Step[]>): Promise<Run[]> {
  const [runs, steps] = await Promise.all([records, theirSteps]);
  const byRun = groupedBy(steps, (step) => step.runId);
  return runs.map((run) => ({ ...run, steps: byRun.get(run.id) ?? [] }));
}

const selectSteps = (sql: Sql, runIds: string, ...params: SqlValue[]): Promise<Step[]> =>
  selectRows(sql, `SELECT * FROM ItemResult WHERE runId IN (${runIds}) ORDER BY runId, position`, ...params);

const selectRuns = (sql: Sql, where: string, ...params: SqlValue[]): Promise<Run[]> =>
  withSteps(
    selectRows(sql, `SELECT * FROM RoutineRun WHERE ${where}`, ...params),
    selectSteps(sql, `SELECT id FROM RoutineRun WHERE ${where}`, ...params),
  );

export const selectRun = async (sql: Sql, runId: string): Promise<Run | undefined> =>
  (await selectRuns(sql, 'id = ?', runId))[0];

/** Today's and tomorrow's runs, and those of yesterday that can be open past midnight. */
export const selectRunsAround = (sql: Sql, today: LocalDate): Promise<Run[]> =>
  selectRuns(
    sql,
    // Naming the children lets SQLite use its index on child and date.
    'childId IN (SELECT id FROM Child) AND date BETWEEN ? AND ? AND (date >= ? OR cutoffAt >= ?)',
    shiftDate(today, -1),
    shiftDate(today, 1),
    today,
    instantOf(today) - LATE_GRACE,
  );

/** For each routine, the date of its latest run up to `today` that was played, or made from it as it is. */
export const selectLastRunDates = (
  sql: Sql,
  today: LocalDate,
): Promise<{ id: string; date: LocalDate | null }[]> =>
  selectRows(
    sql,
    `SELECT id, (
       SELECT date FROM RoutineRun
       WHERE routineId = Routine.id AND date <= ? AND (routineRevision = revision OR startedAt IS NOT NULL)
       ORDER BY date DESC LIMIT 1
     ) AS date FROM Routine`,
    today,
  );

/**
 * The runs inside each routine's span, and earlier ones that are still open or have a step running. Only those
 * last come with their steps, since time changes no other step.
 */
export const selectRunsToCatchUp = (sql: Sql, spans: Span[], today: LocalDate): Promise<Run[]> =>
  withSteps(
    selectRows(
      sql,
      `SELECT * FROM RoutineRun WHERE id IN (
         SELECT run.id FROM json_each(?) span CROSS JOIN RoutineRun run
           ON routineId = span.value ->> 0 AND date BETWEEN span.value ->> 1 AND span.value ->> 2
         UNION ALL SELECT id FROM RoutineRun WHERE state IN ('notStarted', 'inProgress') AND date < ?
         UNION ALL ${WITH_RUNNING_STEP}
       )`,
      JSON.stringify(spans.map((span) => [span.routine.id, span.firstDate, span.lastDate])),
      today,
    ),
    selectSteps(sql, WITH_RUNNING_STEP),
  );

export async function applyRunChanges(sql: Sql, changes: RunChange[]): Promise<void> {
  const removed = changes.flatMap(({ before, after }) => (before && !after ? [before.id] : []));
  const kept = changes.flatMap(({ after }) => after ?? []);
  const changedSteps = changes.flatMap(
    ({ before, after }) => after?.steps.filter((step) => step !== before?.steps[step.position]) ?? [],
  );
  await deleteRows(sql, 'RoutineRun', removed);
  await putRows(
    sql,
    'RoutineRun',
    kept.map(({ steps, ...record }) => record),
  );
  // The running step goes last, as the schema allows a run only one at any moment.
  await putRows(
    sql,
    'ItemResult',
    sortedBy(changedSteps, (step) => Number(step.state === 'running')),
  );
}
