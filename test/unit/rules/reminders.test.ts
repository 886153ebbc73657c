import en from '@/locales/en.json';
import es from '@/locales/es.json';
import nl from '@/locales/nl.json';
import { deleteChild } from '@/services/children';
import { askForReminders } from '@/services/reminders';
import { deleteRoutine } from '@/services/routines';
import { changeSettings } from '@/services/settings';

import { DAYS, FRI, milaWith, MON, openApp, SAT, SUN, THU, TUE, WED } from './driver';
import { ZONES } from './zones';

const schoolDaysAt = (time) => [1, 2, 3, 4, 5].map((weekday) => [weekday, time]);

/** Both the phone and the table hold these weekdays and times, under the same identifiers. */
function expectReminders(app, expected) {
  const { reminders } = app.device;
  const stored = app.rows('ScheduledNotification ORDER BY weekday, fireTime');
  expect(reminders.list().map(({ weekday, time }) => [weekday, time])).toEqual(expected);
  expect(stored.map(({ weekday, fireTime }) => [weekday, fireTime])).toEqual(expected);
  expect(new Set(stored.map(({ id }) => id))).toEqual(new Set(reminders.held.keys()));
}

async function openSynced(children?) {
  const app = await openApp(children);
  await app.sync();
  return app;
}

describe('reminders', () => {
  it('are five, on weekdays 1–5 at 06:55, for a school morning at 07:00', async () => {
    expectReminders(await openSynced(), schoolDaysAt('06:55'));
  });

  it.each([
    [DAYS.school, '07:00', 0, schoolDaysAt('07:00')],
    [DAYS.school, '07:00', 10, schoolDaysAt('06:50')],
    [DAYS.sun, '07:00', 5, [[7, '06:55']]],
    [DAYS.mon, '00:05', 5, [[1, '00:00']]],
    [DAYS.mon, '00:05', 10, [[7, '23:55']]],
    [DAYS.sun, '00:00', 5, [[6, '23:55']]],
  ])('for days %i at %s follow a lead of %i minutes', async (days, startTime, leadMinutes, expected) => {
    const app = await openSynced(milaWith({ days, startTime }));
    await changeSettings(app.device, { leadMinutes });
    await app.sync();
    expectReminders(app, expected);
  });

  it('move with the routine, leaving none behind, when Save is tapped twice', async () => {
    const app = await openSynced();
    const save = () => app.edit({ startTime: '07:10' }).then(app.sync);
    await Promise.all([save(), save()]);
    expectReminders(app, schoolDaysAt('07:05'));
  });

  it.each([
    ['the routine is switched off', (app) => app.edit({ active: false })],
    ['the routine is deleted', async (app) => deleteRoutine(app.device, (await app.routine()).id)],
    ['the child is deleted', async (app) => deleteChild(app.device, (await app.child()).id)],
  ])('all go when %s', async (_, change) => {
    const app = await openSynced();
    await change(app);
    await app.sync();
    expectReminders(app, []);
  });

  it('go with Pause and come back with Resume', async () => {
    const app = await openSynced();
    await app.pause().then(app.sync);
    expectReminders(app, []);
    await app.resume().then(app.sync);
    expectReminders(app, schoolDaysAt('06:55'));
  });

  it.each(Object.entries({ en, nl, es }))(
    'name the child and routine, in %s',
    async (language, { reminder }) => {
      const app = await openSynced();
      const { id: routineId, childId } = await app.routine();
      await changeSettings(app.device, { language }).then(app.sync);
      expect(app.device.reminders.content).toMatchObject({
        channelNames: { withSound: reminder.channel },
        messages: [
          {
            childId,
            routineId,
            title: 'Mila · School morning',
            body: reminder.soon.replace('{{minutes}}', '5'),
          },
        ],
      });
    },
  );

  it('follow the sound setting, and count no minutes without a lead', async () => {
    const app = await openSynced();
    expect(app.device.reminders.content.soundOn).toBe(true);
    await changeSettings(app.device, { soundOn: false, leadMinutes: 0 }).then(app.sync);
    expect(app.device.reminders.content).toMatchObject({
      soundOn: false,
      messages: [{ body: en.reminder.now }],
    });
  });
});

