import { MILA } from '@/test/support/mila';

import { expect, test, type Starhop } from './starhop';

const PICTURE = require.resolve('../../assets/images/icon.png');

async function choosePhoto(app: Starhop, file: string | object = PICTURE) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a photo');
  await (await chooser).setFiles(file);
}

const storedPhotos = (app: Starhop) =>
  app.page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('photos/')));

test('an activity’s photo shows in the Player, survives a reload, and falls back if it is lost', async ({
  app,
  page,
}) => {
  await app.openWith([MILA]);
  await app.openRoutines();
  await app.tap('Edit Dress');
  await choosePhoto(app);
  await expect(app.button('Remove the photo')).toBeVisible();
  await app.tap('Save');
  await app.tap('Hand over to Mila');
  await app.start();
  const picture = app.button('Hear it: Dress');
  await expect(picture.locator('img')).toHaveJSProperty('naturalWidth', 1024);
  await app.restart();
  await expect(picture.locator('img')).toHaveJSProperty('naturalWidth', 1024);

  await page.evaluate(([path]) => localStorage.removeItem(path), await storedPhotos(app));
  await app.restart();
  await expect(picture.locator('svg')).toBeVisible();
});

test('a child’s photos go when the child is deleted', async ({ app }) => {
  await app.openWith([{ ...MILA, goals: [{ rewardName: 'Zoo', starCost: 50 }] }]);
  await app.passGate();
  await app.tap('Appearance: Mila');
  await app.choose('Berry');
  await app.choose('Sand bar');
  await choosePhoto(app);
  await expect(app.button('Remove the photo')).toBeVisible();
  expect(await app.sql('SELECT themeId, timerStyle FROM Child')).toEqual([{ themeId: 2, timerStyle: 'bar' }]);
  await app.tap('Back');
  await app.tab('Rewards');
  await app.tap('Edit Zoo');
  await choosePhoto(app);
  await expect(app.button('Remove the photo')).toBeVisible();
  await app.tap('Save');
  await app.tab('Children');
  expect(await storedPhotos(app)).toHaveLength(2);

  await app.tap('Delete: Mila');
  await app.tap('Delete');
  await expect(app.heading('Welcome to Starhop')).toBeVisible();
  expect(await storedPhotos(app)).toEqual([]);
});

test('a refused camera or an unreadable photo is explained, and the animations still work', async ({
  app,
}) => {
  await app.openWith([MILA]);
  await app.call('allowCamera', false);
  await app.openRoutines();
  await app.tap('Edit Dress');
  await app.tap('Take a photo');
  await expect(app.text('isn’t allowed to use the camera')).toBeVisible();
  await choosePhoto(app, { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await expect(app.text('That photo couldn’t be read')).toBeVisible();
  await app.choose('Coat on');
  await app.tap('Save');
  await expect
    .poll(() => app.sql(`SELECT animationKey, imageUri FROM ActivityTemplate WHERE name = 'Dress'`))
    .toEqual([{ animationKey: 'coat', imageUri: null }]);
});
