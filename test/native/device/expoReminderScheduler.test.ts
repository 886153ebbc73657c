import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoReminderScheduler as scheduler } from '@/device/expoReminderScheduler';

let mockPhone;

jest.mock('expo-notifications', () => ({
  // The library's own constants, so that a wrong one can't agree with this stand-in.
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => (mockPhone.permission = mockPhone.answer)),
  setNotificationChannelAsync: async (id, channel) => {
    // Android lets an app rename a channel and keeps the rest as it was.
    mockPhone.channels.set(id, { ...channel, ...mockPhone.channels.get(id), name: channel.name });
  },
  getNotificationChannelAsync: async (id) => mockPhone.channels.get(id) ?? null,
  scheduleNotificationAsync: async (request) => {
    mockPhone.requests.set(request.identifier, request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.requests.values()],
  cancelScheduledNotificationAsync: async (id) => void mockPhone.requests.delete(id),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockPhone.listeners.add(listener);
    return { remove: () => mockPhone.listeners.delete(listener) };
  },
}));

const { HIGH, NONE } = Notifications.AndroidImportance;
const isAndroid = Platform.OS === 'android';

const allowed = { status: 'granted', granted: true, canAskAgain: true };
const refused = { status: 'denied', granted: false, canAskAgain: false };
const notAsked = { status: 'undetermined', granted: false, canAskAgain: true };

const content = {
  soundOn: true,
  channelNames: { withSound: 'Reminders', silent: 'Silent reminders' },
  messages: [
    { childId: 'mila', routineId: 'morning', title: 'Mila', body: 'Morning starts in 5 minutes' },
    { childId: 'noah', routineId: 'evening', title: 'Noah', body: 'Evening starts in 5 minutes' },
  ],
};

async function scheduled(routineId = 'morning', weekday = 1, time = '06:55') {
  return mockPhone.requests.get(await scheduler.schedule(routineId, weekday, time));
}

const channelOf = (request) => mockPhone.channels.get(request.trigger.channelId);

function tap(request) {
  const response = { notification: { request } };
  mockPhone.lastResponse = response;
  mockPhone.listeners.forEach((listener) => listener(response));
}

beforeEach(async () => {
  mockPhone = {
    permission: allowed,
    channels: new Map(),
    requests: new Map(),
    listeners: new Set(),
    lastResponse: null,
  };
  await scheduler.setContent(content);
});

