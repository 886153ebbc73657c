import {
  reminderId,
  type ReminderContent,
  type ReminderScheduler,
  type ReminderStatus,
  type ReminderTap,
} from '@/device/reminderScheduler';

export interface HeldReminder {
  routineId: string;
  weekday: number;
  time: string;
}

/** Behaves as an iPhone does: it replaces by identifier, and silently drops what doesn't fit. */
export class MemoryScheduler implements ReminderScheduler {
  capacity = 64;
  status: ReminderStatus = 'undetermined';
  content: ReminderContent | null = null;
  launchTap: ReminderTap | null = null;
  held = new Map<string, HeldReminder>();
  calls: string[] = [];
  private listeners = new Set<(tap: ReminderTap) => void>();

  /** Runs first in every call to the phone. A test replaces it to make a call fail or wait. */
  beforeCall: (name: string) => unknown = () => undefined;

  private async record(name: string): Promise<void> {
    this.calls.push(name);
    await this.beforeCall(name);
  }

  async requestPermission(): Promise<ReminderStatus> {
    await this.record('requestPermission');
    if (this.status === 'undetermined') this.status = 'granted';
    return this.status;
  }

  async getStatus(): Promise<ReminderStatus> {
    await this.record('getStatus');
    return this.status;
  }

  async schedule(routineId: string, weekday: number, time: string): Promise<string | null> {
    await this.record('schedule');
    if (this.status !== 'granted') return null;
    const id = reminderId(routineId, weekday);
    if (this.held.has(id) || this.held.size < this.capacity) this.held.set(id, { routineId, weekday, time });
    return id;
  }

  async cancel(ids: string[]): Promise<void> {
    await this.record('cancel');
    for (const id of ids) this.held.delete(id);
  }

  async setContent(content: ReminderContent): Promise<void> {
    await this.record('setContent');
    this.content = content;
  }

  async listIds(): Promise<string[]> {
    await this.record('listIds');
    return [...this.held.keys()];
  }

  dismissShown(): Promise<void> {
    return this.record('dismissShown');
  }

  takeLaunchTap(): ReminderTap | null {
    const tap = this.launchTap;
    this.launchTap = null;
    return tap;
  }

  onTap(listener: (tap: ReminderTap) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  tap(tap: ReminderTap): void {
    for (const listener of this.listeners) listener(tap);
  }

  /** In the order of the week. */
  list(): HeldReminder[] {
    return [...this.held.values()].sort((a, b) => a.weekday - b.weekday || a.time.localeCompare(b.time));
  }
}
