import type { Claim, Goal, Instant } from '@/domain/types';

import type { Sql } from './database';
import { selectRows } from './rows';

export const selectGoals = (sql: Sql): Promise<Goal[]> =>
  selectRows(
    sql,
    `SELECT id, childId, rewardName, pictureKey, rewardImageUri, starCost, active
     FROM Goal WHERE NOT archived ORDER BY rowid`,
  );

export async function markActiveGoal(sql: Sql, goal: Goal): Promise<void> {
  await sql.runAsync('UPDATE Goal SET active = 0 WHERE childId = ? AND active', [goal.childId]);
  await sql.runAsync('UPDATE Goal SET active = 1 WHERE id = ?', [goal.id]);
}

export const selectPendingClaims = (sql: Sql): Promise<Claim[]> =>
  selectRows(sql, 'SELECT * FROM RewardClaim WHERE decidedAt IS NULL ORDER BY rowid');

export const selectClaimsDecided = (sql: Sql, from: Instant, to: Instant): Promise<Claim[]> =>
  selectRows(sql, 'SELECT * FROM RewardClaim WHERE decidedAt BETWEEN ? AND ? ORDER BY decidedAt', from, to);
