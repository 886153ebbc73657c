import { putRows } from '@/db/rows';
import { applyRunChanges } from '@/db/runs';
import type { Device } from '@/device/device';
import { dateAt, datesBetween, instantOf, MINUTE, shiftDate } from '@/domain/calendar';
import { sumOf, withId } from '@/domain/lists';
import { finish, start } from '@/domain/play';
import { activeGoal } from '@/domain/rewards';
import { plannedRun } from '@/domain/runs';
import type { Claim, Instant, Routine, Run, StarChange } from '@/domain/types';
import { loadFamily } from '@/services/family';

export interface HistorySeed {
  /** How many days before today were lived. */
  days: number;
  seed: number;
}

type Payment = StarChange & { childId: string; at: Instant };

const CHANCE = { untouched: 0.06, skipped: 0.03 };
const DAYS_IN_BATCH = 30;

/** Park and Miller's generator: enough for a history that is the same for the same seed. */
function randomFrom(seed: number): () => number {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(seed) * 7919 + 104729) % MODULUS;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}

/** Plays a run by the app's own rules, at a child's uneven pace. */
function live(planned: Run, routine: Routine, random: () => number): { run: Run; payments: Payment[] } {
  let now = planned.startsAt + Math.round(random() * 3 * MINUTE);
  let run = random() < CHANCE.untouched ? undefined : start(planned, routine, now)?.run;
  if (!run) return { run: { ...planned, state: 'missed' }, payments: [] };

  const payments = [];
  const dawdle = 0.7 + random() * 0.55;
  for (const step of run.steps) {
    now += Math.round(step.minutes * MINUTE * dawdle * (0.7 + random() * 0.6));
    const current: Run = now > run.cutoffAt ? { ...run, state: 'missed' } : run;
    const move = finish(current, step.id, random() < CHANCE.skipped ? 'skipped' : 'done', now);
    run = move?.run ?? current;
    for (const change of move?.stars ?? []) payments.push({ ...change, childId: run.childId, at: now });
  }
  return { run, payments: payments.filter((payment) => payment.delta !== 0) };
}

/** Gives new children a past. It is written in bulk, since years of single taps would take an hour. */
export async function seedHistory(
  device: Device,
  childIds: string[],
  { days, seed }: HistorySeed,
): Promise<void> {
  const family = await loadFamily(device);
  const children = childIds.flatMap((id) => withId(family.children, id) ?? []);
  const today = dateAt(family.readAt);
  const dates = datesBetween(shiftDate(today, -days), shiftDate(today, -1));
  const random = randomFrom(seed);

  while (dates.length > 0) {
    const runs: Run[] = [];
    const ledger: Payment[] = [];
    const claims: Claim[] = [];
    for (const date of dates.splice(0, DAYS_IN_BATCH)) {
      for (const child of children) {
        const goal = activeGoal(child.goals);
        if (goal && child.starBalance >= goal.starCost) {
          const { id: goalId, childId, rewardName, starCost } = goal;
          const [id, at] = [device.newId(), instantOf(date, '06:00')];
          claims.push({
            id,
            goalId,
            childId,
            rewardName,
            starCost,
            state: 'approved',
            createdAt: at,
            decidedAt: at,
          });
          ledger.push({ childId, at, delta: -starCost, reason: 'reward', refId: id });
          child.starBalance -= starCost;
        }
        for (const routine of child.routines) {
          const planned = plannedRun(routine, date);
          if (!planned || planned.cutoffAt >= family.readAt) continue;
          const { run, payments } = live(planned, routine, random);
          runs.push(run);
          ledger.push(...payments);
          child.starBalance += sumOf(payments, (payment) => payment.delta);
        }
      }
    }
    await device.database.transaction(async (sql) => {
      await applyRunChanges(
        sql,
        runs.map((after) => ({ before: null, after })),
      );
      await putRows(sql, 'RewardClaim', claims);
      await putRows(
        sql,
        'StarLedger',
        ledger.map((payment) => ({ id: device.newId(), ...payment })),
      );
    });
  }
}
