import type { ActivityAverage, Period } from '@/domain/reports';
import type { RunRecord } from '@/domain/types';

import type { Sql } from './database';
import { selectRows } from './rows';

export const selectRunRecords = (sql: Sql, childId: string, { first, last }: Period): Promise<RunRecord[]> =>
  selectRows(
    sql,
    'SELECT * FROM RoutineRun WHERE childId = ? AND date BETWEEN ? AND ? ORDER BY startsAt',
    childId,
    first,
    last,
  );

/** Beside `max()`, SQLite takes a bare column from that same row: an activity goes by its latest name. */
export const selectActivityAverages = (
  sql: Sql,
  childId: string,
  { first, last }: Period,
): Promise<ActivityAverage[]> =>
  selectRows(
    sql,
    `SELECT templateId, step.name, max(doneAt) AS lastDoneAt, count(*) AS timesDone,
            round(avg(secondsTaken)) AS averageSeconds, round(avg(minutes) * 60) AS plannedSeconds
     FROM RoutineRun run CROSS JOIN ItemResult step ON step.runId = run.id
     WHERE childId = ? AND date BETWEEN ? AND ? AND NOT excused AND step.state = 'done'
     GROUP BY templateId ORDER BY averageSeconds - plannedSeconds DESC`,
    childId,
    first,
    last,
  );
