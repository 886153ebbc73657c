import { launch } from '@/services/launch';
import { createTestDevice } from '@/test/support/testDevice';

import { localDate } from './calendar';
import { FamilyModel } from './FamilyModel';

/** The real app on a test phone, and the model that it must agree with. */
export class World {
  model = new FamilyModel();

  static async launchAt(time: string, reached: Record<string, number>) {
    setTimeZone('Europe/Amsterdam');
    const device = await createTestDevice(time);
    await launch(device, 'en');
    return Object.assign(new World(), { device, reached });
  }

  get now(): number {
    return this.device.clock.now();
  }

  get today() {
    return localDate(this.now);
  }

  /** The app hears of it only with its next write. */
  setClock(instant: number) {
    this.device.setClock(instant);
    this.model.passTime(instant);
  }

  rows(source: string, ...params: unknown[]) {
    return this.device.connection.rows(source, params);
  }

  count(state: string, isReached = true) {
    if (isReached) this.reached[state] = (this.reached[state] ?? 0) + 1;
  }

  async restart() {
    const { connection, clock, newId, reminders } = this.device;
    this.device = { ...(await createTestDevice(undefined, connection.db.export())), newId, reminders };
    this.device.setClock(clock.now());
    connection.db.close();
    await launch(this.device, 'en');
  }

  close() {
    this.device.connection.db.close();
  }
}
