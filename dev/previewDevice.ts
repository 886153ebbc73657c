import { randomUUID } from 'expo-crypto';

import { createDatabase } from '@/db/database';
import type { Device } from '@/device/device';
import { expoSounds } from '@/device/expoSounds';
import { expoSpeech } from '@/device/expoSpeech';

import { previewClock } from './standIns/clock';
import { connectPreviewDatabase } from './standIns/database';
import { usePhone } from './standIns/phone';
import { previewPhotos } from './standIns/photos';
import { PreviewTimePicker } from './standIns/PreviewTimePicker';
import { previewScheduler, setReminderPermission } from './standIns/reminders';

/** What was played and said, in order: "sound: done", "nl: Ontbijten". */
export const heard: string[] = [];

export const previewDevice: Device = {
  database: createDatabase(connectPreviewDatabase),
  clock: previewClock,
  newId: randomUUID,
  reminders: previewScheduler,
  photos: previewPhotos,
  TimePicker: PreviewTimePicker,
  sounds: {
    play(name) {
      heard.push(`sound: ${name}`);
      // A browser refuses audio before the first click, and can't fetch the files, which a phone has, offline.
      if (navigator.userActivation.hasBeenActive && navigator.onLine) expoSounds.play(name);
    },
  },
  speech: {
    stop: expoSpeech.stop,
    say(text, language) {
      heard.push(`${language}: ${text}`);
      expoSpeech.say(text, language);
    },
  },
  systemSettings: {
    openExactAlarms: null,
    async openAppSettings() {
      const allowed = window.confirm(
        'The phone’s settings: allow Starhop to send reminders and use the camera?',
      );
      usePhone.setState({ cameraAllowed: allowed });
      setReminderPermission(allowed ? 'granted' : 'denied');
    },
  },
};
