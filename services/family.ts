import { selectActivities } from '@/db/activities';
import { selectChildren } from '@/db/children';
import { selectClaimsDecided, selectGoals, selectPendingClaims } from '@/db/rewards';
import { selectRoutines } from '@/db/routines';
import { selectRunsAround } from '@/db/runs';
import { selectSettings } from '@/db/settings';
import { selectStarTotals } from '@/db/stars';
import type { Device } from '@/device/device';
import { dateAt, HOUR } from '@/domain/calendar';
import type { Child, Family, Profile } from '@/domain/types';

import { libraryOf } from './library';

const ANSWER_SHOWN_FOR = 24 * HOUR;

/** All that the screens show, reports aside, in one consistent reading. */
export function loadFamily({ database, clock }: Device): Promise<Family> {
  return database.read(async (sql) => {
    const readAt = clock.now();
    const today = dateAt(readAt);
    // Asked together, because a statement's round trips cost more than its work.
    const [settings, children, routines, runs, goals, answered, pending, activities] = await Promise.all([
      selectSettings(sql),
      selectChildren(sql),
      selectRoutines(sql),
      selectRunsAround(sql, today),
      selectGoals(sql),
      selectClaimsDecided(sql, readAt - ANSWER_SHOWN_FOR, readAt),
      selectPendingClaims(sql),
      selectActivities(sql),
    ]);

    const profileOf = async (child: Child): Promise<Profile> => {
      const own = <Row extends { childId: string }>(rows: Row[]): Row[] =>
        rows.filter((row) => row.childId === child.id);
      return {
        ...child,
        routines: own(routines).filter((routine) => !routine.archived),
        runs: own(runs),
        goals: own(goals),
        claims: own([...answered, ...pending]),
        starsToday: (await selectStarTotals(sql, child.id, { first: today, last: today })).earned,
      };
    };
    const library = libraryOf(activities, settings.language);
    return { readAt, settings, library, children: await Promise.all(children.map(profileOf)) };
  });
}
