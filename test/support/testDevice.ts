import { createDatabase } from '@/db/database';

import { MemoryScheduler } from './memoryScheduler';
import { connectSqlJs } from './sqlJs';

/** Local time. A bare "07:00" is on Monday 11 January 2027. */
export const at = (time: string) => new Date(time.includes('T') ? time : `2027-01-11T${time}`).getTime();

/** A phone on real SQLite, whose clock moves only when it is told to. */
export async function createTestDevice(time = '06:00', bytes?: Uint8Array) {
  const connection = await connectSqlJs(bytes);
  const files = new Set<string>();
  let now = at(time);
  let ids = 0;
  return {
    connection,
    files,
    setClock(to: string | number) {
      now = typeof to === 'number' ? to : at(to);
    },
    database: createDatabase(async () => connection),
    clock: { now: () => now, followZoneChange: jest.fn(async () => undefined) },
    newId: () => `id-${++ids}`,
    reminders: Object.assign(new MemoryScheduler(), { status: 'granted' }),
    photos: {
      pick: jest.fn(async () => ({ outcome: 'cancelled' })),
      recoverInterrupted: jest.fn(async () => null),
      uriOf: (path: string) => `file:///documents/${path}`,
      list: async () => [...files],
      remove: async (path: string) => void files.delete(path),
    },
    sounds: { play: jest.fn() },
    speech: { say: jest.fn(), stop: jest.fn() },
    systemSettings: { openAppSettings: jest.fn(), openExactAlarms: null },
    TimePicker: () => null,
  };
}
