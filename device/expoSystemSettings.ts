import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SystemSettings } from './systemSettings';

const ANDROID_12 = 31;

async function openExactAlarms(): Promise<void> {
  // Naming the package opens this app's own switch instead of a list of all apps.
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export const expoSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openExactAlarms: Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? openExactAlarms : null,
};
