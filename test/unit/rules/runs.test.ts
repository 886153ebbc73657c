import { isPlayable } from '@/domain/runs';
import { finishStep, startRun } from '@/services/player';
import { MILA } from '@/test/support/mila';
import { at } from '@/test/support/testDevice';

import { DAYS, FRI, LATE, milaWith, MON, openApp, SAT, SUN, THU, TUE, WED } from './driver';

describe('a run', () => {
  it('exists from midnight, on the days of its routine only', async () => {
    const app = await openApp();
    await app.openAt('23:59:59.999');
    expect(app.run(TUE)).toBeUndefined();
    await app.openAt(`${TUE}T00:00`);
    expect(app.run(TUE).state).toBe('notStarted');
    await app.openAt(`${SUN}T12:00`);
    expect(Object.keys(app.states())).toEqual([MON, TUE, WED, THU, FRI]);
  });

  it('exists, and can be played, from an hour before a start just after midnight', async () => {
    const app = await openApp(milaWith({ days: DAYS.tue, startTime: '00:20', deadline: null }));
    await app.openAt('23:19:59.999');
    expect(app.runs()).toEqual([]);
    await app.openAt('23:20');
    await startRun(app.device, app.run(TUE).id);
    expect(app.states()).toEqual({ [TUE]: 'inProgress' });
  });

  it('is in progress from its first step, and completed with its last', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.done('07:04');
    expect(app.run()).toMatchObject({ state: 'inProgress', startedAt: at('07:00'), finishedAt: null });
    await app.done('07:20');
    expect(app.run()).toMatchObject({ state: 'completed', finishedAt: at('07:20'), onTime: 1 });
  });

  it.each([
    [`${FRI}T23:59`, 1, 5],
    [`${SAT}T00:03`, 0, 3],
  ])('that starts on Friday at 23:45 is Friday’s when finished at %s', async (time, onTime, stars) => {
    const app = await openApp(milaWith({ ...LATE, days: DAYS.fri }));
    await app.play(`${FRI}T23:45`, time);
    expect(app.runs()).toMatchObject([{ date: FRI, state: 'completed', onTime }]);
    expect(await app.stars()).toBe(stars);
  });

  it('stays on screen with its timer going when midnight passes', async () => {
    const app = await openApp(milaWith(LATE));
    await app.start('23:58');
    await app.openAt(`${TUE}T00:00`);
    expect((await app.agenda()).current).toMatchObject({ date: MON, state: 'inProgress' });
    expect(app.runningStep().startedAt).toBe(at('23:58'));
  });
});

describe('catching up', () => {
  it('marks the days on which the app stayed closed as missed', async () => {
    const app = await openApp();
    await app.play();
    await app.restartAt(`${FRI}T06:00`);
    expect(app.states()).toEqual({
      [MON]: 'completed',
      [TUE]: 'missed',
      [WED]: 'missed',
      [THU]: 'missed',
      [FRI]: 'notStarted',
    });
  });

  it('gives an app that was left open overnight a fresh run and no stars today', async () => {
    const app = await openApp();
    await app.play();
    await app.openAt(`${TUE}T00:00`);
    expect(app.run().state).toBe('notStarted');
    expect(await app.child()).toMatchObject({ starsToday: 0, starBalance: 5 });
  });

  it('comes first in a write, so that the days before an edit keep the old routine', async () => {
    const app = await openApp();
    app.setClock(`${WED}T06:00`);
    await app.edit({ name: 'Renamed' });
    expect(app.runs().map((run) => run.name)).toEqual(['School morning', 'School morning', 'Renamed']);
  });

  it('writes nothing when nothing is due', async () => {
    const app = await openApp();
    await app.start(`${WED}T07:00`);
    const changes = () => app.device.connection.rows('SELECT total_changes()');
    const before = changes();
    await app.openAt('07:01');
    expect(changes()).toEqual(before);
  });
});

