import { EXAMPLE_ROUTINES, fillFrom, sourceOf } from '@/domain/examples';
import { moved } from '@/domain/lists';
import { deadlineThatFits, itemStartTimes, outlookOf, planOf } from '@/domain/routines';
import { saveChild } from '@/services/children';
import { saveRoutine } from '@/services/routines';
import { DRESS, MILA, MORNING } from '@/test/support/mila';

import { DAYS, milaWith, openApp } from './driver';

const hours = (count) => Array(count).fill({ ...DRESS, minutes: 60 });
const CHORES = { name: 'Chores', kind: 'other', startTime: '16:00', deadline: null };

describe('a new child', () => {
  it('has an empty, inactive morning and evening, with no runs or reminders', async () => {
    const app = await openApp({ name: 'Mila' });
    await app.sync();
    expect(await app.child()).toMatchObject({
      starBalance: 0,
      runs: [],
      routines: ['morning', 'evening'].map((kind) => ({ kind, active: false, items: [] })),
    });
    expect(app.device.reminders.list()).toEqual([]);
  });

  it('keeps their routines and stars when renamed', async () => {
    const app = await openApp();
    await app.play();
    const before = await app.child();
    await saveChild(app.device, { id: before.id, name: 'Milou', animal: 'frog' });
    expect(await app.child()).toEqual({ ...before, name: 'Milou', animal: 'frog' });
  });
});

describe('saving a routine', () => {
  it.each([
    [{ items: [] }, 'noItems'],
    [{ days: 0 }, 'noDays'],
    [{ deadline: '07:00' }, 'deadlineNotAfterStart'],
    [{ deadline: '06:59' }, 'deadlineNotAfterStart'],
    [{ name: '  ' }, 'nameMissing'],
    [{ name: 'x'.repeat(41) }, 'textTooLong'],
  ])('refuses %j and changes nothing', async (changes, code) => {
    const app = await openApp();
    const before = await app.family();
    expect(await app.edit(changes)).toMatchObject({ code });
    expect(await app.family()).toEqual(before);
  });

  it('allows an empty routine that is switched off', async () => {
    const app = await openApp();
    expect(await app.edit({ items: [], active: false })).toBeNull();
    expect((await app.routine()).items).toEqual([]);
  });

  it('allows 240 minutes, though they pass the cutoff, and refuses 241', async () => {
    const app = await openApp(milaWith({ items: hours(4) }));
    const items = [...(await app.routine()).items, { ...(await app.newItem('Toilet')), minutes: 1 }];
    expect(await app.edit({ items })).toEqual({ code: 'routineTooLong', max: 240, actual: 241 });
  });

  it('leaves a routine off that was switched off', async () => {
    const app = await openApp();
    await app.edit({ active: false });
    await app.edit({ items: [await app.newItem('Toilet')] });
    expect((await app.routine()).active).toBe(false);
  });

  it('has the steps played in the order they were dragged into', async () => {
    const app = await openApp();
    await app.edit({ items: moved([...(await app.routine()).items, await app.newItem('Toilet')], 0, 2) });
    await app.start('07:00');
    expect(app.steps().map((step) => step.name)).toEqual(['Breakfast', 'Toilet', 'Dress']);
  });
});

