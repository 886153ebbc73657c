import { deleteEveryRow } from '@/db/rows';
import { ensureSettings, selectSettings, updateSettings } from '@/db/settings';
import type { Device } from '@/device/device';
import type { Language, Settings } from '@/domain/types';

import { translateBuiltIns } from './library';
import { removeUnusedPhotos } from './photos';
import { syncReminders } from './reminders';
import { write } from './write';

export function changeSettings(device: Device, changes: Partial<Settings>): Promise<void> {
  return write(device, async ({ sql }) => {
    if (changes.language)
      await translateBuiltIns(sql, (await selectSettings(sql)).language, changes.language);
    await updateSettings(sql, changes);
  });
}

export type Whereabouts = Pick<Settings, 'gateUnlockedUntil' | 'lastChildId'>;

/** Notes where the family is, for the next cold start. */
export const rememberWhereabouts = ({ database }: Device, whereabouts: Whereabouts): Promise<void> =>
  database.transaction((sql) => updateSettings(sql, whereabouts));

export async function deleteAllData(device: Device, phoneLanguage: Language): Promise<void> {
  await device.database.transaction(async (sql) => {
    await deleteEveryRow(sql);
    await ensureSettings(sql, phoneLanguage);
  });
  await Promise.allSettled([
    device.database.scrub(),
    removeUnusedPhotos(device),
    syncReminders(device),
    device.reminders.dismissShown(),
  ]);
}
