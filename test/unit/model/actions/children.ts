import assert from 'node:assert/strict';

import { deleteChild, saveChild, setDayOff, setPaused } from '@/services/children';

const children = ({ model }) => model.children;

async function pause({ device }, child, paused: boolean) {
  await setPaused(device, child.id, paused);
  child.paused = paused;
}

async function excuse(world, child, excused: boolean) {
  const { device, model, today } = world;
  await setDayOff(device, child.id, excused);
  child.dayOff = excused ? today : null;
  for (const run of model.startedRuns) {
    if (run.childId === child.id && run.date === today && run.finishedAt === null) run.excused = excused;
  }
  const passedOver = world.rows(
    'SELECT id FROM RoutineRun WHERE childId = ? AND date = ? AND finishedAt IS NULL AND excused != ?',
    child.id,
    today,
    Number(excused),
  );
  assert.deepEqual(passedOver, []);
}

export const CHILD_ACTIONS = {
  addChild: {
    weight: 6,
    targets: ({ model }) => (model.children.length < 4 ? [{}] : []),
    async run(world) {
      const { device, model } = world;
      const id = device.newId();
      await saveChild(device, { id, name: 'Mila', animal: 'fox' });
      model.children.push({ id, paused: false, dayOff: null });
      const drafts = world.rows('SELECT id, name, kind, days, startTime FROM Routine WHERE childId = ?', id);
      for (const draft of drafts) {
        model.plans.push({ ...draft, childId: id, deadline: null, active: false, items: [] });
      }
    },
  },
  deleteChild: {
    weight: 4,
    targets: children,
    async run(world, { id }) {
      world.count('deletedChildrenWithStars', world.model.balanceOf(id) > 0);
      await deleteChild(world.device, id);
      world.model.removeChild(id);
    },
  },
  pause: { weight: 7, targets: children, run: (world, child) => pause(world, child, true) },
  resume: {
    weight: 40,
    targets: (world) => children(world).filter((child) => child.paused),
    run: (world, child) => pause(world, child, false),
  },
  dayOff: { weight: 14, targets: children, run: (world, child) => excuse(world, child, true) },
  takeBackDayOff: {
    weight: 70,
    targets: (world) => children(world).filter((child) => child.dayOff === world.today),
    run: (world, child) => excuse(world, child, false),
  },
};
