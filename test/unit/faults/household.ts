import { seedFamily } from '@/dev/seed/seedFamily';
import { changeAppearance, setDayOff, setPaused } from '@/services/children';
import { loadFamily } from '@/services/family';
import { launch } from '@/services/launch';
import { finishStep, startRun } from '@/services/player';
import { syncReminders } from '@/services/reminders';
import { askForReward } from '@/services/rewards';
import { MILA, MORNING } from '@/test/support/mila';
import { createTestDevice } from '@/test/support/testDevice';

const PHOTO = 'photos/mila.jpg';

const FAMILY = [
  {
    ...MILA,
    stars: 10,
    goals: [
      { rewardName: 'Film', starCost: 5 },
      { rewardName: 'Pancakes', starCost: 8 },
    ],
  },
  { name: 'Noor', routines: [{ ...MORNING, kind: 'other', startTime: '07:00', deadline: '07:08' }] },
  { name: 'Sam', routines: [MORNING] },
  { name: 'Paused', routines: [MORNING] },
  { name: 'Excused', routines: [MORNING] },
];

/**
 * Monday 07:10. Mila is at breakfast and has asked for a film, and Sam has yet to start. Noor's deadline passed
 * after the last write, so every write has some catching up to roll back as well.
 */
export async function createHousehold() {
  const device = await createTestDevice('07:00');
  await launch(device, 'en');
  const [milaId, , , pausedId, excusedId] = await seedFamily(device, FAMILY);
  await changeAppearance(device, milaId, { avatarUri: PHOTO });
  await setPaused(device, pausedId, true);
  await setDayOff(device, excusedId, true);
  const [{ runs, goals }] = (await loadFamily(device)).children;
  const { run } = await startRun(device, runs[0].id);
  device.setClock('07:05');
  await finishStep(device, run.steps[0], 'done');
  await askForReward(device, goals[0].id);
  await syncReminders(device);

  const [mila, , sam, paused, excused] = (await loadFamily(device)).children;
  const bytes = device.connection.db.export();

  /** A phone of its own with this data, and the database not opened yet. */
  async function copyPhone() {
    const copy = await createTestDevice('07:10', bytes.slice());
    copy.files.add(PHOTO);
    copy.reminders.held = new Map(device.reminders.held);
    return copy;
  }

  async function openPhone() {
    const copy = await copyPhone();
    await copy.database.open();
    return copy;
  }

  return { mila, sam, paused, excused, copyPhone, openPhone };
}
