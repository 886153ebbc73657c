import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  type ReminderContent,
  reminderId,
  type ReminderScheduler,
  type ReminderStatus,
  type ReminderTap,
} from './reminderScheduler';

// Android fixes a channel's sound when it is created, so the sound setting chooses between two.
const SOUND_CHANNEL = 'reminders';
const SILENT_CHANNEL = 'reminders-silent';
const VIBRATION = [0, 250, 150, 250];

const isAndroid = Platform.OS === 'android';

let current: Omit<ReminderContent, 'channelNames'> = { soundOn: true, messages: [] };

// Without a handler nothing shows while the app is open. A silent reminder stays silent.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function channelInUse(): string {
  return current.soundOn ? SOUND_CHANNEL : SILENT_CHANNEL;
}

async function createChannels(names: ReminderContent['channelNames']): Promise<void> {
  const popUp = {
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION,
  };
  await Notifications.setNotificationChannelAsync(SOUND_CHANNEL, { ...popUp, name: names.withSound });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL, {
    ...popUp,
    name: names.silent,
    sound: null,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(channelInUse());
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getStatus(): Promise<ReminderStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports the status "denied" before it has ever asked.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android can hold the permission while all notifications, or just this channel, are switched off.
  return status !== 'granted' || (isAndroid && (await isChannelBlocked())) ? 'denied' : 'granted';
}

/** The library keeps the last tap until it is cleared, and would offer it again as a launch tap. */
function takeTap(response: Notifications.NotificationResponse): ReminderTap | null {
  Notifications.clearLastNotificationResponse();
  const { childId, routineId } = response.notification.request.content.data ?? {};
  return typeof childId === 'string' && typeof routineId === 'string' ? { childId, routineId } : null;
}

export const expoReminderScheduler: ReminderScheduler = {
  // Android throws at an app's 500th alarm. iOS silently drops requests past 64.
  capacity: isAndroid ? 450 : 64,

  getStatus,

  async setContent(content) {
    current = content;
    if (isAndroid) await createChannels(content.channelNames);
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return getStatus();
  },

  async schedule(routineId, weekday, time) {
    if ((await getStatus()) !== 'granted') return null;
    const message = current.messages.find((candidate) => candidate.routineId === routineId);
    if (!message) throw new Error(`No reminder text was set for routine ${routineId}`);

    return Notifications.scheduleNotificationAsync({
      identifier: reminderId(routineId, weekday),
      content: {
        title: message.title,
        body: message.body,
        data: { childId: message.childId, routineId },
        sound: current.soundOn,
        // With neither sound nor vibration, the library marks it silent and Android shows no banner.
        vibrate: VIBRATION,
        // Android 7 has no channels to take the importance from.
        priority: Notifications.AndroidNotificationPriority.HIGH,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        // The phone's week starts with Sunday = 1.
        weekday: (weekday % 7) + 1,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: channelInUse(),
      },
    });
  },

  async cancel(ids) {
    await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
  },

  async listIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  dismissShown: Notifications.dismissAllNotificationsAsync,

  takeLaunchTap() {
    const response = Notifications.getLastNotificationResponse();
    return response ? takeTap(response) : null;
  },

  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const tap = takeTap(response);
      if (tap) listener(tap);
    });
    return () => subscription.remove();
  },
};
