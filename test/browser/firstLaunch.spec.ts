import { MILA } from '@/test/support/mila';

import { expect, test } from './starhop';

test('a morning and an evening with reminders take at most ten taps', async ({ app, page }) => {
  await app.open('06:56');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await app.tap('Create a child');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Mila');
  await app.choose('Koala');
  await app.tap('Continue');
  await app.tap('Turn on reminders');
  await app.tap('School morning');
  await app.saveRoutine();
  await app.tab('Evening');
  await app.tap('Bedtime');
  await app.saveRoutine();
  await app.tap('Hand over to Mila');

  await expect(app.heading('Mila’s morning')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(10);
  await expect.poll(app.reminders).toHaveLength(5 + 7);
  expect(
    await app.sql('SELECT name, startTime, deadline FROM Routine WHERE active ORDER BY startTime'),
  ).toEqual([
    { name: 'School morning', startTime: '07:00', deadline: '07:40' },
    { name: 'Bedtime', startTime: '19:00', deadline: '19:45' },
  ]);
});

test('a refused name says why and stays, and a double tap makes one child', async ({ app }) => {
  await app.open();
  await app.tap('Create a child');
  await app.field('Name').fill('   ');
  await app.tap('Continue');
  await expect(app.text('Type a name.')).toBeVisible();
  await app.field('Name').fill('Wilhelmina Frederique');
  await expect(app.text('This has 21 characters. Use at most 20.')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Wilhelmina Frederique');

  await app.field('Name').fill("  D'Arcy <b>美咲 ");
  await app.button('Continue').dblclick();
  await expect.poll(() => app.sql('SELECT name FROM Child')).toEqual([{ name: "D'Arcy <b>美咲" }]);
});

test('a second child copies a routine from the first', async ({ app }) => {
  await app.openWith([MILA]);
  await app.passGate();
  await app.tap('Add a child');
  await app.field('Name').fill('Noah');
  await app.tap('Continue');
  await app.tap('Copy from Mila: School morning');
  await app.tap('Hand over to Noah');
  await app.tap('Save and hand over');
  await expect(app.heading('Noah’s morning')).toBeVisible();
  expect(await app.sql('SELECT count(*) AS items FROM RoutineItem GROUP BY routineId')).toEqual([
    { items: 2 },
    { items: 2 },
  ]);
});

test.describe('on a Dutch phone', () => {
  test.use({ locale: 'nl-NL' });

  test('the app starts in Dutch, and built-in activities follow a change of language', async ({ app }) => {
    const { t } = app;
    await app.open();
    await expect(app.heading('Welkom bij Starhop')).toBeVisible();
    const items = [{ name: 'Tanden poetsen', minutes: 2, stars: 1 }];
    await app.call('load', [{ ...MILA, routines: [{ ...MILA.routines[0], items }] }]);
    await app.passGate();
    await app.tab(t('tabs.settings'));
    await app.choose('Español');
    await app.tab(t('tabs.children', { lng: 'es' }));
    await app.tap(t('children.open', { lng: 'es', name: 'Mila' }));
    await app.start();
    await expect.poll(() => app.call('heard')).toEqual(['es: Lavarse los dientes']);
  });
});
