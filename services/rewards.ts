import type { Sql } from '@/db/database';
import { markActiveGoal, selectGoals, selectPendingClaims } from '@/db/rewards';
import { putRows, updateRow } from '@/db/rows';
import type { Device } from '@/device/device';
import { cleanText } from '@/domain/input';
import { withId } from '@/domain/lists';
import { activeGoal, canApprove, canClaim } from '@/domain/rewards';
import type { Claim, GoalPlan } from '@/domain/types';

import { removeUnusedPhotos } from './photos';
import { balanceOf, recordStars } from './stars';
import { write, type Write } from './write';

async function keepOneGoalActive(sql: Sql, childId: string): Promise<void> {
  const goal = activeGoal((await selectGoals(sql)).filter((other) => other.childId === childId));
  if (goal && !goal.active) await markActiveGoal(sql, goal);
}

const decide = ({ sql, now }: Write, claim: Claim, state: 'approved' | 'declined'): Promise<void> =>
  updateRow(sql, 'RewardClaim', claim.id, { state, decidedAt: now });

export async function saveGoal(device: Device, goal: GoalPlan): Promise<void> {
  const { id, childId, pictureKey, rewardImageUri, starCost } = goal;
  await write(device, async ({ sql }) => {
    const rewardName = cleanText(goal.rewardName);
    await putRows(sql, 'Goal', [{ id, childId, rewardName, pictureKey, rewardImageUri, starCost }]);
    await keepOneGoalActive(sql, childId);
  });
  await removeUnusedPhotos(device);
}

export function chooseActiveGoal(device: Device, goalId: string): Promise<void> {
  return write(device, async ({ sql }) => {
    const goal = withId(await selectGoals(sql), goalId);
    if (goal) await markActiveGoal(sql, goal);
  });
}

/** The row is archived, since past claims hang from it. */
export async function deleteGoal(device: Device, goalId: string): Promise<void> {
  await write(device, async (context) => {
    const { sql } = context;
    const goal = withId(await selectGoals(sql), goalId);
    if (!goal) return;
    const claim = (await selectPendingClaims(sql)).find((pending) => pending.goalId === goalId);
    if (claim) await decide(context, claim, 'declined');
    await updateRow(sql, 'Goal', goalId, { archived: true, active: false, rewardImageUri: null });
    await keepOneGoalActive(sql, goal.childId);
  });
  await removeUnusedPhotos(device);
}

export function askForReward(device: Device, goalId: string): Promise<void> {
  return write(device, async (context) => {
    const { sql, now, newId } = context;
    const goal = withId(await selectGoals(sql), goalId);
    if (!goal || !canClaim(goal, await selectPendingClaims(sql), balanceOf(context, goal.childId))) return;
    const { childId, rewardName, starCost } = goal;
    await putRows(sql, 'RewardClaim', [
      { id: newId(), goalId, childId, rewardName, starCost, state: 'pending', createdAt: now },
    ]);
  });
}

export function approveClaim(device: Device, claimId: string): Promise<void> {
  return write(device, async (context) => {
    const claim = withId(await selectPendingClaims(context.sql), claimId);
    if (!claim || !canApprove(claim, balanceOf(context, claim.childId))) return;
    await decide(context, claim, 'approved');
    await recordStars(context, claim.childId, [
      { delta: -claim.starCost, reason: 'reward', refId: claim.id },
    ]);
  });
}

export function declineClaim(device: Device, claimId: string): Promise<void> {
  return write(device, async (context) => {
    const claim = withId(await selectPendingClaims(context.sql), claimId);
    if (claim) await decide(context, claim, 'declined');
  });
}
