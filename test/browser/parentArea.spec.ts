import { MILA } from '@/test/support/mila';

import { expect, test } from './starhop';

test('Children shows today’s percentage, and a day off can be taken back', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.passGate();
  await app.tap('Parent area');
  await expect(app.figure('Done today: 50%')).toBeVisible();

  await app.tap('Day off: Mila');
  await expect(app.text('Weekly reminders can’t skip a date')).toBeVisible();
  await app.tap('Give the day off');
  await expect(app.figure('Done today: –')).toBeVisible();
  await app.tap('Open Mila’s screen');
  await expect(app.heading('Day off')).toBeVisible();
  await expect(app.id('start')).toBeHidden();

  await app.passGate();
  await app.tap('Undo day off: Mila');
  await app.tap('Open Mila’s screen');
  await expect(app.button('Continue: Breakfast')).toBeVisible();
});

test('Pause stops the reminders until Resume', async ({ app }) => {
  await app.openWith([MILA]);
  await app.passGate();
  await app.tap('Pause: Mila');
  await app.tap('Pause routines');
  await expect.poll(app.reminders).toEqual([]);
  await app.tap('Open Mila’s screen');
  await expect(app.heading('Routines are paused')).toBeVisible();
  await app.passGate();
  await app.tap('Resume: Mila');
  await expect.poll(app.reminders).toHaveLength(5);
});

test('goals are created, made active, edited and deleted', async ({ app }) => {
  await app.openWith([{ name: 'Mila', stars: 4, goals: [{ rewardName: 'Zoo', starCost: 50 }] }]);
  await expect(app.figure('Zoo: 4 of 50 stars')).toBeVisible();
  await app.passGate();
  await app.tab('Rewards');
  await app.tap('Add a goal');
  await app.field('Reward').fill('Film night');
  await app.field('Stars').fill('1000');
  await app.tap('Save');
  await expect(app.text('Use whole stars, from 1 to 999.')).toBeVisible();
  await app.field('Stars').fill('12');
  await app.tap('Save');
  await app.choose('Make Film night the active goal');
  await app.tap('Edit Film night');
  await app.field('Stars').fill('١٠');
  await app.tap('Save');
  await app.tap('Edit Zoo');
  await app.tap('Delete goal');
  await app.tap('Delete');

  await app.tab('Children');
  await app.tap('Open Mila’s screen');
  await expect(app.figure('Film night: 4 of 10 stars')).toBeVisible();
  await app.tap('Rewards');
  await expect(app.text('6 more stars')).toBeVisible();
  await expect(app.button('Ask for reward')).toBeDisabled();
});

test('a double tap approves one claim, the next needs more stars, and a decline is told kindly', async ({
  app,
}) => {
  const goals = ['Zoo', 'Cake'].map((rewardName) => ({ rewardName, starCost: 5 }));
  await app.openWith([{ name: 'Mila', stars: 5, goals }]);
  await app.tap('Rewards');
  await app.button('Ask for reward').last().click();
  await app.button('Ask for reward').first().click();
  await expect(app.text('Waiting for a grown-up')).toHaveCount(2);
  await app.tap('Home');
  await app.passGate();
  await app.tab('Rewards, 2 waiting');
  await app.button('Approve').first().dblclick();
  await expect(app.text('needs 5 more')).toBeVisible();
  await expect(app.button('Approve')).toBeDisabled();
  await app.tap('Decline');

  await app.tab('Children');
  await app.tap('Open Mila’s screen');
  await app.tap('Rewards');
  await expect(app.text('Yes! You get: Cake')).toBeVisible();
  await expect(app.text('Zoo: not this time. Your stars are safe.')).toBeVisible();
  expect(await app.balance()).toBe(0);
});

test('My Progress gives today a badge for a completed routine', async ({ app }) => {
  await app.openWith([MILA]);
  await app.start();
  await app.done();
  await app.done();
  await expect(app.figure('5 stars')).toBeVisible();
  await app.tap('Home');
  await app.tap('My progress');
  await expect(app.figure('Monday: 1 routine completed')).toBeVisible();
  await expect(app.figure('Tuesday: 0 routines completed')).toBeVisible();
  await expect(app.figure('5 stars')).toBeVisible();
});

test('the lead time moves the reminders, and deleting all data leads back to Welcome', async ({ app }) => {
  await app.openWith([MILA]);
  await app.passGate();
  await app.tab('Settings');
  await app.choose('10 min');
  await expect.poll(app.reminders).toContain('1 06:50');
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await expect(app.heading('Welcome to Starhop')).toBeVisible();
  expect(await app.reminders()).toEqual([]);
  expect(await app.sql('SELECT id FROM Child UNION SELECT id FROM ActivityTemplate')).toEqual([]);
  await app.createFirstChild('Noah');
  await expect(app.heading('Noah’s routines')).toBeVisible();
});
