import { nextRun } from '@/domain/agenda';
import { MILA } from '@/test/support/mila';

import { DAYS, FRI, LATE, milaWith, MON, openApp, THU, TUE, WED } from './driver';

const BEDTIME = { name: 'Bedtime', kind: 'evening', startTime: '19:00', deadline: '19:30' };
const NOOR = { ...MILA, name: 'Noor' };

describe('a day off', () => {
  it.each(['06:00', '20:00'])('given on Wednesday at %s leaves four done at 100%%', async (time) => {
    const app = await openApp();
    await app.playOn(MON, TUE);
    app.setClock(`${WED}T${time}`);
    await app.dayOff();
    await app.playOn(THU, FRI);
    expect((await app.report()).completion).toEqual({ count: 4, total: 4 });
  });

  it('offers nothing until tomorrow, while the weekly reminders stay', async () => {
    const app = await openApp();
    await app.dayOff();
    expect(await app.start('06:56')).toBeNull();
    expect(await app.agenda()).toEqual({ current: undefined, offered: [], rest: 'dayOff' });
    expect(nextRun(await app.child(), app.now()).date).toBe(TUE);
    await app.sync();
    expect(app.device.reminders.list()).toHaveLength(5);
  });

  it('keeps what was finished, and leaves a sibling alone', async () => {
    const app = await openApp([milaWith({}, BEDTIME), NOOR]);
    await app.play();
    await app.dayOff();
    await app.openAt('22:00');
    expect((await app.report()).completion).toEqual({ count: 1, total: 1 });
    expect((await app.child(1)).runs).toMatchObject([{ state: 'missed', excused: false }]);
  });

  it('stops a run in progress, which goes on when the day off is taken back', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.dayOff();
    expect(await app.done('07:03')).toBeNull();
    await app.dayOff(false);
    await app.done('07:05');
    await app.done('07:10');
    expect(await app.stars()).toBe(5);
  });

  it('counts the run as missed when it is taken back after the cutoff', async () => {
    const app = await openApp();
    await app.dayOff();
    app.setClock('09:00');
    await app.dayOff(false);
    expect((await app.report()).completion).toEqual({ count: 0, total: 1 });
  });

  it('also covers a run that an edit or a resume makes later that day', async () => {
    const app = await openApp(milaWith({ days: DAYS.weekend }));
    await app.dayOff();
    await app.edit({ days: DAYS.all });
    expect(app.run().excused).toBe(1);
    await app.pause();
    await app.resume();
    expect(app.run().excused).toBe(1);
  });

  it('covers a late run past midnight, but not the next day’s', async () => {
    const app = await openApp(milaWith(LATE));
    await app.dayOff();
    await app.openAt(`${TUE}T00:05`);
    expect(await app.agenda()).toEqual({ current: undefined, offered: [], rest: 'freeTime' });
    expect(app.runs().map((run) => run.excused)).toEqual([1, 0]);
  });
});

describe('a pause', () => {
  it('shows plainly, and leaves no runs between Pause and Resume', async () => {
    const app = await openApp();
    await app.openAt('08:00');
    await app.pause();
    await app.openAt(`${WED}T07:00`);
    expect(await app.agenda()).toEqual({ current: undefined, offered: [], rest: 'paused' });
    app.setClock(`${THU}T08:00`);
    await app.resume();
    await app.openAt(`${FRI}T06:00`);
    expect(app.states()).toEqual({ [MON]: 'missed', [FRI]: 'notStarted' });
  });

  it('gives today’s run back on a Resume before its cutoff', async () => {
    const app = await openApp();
    await app.pause();
    app.setClock('07:10');
    await app.resume();
    expect(app.states()).toEqual({ [MON]: 'notStarted' });
  });

  it('resumes only the routines that were on, also when Pause was tapped twice', async () => {
    const app = await openApp([milaWith({}, BEDTIME), NOOR]);
    const switches = async (index) => (await app.child(index)).routines.map((routine) => routine.active);
    await app.edit({ active: false }, 'Bedtime');
    await app.pause();
    await app.pause();
    expect([await switches(0), await switches(1)]).toEqual([
      [false, false],
      [true, false],
    ]);
    await app.resume();
    expect(await switches(0)).toEqual([true, false]);
  });

  it('holds through an edit, which shows on Resume', async () => {
    const app = await openApp();
    await app.pause();
    await app.edit({ name: 'New term' });
    expect(app.runs()).toEqual([]);
    await app.resume();
    expect(app.runs()).toMatchObject([{ name: 'New term' }]);
  });

  it('keeps each routine’s place in the week, so that Resume brings no clash', async () => {
    const app = await openApp(milaWith({}, BEDTIME));
    await app.pause();
    expect(await app.edit({ startTime: '07:10' }, 'Bedtime')).toMatchObject({ code: 'overlap' });
  });
});
