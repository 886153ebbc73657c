import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RoutineItem } from '@/domain/types';

export type RootRoutes = {
  Home: { routineId?: string } | undefined;
  Run: { runId: string };
  Progress: undefined;
  Shelf: undefined;
  Parent: undefined;
};

/** The routine form that an activity is chosen or edited for. */
interface ForRoutine {
  childId: string;
  routineId: string;
}

export type ParentRoutes = {
  Welcome: undefined;
  AskReminders: { childId: string };
  AskExactReminders: { childId: string };
  Tabs: undefined;
  ChildEditor: { childId?: string };
  Appearance: { childId: string };
  RoutineEditor: { childId: string };
  Library: ForRoutine;
  /** With `item` it edits that step, with `templateId` a library entry, and otherwise it makes a new one. */
  ActivityEditor: ForRoutine & { item?: RoutineItem; templateId?: string; name?: string };
  GoalEditor: { childId: string; goalId?: string };
};

export type ParentScreenProps<Route extends keyof ParentRoutes> = NativeStackScreenProps<ParentRoutes, Route>;
export type ParentNavigation = NativeStackNavigationProp<ParentRoutes>;
