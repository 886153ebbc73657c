import { MILA, MORNING } from '@/test/support/mila';

import { at, expect, Starhop, test } from './starhop';

const NOAH = { name: 'Noah', routines: [MORNING] };

const reminderOf = async (app: Starhop, name: string) =>
  (
    await app.sql(`SELECT childId, Routine.id AS routineId FROM Routine JOIN Child ON Child.id = childId
                   WHERE active AND Child.name = '${name}'`)
  )[0];

test('a night passes on an open Child Home, without a tap', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.done();
  await expect(app.id('stars-today')).toHaveText('5');
  await app.tap('Home');
  await expect(app.heading('All done!')).toBeVisible();
  await expect(app.text('Tomorrow 07:00')).toBeVisible();

  await app.setTime('23:59:59');
  await expect(app.id('stars-today')).toHaveText('0');
  await expect(app.heading('Free time')).toBeVisible();
  await expect(app.text('Today 07:00')).toBeVisible();
  await expect(app.id('start')).toBeHidden();

  await app.setTime('2027-01-12T05:59:59');
  await expect(app.button('Start now: School morning')).toBeVisible();
  await app.setTime('2027-01-12T06:54:59');
  await expect(app.button('Start: Dress')).toBeVisible();
  await app.setTime('2027-01-12T07:29:59');
  await expect(app.heading('Free time')).toBeVisible();
  expect(await app.sql('SELECT state FROM RoutineRun ORDER BY date')).toEqual([
    { state: 'completed' },
    { state: 'missed' },
  ]);
});

test('a Reward Shelf that was left open gives way to the routine', async ({ app }) => {
  await app.openWith([MILA], '05:00');
  await app.tap('Rewards');
  await expect(app.heading('No rewards yet')).toBeVisible();
  await app.setTime('06:55');
  await expect(app.button('Start: Dress')).toBeVisible();
});

test('midnight does not interrupt the Player', async ({ app }) => {
  await app.openWith(
    [{ name: 'Mila', routines: [{ ...MORNING, startTime: '23:45', deadline: undefined }] }],
    '23:45',
  );
  await app.start();
  await app.done();
  await expect(app.id('stars-today')).toHaveText('2');
  await app.setTime('2027-01-12T00:03');
  await expect(app.id('stars-today')).toHaveText('0');
  await app.done();
  await expect(app.figure('3 stars')).toBeVisible();
});

test('a reminder tap locks the parent area and opens the second child', async ({ app }) => {
  await app.openWith([MILA, NOAH]);
  await app.passGate();
  await app.call('tapReminder', await reminderOf(app, 'Noah'));
  await expect(app.heading('Noah’s morning')).toBeVisible();
  await app.id('lock').click();
  await expect(app.id('gate-question')).toBeVisible();
});

test('a cold start from a reminder outranks a running timer, unless that child is gone', async ({ app }) => {
  await app.openWith([MILA, NOAH]);
  await app.start();
  await app.call('tapReminderWhileClosed', await reminderOf(app, 'Noah'));
  await app.restart();
  await expect(app.heading('Noah’s morning')).toBeVisible();

  await app.call('tapReminderWhileClosed', { childId: 'deleted', routineId: 'deleted' });
  await app.restart();
  await expect(app.button('Hear it: Dress')).toBeVisible();
});

test('after a flight to New York, the next run starts at 07:00 there', async ({ playwright, launchOptions }, {
  outputDir,
}) => {
  async function inZone(timezoneId: string, visit: (app: Starhop) => Promise<void>) {
    const context = await playwright.chromium.launchPersistentContext(outputDir, {
      ...launchOptions,
      timezoneId,
    });
    const app = new Starhop(await context.newPage());
    await visit(app);
    expect(app.faults).toEqual([]);
    await context.close();
  }
  await inZone('Europe/Amsterdam', (app) => app.openWith([MILA], '01:00'));
  await inZone('America/New_York', async (app) => {
    await app.open('13:00');
    await expect(app.button('Start: Dress')).toBeVisible();
    expect(await app.sql('SELECT date, startsAt FROM RoutineRun')).toEqual([
      { date: '2027-01-11', startsAt: at('13:00') },
    ]);
  });
});

test('a database that will not open gets a screen with a retry, and nothing is lost', async ({
  app,
  page,
}) => {
  app.expectedError = /database could not be opened/;
  await app.openWith([{ ...MILA, stars: 7 }]);
  await app.call('failNextOpen');
  await page.reload();
  await expect(app.heading('Starhop can’t open its data')).toBeVisible();
  await app.tap('Try again');
  await expect(app.heading('Mila’s morning')).toBeVisible();
  expect(await app.balance()).toBe(7);

  await app.sql('PRAGMA user_version = 99');
  await page.reload();
  await expect(app.heading('This data needs a newer Starhop')).toBeVisible();
});

test('a screen that throws gets a retry, which returns to the running timer', async ({ app }) => {
  app.expectedError = /TypeError/;
  await app.openWith([MILA]);
  await app.start();
  await app.sql(`UPDATE Child SET animal = 'dragon'`);
  await app.done();
  await expect(app.heading('Something went wrong')).toBeVisible();
  await app.sql(`UPDATE Child SET animal = 'fox'`);
  await app.tap('Try again');
  await expect(app.button('Hear it: Breakfast')).toBeVisible();
  await expect(app.id('stars-today')).toHaveText('2');
});
