import assert from 'node:assert/strict';

import { catchUp } from '@/services/write';

import { addDays, DAY, HOUR } from './calendar';
import { fallsOn, timesOn } from './timetable';

const assertNoRows = (world, source: string, ...params: unknown[]) =>
  assert.deepEqual(world.rows(source, ...params), []);

const ledgerOf = (world) => world.rows('SELECT * FROM StarLedger ORDER BY rowid');

// One text for each child, since a year of runs is slow to read row by row.
const pastRunsOf = (world, { today, now }) =>
  world.rows(
    `SELECT childId, group_concat(
       concat_ws(' ', id, name, kind, stepCount, startsAt, limitAt, cutoffAt, state, excused), char(10) ORDER BY id
     ) AS runs FROM RoutineRun WHERE startedAt IS NULL AND date < ? AND cutoffAt < ? GROUP BY childId`,
    today,
    now,
  );

const ofRemainingChildren = ({ model }, rows) => rows.filter((row) => model.child(row.childId));

/** What the invariants compare with after the next action. */
export const historyOf = (world) => ({
  today: world.today,
  now: world.now,
  ledger: ledgerOf(world),
  pastRuns: pastRunsOf(world, world),
});

export const INVARIANTS = {
  'no foreign key is broken'(world) {
    assertNoRows(world, 'PRAGMA foreign_key_check');
  },

  "each balance is the ledger's sum and the model's, and not negative"(world) {
    const { model } = world;
    const balances = world.rows(
      `SELECT id, starBalance, (SELECT total(delta) FROM StarLedger WHERE childId = Child.id) AS ledger
       FROM Child ORDER BY rowid`,
    );
    assert.deepEqual(
      balances,
      model.children.map(({ id }) => ({ id, starBalance: model.balanceOf(id), ledger: model.balanceOf(id) })),
    );
    assert.ok(balances.every(({ starBalance }) => starBalance >= 0));
  },

  'each step and bonus is paid once, net of undo, and each claim is charged once'(world) {
    // An undo takes a bonus back under the step's id, so payments add up by run.
    const paid = world.rows(
      `SELECT coalesce(runId, refId) AS subject, sum(delta) AS stars
       FROM StarLedger LEFT JOIN ItemResult ON ItemResult.id = refId GROUP BY subject HAVING sum(delta) != 0`,
    );
    const { startedRuns, claims } = world.model;
    assert.deepEqual(
      Object.fromEntries(paid.map(({ subject, stars }) => [subject, stars])),
      Object.fromEntries([
        ...startedRuns.filter((run) => run.stars > 0).map((run) => [run.id, run.stars]),
        ...claims.filter((claim) => claim.state === 'approved').map((claim) => [claim.id, -claim.starCost]),
      ]),
    );
  },

  'ledger rows are only ever added'(world, before) {
    const kept = ofRemainingChildren(world, before.ledger);
    assert.deepEqual(ledgerOf(world).slice(0, kept.length), kept);
  },

  'claims keep their cost and their answer'(world) {
    const claims = world.rows('SELECT id, goalId, childId, starCost, state FROM RewardClaim ORDER BY rowid');
    assert.deepEqual(claims, world.model.claims);
  },

  'the chosen goal is active, or else the first'(world) {
    const expected = world.model.children.flatMap((child) => {
      const ids = world.model.goals.filter((goal) => goal.childId === child.id).map((goal) => goal.id);
      return ids.includes(child.chosenGoalId) ? child.chosenGoalId : ids.slice(0, 1);
    });
    const active = world.rows('SELECT id FROM Goal WHERE active').map((goal) => goal.id);
    assert.deepEqual(active.sort(), expected.sort());
  },

  'a routine has one run a date, and a run at most one running step'(world) {
    assertNoRows(world, 'SELECT routineId, date FROM RoutineRun GROUP BY 1, 2 HAVING count(*) > 1');
    assertNoRows(
      world,
      "SELECT runId FROM ItemResult WHERE state = 'running' GROUP BY 1 HAVING count(*) > 1",
    );
  },

  'started runs are as they were played, whatever was edited or the clock did'(world) {
    const expected = [...world.model.startedRuns].sort((a, b) => (a.id < b.id ? -1 : 1));
    assert.deepEqual(
      world.rows(
        `SELECT date, name, startsAt, limitAt, cutoffAt, startedAt, finishedAt, state, onTime, excused
         FROM RoutineRun WHERE startedAt IS NOT NULL ORDER BY id`,
      ),
      expected.map((run) => run.row),
    );
    assert.deepEqual(
      world.rows(
        `SELECT name, animationKey, imageUri, spokenLabel, minutes, stars,
                state, startedAt, doneAt, secondsTaken, starsAwarded
         FROM ItemResult ORDER BY runId, position`,
      ),
      expected.flatMap((run) => run.stepRows),
    );
  },

  'no edit adds, changes or removes a past run'(world, before, action) {
    if (action.movesClock) return;
    assert.deepEqual(pastRunsOf(world, before), ofRemainingChildren(world, before.pastRuns));
  },

  'a cutoff still ahead has its run, ready to start if it is untouched'(world) {
    const { model, now, today } = world;
    const dates = [addDays(today, -1), today, addDays(today, 1)];
    const runs = world.rows(
      'SELECT routineId, date, state, startedAt FROM RoutineRun WHERE date IN (?, ?, ?)',
      ...dates,
    );
    for (const date of dates) {
      for (const plan of model.livePlans.filter((plan) => fallsOn(plan, date))) {
        const { startsAt, cutoffAt } = timesOn(plan, date);
        if (now > cutoffAt || (date > today && now < startsAt - HOUR)) continue;
        const run = runs.find((run) => run.routineId === plan.id && run.date === date);
        assert.ok(run, `${plan.id} has no run on ${date}`);
        if (run.startedAt === null && date >= today) assert.equal(run.state, 'notStarted');
      }
    }
  },

  'days on which the app stayed closed have their runs'(world, before) {
    const { model, now, today } = world;
    if (today <= before.today) return;
    // A save that lies ahead, or over 400 days back, points to a wrong clock.
    const trusted = world.rows(
      'SELECT id FROM Routine WHERE savedAt BETWEEN ? AND ?',
      now - 400 * DAY,
      before.now,
    );
    for (const plan of model.livePlans.filter((plan) => trusted.some(({ id }) => id === plan.id))) {
      const runs = world.rows('SELECT date, startedAt FROM RoutineRun WHERE routineId = ?', plan.id);
      for (let date = today; date >= before.today; date = addDays(date, -1)) {
        const run = runs.find((run) => run.date === date);
        // Catch-up starts from the latest run, even one that was played on a clock that ran ahead.
        if (run?.startedAt) break;
        const isDue = fallsOn(plan, date) && timesOn(plan, date).cutoffAt >= before.now;
        assert.ok(run || !isDue, `${plan.id} has no run on ${date}`);
      }
    }
  },

  'a run that waits to be started follows its routine and the time zone'(world) {
    const waiting = world.rows(
      `SELECT routineId, date, name, stepCount, startsAt, limitAt, cutoffAt
       FROM RoutineRun WHERE state = 'notStarted' AND date <= ?`,
      world.today,
    );
    for (const { routineId, date, ...run } of waiting) {
      const plan = world.model.livePlans.find(({ id }) => id === routineId);
      assert.ok(
        plan && fallsOn(plan, date) && world.now <= run.cutoffAt,
        `${routineId} is not due on ${date}`,
      );
      assert.deepEqual(run, { name: plan.name, stepCount: plan.items.length, ...timesOn(plan, date) });
    }
  },

  'a day off also covers runs that appear later that day'(world) {
    for (const child of world.model.children.filter(({ dayOff }) => dayOff === world.today)) {
      assertNoRows(
        world,
        'SELECT id FROM RoutineRun WHERE childId = ? AND date = ? AND startedAt IS NULL AND NOT excused',
        child.id,
        child.dayOff,
      );
    }
  },

  async 'another catch-up writes nothing'(world) {
    const rowsWritten = () => world.rows('SELECT total_changes()');
    const before = rowsWritten();
    await catchUp(world.device);
    assert.deepEqual(rowsWritten(), before);
  },
};
