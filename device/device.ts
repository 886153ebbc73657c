import type { ComponentType } from 'react';

import type { Database } from '@/db/database';

import type { Clock } from './clock';
import type { PhotoStore } from './photoStore';
import type { ReminderScheduler } from './reminderScheduler';
import type { Sounds } from './sounds';
import type { Speech } from './speech';
import type { SystemSettings } from './systemSettings';
import type { TimePickerProps } from './timePicker';

/** Everything that the phone provides. An entry point builds one and hands it to the app. */
export interface Device {
  database: Database;
  clock: Clock;
  newId: () => string;
  reminders: ReminderScheduler;
  photos: PhotoStore;
  sounds: Sounds;
  speech: Speech;
  systemSettings: SystemSettings;
  TimePicker: ComponentType<TimePickerProps>;
}
