import { groupedBy } from '@/domain/lists';
import type { Instant, Routine, RoutineItem } from '@/domain/types';

import type { Sql } from './database';
import { IN_LIST, putRows, selectRows } from './rows';

/** Archived routines included. */
export async function selectRoutines(sql: Sql): Promise<Routine[]> {
  const [routines, items] = await Promise.all([
    selectRows<Omit<Routine, 'items'>>(sql, 'SELECT * FROM Routine ORDER BY sortOrder'),
    selectRows<Routine['items'][number] & { routineId: string }>(
      sql,
      `SELECT item.id, routineId, templateId, minutes, stars, name, animationKey, imageUri, spokenLabel
       FROM RoutineItem item JOIN ActivityTemplate template ON template.id = templateId
       ORDER BY routineId, position`,
    ),
  ]);
  const byRoutine = groupedBy(items, (item) => item.routineId);
  return routines.map((routine) => ({ ...routine, items: byRoutine.get(routine.id) ?? [] }));
}

type RoutineToSave = Omit<Routine, 'items' | 'savedAt' | 'rewoundOn'> & { items: RoutineItem[] };

/** Saves the next revision of a routine, with its items. Every change to a routine goes through here. */
export async function putRoutine(
  sql: Sql,
  { items, ...routine }: RoutineToSave,
  now: Instant,
): Promise<void> {
  await putRows(sql, 'Routine', [
    { ...routine, savedAt: now, rewoundOn: null, revision: routine.revision + 1 },
  ]);
  await sql.runAsync(`DELETE FROM RoutineItem WHERE routineId = ? AND id NOT ${IN_LIST}`, [
    routine.id,
    JSON.stringify(items.map((item) => item.id)),
  ]);
  await putRows(
    sql,
    'RoutineItem',
    items.map(({ id, templateId, minutes, stars }, position) => ({
      id,
      routineId: routine.id,
      templateId,
      position,
      minutes,
      stars,
    })),
  );
}