describe('overlap', () => {
  const CLASH = { code: 'overlap', routineName: 'School morning', weekday: 1, from: '07:00', to: '07:30' };

  it.each([
    [{ startTime: '07:30' }, null],
    [{ startTime: '07:29' }, CLASH],
    [{ startTime: '06:45' }, null],
    [{ startTime: '06:46' }, CLASH],
    [{ startTime: '06:00', deadline: '09:00' }, CLASH],
    [{ startTime: '06:50', deadline: '06:55' }, CLASH],
    [{ startTime: '07:00', days: DAYS.weekend }, null],
    [
      { startTime: '07:00', days: DAYS.weekend + DAYS.wed },
      { ...CLASH, weekday: 3 },
    ],
  ])('with 07:00–07:30 on school days is judged for 15 minutes at %j', async (changes, problem) => {
    const app = await openApp(milaWith({}, CHORES));
    expect(await app.edit(changes, 'Chores')).toEqual(problem);
  });

  it('reaches from Sunday night into Monday, whichever is saved last', async () => {
    const sunday = { name: 'Sunday', days: DAYS.sun, startTime: '23:30', deadline: null, items: hours(1) };
    const app = await openApp(milaWith(sunday, CHORES));
    expect(await app.edit({ startTime: '00:15' }, 'Chores')).toEqual({
      code: 'overlap',
      routineName: 'Sunday',
      weekday: 7,
      from: '23:30',
      to: '00:30',
    });
    expect(await app.edit({ startTime: '00:30' }, 'Chores')).toBeNull();
    expect(await app.edit({ startTime: '23:31' }, 'Sunday')).toMatchObject({
      routineName: 'Chores',
      weekday: 1,
    });
  });

  it('ignores a routine that is off, until it is switched on', async () => {
    const app = await openApp(milaWith({}, CHORES));
    expect(await app.edit({ startTime: '07:10', active: false }, 'Chores')).toBeNull();
    expect(await app.edit({}, 'School morning')).toBeNull();
    expect(await app.edit({ active: true }, 'Chores')).toEqual(CLASH);
  });
});

describe('the editor’s outlook', () => {
  it('gives each step’s start, the end, and the time to spare', () => {
    expect(itemStartTimes(MORNING)).toEqual(['07:00', '07:05']);
    expect(outlookOf(MORNING)).toEqual({ endTime: '07:15', cutoffTime: '07:30', spareMinutes: 15 });
  });

  it('tells that 240 minutes from 09:00 count as missed from 12:00, and offers a deadline that fits', () => {
    const timing = { startTime: '09:00', deadline: null, items: hours(4) };
    expect(outlookOf(timing)).toEqual({ endTime: '13:00', cutoffTime: '12:00', spareMinutes: -60 });
    expect(outlookOf({ ...timing, deadline: deadlineThatFits(timing) }).spareMinutes).toBeGreaterThan(0);
  });

  it('offers no deadline past midnight', () => {
    expect(deadlineThatFits({ startTime: '22:55', items: hours(1) })).toBe('23:59');
    expect(deadlineThatFits({ startTime: '23:00', items: hours(1) })).toBeNull();
  });
});

describe('filling an empty routine', () => {
  it('from every example gives one child a week without clashes, and with time to spare', async () => {
    const app = await openApp({ name: 'Mila' });
    const { newId } = app.device;
    const draft = planOf(await app.routine());
    for (const example of EXAMPLE_ROUTINES) {
      const filled = fillFrom(
        sourceOf(example, example.key, (await app.family()).library),
        draft,
        draft,
        newId,
      );
      expect(await saveRoutine(app.device, { ...draft, ...filled, id: newId(), active: true })).toBeNull();
      const saved = await app.routine(example.key);
      expect(saved.items.map((item) => item.animationKey)).toEqual(example.activities);
      expect(outlookOf(saved).spareMinutes).toBeGreaterThan(0);
    }
  });

  it('from a sibling’s routine copies it, and leaves theirs alone', async () => {
    const app = await openApp([{ name: 'Noor' }, MILA]);
    const [draft, source] = [await app.routine(), await app.routine('School morning')];
    expect(await app.edit({ ...fillFrom(source, draft, draft, app.device.newId), active: true })).toBeNull();
    expect(await app.routine()).toMatchObject(MORNING);
    expect((await app.child(1)).routines[0]).toEqual(source);
  });

  it('keeps what the parent had already set, and moves the deadline with their start', () => {
    const draft = { name: 'Morning', days: DAYS.all, startTime: '07:00', deadline: null, items: [] };
    const filled = fillFrom(MORNING, { ...draft, name: 'Ours', startTime: '08:00' }, draft, () => 'id');
    expect(filled).toMatchObject({ name: 'Ours', startTime: '08:00', days: DAYS.school });
    expect(filled.deadline > '08:15').toBe(true);
  });
});
