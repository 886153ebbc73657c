import { askForReminders } from '@/services/reminders';
import { useReminderHealth } from '@/stores/reminderHealth';

import { useDevice } from './useDevice';

/** Asks the phone's permission, and resolves to whether exact reminders should be offered next. */
export function useAskForReminders(): () => Promise<boolean> {
  const device = useDevice();
  return async () => {
    const health = await askForReminders(device);
    useReminderHealth.setState(health);
    return health === 'granted' && device.systemSettings.openExactAlarms !== null;
  };
}
