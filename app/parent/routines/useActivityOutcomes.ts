import { useEffect, useEffectEvent } from 'react';

import { withId } from '@/domain/lists';
import { useActivityOutcome, type ActivityOutcome } from '@/stores/activityOutcome';

import type { RoutineFormState } from './useRoutineForm';

/** Applies to a routine form what the parent does in the library and the Activity Editor above it. */
export function useActivityOutcomes({ plan, unsaved, change, setItems, save }: RoutineFormState): void {
  const apply = useEffectEvent((outcome: ActivityOutcome) => {
    const { items } = plan;
    if (outcome.kind === 'deleted') {
      const left = items.filter((item) => item.templateId !== outcome.templateId);
      if (left.length < items.length) change({ items: left, active: plan.active && left.length > 0 });
    } else if (outcome.kind === 'removed') {
      if (withId(items, outcome.itemId)) setItems(items.filter((item) => item.id !== outcome.itemId));
    } else if (outcome.routineId === plan.id) {
      const { item } = outcome;
      setItems(
        withId(items, item.id) ? items.map((old) => (old.id === item.id ? item : old)) : [...items, item],
      );
      // The editor's Save stores the routine too, unless that would store other changes that are still under way.
      if (outcome.kind === 'saved' && !unsaved && items.length > 0) void save();
    }
  });

  useEffect(() => useActivityOutcome.subscribe(({ latest }) => latest && apply(latest)), []);
}
