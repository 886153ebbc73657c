import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { expoClock } from '@/device/expoClock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Europe/Amsterdam' }]) }));

test("reads the phone's clock", () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);

  expect(expoClock.now()).toBe(1234);
});

test('reloads the app only once the zone differs from the one at launch', async () => {
  await expoClock.followZoneChange();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);
  await expoClock.followZoneChange();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
