import { useEffect, useEffectEvent } from 'react';

import type { Instant } from '@/domain/types';
import { useTimer } from '@/stores/timer';

/** Calls back about once a second, without a render. */
export function useOnTick(listener: (now: Instant, before: Instant) => void): void {
  const notify = useEffectEvent(listener);
  useEffect(
    () =>
      useTimer.subscribe((timer, before) => {
        if (timer.startedAt === before.startedAt) notify(timer.now, before.now);
      }),
    [],
  );
}
