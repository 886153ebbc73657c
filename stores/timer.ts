import { create } from 'zustand';

import type { Instant } from '@/domain/types';

interface Timer {
  /** The clock at the last tick. */
  now: Instant;
  /** Ticks fall whole seconds after this, the stored start of the step on screen, so that no digit is skipped. */
  startedAt: Instant;
}

export const useTimer = create<Timer>(() => ({ now: 0, startedAt: 0 }));
