import { reminderId, type ReminderStatus } from '@/device/reminderScheduler';
import { MemoryScheduler } from '@/test/support/memoryScheduler';

import { returnToApp, usePhone } from './phone';

/** The tests' scheduler, with a memory that outlives a reload. */
class PreviewScheduler extends MemoryScheduler {
  constructor() {
    super();
    const { reminderStatus, heldReminders, launchTap } = usePhone.getState();
    this.status = reminderStatus;
    this.held = new Map(heldReminders.map((held) => [reminderId(held.routineId, held.weekday), held]));
    this.launchTap = launchTap;
    usePhone.setState({ launchTap: null });
  }

  remember = (): void => void usePhone.setState({ reminderStatus: this.status, heldReminders: this.list() });

  override requestPermission(): Promise<ReminderStatus> {
    return super.requestPermission().finally(this.remember);
  }

  override schedule(routineId: string, weekday: number, time: string): Promise<string | null> {
    return super.schedule(routineId, weekday, time).finally(this.remember);
  }

  override cancel(ids: string[]): Promise<void> {
    return super.cancel(ids).finally(this.remember);
  }
}

export const previewScheduler = new PreviewScheduler();

export function setReminderPermission(status: ReminderStatus): void {
  previewScheduler.status = status;
  previewScheduler.remember();
  returnToApp();
}
