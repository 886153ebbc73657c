import { MILA, MORNING } from '@/test/support/mila';

import { at, expect, test, type Starhop } from './starhop';

const steps = async (app: Starhop) =>
  (await app.sql('SELECT state FROM ItemResult ORDER BY position')).map((step) => step.state);

/** Five taps a second on one spot, by the page's clock, however slow the machine is. */
async function mash(app: Starhop, taps: number) {
  const { x, y, width, height } = await app.id('done').boundingBox();
  await app.holdTimers();
  for (let tap = 0; tap < taps; tap++) {
    await app.page.mouse.click(x + width / 2, y + height / 2);
    await app.sql('SELECT 1');
    await app.page.clock.runFor(200);
  }
  await app.page.clock.resume();
}

test('a mashed Done finishes one step, and does not tap through Routine Done', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await mash(app, 15);
  expect(await steps(app)).toEqual(['done', 'running']);
  expect(await app.sql('SELECT delta FROM StarLedger')).toEqual([{ delta: 2 }]);

  await expect(app.id('done')).toBeEnabled();
  await mash(app, 10);
  await expect(app.button('Home')).toBeEnabled();
  await expect(app.heading('You did it, Mila!')).toBeVisible();
  expect(await app.balance()).toBe(5);
});

test('killed mid-step, the app reopens on the Player with the right time', async ({ app }) => {
  await app.openWith([MILA], '06:56');
  await app.freezeAt('07:00');
  await app.start();
  await app.restart('07:07');
  await app.freezeAt('07:07');
  await expect(app.id('timer')).toHaveText('+2:00');
  await expect(app.id('timer')).toHaveAccessibleName('2 extra minutes');
  await app.done();
  expect(await app.sql(`SELECT secondsTaken, starsAwarded FROM ItemResult WHERE state = 'done'`)).toEqual([
    { secondsTaken: 420, starsAwarded: 2 },
  ]);
});

test('a late child carries on, keeps the stars and is not scolded', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.freezeAt('07:32');
  await expect.poll(() => app.sql('SELECT state FROM RoutineRun')).toEqual([{ state: 'missed' }]);
  await expect(app.id('done')).toBeVisible();

  await app.tap('Home');
  await expect(app.heading('Free time')).toBeVisible();
  await app.tap('Keep going: School morning');
  await app.done();
  await expect(app.text('You kept going to the end')).toBeVisible();
  await expect(app.text(/missed|late/i)).toBeHidden();
  await expect(app.figure('3 stars')).toBeVisible();
  expect(await app.sql('SELECT state, onTime, finishedAt FROM RoutineRun')).toEqual([
    { state: 'missed', onTime: 0, finishedAt: at('07:32') },
  ]);
});

test('an hour after the cutoff, an open Player goes Home', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.setTime('08:30:01');
  await expect(app.heading('Free time')).toBeVisible();
  await expect(app.id('start')).toBeHidden();
  expect(await steps(app)).toEqual(['pending', 'pending']);
});

test('Undo takes back the step and the bonus, and doing it again pays once', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.done();
  await expect(app.id('stars-today')).toHaveText('5');
  await app.tap('Home');
  await app.tap('School morning, finished');
  await app.passGate();
  await app.tap('Undo last step');
  await expect(app.id('stars-today')).toHaveText('2');
  await expect(app.button('Hear it: Breakfast')).toBeVisible();
  await app.done();
  await expect(app.id('stars-today')).toHaveText('5');

  await app.restart('07:31');
  await app.tap('School morning, finished');
  await app.passGate();
  await app.tap('Undo last step');
  await expect(app.text('can no longer be undone')).toBeVisible();
  expect(await app.balance()).toBe(5);
});

test('Skip is behind the gate every time, and keeps the bonus', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await expect(app.button('Skip')).toBeHidden();
  await app.passGate();
  await app.tap('Skip');
  await expect(app.button('Hear it: Breakfast')).toBeVisible();
  await app.id('lock').click();
  await expect(app.id('gate-question')).toBeVisible();
  await expect(app.button('Skip')).toBeHidden();
  await app.tap('Cancel');
  await app.done();
  await expect(app.figure('3 stars')).toBeVisible();
});

test('a Done that cannot be saved says so, pays nothing, and works when tried again', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.call('failNextWrite');
  await app.id('done').click();
  await expect(app.text('Could not save, try again')).toBeVisible();
  expect(await steps(app)).toEqual(['running', 'pending']);
  await expect(app.id('stars-today')).toHaveText('0');
  await app.done();
  await expect(app.id('stars-today')).toHaveText('2');
});

test('a double tap on a sibling does not switch straight back', async ({ app, page }) => {
  await app.openWith([MILA, { ...MILA, name: 'Noah' }]);
  await expect(app.button('Switch to Noah')).toBeEnabled();
  await app.holdTimers();
  await app.button('Switch to Noah').dblclick({ delay: 100 });
  await page.clock.resume();
  await expect(app.button('Switch to Mila')).toBeEnabled();
});

test('two children play their mornings interleaved, each with their own stars and times', async ({ app }) => {
  const noahsSteps = [
    { name: 'Toilet', minutes: 3, stars: 1 },
    { name: 'Shoes', minutes: 4, stars: 3 },
  ];
  await app.openWith([MILA, { name: 'Noah', routines: [{ ...MORNING, items: noahsSteps }] }], '06:56');
  const switchAt = async (time: string, name: string, timer: string) => {
    await app.freezeAt(time);
    await app.tap(`Switch to ${name}`);
    await expect(app.id('timer')).toHaveText(timer);
  };
  await app.freezeAt('07:00');
  await app.start();
  await app.freezeAt('07:01');
  await app.tap('Switch to Noah');
  await app.start();
  await switchAt('07:04', 'Mila', '1:00');
  await app.done();
  await switchAt('07:06', 'Noah', '+2:00');
  await app.done();
  await switchAt('07:11', 'Mila', '3:00');
  await app.done();
  await expect(app.figure('5 stars')).toBeVisible();
  await switchAt('07:12', 'Noah', '+2:00');
  await expect(app.button('Switch to Mila')).toBeHidden();
  await app.done();
  await expect(app.figure('6 stars')).toBeVisible();

  expect([await app.balance('Mila'), await app.balance('Noah')]).toEqual([5, 6]);
  expect(await app.sql('SELECT name, secondsTaken FROM ItemResult ORDER BY doneAt')).toEqual([
    { name: 'Dress', secondsTaken: 240 },
    { name: 'Toilet', secondsTaken: 300 },
    { name: 'Breakfast', secondsTaken: 420 },
    { name: 'Shoes', secondsTaken: 360 },
  ]);
});
