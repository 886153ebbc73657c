import { deleteActivity, saveActivity } from '@/services/library';
import { deleteRoutine } from '@/services/routines';
import { at } from '@/test/support/testDevice';

import { DAYS, FRI, LATE, milaWith, MON, openApp, SUN, THU, TUE, WED } from './driver';

const AT_NINE = { startTime: '09:00', deadline: '09:30' };

describe('history', () => {
  it('keeps a running routine as it started, and gives tomorrow the edit', async () => {
    const app = await openApp();
    await app.start('07:00');
    const [dress, breakfast] = (await app.routine()).items;
    app.setClock('07:02');
    await app.edit({ items: [{ ...dress, stars: 0 }, breakfast, await app.newItem('Brush teeth')] });

    await app.done('07:04');
    expect(app.steps()).toMatchObject([{ secondsTaken: 240, starsAwarded: 2 }, { name: 'Breakfast' }]);
    await app.start(`${TUE}T07:00`);
    await app.done('07:04');
    expect(app.steps()).toMatchObject([{ state: 'done', starsAwarded: 0 }, {}, { name: 'Brush teeth' }]);
    expect(await app.stars()).toBe(2);
  });

  it('keeps a started run’s name, kind and times', async () => {
    const app = await openApp();
    await app.start('07:00');
    const before = app.runs();
    await app.edit({ name: 'Later', kind: 'other', ...AT_NINE });
    expect(app.runs()).toEqual(before);
  });

  it('keeps the name, picture and spoken label of every step of a started run', async () => {
    const app = await openApp();
    const face = { name: 'Porridge', animationKey: 'dinner', imageUri: 'bowl.jpg', spokenLabel: 'Eat up' };
    const breakfast = await app.activity('Breakfast');
    await saveActivity(app.device, { ...breakfast, ...face });
    await app.start('07:00');
    await saveActivity(app.device, breakfast);
    await app.done('07:04');
    expect(app.runningStep()).toMatchObject({ ...face, minutes: 10, stars: 1 });
  });

  it('keeps a week at four of five after weekends are added and an activity is deleted', async () => {
    const app = await openApp();
    await app.playOn(MON, TUE, THU, FRI);
    await app.openAt(`${SUN}T12:00`);
    const [report, ledger] = [await app.report(), app.rows('StarLedger')];
    await app.edit({ days: DAYS.all });
    await deleteActivity(app.device, (await app.activity('Dress')).id);

    expect(report.completion).toEqual({ count: 4, total: 5 });
    expect(await app.report()).toEqual(report);
    expect(app.rows('StarLedger')).toEqual(ledger);
    expect(app.steps(MON)).toMatchObject([{ name: 'Dress', itemId: null }, { itemId: expect.any(String) }]);
  });

  it('outlives a deleted routine, which gets no more runs', async () => {
    const app = await openApp();
    await app.play();
    app.setClock(`${WED}T06:00`);
    await deleteRoutine(app.device, (await app.routine()).id);
    await app.openAt(`${FRI}T12:00`);
    expect(await app.routine('School morning')).toBeUndefined();
    expect(app.states()).toEqual({ [MON]: 'completed', [TUE]: 'missed' });
    expect(await app.report()).toMatchObject({
      routines: [{ latest: { name: 'School morning' } }],
      stars: { earned: 5 },
    });
  });

  it('lets a child finish a run whose routine was deleted under them', async () => {
    const app = await openApp();
    await app.start('07:00');
    await deleteRoutine(app.device, (await app.routine()).id);
    await app.done('07:05');
    await app.done('07:10');
    expect(await app.stars()).toBe(5);
  });

  it('keeps last night missed when an edit after midnight would put its cutoff ahead', async () => {
    const app = await openApp(milaWith({ ...LATE, startTime: '19:00' }));
    await app.openAt(`${TUE}T00:10`);
    const monday = app.run(MON);
    await app.edit(LATE);
    expect(app.run(MON)).toEqual({ ...monday, state: 'missed' });
  });
});

describe('today’s untouched run', () => {
  it('takes the new name, times and steps', async () => {
    const app = await openApp();
    await app.edit({ name: 'Slow morning', ...AT_NINE, items: [await app.newItem('Bath')] });
    expect(app.runs()).toMatchObject([
      { name: 'Slow morning', startsAt: at('09:00'), cutoffAt: at('09:30') },
    ]);
    await app.start('09:00');
    expect(app.steps()).toMatchObject([{ name: 'Bath' }]);
  });

  it.each([
    ['no longer falls today', { days: DAYS.weekend }],
    ['has a cutoff that has passed', { startTime: '05:00', deadline: '05:30' }],
    ['is switched off', { active: false }],
  ])('goes when the routine %s', async (_, changes) => {
    const app = await openApp();
    await app.edit(changes);
    expect(app.runs()).toEqual([]);
    await app.openAt('12:00');
    expect(app.runs()).toEqual([]);
  });

  it('returns from missed when its cutoff is ahead again', async () => {
    const app = await openApp();
    await app.openAt('08:00');
    await app.edit(AT_NINE);
    expect(app.states()).toEqual({ [MON]: 'notStarted' });
    await app.play('09:00', '09:20');
    expect(await app.stars()).toBe(5);
  });

  it.each([[{ deadline: '07:45' }], [{ days: DAYS.weekend }], [{ active: false }]])(
    'stays missed, as it was, after the edit %j',
    async (changes) => {
      const app = await openApp();
      await app.openAt('08:00');
      await app.edit(changes);
      expect(app.runs()).toMatchObject([{ state: 'missed', cutoffAt: at('07:30') }]);
    },
  );

  it('still follows an edit while it is open after midnight', async () => {
    const app = await openApp(milaWith(LATE));
    await app.openAt(`${TUE}T00:10`);
    await app.edit({ name: 'Night' });
    expect(app.run(MON)).toMatchObject({ name: 'Night', state: 'notStarted' });
  });
});

describe('a run with progress', () => {
  it('pays no second time when its routine moves to later in the day', async () => {
    const app = await openApp();
    await app.play();
    await app.openAt('08:00');
    await app.edit(AT_NINE);
    expect(await app.start('09:00')).toBeNull();
    expect(app.runs()).toMatchObject([{ state: 'completed' }]);
    expect(await app.stars()).toBe(5);
  });

  it('stays missed when its routine moves to later in the day', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.openAt('08:45');
    await app.edit(AT_NINE);
    expect(await app.start('09:00')).toBeNull();
    expect(app.runs()).toMatchObject([{ state: 'missed' }]);
  });

  it('does not repeat when its routine is switched off and on', async () => {
    const app = await openApp();
    await app.play('07:00', '07:10');
    await app.edit({ active: false });
    await app.edit({ active: true });
    expect(await app.start('07:11')).toBeNull();
  });
});
