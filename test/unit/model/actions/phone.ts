import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { changeSettings } from '@/services/settings';
import { catchUp } from '@/services/write';

import { addDays, DAY, HOUR, localInstant, MINUTE } from '../calendar';
import { timesOn } from '../timetable';

// Both sides of the date line, a half-hour summer time, and clocks that change at midnight.
const ZONES = [
  'Europe/Amsterdam',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const nudge = fc.constantFrom(-1, 0, 1);

function openAppAt(world, instant: number) {
  world.setClock(instant);
  return catchUp(world.device);
}

/** Leaves out what an earlier wrong clock made or saved in advance, which is dropped when its day comes. */
function soundRuns(world) {
  const runs = world.rows(
    `SELECT run.id, state FROM RoutineRun run JOIN Routine ON Routine.id = routineId
     WHERE startedAt IS NULL AND date <= ?1 AND savedAt <= ?2 AND (state = 'notStarted' OR cutoffAt < ?2)`,
    world.today,
    world.now,
  );
  return runs.map(({ id, state }) => `${id} ${state}`);
}

const moveBy = (weight: number, unit: number, amount) => ({
  weight,
  movesClock: true,
  args: { amount },
  run: (world, _, { amount }) => openAppAt(world, world.now + amount * unit),
});

export const PHONE_ACTIONS = {
  moveSeconds: moveBy(10, 1000, fc.integer({ min: -60, max: 120 })),
  moveMinutes: moveBy(35, MINUTE, fc.integer({ min: -90, max: 120 })),
  moveDays: moveBy(18, DAY, fc.integer({ min: -3, max: 5 })),
  moveYear: moveBy(1, DAY, fc.constantFrom(-402, -365, 365, 402)),
  wrongClockCorrected: {
    weight: 5,
    movesClock: true,
    args: { days: fc.constantFrom(-10_000, -365, -7, -1, 1, 1, 2, 7, 365, 402) },
    async run(world, _, { days }) {
      const { now } = world;
      const before = soundRuns(world);
      await openAppAt(world, now + days * DAY);
      await openAppAt(world, now);
      const after = new Set(soundRuns(world));
      assert.deepEqual(
        before.filter((run) => !after.has(run)),
        [],
      );
    },
  },
  moveToMidnight: {
    weight: 10,
    movesClock: true,
    args: { days: fc.nat(1), nudge },
    run: (world, _, { days, nudge }) =>
      openAppAt(world, localInstant(addDays(world.today, days), '00:00') + nudge),
  },
  moveToBoundary: {
    weight: 25,
    movesClock: true,
    targets: ({ model }) => model.livePlans,
    args: { boundary: fc.constantFrom('opensAt', 'startsAt', 'limitAt', 'cutoffAt', 'closesAt'), nudge },
    run(world, plan, { boundary, nudge }) {
      const times = timesOn(plan, world.today);
      const boundaries = { ...times, opensAt: times.startsAt - HOUR, closesAt: times.cutoffAt + HOUR };
      return openAppAt(world, boundaries[boundary] + nudge);
    },
  },
  changeZone: {
    weight: 12,
    movesClock: true,
    args: { zone: fc.constantFrom(...ZONES) },
    run({ device }, _, { zone }) {
      setTimeZone(zone);
      return catchUp(device);
    },
  },
  restart: { weight: 15, run: (world) => world.restart() },
  changePermission: {
    weight: 12,
    args: { status: fc.constantFrom('granted', 'granted', 'granted', 'denied', 'undetermined') },
    run({ device }, _, { status }) {
      device.reminders.status = status;
      return catchUp(device);
    },
  },
  changeLeadTime: {
    weight: 12,
    args: { leadMinutes: fc.constantFrom(0, 5, 10) },
    async run({ device, model }, _, { leadMinutes }) {
      await changeSettings(device, { leadMinutes });
      model.leadMinutes = leadMinutes;
    },
  },
};
