import { useAndroidBack } from './useAndroidBack';
import { useCatchUp } from './useCatchUp';
import { useReminderSync, useReminderTaps } from './useReminders';
import { useTicks } from './useTicks';
import { useWhereabouts } from './useWhereabouts';
import { useZoneChange } from './useZoneChange';

/** All that the app does without being tapped. */
export function LifeCycle(): null {
  useTicks();
  useCatchUp();
  useZoneChange();
  useReminderSync();
  useReminderTaps();
  useWhereabouts();
  useAndroidBack();
  return null;
}
