import { create } from 'zustand';

import type { ReminderHealth } from '@/services/reminders';

/** The outcome of the latest sync, or null before the first. */
export const useReminderHealth = create<ReminderHealth | null>(() => null);

export const noteReminderHealth = (health: ReminderHealth): void => useReminderHealth.setState(health);
