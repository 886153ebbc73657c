import { Platform } from 'react-native';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.starhop.mobile' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

function settingsOn(systemVersion) {
  jest.resetModules();
  jest.spyOn(jest.requireActual('react-native').Platform, 'Version', 'get').mockReturnValue(systemVersion);
  return jest.requireActual('@/device/expoSystemSettings').expoSystemSettings;
}

test("opens the app's page in the phone's settings", async () => {
  await settingsOn(34).openAppSettings();

  expect(jest.requireActual('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test("Android 12 opens this app's own switch for exact alarms", async () => {
    await settingsOn(31).openExactAlarms();

    expect(jest.requireMock('expo-intent-launcher').startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.starhop.mobile' },
    );
  });

  test('Android 11 has no such switch', () => {
    expect(settingsOn(30).openExactAlarms).toBeNull();
  });
} else {
  test('iOS has no switch for exact alarms, whatever its version', () => {
    expect(settingsOn('31.0').openExactAlarms).toBeNull();
  });
}
