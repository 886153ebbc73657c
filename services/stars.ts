import { putRows } from '@/db/rows';
import { withId } from '@/domain/lists';
import type { StarChange } from '@/domain/types';

import type { Write } from './write';

export const balanceOf = ({ children }: Write, childId: string): number =>
  withId(children, childId)?.starBalance ?? 0;

export function recordStars(
  { sql, now, newId }: Write,
  childId: string,
  changes: StarChange[],
): Promise<void> {
  const rows = changes
    .filter((change) => change.delta !== 0)
    .map((change) => ({ id: newId(), childId, ...change, at: now }));
  return putRows(sql, 'StarLedger', rows);
}
