import { nextBoundary } from '@/domain/agenda';
import { MINUTE, shiftDate, wallTimeAt } from '@/domain/calendar';
import { MILA } from '@/test/support/mila';
import { at } from '@/test/support/testDevice';

import { DAYS, FRI, LATE, milaWith, MON, openApp, SAT, SUN, THU, TUE, WED } from './driver';
import { CHANGING_ZONES, ZONES } from './zones';

const dailyAt = (startTime, deadline = null) => milaWith({ days: DAYS.all, startTime, deadline });
const eveOf = (date) => `${shiftDate(date, -1)}T20:00`;

describe.each(CHANGING_ZONES)('when the clocks change in $zone', ({ zone, forward, back }) => {
  const [backDate, repeated] = [back.before.slice(0, 10), back.before.slice(11, 16)];
  const movedStart = at(`${forward.date}T${forward.becomes}`);
  beforeEach(() => setTimeZone(zone));

  it.each([forward.date, backDate])('%s has one run at 07:00, shown once in its month', async (date) => {
    const dates = [-1, 0, 1].map((days) => shiftDate(date, days));
    const app = await openApp(dailyAt('07:00', '07:30'), `${dates[0]}T06:00`);
    await app.playOn(date);
    await app.openAt(`${dates[2]}T12:00`);
    expect(app.runs()).toMatchObject(dates.map((day) => ({ date: day, startsAt: at(`${day}T07:00`) })));

    const { days } = await app.report(date, 'month');
    expect(days.map((day) => Number(day.date.slice(8)))).toEqual(days.map((_, index) => index + 1));
    expect(days.find((day) => day.date === date).completion).toEqual({ count: 1, total: 1 });
  });

  it.each([forward.date, backDate])(
    '%s begins at its first instant and keeps its stars to its last',
    async (date) => {
      const app = await openApp(dailyAt('07:00', '07:30'), eveOf(date));
      expect(nextBoundary(await app.family())).toBe(at(`${date}T00:00`));
      await app.playOn(date);
      const midnight = at(`${shiftDate(date, 1)}T00:00`);
      await app.openAt(midnight - 1);
      expect((await app.child()).starsToday).toBe(5);
      await app.openAt(midnight);
      expect((await app.child()).starsToday).toBe(0);
    },
  );

  it('a start that doesn’t exist moves forward with the clocks', async () => {
    const app = await openApp(dailyAt(forward.skipped), eveOf(forward.date));
    await app.openAt(movedStart);
    expect(app.runs()).toMatchObject([
      { date: forward.date, startsAt: movedStart, cutoffAt: movedStart + 180 * MINUTE },
    ]);
  });

  it('a run whose start moves past its deadline can still be finished on time', async () => {
    const deadline = wallTimeAt(movedStart - 5 * MINUTE);
    const app = await openApp(dailyAt(forward.skipped, deadline), eveOf(forward.date));
    await app.play(movedStart, movedStart + 15 * MINUTE);
    expect(await app.stars()).toBe(5);
  });

  it('a repeated start is its first occurrence, and isn’t played again', async () => {
    const app = await openApp(dailyAt(repeated), eveOf(backDate));
    await app.play(back.before, back.before);
    expect(app.run(backDate).startsAt).toBe(at(back.before));
    expect(await app.start(`${backDate}T${repeated}${back.after.slice(16)}`)).toBeNull();
    expect(await app.stars()).toBe(5);
  });

  it('a step across the change back takes the 600 seconds that really passed', async () => {
    const app = await openApp(dailyAt(repeated), eveOf(backDate));
    await app.start(back.before);
    await app.done(back.after);
    expect(app.steps(backDate)[0].secondsTaken).toBe(600);
    expect((await app.child()).starsToday).toBe(2);
  });
});

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  it('school days are Monday to Friday, and Sunday evening is still in their week', async () => {
    const app = await openApp();
    await app.playOn(MON, TUE, WED, THU);
    await app.openAt(`${SUN}T19:00`);
    const { days, completion } = await app.report();
    expect(Object.keys(app.states())).toEqual([MON, TUE, WED, THU, FRI]);
    expect(days.map((day) => day.date)).toEqual([MON, TUE, WED, THU, FRI, SAT, SUN]);
    expect(completion).toEqual({ count: 4, total: 5 });
  });

  it('a run across midnight keeps the date of its start', async () => {
    const app = await openApp(milaWith({ ...LATE, days: DAYS.fri }));
    await app.play(`${FRI}T23:45`, `${SAT}T00:03`);
    expect(app.runs()).toMatchObject([{ date: FRI, state: 'completed', onTime: 0 }]);
  });
});

describe('after a change of zone', () => {
  it('New York on Monday evening has no second Monday run, and reminds at 06:55 local', async () => {
    const app = await openApp();
    await app.play();
    app.setClock('23:00');
    await app.travelTo('America/New_York');
    await app.sync();
    expect(app.states()).toEqual({ [MON]: 'completed' });
    expect(app.device.reminders.list().map(({ time }) => time)).toEqual(Array(5).fill('06:55'));
    await app.openAt(`${TUE}T06:00`);
    expect(app.run().startsAt).toBe(at(`${TUE}T07:00-05:00`));
  });

  it.each(['06:00', '08:00'])('a run left untouched at %s follows the local time westwards', async (time) => {
    const app = await openApp();
    await app.openAt(time);
    await app.travelTo('America/New_York');
    expect(app.runs()).toMatchObject([{ state: 'notStarted', startsAt: at(`${MON}T07:00-05:00`) }]);
  });

  it('an untouched run whose local cutoff has passed in the east is missed', async () => {
    const app = await openApp();
    await app.openAt(`${TUE}T06:00`);
    await app.travelTo('Asia/Kolkata');
    expect(app.run(TUE)).toMatchObject({ state: 'missed', cutoffAt: at(`${TUE}T07:30+05:30`) });
  });

  it.each(ZONES.slice(1))('started and past runs keep their instants in %s', async (zone) => {
    const app = await openApp();
    await app.start(`${WED}T07:00`);
    const before = app.runs();
    await app.travelTo(zone);
    expect(app.runs()).toEqual(before);
    expect((await app.agenda()).current.date).toBe(WED);
    await app.done(`${WED}T07:05+01:00`);
    await app.done(`${WED}T07:30+01:00`);
    expect(await app.stars()).toBe(5);
  });

  it('going back into yesterday repeats neither day', async () => {
    const app = await openApp(MILA);
    await app.playOn(MON, TUE);
    await app.travelTo('America/Los_Angeles');
    expect(app.today()).toBe(MON);
    expect(await app.start(`${TUE}T07:00`)).toBeNull();
    expect(app.states()).toEqual({ [MON]: 'completed', [TUE]: 'completed' });
  });
});
