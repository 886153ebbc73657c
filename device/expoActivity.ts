import { reloadAppAsync } from 'expo';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import { ROOMY_WIDTH } from '@/constants/layout';

let hadActivity = false;

/** To be called each time the app's root mounts, which on Android is once for every activity. */
export function prepareAndroidActivity(): void {
  if (Platform.OS !== 'android') return;

  // The manifest can't hold phones upright and leave tablets free.
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < ROOMY_WIDTH) void lockAsync(OrientationLock.PORTRAIT_UP);

  // expo-speech shuts its engine down with the first activity, and only a new runtime starts another.
  if (hadActivity) void reloadAppAsync('The speech engine was shut down');
  hadActivity = true;
}
