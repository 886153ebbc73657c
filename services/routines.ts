import { putRoutine } from '@/db/routines';
import type { Device } from '@/device/device';
import { cleanText } from '@/domain/input';
import { withId } from '@/domain/lists';
import { checkPlan, SWITCHED_OFF, switchState } from '@/domain/routines';
import type { Problem, RoutinePlan } from '@/domain/types';

import { storeActivitiesOf } from './library';
import { writeSchedule } from './write';

/** Gives the reason if the plan was refused. */
export function saveRoutine(device: Device, plan: RoutinePlan): Promise<Problem | null> {
  return writeSchedule(device, async ({ sql, now, children, routines }) => {
    const [problem] = Object.values(checkPlan(plan, routines));
    if (problem) return problem;

    const own = routines.filter((routine) => routine.childId === plan.childId);
    const { sortOrder, revision } = withId(own, plan.id) ?? { sortOrder: own.length, revision: 0 };
    const state = switchState(plan.active, withId(children, plan.childId)?.paused ?? false);
    await storeActivitiesOf(sql, plan.items);
    await putRoutine(
      sql,
      { ...plan, ...state, name: cleanText(plan.name), archived: false, sortOrder, revision },
      now,
    );
    return null;
  });
}

/** The row is archived, since past runs hang from it. */
export function deleteRoutine(device: Device, routineId: string): Promise<void> {
  return writeSchedule(device, async ({ sql, now, routines }) => {
    const routine = withId(routines, routineId);
    if (routine) await putRoutine(sql, { ...routine, ...SWITCHED_OFF, archived: true, items: [] }, now);
  });
}
