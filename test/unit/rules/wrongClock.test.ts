import { shareDoneToday } from '@/domain/agenda';
import { shiftDate } from '@/domain/calendar';
import { secondsLeft } from '@/domain/timer';
import { deleteRoutine } from '@/services/routines';
import { MILA } from '@/test/support/mila';
import { at } from '@/test/support/testDevice';

import { DAYS, FRI, LATE, milaWith, MON, openApp, SAT, THU, TUE, WED } from './driver';
import { ZONES } from './zones';

const NEXT_YEAR = '2028-01-11T06:00';
const YEAR_2000 = '2000-01-03T06:00';
const NO_WEDNESDAY = { days: DAYS.school - DAYS.wed, startTime: '08:00', deadline: '08:30' };
const EDIT = ['edited', (app) => app.edit(NO_WEDNESDAY)];
const WAYS_TO_STOP = [
  ['paused', (app) => app.pause()],
  ['switched off', (app) => app.edit({ active: false })],
  ['deleted', async (app) => deleteRoutine(app.device, (await app.routine()).id)],
];

/** Opens the app on a wrong clock, does something there, and opens it again on the right one. */
async function onWrongClock(app, time, act?) {
  const right = app.now();
  await app.openAt(time);
  await act?.(app);
  await app.openAt(right);
}

describe.each(ZONES)('a wrong clock in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  it.each(['06:02', '03:00'])('set back to %s shows a full timer, and Done still pays', async (time) => {
    const app = await openApp();
    await app.start('07:00');
    await app.openAt(time);
    expect(secondsLeft((await app.agenda()).current.steps[0], app.now())).toBe(300);
    await app.done();
    expect(app.steps()[0].secondsTaken).toBe(0);
    expect(await app.stars()).toBe(2);
  });

  it('a year ahead and then corrected leaves today playable and the report right', async () => {
    const app = await openApp();
    await app.play();
    await app.openAt(`${WED}T06:00`);
    await onWrongClock(app, NEXT_YEAR);
    await app.play();
    expect(await app.stars()).toBe(10);
    expect((await app.report()).completion).toEqual({ count: 2, total: 3 });
    expect((await app.report('2027-06-01', 'month')).completion.total).toBe(0);
  });

  it('at the year 2000 and then corrected leaves all history, and fills no years', async () => {
    const app = await openApp();
    await app.playOn(MON, WED);
    const [runs, report] = [app.runs(), await app.report()];
    await onWrongClock(app, YEAR_2000);
    expect(app.runs().filter((run) => run.date > '2000-01-03')).toEqual(runs);
    expect(await app.report()).toEqual(report);
    expect(await app.stars()).toBe(10);
  });
});

describe('a run made by a clock that ran ahead', () => {
  it('can be played when its day comes', async () => {
    const app = await openApp();
    await onWrongClock(app, NEXT_YEAR);
    await app.playOn(MON, TUE, WED);
    expect((await app.report()).completion).toEqual({ count: 3, total: 3 });
  });

  it('opens before midnight when it starts just after', async () => {
    const app = await openApp(milaWith({ startTime: '00:20', deadline: null }));
    await onWrongClock(app, NEXT_YEAR);
    await app.openAt('23:30');
    expect((await app.agenda()).offered).toMatchObject([{ date: TUE, state: 'notStarted' }]);
  });

  it('counts nowhere before its day, even if it was played', async () => {
    const app = await openApp();
    await onWrongClock(app, `${TUE}T07:00`, () => app.play());
    const child = await app.child();
    expect(child).toMatchObject({ starsToday: 0, starBalance: 5 });
    expect(shareDoneToday(child, app.now())).toBe(0);
    expect(await app.report()).toMatchObject({
      completion: { total: 0 },
      activities: [],
      stars: { earned: 0 },
    });
  });

  it('isn’t offered before its day, even if it was started', async () => {
    const app = await openApp(MILA, '07:00');
    await onWrongClock(app, `${TUE}T07:00`, () => app.start());
    expect(await app.agenda()).toMatchObject({ current: { date: MON }, offered: [] });
  });

  it('is never excused without the day off showing, so that it can be taken back', async () => {
    const app = await openApp();
    await onWrongClock(app, `${TUE}T06:00`, () => app.dayOff());
    await app.dayOff();
    await app.openAt(`${TUE}T07:00`);
    expect((await app.agenda()).rest).toBe('dayOff');
    await app.dayOff(false);
    expect((await app.agenda()).current.date).toBe(TUE);
  });

  describe.each([
    ['after the correction', (app, change) => onWrongClock(app, NEXT_YEAR).then(() => change(app))],
    ['on the wrong clock', (app, change) => onWrongClock(app, NEXT_YEAR, change)],
  ])('whose routine changed %s', (_, changeRoutine) => {
    it('is remade from the routine as it then is, or dropped', async () => {
      const app = await openApp(MILA, '12:00');
      await changeRoutine(app, () => app.edit(NO_WEDNESDAY));
      await app.openAt(`${THU}T06:00`);
      expect(app.run(TUE)).toMatchObject({ state: 'missed', startsAt: at(`${TUE}T08:00`) });
      expect(app.run(WED)).toBeUndefined();
      expect(app.run(THU)).toMatchObject({ state: 'notStarted', startsAt: at(`${THU}T08:00`) });
    });

    it.each(WAYS_TO_STOP)('is not missed while the routine is %s', async (_, stop) => {
      const app = await openApp();
      await app.play();
      await changeRoutine(app, stop);
      await app.openAt(`${SAT}T12:00`);
      expect((await app.report()).completion).toEqual({ count: 1, total: 1 });
    });
  });
});

