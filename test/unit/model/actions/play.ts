import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { finishStep, startRun, undoStep } from '@/services/player';
import { catchUp } from '@/services/write';

import { addDays, HOUR, MINUTE, weekAhead } from '../calendar';
import { RunModel } from '../RunModel';
import { fallsOn, timesOn } from '../timetable';

const running = ({ model }) => model.startedRuns.filter((run) => run.isRunning);
const latest = ({ model }) => model.startedRuns.slice(-2);

const stepOf = (world, run, position) =>
  world.rows('SELECT id, runId FROM ItemResult WHERE runId = ? AND position = ?', run.id, position)[0];

function upcoming({ model, now }) {
  return weekAhead(now)
    .flatMap((date) =>
      model.livePlans
        .filter((plan) => fallsOn(plan, date))
        .map((plan) => ({ id: plan.id, date, ...timesOn(plan, date) })),
    )
    .filter(({ startsAt }) => startsAt >= now)
    .sort((a, b) => a.startsAt - b.startsAt)
    .slice(0, 3);
}

function startInModel({ model, now, today }, row) {
  const started = model.startedRuns.find((run) => run.id === row.id);
  if (started) return started.resume(now);

  const plan = model.livePlans.find(({ id }) => id === row.routineId);
  const isHistory = row.state === 'missed' && row.date < today;
  if (!plan || !fallsOn(plan, row.date) || row.excused || isHistory) return false;
  const run = new RunModel(row, plan, model.activities, now);
  if (now < run.startsAt - HOUR || now > run.cutoffAt) return false;
  model.startedRuns.push(run);
  return true;
}

async function start(world, row) {
  const move = await startRun(world.device, row.id);
  assert.equal(move !== null, startInModel(world, row), 'Only an open run starts');
}

async function finish(world, run, outcome, { position = run.results.length, taps = 1 } = {}) {
  const step = stepOf(world, run, position);
  const moves = await Promise.all(
    Array.from({ length: taps }, () => finishStep(world.device, step, outcome)),
  );
  const accepted = run.finish(position, outcome, world.now);
  assert.equal(moves.filter(Boolean).length, Number(accepted), 'Only the running step finishes, and once');

  if (!accepted || run.finishedAt === null) return;
  world.count(run.missed ? 'lateFinishes' : 'completedRuns');
  world.count('bonuses', run.bonus > 0);
  world.count('bonusesOnTheLimit', run.bonus > 0 && run.finishedAt === run.limitAt);
  world.count('finishesJustPastTheLimit', run.finishedAt === run.limitAt + 1);
  world.count('finishesAfterMidnight', world.today > run.date);
}

async function undo(world, run, position) {
  const { bonus } = run;
  const answer = await undoStep(world.device, stepOf(world, run, position));
  const expected = run.undo(position, world.model.balanceOf(run.childId), world.now);
  assert.equal(answer === null ? 'ignored' : (answer.code ?? 'undone'), expected);
  world.count('undos', expected === 'undone');
  world.count('undoneBonuses', run.bonus < bonus);
  world.count('undosOfSpentStars', expected === 'starsAlreadySpent');
}

export const PLAY_ACTIONS = {
  startUpcomingRun: {
    weight: 90,
    movesClock: true,
    targets: upcoming,
    args: { minutesLate: fc.constantFrom(-60, -5, 0, 0, 3, 12) },
    async run(world, { id, date, startsAt }, { minutesLate }) {
      world.setClock(startsAt - HOUR);
      await catchUp(world.device);
      const [row] = world.rows('SELECT * FROM RoutineRun WHERE routineId = ? AND date = ?', id, date);
      assert.ok(row, 'A run exists from an hour before its start');
      world.setClock(startsAt + minutesLate * MINUTE);
      await start(world, row);
    },
  },
  startAnyRun: {
    weight: 50,
    targets: (world) =>
      world.rows(
        'SELECT * FROM RoutineRun WHERE date BETWEEN ? AND ? ORDER BY abs(startsAt - ?), id LIMIT 4',
        addDays(world.today, -1),
        addDays(world.today, 1),
        world.now,
      ),
    run: start,
  },
  done: { weight: 170, targets: running, run: (world, run) => finish(world, run, 'done') },
  skip: { weight: 35, targets: running, run: (world, run) => finish(world, run, 'skipped') },
  doneTwice: {
    weight: 30,
    targets: running,
    async run(world, run) {
      const position = run.results.length;
      await finish(world, run, 'done', { position });
      await finish(world, run, 'done', { position });
    },
  },
  doneManyAtOnce: {
    weight: 30,
    targets: running,
    args: { taps: fc.integer({ min: 2, max: 5 }) },
    run: (world, run, { taps }) => finish(world, run, 'done', { taps }),
  },
  doneOnAnyStep: {
    weight: 15,
    targets: latest,
    args: { step: fc.nat(3) },
    run: (world, run, { step }) => finish(world, run, 'done', { position: step % run.steps.length }),
  },
  finishAtBoundary: {
    weight: 45,
    movesClock: true,
    targets: running,
    args: {
      boundary: fc.constantFrom('limitAt', 'cutoffAt'),
      past: fc.constantFrom(0, 0, 1, 1, HOUR, HOUR + 1),
    },
    async run(world, run, { boundary, past }) {
      world.setClock(run[boundary] + past);
      for (let position = run.results.length; position < run.steps.length; position++) {
        await finish(world, run, 'done', { position });
      }
    },
  },
  undo: {
    weight: 60,
    targets: (world) => latest(world).filter((run) => run.results.length > 0),
    run: (world, run) => undo(world, run, run.results.length - 1),
  },
  undoAnyStep: {
    weight: 15,
    targets: latest,
    args: { step: fc.nat(3) },
    run: (world, run, { step }) => undo(world, run, step % run.steps.length),
  },
};
