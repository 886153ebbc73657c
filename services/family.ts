import { selectChildren } from '@/db/children';
import { selectClaimsDecided, selectGoals, selectPendingClaims } from '@/db/rewards';
import { selectRoutines } from '@/db/routines';
import { selectRunsIn } from '@/db/runs';
import { selectSettings } from '@/db/settings';
import { selectStarTotals } from '@/db/stars';
import type { Device } from '@/device/device';
import { dateAt, HOUR, shiftDate } from '@/domain/calendar';
import type { Family, Profile } from '@/domain/types';

import { readLibrary } from './library';

const ANSWER_SHOWN_FOR = 24 * HOUR;

/** All that the screens show, reports aside, in one consistent reading. */
export function loadFamily({ database, clock }: Device): Promise<Family> {
  return database.read(async (sql) => {
    const readAt = clock.now();
    const today = dateAt(readAt);
    const settings = await selectSettings(sql);
    const routines = (await selectRoutines(sql)).filter((routine) => !routine.archived);
    const runs = await selectRunsIn(sql, { first: shiftDate(today, -1), last: shiftDate(today, 1) });
    const goals = await selectGoals(sql);
    const claims = [
      ...(await selectClaimsDecided(sql, readAt - ANSWER_SHOWN_FOR, readAt)),
      ...(await selectPendingClaims(sql)),
    ];

    const children: Profile[] = [];
    for (const child of await selectChildren(sql)) {
      const own = <Row extends { childId: string }>(rows: Row[]): Row[] =>
        rows.filter((row) => row.childId === child.id);
      const { earned } = await selectStarTotals(sql, child.id, { first: today, last: today });
      children.push({
        ...child,
        routines: own(routines),
        runs: own(runs),
        goals: own(goals),
        claims: own(claims),
        starsToday: earned,
      });
    }
    return { readAt, settings, children, library: await readLibrary(sql, settings.language) };
  });
}
