import { create } from 'zustand';

import type { RoutineItem } from '@/domain/types';

export type ActivityOutcome =
  | { kind: 'picked' | 'saved'; routineId: string; item: RoutineItem }
  | { kind: 'removed'; itemId: string }
  | { kind: 'deleted'; templateId: string };

/** How the library and the Activity Editor reach the routine forms that wait beneath them. */
export const useActivityOutcome = create<{ latest: ActivityOutcome | null }>(() => ({ latest: null }));

export const reportActivity = (latest: ActivityOutcome): void => useActivityOutcome.setState({ latest });