describe('a routine first saved on a clock that ran ahead', () => {
  it('has today’s run once the clock is corrected', async () => {
    const app = await openApp(MILA, NEXT_YEAR);
    await app.playOn(MON);
    expect(await app.stars()).toBe(5);
  });

  it('counts its missed days from the correction', async () => {
    const app = await openApp(MILA, NEXT_YEAR);
    await app.openAt(`${MON}T20:00`);
    await app.openAt(`${THU}T20:00`);
    expect((await app.report()).completion).toEqual({ count: 0, total: 3 });
  });
});

describe('a clock that is set back', () => {
  it.each([['left alone', () => undefined], EDIT, ...WAYS_TO_STOP])(
    'to a missed day, and corrected, changes no history of a routine since %s',
    async (_, change) => {
      const app = await openApp();
      await app.playOn(MON, TUE, FRI);
      await change(app);
      const before = app.runs();
      await onWrongClock(app, `${WED}T06:00`, () => app.openAt('09:00'));
      await onWrongClock(app, `${THU}T09:00`);
      expect(app.runs()).toEqual(before);
    },
  );

  it.each(WAYS_TO_STOP)('to the year 2000 loses no history of a routine %s there', async (_, stop) => {
    const app = await openApp();
    await app.playOn(MON, FRI);
    const before = app.runs();
    await onWrongClock(app, YEAR_2000, stop);
    expect(app.runs()).toEqual(before);
  });

  describe.each([`${TUE}T12:00`, '2026-06-01T12:00'])('to %s', (time) => {
    it.each([EDIT, ...WAYS_TO_STOP])(
      'neither drops nor invents missed days of a routine %s there',
      async (_, change) => {
        const app = await openApp();
        await app.playOn(MON, FRI);
        const before = app.runs();
        await onWrongClock(app, time, change);
        expect(app.runs()).toEqual(before);
      },
    );
  });

  it('gives no second payout for a finished run', async () => {
    const app = await openApp();
    await app.playOn(MON, TUE);
    expect(await app.start(`${MON}T07:00`)).toBeNull();
    expect(await app.stars()).toBe(10);
  });

  it('wins no bonus for a started run that was missed', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.done('07:35');
    await app.done('07:20');
    expect(app.run()).toMatchObject({ state: 'missed', onTime: 0 });
    expect(await app.stars()).toBe(3);
  });

  it('by a day keeps last night’s missed run of a routine that has since moved', async () => {
    const app = await openApp(milaWith(LATE));
    await app.openAt(`${TUE}T19:00`);
    await app.edit({ startTime: '07:00' });
    await onWrongClock(app, `${MON}T19:00`);
    expect(app.states()).toEqual({ [MON]: 'missed' });
  });

  it('to just before a save makes no run for last night', async () => {
    const app = await openApp(milaWith(LATE), '10:00');
    await onWrongClock(app, '09:59');
    expect(app.states()).toEqual({ [MON]: 'notStarted' });
  });
});

describe('a long absence', () => {
  it.each([
    [400, 401],
    [401, 2],
  ])('of %i days leaves %i runs', async (days, runs) => {
    const app = await openApp(milaWith({ days: DAYS.all }));
    await app.openAt(`${shiftDate(MON, days)}T06:00`);
    expect(app.runs().map((run) => run.state)).toEqual([...Array(runs - 1).fill('missed'), 'notStarted']);
  });

  it('stays unfilled on the next catch-up, also for a routine that crosses midnight', async () => {
    const app = await openApp(milaWith(LATE));
    await app.openAt('2030-01-07T12:00');
    await app.openAt('12:01');
    expect(app.states()).toEqual({ [MON]: 'missed', '2030-01-07': 'notStarted' });
  });
});