describe('permission', () => {
  it('that is denied blocks no save, and once granted brings the reminders without an edit', async () => {
    const app = await openApp();
    app.device.reminders.status = 'denied';
    expect(await app.edit({ startTime: '07:10' })).toBeNull();
    expect(await app.sync()).toBe('denied');
    expectReminders(app, []);
    app.device.reminders.status = 'granted';
    expect(await app.sync()).toBe('granted');
    expectReminders(app, schoolDaysAt('07:05'));
  });

  it('is asked for only on request, and not by a sync', async () => {
    const app = await openApp();
    app.device.reminders.status = 'undetermined';
    expect(await app.sync()).toBe('undetermined');
    expect(await askForReminders(app.device)).toBe('granted');
    expectReminders(app, schoolDaysAt('06:55'));
  });
});

describe('the sync', () => {
  it('cancels what it doesn’t know, and restores what the phone lost', async () => {
    const app = await openSynced();
    app.device.reminders.held = new Map([['stray', { routineId: 'gone', weekday: 6, time: '09:00' }]]);
    await app.sync();
    expectReminders(app, schoolDaysAt('06:55'));
  });

  it.each(['setContent', 'getStatus', 'listIds', 'cancel', 'schedule'])(
    'reports a failing %s without failing the save, and the next one repairs it',
    async (call) => {
      const app = await openSynced();
      const failing = jest.spyOn(app.device.reminders, 'beforeCall').mockImplementation((name) => {
        if (name === call) throw new Error('refused');
      });
      expect(await app.edit({ days: DAYS.sun })).toBeNull();
      expect(await app.sync()).toBe('failed');
      failing.mockRestore();
      expect(await app.sync()).toBe('granted');
      expectReminders(app, [[7, '06:55']]);
    },
  );

  it('never runs twice at once', async () => {
    const app = await openSynced();
    const { reminders } = app.device;
    const oneSync = reminders.calls.splice(0);
    reminders.beforeCall = () => new Promise(setImmediate);
    await Promise.all([app.sync(), app.sync()]);
    expect(reminders.calls).toEqual([...oneSync, ...oneSync]);
  });

  it('leaves the database free during every call to the phone', async () => {
    const app = await openApp();
    const outcomes = new Set();
    app.device.reminders.beforeCall = async () => {
      // The test database answers in microtasks, so only a held queue loses to the next turn of the event loop.
      const nextTurn = new Promise((resolve) => setImmediate(resolve, 'held'));
      outcomes.add(await Promise.race([app.family().then(() => 'free'), nextTurn]));
    };
    await app.sync();
    expect([...outcomes]).toEqual(['free']);
  });

  it('leaves nothing for a child who was deleted while the one before it ran', async () => {
    const app = await openApp();
    const { id } = await app.child();
    app.device.reminders.beforeCall = (name) => name === 'schedule' && deleteChild(app.device, id);
    await app.sync();
    expect(await app.sync()).toBe('granted');
    expectReminders(app, []);
  });

  it.each(ZONES)(
    'rings all of 70 reminders on a phone in %s that holds 64, if opened daily',
    async (zone) => {
      setTimeZone(zone);
      const evening = { days: DAYS.all, kind: 'evening', startTime: '19:00', deadline: null };
      const app = await openApp(Array(5).fill(milaWith({ days: DAYS.all }, evening)));
      const rung = new Set();
      for (const [index, date] of [MON, TUE, WED, THU, FRI, SAT, SUN].entries()) {
        await app.openAt(`${date}T12:00`).then(app.sync);
        expect(app.rows('ScheduledNotification')).toHaveLength(64);
        const [today, tomorrow] = [index + 1, ((index + 1) % 7) + 1];
        for (const [id, { weekday, time }] of app.device.reminders.held) {
          if (weekday === (time > '12:00' ? today : tomorrow)) rung.add(id);
        }
      }
      expect(rung.size).toBe(70);
    },
  );
});
