import { reloadAppAsync } from 'expo';
import { lockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import { prepareAndroidActivity } from '@/device/expoActivity';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { PORTRAIT_UP: 'upright' },
}));

test('holds an Android phone upright but not a tablet, and reloads for a second activity', () => {
  const screen = jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1280, height: 800 });
  prepareAndroidActivity();
  expect(lockAsync).not.toHaveBeenCalled();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  screen.mockReturnValue({ width: 800, height: 360 });
  prepareAndroidActivity();
  expect(lockAsync.mock.calls).toEqual(Platform.select({ android: [['upright']], ios: [] }));
  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
