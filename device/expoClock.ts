import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

// Hermes keeps the zone that it started in for as long as it runs.
const zoneAtLaunch = getCalendars()[0].timeZone;

export const expoClock: Clock = {
  now: () => Date.now(),

  async followZoneChange() {
    if (getCalendars()[0].timeZone !== zoneAtLaunch) await reloadAppAsync('The time zone changed');
  },
};
