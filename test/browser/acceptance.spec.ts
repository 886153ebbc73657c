import { colord } from 'colord';

import { BREAKFAST, DRESS, MILA } from '@/test/support/mila';

import { expect, test } from './starhop';

const ICE_CREAM = { rewardName: 'Ice cream', starCost: 5 };

test('check 1: a fresh install shows Welcome, with no children, routines or rewards', async ({ app }) => {
  await app.open();
  await expect(app.heading('Welcome to Starhop')).toBeVisible();
  for (const table of ['Child', 'Routine', 'Goal', 'ActivityTemplate']) {
    expect(await app.sql(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('check 2: saving a school morning stores five reminders at 06:55', async ({ app }) => {
  await app.open('06:00');
  await app.createFirstChild();
  await app.addOwnActivity(DRESS);
  await app.addOwnActivity(BREAKFAST);
  await app.saveRoutine();

  const week = [1, 2, 3, 4, 5];
  await expect
    .poll(() => app.sql('SELECT weekday, fireTime FROM ScheduledNotification ORDER BY weekday'))
    .toEqual(week.map((weekday) => ({ weekday, fireTime: '06:55' })));
  expect(await app.reminders()).toEqual(week.map((weekday) => `${weekday} 06:55`));
  await expect(app.text('Next reminder: Monday 06:55')).toBeVisible();
});

test('check 3: after five minutes the timer reaches zero, turns orange and counts up', async ({ app }) => {
  const hue = async () =>
    colord(await app.id('timer').evaluate((timer) => getComputedStyle(timer).color)).hue();
  await app.openWith([MILA], '06:56');
  await app.freezeAt('07:00');
  await app.start();
  await expect(app.id('timer')).toHaveText('5:00');
  await app.freezeAt('07:04:59');
  await expect(app.id('timer')).toHaveText('0:01');
  expect(await hue()).toBeGreaterThan(200);

  await app.freezeAt('07:05');
  await expect(app.id('timer')).toHaveText('+0:00');
  await app.freezeAt('07:05:12');
  await expect(app.id('timer')).toHaveText('+0:12');
  expect(Math.abs((await hue()) - 28)).toBeLessThan(10);
});

test('check 4: Done pays two stars and highlights Breakfast', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await expect(app.id('stars-today')).toHaveText('2');
  expect(await app.balance()).toBe(2);
  expect(await app.sql('SELECT name, state FROM ItemResult ORDER BY position')).toEqual([
    { name: 'Dress', state: 'done' },
    { name: 'Breakfast', state: 'running' },
  ]);
  await app.tap('Home');
  await expect(app.id('start')).toHaveText('Breakfast');
});

test('check 5: finishing at 07:20 is on time and makes five stars', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.setTime('07:20');
  await app.done();
  await expect(app.heading('You did it, Mila!')).toBeVisible();
  await expect(app.text('On time')).toBeVisible();
  await expect(app.figure('5 stars')).toBeVisible();
  expect(await app.balance()).toBe(5);
  expect(await app.sql('SELECT state, onTime FROM RoutineRun')).toEqual([{ state: 'completed', onTime: 1 }]);
});

test('check 6: reopened after the deadline, the run is missed and its stars are kept', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.restart('07:40');
  await expect(app.heading('Free time')).toBeVisible();
  await expect(app.id('stars-today')).toHaveText('2');
  expect(await app.sql('SELECT state FROM RoutineRun')).toEqual([{ state: 'missed' }]);
  expect(await app.balance()).toBe(2);
});

test('check 7: an approved claim spends the stars', async ({ app }) => {
  await app.openWith([{ name: 'Mila', stars: 5, goals: [ICE_CREAM] }]);
  await app.tap('Rewards');
  await app.tap('Ask for reward');
  await expect(app.text('Waiting for a grown-up')).toBeVisible();
  await app.tap('Home');
  await app.passGate();
  await app.tab('Rewards, 1 waiting');
  await app.tap('Approve');
  await expect(app.text('Approved')).toBeVisible();
  expect(await app.balance()).toBe(0);
  expect(await app.sql('SELECT state FROM RewardClaim')).toEqual([{ state: 'approved' }]);
});

test('check 8: without permission the banner shows, and a routine still saves', async ({ app, page }) => {
  await app.open('06:00');
  await app.call('setReminderPermission', 'denied');
  await app.createFirstChild();
  await expect(app.text('Reminders are off')).toBeVisible();
  await app.tap('School morning');
  await app.saveRoutine();
  expect(await app.sql('SELECT name FROM Routine WHERE active')).toEqual([{ name: 'School morning' }]);
  expect(await app.reminders()).toEqual([]);

  page.once('dialog', (systemSettings) => systemSettings.accept());
  await app.tap('Open settings');
  await expect(app.text('Reminders are off')).toBeHidden();
  expect(await app.reminders()).toHaveLength(5);
});

test('check 9: a wrong answer brings a new question and keeps the parent area closed', async ({ app }) => {
  await app.openWith([MILA]);
  await app.id('lock').click();
  const first = await app.id('gate-question').innerText();
  await app.id('gate-answer').fill('11');
  await app.id('gate-submit').click();
  await expect(app.id('gate-question')).not.toHaveText(first);
  await expect(app.id('gate-answer')).toHaveValue('');
  await expect(app.heading('Children')).toBeHidden();
  await app.answerGate();
  await expect(app.heading('Children')).toBeVisible();
});

test('check 10: offline, a routine can be created, played and completed', async ({ app, context }) => {
  await app.open();
  await expect(app.heading('Welcome to Starhop')).toBeVisible();
  await context.setOffline(true);
  await app.createFirstChild();
  await app.addOwnActivity(DRESS);
  await app.saveRoutine();
  await app.tap('Hand over to Mila');
  await app.start();
  await app.done();
  await expect(app.figure('4 stars')).toBeVisible();
  await expect(app.text('Could not save')).toBeHidden();
});

test('check 11: four of five mornings completed shows 80%', async ({ app }) => {
  await app.openWith([{ ...MILA, routines: [{ ...MILA.routines[0], items: [DRESS] }] }]);
  for (const day of [11, 12, 14, 15]) {
    await app.setTime(`2027-01-${day}T07:05`);
    await app.start();
    await app.done();
    await expect(app.heading('You did it, Mila!')).toBeVisible();
  }
  await app.tap('Home');
  await app.passGate();
  await app.tab('Reports');
  await expect(app.figure('Completed: 80%, 4 of 5')).toContainText('80%');
  await expect(app.figure('On time: 100%, 4 of 4')).toBeVisible();
  await expect(app.figure('Stars earned: 16')).toBeVisible();
  await app.tap('Previous');
  await expect(app.heading('No routines completed yet')).toBeVisible();
});

test('check 12: deleting a child removes their runs, claims and ledger', async ({ app }) => {
  const tables = ['RoutineRun', 'ItemResult', 'RewardClaim', 'Goal', 'StarLedger', 'ScheduledNotification'];
  const filled = async () =>
    (await app.sql(tables.map((table) => `SELECT '${table}' AS name FROM ${table}`).join(' UNION '))).length;
  await app.openWith([{ ...MILA, stars: 5, goals: [ICE_CREAM] }, { name: 'Noah' }]);
  await app.start();
  await app.done();
  await app.tap('Home');
  await app.tap('Rewards');
  await app.tap('Ask for reward');
  await app.tap('Home');
  await expect.poll(filled).toBe(tables.length);

  await app.passGate();
  await app.tap('Delete: Mila');
  await app.tap('Delete');
  await expect.poll(filled).toBe(0);
  await expect.poll(app.reminders).toEqual([]);
  expect(await app.sql('SELECT name FROM Child')).toEqual([{ name: 'Noah' }]);
});
