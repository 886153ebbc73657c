import { isCelebrated, nextBoundary, nextRun } from '@/domain/agenda';
import { MINUTE } from '@/domain/calendar';
import { changeSettings } from '@/services/settings';
import { MILA } from '@/test/support/mila';
import { at } from '@/test/support/testDevice';

import { DAYS, milaWith, MON, openApp, SAT, TUE } from './driver';

describe('Child Home', () => {
  it('offers nothing more than an hour before the start', async () => {
    const app = await openApp(MILA, '05:59:59.999');
    expect(await app.agenda()).toEqual({ current: undefined, offered: [], rest: 'freeTime' });
    expect(await app.start()).toBeNull();
  });

  it.each(['06:00', '06:20', '06:54:59.999'])(
    'shows free time, 07:00 and an early start at %s',
    async (time) => {
      const app = await openApp(MILA, time);
      expect(await app.agenda()).toMatchObject({
        current: undefined,
        offered: [{ date: MON }],
        rest: 'freeTime',
      });
      expect(nextRun(await app.child(), app.now()).startsAt).toBe(at('07:00'));
      await app.start();
      expect((await app.agenda()).current.state).toBe('inProgress');
    },
  );

  it.each([
    [0, '07:00'],
    [5, '06:55'],
    [10, '06:50'],
  ])('with a lead of %i minutes shows the cards from %s', async (leadMinutes, time) => {
    const app = await openApp();
    await changeSettings(app.device, { leadMinutes });
    await app.openAt(at(time) - 1);
    expect((await app.agenda()).current).toBeUndefined();
    await app.openAt(time);
    expect(await app.agenda()).toMatchObject({ current: { name: 'School morning' }, offered: [] });
  });

  it('looks to tomorrow once the routine is done, even before its start time', async () => {
    const app = await openApp();
    await app.play('06:20', '06:40');
    expect(await app.agenda()).toEqual({ current: undefined, offered: [], rest: 'allDone' });
    expect(nextRun(await app.child(), app.now()).date).toBe(TUE);
  });

  it.each([
    ['over the weekend', DAYS.school, `${SAT}T12:00`],
    ['a full week ahead', DAYS.mon, '08:00'],
  ])('finds the next start %s', async (_, days, time) => {
    const app = await openApp(milaWith({ days }), time);
    expect(nextRun(await app.child(), app.now()).startsAt).toBe(at('2027-01-18T07:00'));
  });

  it('says so when a child has no routine', async () => {
    const app = await openApp({ name: 'Mila' });
    expect((await app.agenda()).rest).toBe('noRoutine');
    expect(nextRun(await app.child(), app.now())).toBeUndefined();
  });
});

describe('of two open routines, Child Home keeps one a tap away and shows', () => {
  let app;
  const showing = (current, other) => ({ current: { name: current }, offered: [{ name: other }] });
  beforeEach(async () => {
    app = await openApp(
      milaWith({ name: 'Early', deadline: null }, { name: 'Later', startTime: '08:00', deadline: null }),
      '08:00',
    );
  });

  it('the latest start', async () => {
    expect(await app.agenda()).toMatchObject(showing('Later', 'Early'));
  });

  it('the one in progress before that', async () => {
    await app.start('08:00', 'Early');
    expect(await app.agenda()).toMatchObject(showing('Early', 'Later'));
  });

  it('the notified one before both', async () => {
    await app.start('08:00', 'Later');
    expect(await app.agenda((await app.routine('Early')).id)).toMatchObject(showing('Early', 'Later'));
  });
});

describe('Routine Done', () => {
  it('greets a late finish too, and is gone by the next morning', async () => {
    const app = await openApp();
    const celebrated = async () => isCelebrated(app.run(MON), await app.child(), await app.family());
    await app.play('07:00', '07:32');
    expect(await celebrated()).toBe(true);
    await app.openAt(`${TUE}T06:00`);
    expect(await celebrated()).toBe(false);
  });
});

describe('an app that is left open', () => {
  async function wakeUps(app, until) {
    const instants = [];
    while (app.now() < at(until)) {
      await app.openAt(nextBoundary(await app.family()));
      instants.push(app.now());
    }
    return instants;
  }

  it('wakes when a run opens, at its reminder, just past its cutoff and at midnight', async () => {
    const expected = ['06:00', '06:55', '07:30:00.001', `${TUE}T00:00`].map(at);
    expect(await wakeUps(await openApp(MILA, '05:30'), `${TUE}T00:00`)).toEqual(
      expect.arrayContaining(expected),
    );
  });

  it('wakes when a late child’s extra hour ends', async () => {
    const app = await openApp();
    await app.start('07:00');
    expect(await wakeUps(app, '08:30')).toEqual(['07:30:00.001', '08:30:00.001'].map(at));
  });

  it('sleeps through no change, also around a start just after midnight', async () => {
    const app = await openApp(milaWith({}, { name: 'Night', startTime: '00:02', deadline: null }));
    const seen = async () => [await app.agenda(), app.runs(), app.rows('ItemResult')];
    await app.start('07:00');
    const end = app.now() + 48 * 60 * MINUTE;
    while (app.now() < end) {
      const [before, boundary] = [await seen(), nextBoundary(await app.family())];
      await app.openAt(boundary - 1);
      expect(await seen()).toEqual(before);
      await app.openAt(boundary);
    }
  });
});
