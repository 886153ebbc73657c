import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { deleteActivity, saveActivity } from '@/services/library';
import { deleteRoutine, saveRoutine } from '@/services/routines';

import { clockFace, MINUTE, sinceMidnight } from '../calendar';
import { refusalOf } from '../timetable';

const plans = ({ model }) => model.plans;

const times = fc
  .record({
    startTime: fc.oneof(
      fc.constantFrom('00:00', '00:04', '00:30', '23:00', '23:45', '23:59'),
      fc.constantFrom('02:30', '07:00', '07:10', '07:30', '09:00', '19:00'),
      fc.nat(24 * 60 - 1).map((minutes) => clockFace(minutes * MINUTE)),
    ),
    allowed: fc.constantFrom(null, null, null, 1, 14, 30, 45, 200),
  })
  .map(({ startTime, allowed }) => ({
    startTime,
    deadline: allowed && clockFace(sinceMidnight(startTime) + allowed * MINUTE),
  }));

// An item whose slot comes up again keeps its id, so edits also reorder and change items.
const item = fc.record({
  slot: fc.nat(4),
  activity: fc.nat(5),
  minutes: fc.constantFrom(1, 5, 10, 60),
  stars: fc.nat(5),
});
const items = (minLength: number) =>
  fc.uniqueArray(item, { minLength, maxLength: 4, selector: ({ slot }) => slot });
const days = fc.oneof(fc.constantFrom(127, 31), fc.integer({ min: 1, max: 127 }));
const name = fc.constantFrom('Dress', 'Teeth', 'Zoë', '美咲', "D'Arcy", '007');

function itemsOf({ model }, routineId: string, choices) {
  const library = [...model.activities.keys()];
  return choices.map(({ slot, activity, minutes, stars }) => ({
    id: `${routineId}-item-${slot}`,
    templateId: library[activity % library.length],
    minutes,
    stars,
  }));
}

async function save(world, plan) {
  const { model, device } = world;
  const refusal = refusalOf(plan, model.plans);
  assert.equal((await saveRoutine(device, plan))?.code, refusal);
  world.count('overlaps', refusal === 'overlap');
  if (refusal) return;
  model.plans = [...model.plans.filter(({ id }) => id !== plan.id), plan];
  const underWay = world.rows(
    "SELECT 1 FROM RoutineRun WHERE routineId = ? AND state = 'inProgress'",
    plan.id,
  );
  world.count('editsDuringARun', underWay.length > 0);
}

const edit = (weight: number, changes) => ({
  weight,
  targets: plans,
  args: { changes },
  run: (world, plan, { changes }) => save(world, { ...plan, ...changes }),
});

export const ROUTINE_ACTIONS = {
  addRoutine: {
    weight: 12,
    targets: ({ model }) => (model.plans.length < 12 ? model.children : []),
    args: { times, days, items: items(1) },
    run(world, child, { times, days, items }) {
      const id = world.device.newId();
      const plan = { id, childId: child.id, name: 'New', kind: 'other', active: true };
      return save(world, { ...plan, ...times, days, items: itemsOf(world, id, items) });
    },
  },
  editTimes: edit(40, times),
  editDays: edit(20, fc.record({ days, name })),
  switchRoutine: edit(20, fc.record({ active: fc.boolean() })),
  editItems: {
    weight: 30,
    targets: plans,
    args: { items: items(0) },
    run: (world, plan, { items }) =>
      save(world, { ...plan, active: true, items: itemsOf(world, plan.id, items) }),
  },
  deleteRoutine: {
    weight: 8,
    targets: plans,
    async run({ device, model }, plan) {
      await deleteRoutine(device, plan.id);
      model.plans = model.plans.filter((other) => other !== plan);
    },
  },
  saveActivity: {
    weight: 15,
    args: {
      slot: fc.nat(5),
      face: fc.record({
        name,
        animationKey: fc.constantFrom('getDressed', 'bath'),
        imageUri: fc.constantFrom(null, 'photos/a.jpg'),
        spokenLabel: fc.constantFrom(null, 'Off you go'),
      }),
    },
    async run({ device, model }, _, { slot, face }) {
      const id = `activity-${slot}`;
      await saveActivity(device, { id, ...face, defaultMinutes: 7, defaultStars: 3 });
      model.activities.set(id, face);
    },
  },
  deleteActivity: {
    weight: 6,
    targets: ({ model }) =>
      model.activities.size > 1 ? [...model.activities.keys()].map((id) => ({ id })) : [],
    async run({ device, model }, { id }) {
      await deleteActivity(device, id);
      model.activities.delete(id);
      for (const plan of model.plans) {
        plan.items = plan.items.filter(({ templateId }) => templateId !== id);
        plan.active &&= plan.items.length > 0;
      }
    },
  },
};
