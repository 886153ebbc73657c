import { selectActivities } from '@/db/activities';
import type { Sql } from '@/db/database';
import { putRoutine } from '@/db/routines';
import { deleteRows, putRows } from '@/db/rows';
import { selectSettings } from '@/db/settings';
import type { Device } from '@/device/device';
import { cleanText } from '@/domain/input';
import { builtInActivities, mergeLibrary, routinesUsing } from '@/domain/library';
import { withId } from '@/domain/lists';
import { SWITCHED_OFF } from '@/domain/routines';
import type { ActivityTemplate, Language, RoutineItem } from '@/domain/types';
import { i18n } from '@/locales/i18n';

import { removeUnusedPhotos } from './photos';
import { write, writeSchedule } from './write';

const builtInsIn = (language: Language): ActivityTemplate[] =>
  builtInActivities((key) => i18n.t(`activities.${key}`, { lng: language }));

export const libraryOf = (stored: ActivityTemplate[], language: Language): ActivityTemplate[] =>
  mergeLibrary(stored, builtInsIn(language));

/** Gives each built-in activity among the items its row, if this is its first use. */
export async function storeActivitiesOf(sql: Sql, items: RoutineItem[]): Promise<void> {
  const [{ language }, stored] = await Promise.all([selectSettings(sql), selectActivities(sql)]);
  const firstUsed = builtInsIn(language).filter(
    ({ id }) => !withId(stored, id) && items.some((item) => item.templateId === id),
  );
  await putRows(sql, 'ActivityTemplate', firstUsed);
}

/** Renames the stored built-in activities whose name the family has left as it was. */
export async function translateBuiltIns(sql: Sql, from: Language, to: Language): Promise<void> {
  const [before, after] = [builtInsIn(from), builtInsIn(to)];
  const renamed = (await selectActivities(sql))
    .filter((activity) => activity.name === withId(before, activity.id)?.name)
    .map((activity) => ({ ...activity, name: withId(after, activity.id)?.name ?? activity.name }));
  await putRows(sql, 'ActivityTemplate', renamed);
}

export async function saveActivity(device: Device, activity: ActivityTemplate): Promise<void> {
  const row = {
    ...activity,
    name: cleanText(activity.name),
    spokenLabel: cleanText(activity.spokenLabel ?? '') || null,
  };
  await write(device, ({ sql }) => putRows(sql, 'ActivityTemplate', [row]));
  await removeUnusedPhotos(device);
}

export async function deleteActivity(device: Device, templateId: string): Promise<void> {
  await writeSchedule(device, async ({ sql, now, routines }) => {
    for (const routine of routinesUsing(routines, templateId)) {
      const items = routine.items.filter((item) => item.templateId !== templateId);
      await putRoutine(sql, { ...routine, items, ...(items.length === 0 && SWITCHED_OFF) }, now);
    }
    await deleteRows(sql, 'ActivityTemplate', [templateId]);
  });
  await removeUnusedPhotos(device);
}
