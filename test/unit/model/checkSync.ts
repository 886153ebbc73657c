import assert from 'node:assert/strict';

import { syncReminders } from '@/services/reminders';

import { localInstant, weekAhead, weekday } from './calendar';
import { remindersOf } from './timetable';

const label = (reminder) => `${reminder.routineId} on day ${reminder.weekday} at ${reminder.time}`;

function nextRings(reminders, now: number) {
  const days = weekAhead(now).map((date) => ({ date, weekday: weekday(date) }));
  return reminders
    .map((reminder) =>
      days
        .filter((day) => day.weekday === reminder.weekday)
        .map(({ date }) => localInstant(date, reminder.time))
        .find((instant) => instant > now),
    )
    .sort((a, b) => a - b);
}

/** After a sync, the phone and the table hold the wanted reminders, or the soonest that fit. */
export async function checkSync(world) {
  const { device, model, now } = world;
  const phone = device.reminders;
  assert.equal(await syncReminders(device), phone.status);

  const stored = world.rows('SELECT id, routineId, weekday, fireTime AS time FROM ScheduledNotification');
  assert.deepEqual(new Map(stored.map(({ id, ...reminder }) => [id, reminder])), phone.held);

  const plans = phone.status === 'granted' ? model.livePlans : [];
  const wanted = plans.flatMap((plan) => remindersOf(plan, model.leadMinutes));
  const labels = new Set(wanted.map(label));
  const unwanted = phone.list().filter((reminder) => !labels.has(label(reminder)));
  assert.deepEqual(unwanted, []);
  // Compared by instant, since either of two that ring together may take the last place.
  assert.deepEqual(nextRings(phone.list(), now), nextRings(wanted, now).slice(0, phone.capacity));

  world.count('syncs');
  world.count('syncsOnAFullPhone', wanted.length > phone.capacity);
}
