import { clockFace, DAY, HOUR, localInstant, MINUTE, sinceMidnight, weekday } from './calendar';

const weekdaysOf = (plan) => [1, 2, 3, 4, 5, 6, 7].filter((day) => plan.days & (2 ** (day - 1)));

const lengthOf = (plan) => plan.items.reduce((sum, item) => sum + item.minutes * MINUTE, 0);

export const fallsOn = (plan, date: string) => weekdaysOf(plan).includes(weekday(date));

export function timesOn(plan, date: string) {
  const startsAt = localInstant(date, plan.startTime);
  if (!plan.deadline) {
    const cutoffAt = startsAt + 3 * HOUR;
    return { startsAt, limitAt: Math.min(startsAt + lengthOf(plan), cutoffAt), cutoffAt };
  }
  let cutoffAt = localInstant(date, plan.deadline);
  // Summer time can push the start past the deadline.
  if (cutoffAt <= startsAt)
    cutoffAt = startsAt + sinceMidnight(plan.deadline) - sinceMidnight(plan.startTime);
  return { startsAt, limitAt: cutoffAt, cutoffAt };
}

function stretchesOf(plan) {
  const from = sinceMidnight(plan.startTime);
  const to = Math.max(from + lengthOf(plan), sinceMidnight(plan.deadline ?? '00:00'));
  return weekdaysOf(plan).map((day) => ({ from: day * DAY + from, to: day * DAY + to }));
}

const overlap = (plan, other) =>
  stretchesOf(plan).some((a) =>
    stretchesOf(other).some((b) =>
      [-7 * DAY, 0, 7 * DAY].some((week) => a.from < b.to + week && b.from + week < a.to),
    ),
  );

/** The code with which a save must be refused, if any. */
export function refusalOf(plan, plans) {
  if (plan.deadline && plan.deadline <= plan.startTime) return 'deadlineNotAfterStart';
  if (!plan.active) return undefined;
  if (plan.items.length === 0) return 'noItems';
  const rivals = plans.filter(
    (other) => other.active && other.childId === plan.childId && other.id !== plan.id,
  );
  return rivals.some((other) => overlap(plan, other)) ? 'overlap' : undefined;
}

export function remindersOf(plan, leadMinutes: number) {
  const rings = sinceMidnight(plan.startTime) - leadMinutes * MINUTE;
  return weekdaysOf(plan).map((day) => ({
    routineId: plan.id,
    weekday: rings < 0 ? day - 1 || 7 : day,
    time: clockFace(rings),
  }));
}
