import { useEffect, useEffectEvent } from 'react';

import { openChildPlace } from '@/app/navigation/places';
import type { ReminderTap } from '@/device/reminderScheduler';
import { firstScreen } from '@/domain/firstScreen';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { wantedReminders } from '@/services/reminders';
import { refreshReminders } from '@/stores/reminderHealth';

/** Syncs at launch and whenever the wanted reminders change, so that no screen has to remember to. */
export function useReminderSync(): void {
  const device = useDevice();
  const { settings, children } = useFamily();
  const routines = children.flatMap((child) => child.routines);
  const wanted = JSON.stringify(wantedReminders(settings, children, routines));
  // Saving a routine unchanged sets its reminders again too, which is what a parent tries when one didn't ring.
  const revisions = routines.map((routine) => routine.revision).join();

  useEffect(() => {
    void refreshReminders(device);
  }, [device, wanted, revisions]);
}

export function useReminderTaps(): void {
  const { reminders } = useDevice();
  const family = useFamily();
  const follow = useEffectEvent((tap: ReminderTap | null) => {
    const place = tap && firstScreen(family, tap);
    if (place && 'childId' in place) openChildPlace(place);
  });

  useEffect(() => {
    // A tap can land between the launch and this moment.
    follow(reminders.takeLaunchTap());
    return reminders.onTap((tap) => follow(tap));
  }, [reminders]);
}
