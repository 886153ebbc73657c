import * as fc from 'fast-check';

import { CHILD_ACTIONS } from './actions/children';
import { PHONE_ACTIONS } from './actions/phone';
import { PLAY_ACTIONS } from './actions/play';
import { REWARD_ACTIONS } from './actions/rewards';
import { ROUTINE_ACTIONS } from './actions/routines';
import { MINUTE } from './calendar';
import { checkSync } from './checkSync';
import { historyOf, INVARIANTS } from './invariants';
import { World } from './World';

/**
 * An action is drawn by its `weight`, with random `args`, and `run` on one of its `targets`, in the app and
 * in the model. With no target it is passed over.
 */
export const ACTIONS = {
  ...PLAY_ACTIONS,
  ...ROUTINE_ACTIONS,
  ...CHILD_ACTIONS,
  ...REWARD_ACTIONS,
  ...PHONE_ACTIONS,
};

const event = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight, args = {}, movesClock }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      args: fc.record(args),
      pick: fc.nat(999),
      // Time that passes unseen, so that the write itself has to catch up.
      wait: movesClock ? fc.constant(0) : fc.constantFrom(0, 0, 0, 1, 1500, 20_000, MINUTE, 6 * MINUTE),
      syncs: fc.constantFrom(false, false, true),
    }),
  })),
);

export const stories = fc.record({
  // An ordinary Monday, and the eves of summer time, winter time and a new year.
  begins: fc.constantFrom('2027-01-11T06:00', '2027-03-27T06:00', '2027-10-30T06:00', '2027-12-31T18:00'),
  // The small phone is full without a family of five.
  capacity: fc.constantFrom(64, 20),
  events: fc.array(fc.noShrink(event), { maxLength: 300, size: 'max' }),
});

async function settleFamily(world) {
  const { addChild, addGoal, addRoutine, saveActivity } = ACTIONS;
  const items = [
    { slot: 0, activity: 0, minutes: 5, stars: 2 },
    { slot: 1, activity: 1, minutes: 10, stars: 1 },
  ];
  for (const [slot, name] of ['Dress', 'Breakfast', 'Teeth'].entries()) {
    const face = { name, animationKey: 'anything', imageUri: null, spokenLabel: null };
    await saveActivity.run(world, null, { slot, face });
  }
  for (const bedtime of ['19:00', '23:45']) {
    await addChild.run(world);
    const child = world.model.children.at(-1);
    await addRoutine.run(world, child, { times: { startTime: '07:00', deadline: '07:30' }, days: 31, items });
    await addRoutine.run(world, child, { times: { startTime: bedtime, deadline: null }, days: 127, items });
    await addGoal.run(world, child, { price: 5 });
  }
}

async function playEvent(world, { name, args, pick, wait, syncs }, diary: string[]) {
  const action = ACTIONS[name];
  const targets = action.targets?.(world) ?? [{}];
  if (targets.length === 0) return;
  const target = targets[pick % targets.length];
  const before = historyOf(world);
  world.setClock(world.now + wait);
  diary.push(
    `${new Date(world.now).toString().slice(0, 33)} ${name} ${target.id ?? ''} ${JSON.stringify(args)}`,
  );

  async function demand(rule: string, check) {
    try {
      await check(world, before, action);
    } catch (cause) {
      throw new Error(`Broken: ${rule}\n${diary.join('\n')}`, { cause });
    }
  }
  await demand('the app answers as the model does', () => action.run(world, target, args));
  for (const [rule, check] of Object.entries(INVARIANTS)) await demand(rule, check);
  if (syncs) await demand('a sync sets the wanted reminders', checkSync);
  world.count(name);
  world.count('actions');
}

export async function playStory({ begins, capacity, events }, reached: Record<string, number>) {
  const world = await World.launchAt(begins, reached);
  world.device.reminders.capacity = capacity;
  const diary = [];
  try {
    await settleFamily(world);
    for (const event of events) await playEvent(world, event, diary);
  } finally {
    world.close();
  }
}
