import { changeAppearance, deleteChild } from '@/services/children';
import { deleteActivity, saveActivity } from '@/services/library';
import { removeUnusedPhotos } from '@/services/photos';
import { deleteGoal, saveGoal } from '@/services/rewards';
import { changeSettings, deleteAllData } from '@/services/settings';
import { MILA } from '@/test/support/mila';

import { ICE_CREAM, milaWith, openApp, openUsedApp } from './driver';

const CHILD_TABLES = [
  'Child',
  'Routine',
  'RoutineItem',
  'RoutineRun',
  'ItemResult',
  'Goal',
  'RewardClaim',
  'StarLedger',
  'ScheduledNotification',
];
const filledTables = (app) => CHILD_TABLES.filter((table) => app.rows(table).length > 0);
const photos = (app) => [...app.device.files];

function takePhoto(app, path) {
  app.device.files.add(path);
  return path;
}

const setAvatar = async (app, path) =>
  changeAppearance(app.device, (await app.child()).id, { avatarUri: takePhoto(app, path) });

const setDressPhoto = async (app, path) =>
  saveActivity(app.device, { ...(await app.activity('Dress')), imageUri: takePhoto(app, path) });

describe('deleting a child', () => {
  it('removes their rows from every table, and their photo, also after a restart', async () => {
    const app = await openUsedApp();
    await app.restartAt('12:00');
    await setAvatar(app, 'mila.jpg');
    expect(filledTables(app)).toEqual(CHILD_TABLES);
    await deleteChild(app.device, (await app.child()).id);
    expect(filledTables(app)).toEqual([]);
    expect(photos(app)).toEqual([]);
  });

  it('leaves a sibling, their reminders and the library as they were', async () => {
    const app = await openApp([MILA, { ...milaWith({ name: 'Noor’s morning' }), name: 'Noor' }]);
    await app.play('07:00', '07:10', 'Noor’s morning').then(app.sync);
    const before = await app.family();
    const [mila, noor] = before.children;
    await deleteChild(app.device, mila.id).then(app.sync);
    expect(await app.family()).toEqual({ ...before, children: [noor] });
    expect(app.device.reminders.list()).toMatchObject(Array(5).fill({ routineId: noor.routines[0].id }));
  });
});

describe('deleting all data', () => {
  it('leaves a fresh install in the phone’s language, without photos or reminders', async () => {
    const app = await openUsedApp();
    await setDressPhoto(app, 'dress.jpg');
    await changeSettings(app.device, { leadMinutes: 10, gateOn: false });
    await deleteAllData(app.device, 'nl');

    expect([...filledTables(app), ...app.rows('ActivityTemplate'), ...photos(app)]).toEqual([]);
    expect((await app.family()).settings).toMatchObject({ language: 'nl', leadMinutes: 5, gateOn: true });
    expect(app.device.reminders.list()).toEqual([]);
    expect(app.device.reminders.calls).toContain('dismissShown');
  });

  it('leaves no name readable in the database file', async () => {
    const app = await openUsedApp();
    await deleteAllData(app.device, 'en');
    const file = new TextDecoder().decode(app.device.connection.db.export());
    expect(['StarLedger', 'Mila', 'Ice cream'].filter((word) => file.includes(word))).toEqual(['StarLedger']);
  });
});

describe('a photo', () => {
  it('is swept when no row uses it, and goes with the last row that does', async () => {
    const app = await openApp({ ...MILA, goals: [ICE_CREAM] });
    const [goal] = (await app.child()).goals;
    await setAvatar(app, 'mila.jpg');
    await setDressPhoto(app, 'dress.jpg');
    await saveGoal(app.device, { ...goal, rewardImageUri: takePhoto(app, 'cone.jpg') });
    takePhoto(app, 'never-saved.jpg');
    await removeUnusedPhotos(app.device);
    expect(photos(app)).toEqual(['mila.jpg', 'dress.jpg', 'cone.jpg']);
    await deleteGoal(app.device, goal.id);
    expect(photos(app)).toEqual(['mila.jpg', 'dress.jpg']);
    await deleteActivity(app.device, (await app.activity('Dress')).id);
    expect(photos(app)).toEqual(['mila.jpg']);
  });

  it('goes when it is replaced, unless a played step shows it', async () => {
    const app = await openApp();
    await setDressPhoto(app, 'first.jpg');
    await setDressPhoto(app, 'played.jpg');
    await app.start('07:00');
    await setDressPhoto(app, 'latest.jpg');
    expect(photos(app)).toEqual(['played.jpg', 'latest.jpg']);
  });

  it('that can’t be removed fails no save, and goes in the next sweep', async () => {
    const app = await openApp();
    await setAvatar(app, 'old.jpg');
    jest.spyOn(app.device.photos, 'remove').mockRejectedValueOnce(new Error('busy'));
    await setAvatar(app, 'new.jpg');
    expect(photos(app)).toEqual(['old.jpg', 'new.jpg']);
    await removeUnusedPhotos(app.device);
    expect(photos(app)).toEqual(['new.jpg']);
  });
});
