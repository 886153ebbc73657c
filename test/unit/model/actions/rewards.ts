import * as fc from 'fast-check';

import {
  approveClaim,
  askForReward,
  chooseActiveGoal,
  declineClaim,
  deleteGoal,
  saveGoal,
} from '@/services/rewards';

const goals = ({ model }) => model.goals;

/** The latest claim may be decided already, as on a screen that is out of date. */
const claims = ({ model }) => [...model.pendingClaims, ...model.claims.slice(-1)];

// A price of the whole balance leaves nothing for a second claim or an Undo.
const price = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.constant('wholeBalance'));
const taps = fc.integer({ min: 1, max: 3 });

const atOnce = (length: number, tap) => Promise.all(Array.from({ length }, tap));

function savePrice({ device, model }, goal, { price }) {
  goal.starCost = price === 'wholeBalance' ? Math.max(1, model.balanceOf(goal.childId)) : price;
  return saveGoal(device, { ...goal, rewardName: 'Film', pictureKey: 'film', rewardImageUri: null });
}

function addGoal(world, child, args) {
  const goal = { id: world.device.newId(), childId: child.id };
  world.model.goals.push(goal);
  return savePrice(world, goal, args);
}

async function ask(world, { id: goalId, childId, starCost }, { taps }) {
  const { device, model } = world;
  await atOnce(taps, () => askForReward(device, goalId));
  const awaited = model.pendingClaims.some((claim) => claim.goalId === goalId);
  if (awaited || model.balanceOf(childId) < starCost) return;
  const [newest] = world.rows('SELECT id FROM RewardClaim ORDER BY rowid DESC LIMIT 1');
  model.claims.push({ id: newest?.id, goalId, childId, starCost, state: 'pending' });
}

async function approve(world, claim, { taps }) {
  await atOnce(taps, () => approveClaim(world.device, claim.id));
  if (claim.state !== 'pending') return;
  const affordable = world.model.balanceOf(claim.childId) >= claim.starCost;
  if (affordable) claim.state = 'approved';
  world.count(affordable ? 'approvals' : 'approvalsShortOfStars');
}

export const REWARD_ACTIONS = {
  addGoal: { weight: 8, targets: ({ model }) => model.children, args: { price }, run: addGoal },
  repriceGoal: { weight: 18, targets: goals, args: { price }, run: savePrice },
  chooseGoal: {
    weight: 5,
    targets: goals,
    async run({ device, model }, goal) {
      await chooseActiveGoal(device, goal.id);
      model.child(goal.childId).chosenGoalId = goal.id;
    },
  },
  deleteGoal: {
    weight: 7,
    targets: goals,
    async run({ device, model }, goal) {
      await deleteGoal(device, goal.id);
      model.goals = model.goals.filter((other) => other !== goal);
      for (const claim of model.pendingClaims) if (claim.goalId === goal.id) claim.state = 'declined';
    },
  },
  claim: { weight: 35, targets: goals, args: { taps }, run: ask },
  approve: { weight: 30, targets: claims, args: { taps }, run: approve },
  spendTheBalanceTwice: {
    weight: 20,
    targets: ({ model }) => model.startedRuns.slice(-1).filter((run) => run.stars > 0),
    args: { taps },
    async run(world, { childId }, args) {
      const { model } = world;
      for (let count = 0; count < 2; count++) {
        await addGoal(world, model.child(childId), { price: 'wholeBalance' });
        await ask(world, model.goals.at(-1), args);
      }
      for (const claim of model.claims.slice(-2)) await approve(world, claim, args);
    },
  },
  decline: {
    weight: 10,
    targets: claims,
    async run({ device }, claim) {
      await declineClaim(device, claim.id);
      if (claim.state === 'pending') claim.state = 'declined';
    },
  },
};
