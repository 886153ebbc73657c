import { firstScreen } from '@/domain/firstScreen';
import { deleteChild } from '@/services/children';
import { finishStep } from '@/services/player';
import { rememberWhereabouts } from '@/services/settings';
import { MILA } from '@/test/support/mila';
import { at } from '@/test/support/testDevice';

import { milaWith, openApp, SAT } from './driver';

describe('a fresh install', () => {
  it('opens on the welcome screen with nothing in it', async () => {
    const app = await openApp([]);
    const family = await app.family();
    expect(firstScreen(family, null)).toEqual({ screen: 'welcome' });
    expect(['Child', 'Routine', 'Goal'].flatMap(app.rows)).toEqual([]);
    expect(family.settings).toMatchObject({ leadMinutes: 5, gateOn: true, gateUnlockedUntil: null });
  });
});

describe('a cold start', () => {
  let app, mila, noor, tap;
  const opensAt = async (time, tapped = null) => firstScreen(await app.restartAt(time), tapped);
  const unlockUntil = (time) =>
    rememberWhereabouts(app.device, { lastChildId: noor.id, gateUnlockedUntil: at(time) });

  beforeEach(async () => {
    app = await openApp([MILA, { ...milaWith({ name: 'Noor’s morning' }), name: 'Noor' }]);
    [mila, noor] = (await app.family()).children;
    tap = { childId: mila.id, routineId: mila.routines[0].id };
    await rememberWhereabouts(app.device, { lastChildId: noor.id, gateUnlockedUntil: null });
  });

  it('opens a tapped reminder’s Home before anything else', async () => {
    await app.start('07:00', 'Noor’s morning');
    await unlockUntil('07:10');
    expect(await opensAt('07:05', tap)).toEqual({ screen: 'home', ...tap });
  });

  it('opens the parent area while its unlock holds, and the Player after that', async () => {
    await app.start('07:00');
    await unlockUntil('07:10');
    expect(await opensAt('07:09')).toEqual({ screen: 'parent' });
    expect(await opensAt('07:10')).toEqual({ screen: 'player', childId: mila.id, runId: mila.runs[0].id });
  });

  it('keeps the parent area shut when the clock was set back', async () => {
    await unlockUntil('21:48');
    expect((await opensAt('12:00')).screen).toBe('home');
  });

  it('opens the Player of the most recently started step', async () => {
    await app.start('07:00');
    await app.start('07:01', 'Noor’s morning');
    expect(await opensAt('07:02')).toMatchObject({ screen: 'player', childId: noor.id });
    await finishStep(app.device, app.steps()[0], 'done');
    expect(await opensAt('07:03')).toMatchObject({ screen: 'player', childId: mila.id });
  });

  it('opens the last child’s Home once a started run is missed', async () => {
    await app.start('07:00');
    expect(await opensAt('07:31')).toEqual({ screen: 'home', childId: noor.id });
  });

  it('opens another child’s Home when the last one was deleted', async () => {
    await deleteChild(app.device, noor.id);
    expect(await opensAt('12:00')).toEqual({ screen: 'home', childId: mila.id });
  });

  it('opens the usual first screen on a tap for a deleted child', async () => {
    await deleteChild(app.device, mila.id);
    expect(await opensAt('06:55', tap)).toEqual({ screen: 'home', childId: noor.id });
    await deleteChild(app.device, noor.id);
    expect(await opensAt('06:55', tap)).toEqual({ screen: 'welcome' });
  });

  it('shows free time on a stale tap, and makes no run', async () => {
    expect(await opensAt(`${SAT}T07:00`, tap)).toEqual({ screen: 'home', ...tap });
    expect(await app.agenda(tap.routineId)).toEqual({ current: undefined, offered: [], rest: 'freeTime' });
    expect(app.run(SAT)).toBeUndefined();
  });
});
