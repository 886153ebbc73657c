import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { connectExpoDatabase } from '@/device/expoDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens a connection of its own, on which only Android reads one statement at a time', async () => {
  const events = [];
  openDatabaseAsync.mockResolvedValue({
    async getAllAsync(source) {
      events.push(`start ${source}`);
      await new Promise(setImmediate);
      events.push(`end ${source}`);
    },
  });
  const connection = await connectExpoDatabase();
  await Promise.all(['a', 'b'].map((source) => connection.getAllAsync(source, [])));

  expect(openDatabaseAsync.mock.calls).toEqual([['starhop.db', { useNewConnection: true }]]);
  expect(events[1]).toBe(Platform.select({ android: 'end a', ios: 'start b' }));
});