describe('a new routine', () => {
  it.each(['07:10', '07:30'])('saved at %s has a run today', async (time) => {
    expect((await openApp(MILA, time)).states()).toEqual({ [MON]: 'notStarted' });
  });

  it.each(['07:30:00.001', '21:30'])('saved at %s first runs tomorrow, with nothing missed', async (time) => {
    const app = await openApp(MILA, time);
    await app.openAt(`${TUE}T06:00`);
    expect(app.states()).toEqual({ [TUE]: 'notStarted' });
  });

  it('saved after midnight has last night’s run only while that cutoff is ahead', async () => {
    expect(Object.keys((await openApp(milaWith(LATE), `${TUE}T00:10`)).states())).toEqual([MON, TUE]);
    expect(Object.keys((await openApp(milaWith(LATE), `${TUE}T02:46`)).states())).toEqual([TUE]);
  });

  it('misses nothing while it is switched off', async () => {
    const app = await openApp();
    await app.edit({ active: false });
    await app.openAt(`${THU}T08:00`);
    await app.edit({ active: true });
    await app.openAt(`${FRI}T06:00`);
    expect(app.states()).toEqual({ [FRI]: 'notStarted' });
  });
});

describe('the on-time limit and the cutoff', () => {
  it.each([
    ['07:30', '07:20', 'completed', 1, 5],
    ['07:30', '07:30:00.000', 'completed', 1, 5],
    ['07:30', '07:30:00.001', 'missed', 0, 3],
    [null, '07:15:00.000', 'completed', 1, 5],
    [null, '07:15:00.001', 'completed', 0, 3],
    [null, '07:20', 'completed', 0, 3],
    [null, '10:00:00.000', 'completed', 0, 3],
    [null, '10:00:00.001', 'missed', 0, 3],
  ])('with deadline %s, a run finished at %s is %s', async (deadline, time, state, onTime, stars) => {
    const app = await openApp(milaWith({ deadline }));
    await app.play('07:02', time);
    expect(app.run()).toMatchObject({ state, onTime, finishedAt: at(time) });
    expect(await app.stars()).toBe(stars);
  });

  it('leaves an untouched run open at its cutoff, and closes it a millisecond later', async () => {
    const app = await openApp();
    await app.openAt('07:30:00.000');
    expect(app.run().state).toBe('notStarted');
    expect(await app.start('07:30:00.001')).toBeNull();
    expect(app.run()).toMatchObject({ state: 'missed', startedAt: null });
  });

  it('judges a Done by one reading of the clock', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.done('07:05');
    let ticking = at('07:30');
    app.device.clock.now = () => ticking++;
    await app.done();
    expect(app.run()).toMatchObject({ state: 'completed', onTime: 1, finishedAt: at('07:30') });
    expect(app.rows('StarLedger').map((row) => row.at)).toEqual(['07:05', '07:30', '07:30'].map(at));
  });
});

describe('a late child', () => {
  let app;
  beforeEach(async () => {
    app = await openApp();
    await app.start('07:00');
    await app.done('07:10');
  });

  it('finds the run missed on reopening, and keeps the earlier stars', async () => {
    await app.restartAt('07:31');
    expect(app.run().state).toBe('missed');
    expect(await app.stars()).toBe(2);
  });

  it('can finish for the stars, without the bonus', async () => {
    await app.done('07:32');
    expect(app.run()).toMatchObject({ state: 'missed', finishedAt: at('07:32'), onTime: 0 });
    expect(await app.stars()).toBe(3);
  });

  it('has free time, and is offered the rest for exactly an hour', async () => {
    await app.openAt('08:30:00.000');
    expect(await app.agenda()).toMatchObject({
      current: undefined,
      rest: 'freeTime',
      offered: [{ date: MON }],
    });
    await app.done();
    expect(await app.stars()).toBe(3);
  });

  it('has the running step put back after that hour, with no time recorded', async () => {
    const breakfast = app.runningStep();
    app.setClock('08:30:00.001');
    expect(await finishStep(app.device, breakfast, 'done')).toBeNull();
    expect(app.steps()).toMatchObject([
      { state: 'done', starsAwarded: 2 },
      { state: 'pending', startedAt: null, doneAt: null, secondsTaken: null, starsAwarded: 0 },
    ]);
    expect(isPlayable(app.run(), app.now())).toBe(false);
  });

  it('has the running step put back also when the app is next opened weeks after an edit', async () => {
    await app.openAt('07:40');
    await app.edit({ active: false });
    await app.openAt('2027-02-20T12:00');
    expect(app.steps(MON).map((step) => step.state)).toEqual(['done', 'pending']);
  });
});
