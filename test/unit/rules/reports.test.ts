import { shareDoneToday } from '@/domain/agenda';
import { periodAround, shareOf } from '@/domain/reports';
import { saveActivity } from '@/services/library';
import { DRESS, MILA } from '@/test/support/mila';

import { FRI, ICE_CREAM, milaWith, MON, openApp, SAT, SUN, THU, TUE, WED } from './driver';

const BEDTIME = { name: 'Bedtime', kind: 'evening', startTime: '19:00', deadline: '19:30' };
const bars = (report) => report.days.map((day) => shareOf(day.completion));

describe('completion', () => {
  it('is 80% for four of five mornings, with no bar on a day without a run', async () => {
    const app = await openApp();
    await app.playOn(MON, TUE, THU, FRI);
    await app.openAt(`${SUN}T12:00`);
    const report = await app.report();
    expect(shareOf(report.routines[0].completion)).toBe(0.8);
    expect(bars(report)).toEqual([1, 1, 0, 1, 1, null, null]);
  });

  it('is 100% for a routine made on Wednesday and done from then on', async () => {
    const app = await openApp(MILA, `${WED}T06:00`);
    await app.playOn(WED, THU, FRI);
    expect((await app.report()).completion).toEqual({ count: 3, total: 3 });
  });

  it('leaves out the runs that are still open', async () => {
    const app = await openApp(milaWith({}, BEDTIME));
    await app.start('07:00');
    expect(await app.report()).toMatchObject({
      completion: { total: 0 },
      routines: [],
      activities: [],
      stars: { earned: 0, spent: 0 },
    });
  });

  it('is given by day and for each routine, of one child only', async () => {
    const app = await openApp([milaWith({}, BEDTIME), { ...MILA, name: 'Noor' }]);
    await app.playOn(MON, TUE);
    await app.play('19:00', '19:10', 'Bedtime');
    const report = await app.report();
    expect(bars(report).slice(0, 3)).toEqual([0.5, 1, null]);
    expect(report.routines).toMatchObject([
      { latest: { name: 'School morning' }, completion: { count: 2, total: 2 } },
      { latest: { name: 'Bedtime' }, completion: { count: 1, total: 2 } },
    ]);
  });
});

describe('the on-time rate', () => {
  it('is four of five when one morning ends at 07:32', async () => {
    const app = await openApp();
    await app.playOn(MON, TUE, WED, THU);
    await app.play(`${FRI}T07:00`, '07:32');
    expect((await app.report()).routines[0].onTime).toEqual({ count: 4, total: 5 });
  });

  it('counts a run that was given up, but not one that is untouched or under way', async () => {
    const app = await openApp();
    await app.play();
    await app.start(`${TUE}T07:00`);
    await app.start(`${THU}T07:00`);
    expect((await app.report()).routines[0].onTime).toEqual({ count: 1, total: 2 });
  });
});

describe('an activity’s average time', () => {
  it('uses done steps only, beside the planned time', async () => {
    const app = await openApp();
    await app.start('07:00').then(() => app.done('07:04'));
    await app.start(`${TUE}T07:00`).then(() => app.done('07:08'));
    await app.start(`${WED}T07:00`).then(() => app.skip('07:25'));
    expect((await app.report()).activities).toMatchObject([
      { name: 'Dress', timesDone: 2, averageSeconds: 360, plannedSeconds: 300 },
    ]);
  });

  it('stays one line, under the latest name, when the activity is renamed', async () => {
    const app = await openApp(milaWith({ items: [DRESS] }));
    await app.playOn(MON);
    await saveActivity(app.device, { ...(await app.activity('Dress')), name: 'Clothes' });
    await app.playOn(TUE);
    expect((await app.report()).activities).toMatchObject([{ name: 'Clothes', timesDone: 2 }]);
  });
});

describe('a period', () => {
  it('has the stars earned in it, net of undo, and those spent in it', async () => {
    const app = await openApp({ ...MILA, goals: [ICE_CREAM] });
    await app.playOn(MON, TUE);
    await app.undo();
    await app.openAt('2027-01-18T00:00');
    await app.spend();
    expect((await app.report(MON)).stars).toEqual({ earned: 7, spent: 0 });
    expect((await app.report()).stars).toEqual({ earned: 0, spent: 5 });
    expect((await app.report(MON, 'month')).stars).toEqual({ earned: 7, spent: 5 });
  });

  it.each([
    ['week', MON, MON, SUN],
    ['week', SUN, MON, SUN],
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2027-01-31', '2027-01-01', '2027-01-31'],
    ['month', '2028-02-01', '2028-02-01', '2028-02-29'],
  ])('of a %s around %s runs from %s to %s', (unit, date, first, last) => {
    expect(periodAround(date, unit)).toEqual({ first, last });
  });
});

describe('today’s percentage', () => {
  const share = async (app) => shareDoneToday(await app.child(), app.now());

  it('is the steps done or skipped, of all that are planned today', async () => {
    const app = await openApp(milaWith({}, BEDTIME));
    await app.play();
    await app.start(`${TUE}T07:00`);
    expect(await share(app)).toBe(0);
    await app.skip();
    expect(await share(app)).toBe(0.25);
    await app.done();
    expect(await share(app)).toBe(0.5);
  });

  it('is absent on a day off, and on a day without routines', async () => {
    const app = await openApp();
    await app.dayOff();
    expect(await share(app)).toBeNull();
    await app.openAt(`${SAT}T12:00`);
    expect(await share(app)).toBeNull();
  });
});
