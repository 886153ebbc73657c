import { BUILT_IN_ACTIVITIES, SCENE_KEYS, type SceneKey } from './catalog';
import { foldText } from './input';
import { withId } from './lists';
import type { ActivityTemplate, RoutineItem, RoutinePlan } from './types';

const BUILT_IN_PREFIX = 'builtIn:';

export const builtInId = (key: SceneKey): string => BUILT_IN_PREFIX + key;

export const isBuiltIn = (activity: ActivityTemplate): boolean => activity.id.startsWith(BUILT_IN_PREFIX);

export function builtInActivities(nameOf: (key: SceneKey) => string): ActivityTemplate[] {
  return SCENE_KEYS.map((key) => ({
    id: builtInId(key),
    name: nameOf(key),
    animationKey: key,
    imageUri: null,
    spokenLabel: null,
    defaultMinutes: BUILT_IN_ACTIVITIES[key].minutes,
    defaultStars: BUILT_IN_ACTIVITIES[key].stars,
  }));
}

/** The family's own activities, then the built-in ones, which have a stored row only once they were used. */
export function mergeLibrary(stored: ActivityTemplate[], builtIn: ActivityTemplate[]): ActivityTemplate[] {
  return [
    ...stored.filter((activity) => !isBuiltIn(activity)),
    ...builtIn.map((activity) => withId(stored, activity.id) ?? activity),
  ];
}

export function searchLibrary(library: ActivityTemplate[], typed: string): ActivityTemplate[] {
  const words = foldText(typed).split(' ');
  return library.filter((activity) => words.every((word) => foldText(activity.name).includes(word)));
}

export function itemFor(activity: ActivityTemplate, id: string): RoutineItem {
  return { id, templateId: activity.id, minutes: activity.defaultMinutes, stars: activity.defaultStars };
}

export const routinesUsing = <T extends RoutinePlan>(routines: T[], templateId: string): T[] =>
  routines.filter((routine) => routine.items.some((item) => item.templateId === templateId));
