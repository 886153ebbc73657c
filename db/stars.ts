import { instantOf, midnightAfter } from '@/domain/calendar';
import type { Period, StarTotals } from '@/domain/reports';

import type { Sql } from './database';
import { selectRows } from './rows';

/** Stars earned are net of undo, which is the adjustment that names a step, and never below zero. */
export async function selectStarTotals(
  sql: Sql,
  childId: string,
  { first, last }: Period,
): Promise<StarTotals> {
  const [totals] = await selectRows<StarTotals>(
    sql,
    `SELECT max(0, total(delta) FILTER (WHERE reason != 'reward' AND refId IS NOT NULL)) AS earned,
            abs(total(delta) FILTER (WHERE reason = 'reward')) AS spent
     FROM StarLedger WHERE childId = ? AND at >= ? AND at < ?`,
    childId,
    instantOf(first),
    midnightAfter(last),
  );
  return totals ?? { earned: 0, spent: 0 };
}
