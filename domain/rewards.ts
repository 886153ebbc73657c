import type { Claim, Goal } from './types';

export const starsNeeded = (reward: { starCost: number }, starBalance: number): number =>
  Math.max(0, reward.starCost - starBalance);

export const isPending = (claim: Claim): boolean => claim.state === 'pending';

export const isAwaited = (goal: Goal, claims: Claim[]): boolean =>
  claims.some((claim) => claim.goalId === goal.id && isPending(claim));

export const canClaim = (goal: Goal, claims: Claim[], starBalance: number): boolean =>
  starsNeeded(goal, starBalance) === 0 && !isAwaited(goal, claims);

export const canApprove = (claim: Claim, starBalance: number): boolean =>
  isPending(claim) && starsNeeded(claim, starBalance) === 0;

/** The goal that the parent picked, or else the first. */
export const activeGoal = (goals: Goal[]): Goal | undefined => goals.find((goal) => goal.active) ?? goals[0];

/** The answers that a child should hear: each goal's latest claim, if it was decided. */
export const latestAnswers = (claims: Claim[]): Claim[] =>
  claims.filter(
    (claim) => !isPending(claim) && claim === claims.findLast((other) => other.goalId === claim.goalId),
  );
