import { useCallback } from 'react';

import { goHome } from '@/app/navigation/places';
import { unlockHolds } from '@/domain/gate';
import type { Instant } from '@/domain/types';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { useOnTick } from '@/hooks/useOnTick';
import { unlockGate, useGate } from '@/stores/gate';

const isUnlocked = (now: Instant): boolean => unlockHolds(useGate.getState().unlockedUntil, now);

/** Closes the open parent area when its unlock runs out. Gives what a touch in that area calls to extend it. */
export function useGateTimeout(open: boolean): () => void {
  const { clock } = useDevice();
  const { settings, children } = useFamily();
  const guarded = settings.gateOn && children.length > 0;

  useOnTick((now) => {
    if (open && guarded && !isUnlocked(now)) goHome();
  });

  return useCallback(() => {
    const now = clock.now();
    if (!guarded || isUnlocked(now)) unlockGate(now);
  }, [clock, guarded]);
}
