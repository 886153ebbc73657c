import { create } from 'zustand';

import type { Device } from '@/device/device';
import { syncReminders, type ReminderHealth } from '@/services/reminders';

/** The outcome of the latest sync, or null before the first. */
export const useReminderHealth = create<ReminderHealth | null>(() => null);

export async function refreshReminders(device: Device): Promise<void> {
  useReminderHealth.setState(await syncReminders(device));
}
