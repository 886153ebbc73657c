// Shares no code with the app's calendar, so that a mistake there can't hide itself.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const utcDate = (instant: number) => new Date(instant).toISOString().slice(0, 10);

export const localDate = (instant: number) =>
  utcDate(instant - new Date(instant).getTimezoneOffset() * MINUTE);

export const addDays = (date: string, days: number) => utcDate(Date.parse(date) + days * DAY);

export const weekday = (date: string) => new Date(date).getUTCDay() || 7;

export const localInstant = (date: string, time: string) => Date.parse(`${date}T${time}`);

export const sinceMidnight = (time: string) => Date.parse(`1970-01-01T${time}Z`);

/** Wraps around midnight. */
export const clockFace = (elapsed: number) => new Date(elapsed).toISOString().slice(11, 16);

/** Today, and up to the same weekday next week. */
export const weekAhead = (now: number) =>
  Array.from({ length: 8 }, (_, days) => addDays(localDate(now), days));
