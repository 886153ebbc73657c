import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useEffect, type ReactElement } from 'react';

import { App } from '@/app/App';
import { createDatabase } from '@/db/database';
import type { Device } from '@/device/device';
import { prepareAndroidActivity } from '@/device/expoActivity';
import { expoClock } from '@/device/expoClock';
import { connectExpoDatabase } from '@/device/expoDatabase';
import { expoPhotoStore } from '@/device/expoPhotoStore';
import { expoReminderScheduler } from '@/device/expoReminderScheduler';
import { expoSounds } from '@/device/expoSounds';
import { expoSpeech } from '@/device/expoSpeech';
import { expoSystemSettings } from '@/device/expoSystemSettings';
import { ExpoTimePicker } from '@/device/expoTimePicker';

const device: Device = {
  database: createDatabase(connectExpoDatabase),
  clock: expoClock,
  newId: randomUUID,
  reminders: expoReminderScheduler,
  photos: expoPhotoStore,
  sounds: expoSounds,
  speech: expoSpeech,
  systemSettings: expoSystemSettings,
  TimePicker: ExpoTimePicker,
};

function Starhop(): ReactElement {
  useEffect(() => prepareAndroidActivity(), []);
  return createElement(App, { device });
}

void preventAutoHideAsync();
registerRootComponent(Starhop);
