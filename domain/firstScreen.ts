import { runsInProgress } from './agenda';
import { unlockHolds } from './gate';
import { withId } from './lists';
import type { Family } from './types';

export type ChildPlace =
  | { screen: 'home'; childId: string; routineId?: string }
  | { screen: 'player'; childId: string; runId: string };

export type Place = { screen: 'welcome' } | { screen: 'parent' } | ChildPlace;

/** Where a cold start opens. */
export function firstScreen(family: Family, tap: { childId: string; routineId: string } | null): Place {
  const { children, settings, readAt } = family;
  const lastChild = withId(children, settings.lastChildId) ?? children[0];
  if (!lastChild) return { screen: 'welcome' };
  if (tap && withId(children, tap.childId)) return { screen: 'home', ...tap };
  if (!tap && unlockHolds(settings.gateUnlockedUntil, readAt)) return { screen: 'parent' };

  const [run] = runsInProgress(
    children.flatMap((child) => child.runs),
    readAt,
  );
  return run
    ? { screen: 'player', childId: run.childId, runId: run.id }
    : { screen: 'home', childId: lastChild.id };
}
