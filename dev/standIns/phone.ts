import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ReminderStatus, ReminderTap } from '@/device/reminderScheduler';
import type { HeldReminder } from '@/test/support/memoryScheduler';

interface Phone {
  clockOffset: number;
  reminderStatus: ReminderStatus;
  heldReminders: HeldReminder[];
  launchTap: ReminderTap | null;
  cameraAllowed: boolean;
  nextOpenFails: boolean;
  /** What the next load starts from, in place of the stored database. */
  nextStart: 'empty' | 'sample' | null;
}

/** What a phone would remember while the app is closed. It is kept over a reload. */
export const usePhone = create<Phone>()(
  persist(
    (): Phone => ({
      clockOffset: 0,
      reminderStatus: 'undetermined',
      heldReminders: [],
      launchTap: null,
      cameraAllowed: true,
      nextOpenFails: false,
      nextStart: null,
    }),
    { name: 'starhop-phone' },
  ),
);

/** As when a parent comes back from the phone's settings. */
export const returnToApp = (): void => void document.dispatchEvent(new Event('visibilitychange'));
