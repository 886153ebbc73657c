import { putRoutine } from '@/db/routines';
import { deleteRows, putRows, updateRow } from '@/db/rows';
import { applyRunChanges, selectRunsAround } from '@/db/runs';
import { selectSettings } from '@/db/settings';
import type { Device } from '@/device/device';
import { dateAt } from '@/domain/calendar';
import { THEME_KEYS } from '@/domain/catalog';
import { cleanText } from '@/domain/input';
import { withId } from '@/domain/lists';
import { emptyPlan, isSwitchedOn, switchState } from '@/domain/routines';
import type { Child } from '@/domain/types';
import { i18n } from '@/locales/i18n';

import { removeUnusedPhotos } from './photos';
import { write, writeSchedule } from './write';

export type ChildIdentity = Pick<Child, 'id' | 'name' | 'animal'>;
export type Appearance = Pick<Child, 'animal' | 'avatarUri' | 'themeId' | 'gradientId' | 'timerStyle'>;

/** A new child gets colours that differ from the last one's, and an empty morning and evening. */
export function saveChild(device: Device, { id, name, animal }: ChildIdentity): Promise<void> {
  return write(device, async ({ sql, now, newId, children }) => {
    const identity = { name: cleanText(name), animal };
    if (withId(children, id)) return updateRow(sql, 'Child', id, identity);

    const look = children.length % THEME_KEYS.length;
    await putRows(sql, 'Child', [{ id, ...identity, themeId: look, gradientId: look, createdAt: now }]);
    const { language } = await selectSettings(sql);
    for (const [sortOrder, kind] of (['morning', 'evening'] as const).entries()) {
      const draft = emptyPlan({
        id: newId(),
        childId: id,
        kind,
        name: i18n.t(`kinds.${kind}`, { lng: language }),
      });
      await putRoutine(sql, { ...draft, sortOrder, paused: false, archived: false, revision: 0 }, now);
    }
  });
}

export async function changeAppearance(
  device: Device,
  childId: string,
  changes: Partial<Appearance>,
): Promise<void> {
  await write(device, ({ sql }) => updateRow(sql, 'Child', childId, changes));
  if ('avatarUri' in changes) await removeUnusedPhotos(device);
}

export async function deleteChild(device: Device, childId: string): Promise<void> {
  await write(device, ({ sql }) => deleteRows(sql, 'Child', [childId]));
  await removeUnusedPhotos(device);
}

export function setDayOff(device: Device, childId: string, excused: boolean): Promise<void> {
  return write(device, async ({ sql, now }) => {
    const today = dateAt(now);
    const changes = (await selectRunsAround(sql, today))
      .filter((run) => run.childId === childId && run.date === today && run.finishedAt === null)
      .map((run) => ({ before: run, after: { ...run, excused } }));
    await applyRunChanges(sql, changes);
    await updateRow(sql, 'Child', childId, { dayOff: excused ? today : null });
  });
}

export function setPaused(device: Device, childId: string, paused: boolean): Promise<void> {
  return writeSchedule(device, async ({ sql, now, routines }) => {
    for (const routine of routines) {
      if (routine.childId !== childId || !isSwitchedOn(routine)) continue;
      await putRoutine(sql, { ...routine, ...switchState(true, paused) }, now);
    }
    await updateRow(sql, 'Child', childId, { paused });
  });
}
