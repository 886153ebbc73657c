import { planOf } from '@/domain/routines';
import { askForReminders, syncReminders } from '@/services/reminders';
import { saveRoutine } from '@/services/routines';
import { deleteAllData } from '@/services/settings';

import { dump, failEach, watchSchedulerCalls, watchStatements } from './faults';
import { createHousehold } from './household';

const WEDNESDAY_TO_SUNDAY = 0b1111100;

let household;
beforeAll(async () => {
  household = await createHousehold();
});

const stateOf = (device) => ({ data: dump(device), held: device.reminders.held });

/** The next sync has reminders to cancel, to move and to add. */
async function phoneWithAnEdit() {
  const device = await household.openPhone();
  const plan = { ...planOf(household.mila.routines[0]), days: WEDNESDAY_TO_SUNDAY, startTime: '07:10' };
  await saveRoutine(device, plan);
  return device;
}

test.each([
  ['scheduler call', watchSchedulerCalls],
  ['statement', watchStatements],
])('whichever %s of a sync fails, the save stands and the next sync repairs it', async (_, watch) => {
  const healthy = await phoneWithAnEdit();
  const saved = { ...dump(healthy), ScheduledNotification: expect.any(Array) };
  const calls = watch(healthy);
  expect(await syncReminders(healthy)).toBe('granted');
  const routineId = household.mila.routines[0].id;
  expect(healthy.reminders.list().filter((reminder) => reminder.routineId === routineId)).toEqual(
    [3, 4, 5, 6, 7].map((weekday) => ({ routineId, weekday, time: '07:05' })),
  );

  await failEach(calls, async (index) => {
    const device = await phoneWithAnEdit();
    watch(device, index);
    expect(await syncReminders(device)).toBe('failed');
    expect(dump(device)).toEqual(saved);

    expect(await syncReminders(device)).toBe('granted');
    expect(stateOf(device)).toEqual(stateOf(healthy));
  });
});

test('whichever scheduler call fails, all data is deleted and the next sync empties the phone', async () => {
  const healthy = await household.openPhone();
  const calls = watchSchedulerCalls(healthy);
  await deleteAllData(healthy, 'en');
  expect(dump(healthy).Child).toEqual([]);

  await failEach(calls, async (index) => {
    const device = await household.openPhone();
    watchSchedulerCalls(device, index);
    await deleteAllData(device, 'en');
    expect(dump(device)).toEqual(dump(healthy));

    await syncReminders(device);
    expect(device.reminders.list()).toEqual([]);
  });
});

test('whichever scheduler call fails while asking for permission, asking again sets the reminders', async () => {
  async function askOnAPhoneNeverAsked(failingIndex?: number) {
    const device = await household.openPhone();
    Object.assign(device.reminders, { status: 'undetermined', held: new Map() });
    const calls = watchSchedulerCalls(device, failingIndex);
    await askForReminders(device);
    return { device, calls };
  }
  const inStep = stateOf(await household.openPhone());

  await failEach((await askOnAPhoneNeverAsked()).calls, async (index) => {
    const { device } = await askOnAPhoneNeverAsked(index);
    expect(await askForReminders(device)).toBe('granted');
    expect(stateOf(device)).toEqual(inStep);
  });
});
