import { MILA } from '@/test/support/mila';

import { at, expect, test, type Starhop } from './starhop';

const storedUnlock = (app: Starhop) => async () =>
  (await app.sql('SELECT * FROM Settings'))[0].gateUnlockedUntil;

test('the parent area locks ten minutes after the last touch, and keeps an unsaved form', async ({ app }) => {
  await app.openWith([MILA], '21:29');
  await app.freezeAt('21:30');
  await app.openRoutines();
  await app.freezeAt('21:38');
  await app.field('Name').click();
  await app.field('Name').fill('Half typed');
  await app.freezeAt('21:47:59');
  await expect.poll(storedUnlock(app)).toBe(at('21:48'));
  await expect(app.field('Name')).toBeVisible();

  await app.freezeAt('21:48');
  await expect(app.heading('Free time')).toBeVisible();
  await expect(app.field('Name')).toBeHidden();
  await app.passGate();
  await expect(app.field('Name')).toHaveValue('Half typed');
});

test('a cold start returns to the parent area only while its unlock holds', async ({ app }) => {
  await app.openWith([MILA], '21:30');
  await app.passGate();
  await expect.poll(storedUnlock(app)).not.toBeNull();
  await app.restart('21:35');
  await expect(app.heading('Children')).toBeVisible();
  await app.restart('21:45');
  await expect(app.heading('Free time')).toBeVisible();
});

test('handing over locks at once, also across a restart', async ({ app }) => {
  await app.openWith([MILA]);
  await app.openRoutines();
  await app.tap('Hand over to Mila');
  await expect.poll(storedUnlock(app)).toBeNull();
  await app.passGate();
  await app.tap('Open Mila’s screen');
  await expect.poll(storedUnlock(app)).toBeNull();
  await app.restart();
  await expect(app.heading('Mila’s morning')).toBeVisible();
});

test('Skip and Undo that were left open run out after ten minutes', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.passGate();
  await expect(app.button('Parent area')).toBeVisible();
  await app.setTime('07:12');
  await expect(app.button('Parent area')).toBeHidden();
});

test('the gate can be made harder, or switched off', async ({ app }) => {
  const change = async (setting: string) => {
    await app.tab('Settings');
    await app.toggle(setting);
    await app.tab('Children');
    await app.tap('Open Mila’s screen');
    await app.id('lock').click();
  };
  await app.openWith([MILA]);
  await app.passGate();
  await change('Harder questions');
  await expect(app.id('gate-question')).toHaveText(/^[12]\d × [3-9]$/);
  await app.answerGate();
  await change('Parent gate');
  await expect(app.heading('Children')).toBeVisible();
});