describe('scheduling', () => {
  test.each([
    ['Monday', 1, 2],
    ['Tuesday', 2, 3],
    ['Wednesday', 3, 4],
    ['Thursday', 4, 5],
    ['Friday', 5, 6],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('%s, stored as %i, repeats weekly on the phone’s day %i', async (_name, stored, weekday) => {
    const { trigger } = await scheduled('morning', stored, '06:55');

    expect(trigger).toMatchObject({ type: 'weekly', weekday, hour: 6, minute: 55 });
  });

  test.each([
    ['00:00', 0, 0],
    ['08:09', 8, 9],
    ['23:55', 23, 55],
  ])('%s rings at hour %i, minute %i', async (time, hour, minute) => {
    expect((await scheduled('morning', 1, time)).trigger).toMatchObject({ hour, minute });
  });

  test('says the text of its own routine, with sound', async () => {
    expect((await scheduled('evening')).content).toMatchObject({
      title: 'Noah',
      body: 'Evening starts in 5 minutes',
      sound: true,
    });
  });

  test('with sound off, still vibrates and pops up', async () => {
    await scheduler.setContent({ ...content, soundOn: false });

    expect((await scheduled()).content).toMatchObject({
      sound: false,
      vibrate: expect.any(Array),
      priority: 'high',
    });
  });

  test('replaces the reminder of the same routine and weekday, and no other', async () => {
    await scheduled('morning', 1, '06:55');
    const kept = [
      await scheduled('morning', 1, '07:05'),
      await scheduled('morning', 2),
      await scheduled('evening', 1),
    ];

    expect([...mockPhone.requests.values()]).toEqual(kept);
  });

  test('cancels only the reminders named', async () => {
    const monday = await scheduler.schedule('morning', 1, '06:55');
    const tuesday = await scheduler.schedule('morning', 2, '06:55');
    const friday = await scheduler.schedule('morning', 5, '06:55');

    await scheduler.cancel([monday, friday]);

    expect(await scheduler.listIds()).toEqual([tuesday]);
  });

  test.each([refused, notAsked])('does nothing while permission is $status', async (permission) => {
    mockPhone.permission = permission;

    expect(await scheduler.schedule('morning', 1, '06:55')).toBeNull();
    expect(await scheduler.listIds()).toEqual([]);
  });

  test('refuses a reminder without text, which the phone would never show', async () => {
    await expect(scheduler.schedule('swimming', 1, '06:55')).rejects.toThrow('swimming');
  });

  test('stays within what the phone holds', () => {
    expect(scheduler.capacity).toBeGreaterThanOrEqual(isAndroid ? 400 : 64);
    expect(scheduler.capacity).toBeLessThanOrEqual(isAndroid ? 499 : 64);
  });

  test('shows and sounds while the app is open', async () => {
    const [[handler]] = Notifications.setNotificationHandler.mock.calls;

    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  test('clears the tray', async () => {
    await scheduler.dismissShown();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test.each([
    ['allowed', 'granted', allowed],
    ['refused', 'denied', refused],
    ['not asked yet', 'undetermined', notAsked],
    ['not asked yet on Android 13', 'undetermined', { ...notAsked, status: 'denied' }],
    ['held with notifications switched off', 'denied', { ...allowed, status: 'denied' }],
  ])('%s counts as %s', async (_name, status, permission) => {
    mockPhone.permission = permission;

    expect(await scheduler.getStatus()).toBe(status);
  });

  test.each([allowed, refused])('asks for banners with sound, and reports $status', async (answer) => {
    Object.assign(mockPhone, { permission: notAsked, answer });

    expect(await scheduler.requestPermission()).toBe(answer.status);
    expect(Notifications.requestPermissionsAsync).toHaveBeenLastCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('channels', () => {
  if (!isAndroid) {
    test('iOS has none', () => {
      expect(mockPhone.channels.size).toBe(0);
    });
    return;
  }

  test('sound on uses an urgent channel with the default sound', async () => {
    const channel = channelOf(await scheduled());

    expect(channel).toMatchObject({ name: 'Reminders', importance: HIGH });
    expect(channel).not.toHaveProperty('sound');
  });

  test('sound off uses an urgent channel with no sound', async () => {
    await scheduler.setContent({ ...content, soundOn: false });

    expect(channelOf(await scheduled())).toMatchObject({
      name: 'Silent reminders',
      importance: HIGH,
      sound: null,
    });
  });

  test('another language renames the same two channels', async () => {
    await scheduler.setContent({ ...content, channelNames: { withSound: 'Herinneringen', silent: 'Stil' } });

    expect([...mockPhone.channels.values()].map(({ name }) => name)).toEqual(['Herinneringen', 'Stil']);
  });

  test('a blocked channel counts as denied for as long as it is the one in use', async () => {
    channelOf(await scheduled()).importance = NONE;
    expect(await scheduler.getStatus()).toBe('denied');

    await scheduler.setContent({ ...content, soundOn: false });
    expect(await scheduler.getStatus()).toBe('granted');
  });

  test('Android 7, which has none, still counts as granted', async () => {
    mockPhone.channels.clear();

    expect(await scheduler.getStatus()).toBe('granted');
  });
});

describe('taps', () => {
  const listener = jest.fn();
  const noahsEvening = { childId: 'noah', routineId: 'evening' };
  afterEach(() => listener.mockClear());

  test('the tap that launched the app is given once', async () => {
    tap(await scheduled('evening'));

    expect(scheduler.takeLaunchTap()).toEqual(noahsEvening);
    expect(scheduler.takeLaunchTap()).toBeNull();
  });

  test('this week’s and next week’s taps both arrive, and neither returns as a launch tap', async () => {
    const reminder = await scheduled('evening');
    scheduler.onTap(listener);

    tap(reminder);
    tap(reminder);

    expect(listener.mock.calls).toEqual([[noahsEvening], [noahsEvening]]);
    expect(scheduler.takeLaunchTap()).toBeNull();
  });

  test('a listener can stop listening', async () => {
    const stopListening = scheduler.onTap(listener);
    stopListening();

    tap(await scheduled());

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([null, {}, { childId: 'mila' }])('a notification with the data %j is ignored', (data) => {
    scheduler.onTap(listener);

    tap({ content: { data } });

    expect(listener).not.toHaveBeenCalled();
  });
});
