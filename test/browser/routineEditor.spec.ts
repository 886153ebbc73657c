import { DRESS, MILA, MORNING } from '@/test/support/mila';

import { expect, test, type Starhop } from './starhop';

const storedItems = (app: Starhop) => async () =>
  (
    await app.sql(`SELECT template.name, minutes FROM RoutineItem JOIN Routine ON Routine.id = routineId
                   JOIN ActivityTemplate template ON template.id = templateId ORDER BY startTime, position`)
  ).map(({ name, minutes }) => `${name} ${minutes}`);

test.describe('Mila’s morning', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWith([MILA], '06:00');
    await app.openRoutines();
  });

  test('moved to 07:10 with Save tapped twice, it has five reminders at 07:05', async ({ app }) => {
    await app.pickTime('Starts', '07:10');
    await expect(app.text('Ends 07:25 · 5 min to spare')).toBeVisible();
    await app.button('Save').dblclick();
    await expect.poll(app.reminders).toEqual([1, 2, 3, 4, 5].map((day) => `${day} 07:05`));

    await app.toggle('Active');
    await app.saveRoutine();
    await expect.poll(app.reminders).toEqual([]);
  });

  test('each refusal names its cause, and a deadline that is too tight gets an offer', async ({ app }) => {
    await app.pickTime('Finished by', '07:00');
    await app.tap('Save');
    await expect(app.text('“Finished by” must be later than the start')).toBeVisible();
    await app.pickTime('Finished by', '07:10');
    await expect(app.text('must be later than the start')).toBeHidden();
    await expect(app.text('Ends 07:15, but counts as missed from 07:10')).toBeVisible();
    await app.tap('Set “Finished by” to 07:20');
    await expect(app.button('Finished by: 07:20')).toBeVisible();

    await app.tap('Move or remove');
    await app.tap('Remove Dress');
    await app.tap('Remove Breakfast');
    await app.tap('Save');
    await expect(app.text('needs at least one activity')).toBeVisible();
    expect(await storedItems(app)()).toEqual(['Dress 5', 'Breakfast 10']);
  });

  test('a second morning may not overlap it, but can follow it and be deleted', async ({ app }) => {
    await app.tap('Add a routine');
    await app.tap('Add activity');
    await app.field('Search').fill('  TÉETH ');
    await app.button('Add Brush teeth').dblclick();
    await app.pickTime('Starts', '07:29');
    await app.tap('Save');
    await expect(app.text('overlaps with “School morning” on Monday, 07:00–07:30')).toBeVisible();
    await app.pickTime('Starts', '07:30');
    await app.saveRoutine();
    expect(await storedItems(app)()).toEqual(['Dress 5', 'Breakfast 10', 'Brush teeth 2']);
    await expect.poll(app.reminders).toHaveLength(10);

    await app.tap('Delete routine');
    await app.tap('Delete');
    await expect(app.field('Name')).toHaveValue('School morning');
    await expect.poll(app.reminders).toHaveLength(5);
  });

  test('activities are reordered by dragging, or with buttons', async ({ app, page }) => {
    // The list takes no drag until it has measured its rows, and shows no sign of when that is.
    await expect(async () => {
      const { x, y } = await app.id('drag-handle').first().boundingBox();
      await page.mouse.move(x + 24, y + 28);
      await page.mouse.down();
      await page.mouse.move(x + 24, y + 120, { steps: 20 });
      await page.mouse.up();
      await expect(app.text('Not saved yet')).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 20_000 });
    await app.saveRoutine();
    expect(await storedItems(app)()).toEqual(['Breakfast 10', 'Dress 5']);

    await app.tap('Move or remove');
    await app.tap('Move Dress up');
    await app.saveRoutine();
    expect(await storedItems(app)()).toEqual(['Dress 5', 'Breakfast 10']);
  });

  test('a new activity’s picture follows its name until one is picked, and it is saved to the routine', async ({
    app,
    page,
  }) => {
    await app.toggle('Active');
    await app.saveRoutine();
    await app.tap('Add activity');
    await app.tap('New activity');
    await app.field('Name').fill('Clean your teeth');
    await expect(page.getByRole('radio', { name: 'Brush teeth' })).toBeChecked();
    await app.choose('Bath');
    await app.field('Name').fill('Shoes');
    await expect(page.getByRole('radio', { name: 'Bath' })).toBeChecked();
    await app.tap('Save');
    await expect.poll(storedItems(app)).toEqual(['Dress 5', 'Breakfast 10', 'Shoes 5']);
    await expect(page.getByRole('switch', { name: 'Active' })).not.toBeChecked();
  });

  test('unsaved changes survive a change of tab and a failed save, and leaving asks first', async ({
    app,
  }) => {
    await app.field('Name').fill('Early birds');
    await app.tab('Evening');
    await app.tap('Back');
    await app.tap('Keep editing');
    await app.tab('Morning');
    await app.call('failNextWrite');
    await app.tap('Save');
    await expect(app.text('Could not save, try again')).toBeVisible();
    await expect(app.field('Name')).toHaveValue('Early birds');
    await app.tap('Back');
    await app.tap('Discard changes');
    await expect(app.heading('Children')).toBeVisible();
    expect(await app.sql('SELECT name FROM Routine WHERE active')).toEqual([{ name: 'School morning' }]);
  });
});

test.describe('an activity in two routines', () => {
  test.beforeEach(async ({ app }) => {
    const evening = { name: 'Bedtime', kind: 'evening', days: 127, startTime: '19:00', items: [DRESS] };
    await app.openWith([{ name: 'Mila', routines: [MORNING, evening] }], '06:00');
    await app.openRoutines();
  });

  test('editing it saves the library and this routine, and the other keeps its minutes', async ({ app }) => {
    await app.tap('Edit Dress');
    await app.field('Name').fill('Clothes');
    await app.field('Minutes').fill('2,5');
    await app.tap('Save');
    await expect(app.text('Use whole minutes, from 1 to 60.')).toBeVisible();
    await expect(app.field('Minutes')).toHaveValue('2,5');
    await app.field('Minutes').fill(' 7 ');
    await app.tap('Save');
    await expect.poll(storedItems(app)).toEqual(['Clothes 7', 'Breakfast 10', 'Clothes 5']);
    await expect(app.text('Ends 07:17')).toBeVisible();
  });

  test('deleting it names both routines, and switches off the one that it empties', async ({ app }) => {
    await app.tab('Evening');
    await app.tap('Add activity');
    await app.tap('Edit Dress');
    await app.tap('Delete from library');
    await expect(app.text('School morning (Mila), Bedtime (Mila)')).toBeVisible();
    await app.tap('Delete');
    await expect(app.heading('Activity library')).toBeVisible();
    await expect(app.button('Add Dress')).toBeHidden();
    expect(await storedItems(app)()).toEqual(['Breakfast 10']);
    await expect.poll(app.reminders).toHaveLength(5);

    await app.tap('Back');
    await app.tap('Back');
    await expect(app.heading('Children')).toBeVisible();
  });
});
