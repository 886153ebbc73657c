import { starsEarnedIn } from '@/domain/play';
import {
  isOvertime,
  overtimeInterval,
  plannedInterval,
  secondsLeft,
  sharePassed,
  timerText,
} from '@/domain/timer';
import { finishStep, undoStep } from '@/services/player';
import { DRESS, MILA } from '@/test/support/mila';
import { at } from '@/test/support/testDevice';

import { ICE_CREAM, LATE, milaWith, openApp, TUE } from './driver';

const times = (count, tap) => Promise.all(Array.from({ length: count }, tap));

describe('Done', () => {
  it('finishes the step, pays its stars and starts the next', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.done('07:04');
    expect(await app.stars()).toBe(2);
    expect(app.steps()).toMatchObject([
      { name: 'Dress', state: 'done', doneAt: at('07:04'), secondsTaken: 240, starsAwarded: 2 },
      { name: 'Breakfast', state: 'running', startedAt: at('07:04') },
    ]);
  });

  it('adds a bonus of two to a routine finished on time, with a ledger row for each payment', async () => {
    const app = await openApp();
    await app.play('07:00', '07:20');
    expect(app.ledger()).toEqual([
      ['activity', 2],
      ['activity', 1],
      ['routineBonus', 2],
    ]);
    const { starBalance, starsToday, runs } = await app.child();
    expect([starBalance, starsToday, starsEarnedIn(runs[0])]).toEqual([5, 5, 5]);
  });

  it('acts once on five taps', async () => {
    const app = await openApp();
    await app.start('07:00');
    const dress = app.runningStep();
    await times(5, () => finishStep(app.device, dress, 'done'));
    expect(app.ledger()).toEqual([['activity', 2]]);
    expect(app.runningStep().name).toBe('Breakfast');
  });

  it('pays one bonus on five taps on the last step', async () => {
    const app = await openApp(milaWith({ items: [DRESS] }));
    await app.start('07:00');
    const dress = app.runningStep();
    await times(5, () => finishStep(app.device, dress, 'done'));
    expect(await app.stars()).toBe(4);
  });

  it('does nothing for a step that is still to come', async () => {
    const app = await openApp();
    await app.start('07:00');
    expect(await finishStep(app.device, app.steps()[1], 'done')).toBeNull();
    expect(app.steps().map((step) => step.state)).toEqual(['running', 'pending']);
  });

  it('leaves nothing behind when the payment fails, and can be tapped again', async () => {
    const app = await openApp();
    await app.start('07:00');
    const failing = jest.spyOn(app.device.connection, 'beforeStatement').mockImplementation((source) => {
      if (source.includes('INTO StarLedger')) throw new Error('disk full');
    });
    await expect(app.done('07:04')).rejects.toThrow('disk full');
    expect(app.steps().map((step) => step.state)).toEqual(['running', 'pending']);
    failing.mockRestore();
    await app.done();
    expect(await app.stars()).toBe(2);
  });

  it('pays only the child who played', async () => {
    const app = await openApp([MILA, { ...MILA, name: 'Noor' }]);
    await app.play();
    expect(await app.child(1)).toMatchObject({
      starBalance: 0,
      starsToday: 0,
      runs: [{ state: 'notStarted' }],
    });
  });
});

describe('the timer', () => {
  const dress = { minutes: 5, startedAt: at('07:00') };

  it.each([
    ['06:02', '5:00', false],
    ['07:00:00.999', '5:00', false],
    ['07:00:01', '4:59', false],
    ['07:04:59.999', '0:01', false],
    ['07:05', '+0:00', true],
    ['07:05:12', '+0:12', true],
    ['08:10', '+65:00', true],
  ])('of five minutes from 07:00 reads, at %s, %s', (time, text, overtime) => {
    expect(timerText(secondsLeft(dress, at(time)))).toBe(text);
    expect(isOvertime(dress, at(time))).toBe(overtime);
  });

  it('empties over the planned time, and fills again in overtime', () => {
    const shares = (interval) =>
      ['06:00', '07:01', '07:06', '08:00'].map((time) => sharePassed(interval, at(time)));
    expect(shares(plannedInterval(dress))).toEqual([0, 0.2, 1, 1]);
    expect(shares(overtimeInterval(plannedInterval(dress)))).toEqual([0, 0, 0.2, 1]);
  });

  it('goes on while the app is dead, and overtime costs no stars', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.restartAt('07:07');
    expect(timerText(secondsLeft(app.runningStep(), app.now()))).toBe('+2:00');
    await app.done();
    expect(app.steps()[0].secondsTaken).toBe(420);
    expect(await app.stars()).toBe(2);
  });

  it('is not restarted by a sibling’s turn and a return to the Player', async () => {
    const app = await openApp([MILA, { ...milaWith({ name: 'Noor’s morning' }), name: 'Noor' }]);
    await app.start('07:00');
    await app.start('07:01', 'Noor’s morning');
    await app.start('07:03');
    expect(app.steps()).toMatchObject([{ state: 'running', startedAt: at('07:00') }, { state: 'pending' }]);
  });
});

describe('Skip', () => {
  it('pays nothing for the step, and forfeits no bonus', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.skip('07:01');
    await app.done('07:10');
    expect(app.steps()[0]).toMatchObject({ state: 'skipped', starsAwarded: 0 });
    expect(await app.stars()).toBe(3);
  });

  it('completes the run on its last step', async () => {
    const app = await openApp();
    await app.start('07:00');
    await app.done('07:04');
    await app.skip('07:05');
    expect(app.run()).toMatchObject({ state: 'completed', onTime: 1 });
  });
});

describe('Undo', () => {
  it('takes back the last step’s stars and the bonus, which can be earned again', async () => {
    const app = await openApp();
    await app.play('07:00', '07:20');
    await app.undo('07:21');
    expect(app.ledger().at(-1)).toEqual(['adjust', -3]);
    expect(await app.child()).toMatchObject({ starBalance: 2, starsToday: 2 });
    expect(app.run()).toMatchObject({ state: 'inProgress', finishedAt: null, onTime: null });
    await app.done('07:25');
    expect(await app.child()).toMatchObject({ starBalance: 5, starsToday: 5 });
  });

  it.each(['done', 'skip'])(
    'after %s reopens the step with its timer, and puts the next back',
    async (tap) => {
      const app = await openApp();
      await app.start('07:00');
      await app[tap]('07:02');
      await app.undo('07:03');
      expect(app.steps()).toMatchObject([
        { state: 'running', startedAt: at('07:00'), doneAt: null, secondsTaken: null, starsAwarded: 0 },
        { state: 'pending', startedAt: null },
      ]);
      expect(await app.stars()).toBe(0);
    },
  );

  it('goes back one step on two taps', async () => {
    const app = await openApp();
    await app.play();
    const breakfast = app.steps()[1];
    await times(2, () => undoStep(app.device, breakfast));
    expect(app.steps().map((step) => step.state)).toEqual(['done', 'running']);
    expect(await app.stars()).toBe(2);
  });

  it('works at the cutoff, and is refused after it', async () => {
    const app = await openApp();
    await app.play();
    expect(await app.undo('07:30:00.000')).toMatchObject({ run: { state: 'inProgress' } });
    await app.done();
    expect(await app.undo('07:30:00.001')).toEqual({ code: 'undoTooLate' });
    expect(await app.stars()).toBe(5);
  });

  it('is refused, with the reason, once the stars are spent', async () => {
    const app = await openApp({ ...MILA, goals: [{ ...ICE_CREAM, starCost: 3 }] });
    await app.play();
    await app.spend();
    expect(await app.undo('07:21')).toEqual({ code: 'starsAlreadySpent' });
    expect(await app.child()).toMatchObject({ starBalance: 2, runs: [{ state: 'completed' }] });
  });

  it('may take the balance to exactly zero', async () => {
    const app = await openApp({ ...MILA, goals: [{ ...ICE_CREAM, starCost: 2 }] });
    await app.play();
    await app.spend();
    await app.undo('07:21');
    expect(await app.stars()).toBe(0);
  });
});

describe('today’s stars', () => {
  it('are not lowered by spending', async () => {
    const app = await openApp({ ...MILA, goals: [ICE_CREAM] });
    await app.play();
    await app.spend();
    expect(await app.child()).toMatchObject({ starsToday: 5, starBalance: 0 });
  });

  it('stay at zero when last night’s step is undone after midnight', async () => {
    const app = await openApp(milaWith(LATE));
    await app.play('23:45', '23:55');
    await app.undo(`${TUE}T00:01`);
    expect(await app.child()).toMatchObject({ starsToday: 0, starBalance: 2 });
  });
});
