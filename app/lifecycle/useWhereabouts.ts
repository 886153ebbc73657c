import { useEffect, useEffectEvent, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { useOnTick } from '@/hooks/useOnTick';
import { rememberWhereabouts, type Whereabouts } from '@/services/settings';
import { useCurrentChildId } from '@/stores/currentChild';
import { useGate } from '@/stores/gate';

/**
 * Mirrors the unlock and the current child to the database, for the next cold start. Locking, unlocking and
 * switching child go at once. A touch's extension waits for a tick, so it never delays the tap's own write.
 */
export function useWhereabouts(): void {
  const device = useDevice();
  const stored = useRef<Partial<Whereabouts>>(useFamily().settings);
  const unlocked = useGate((gate) => gate.unlockedUntil !== null);
  const lastChildId = useCurrentChildId();

  const mirror = (): void => {
    const gateUnlockedUntil = useGate.getState().unlockedUntil;
    if (gateUnlockedUntil === stored.current.gateUnlockedUntil && lastChildId === stored.current.lastChildId)
      return;
    stored.current = { gateUnlockedUntil, lastChildId };
    rememberWhereabouts(device, { gateUnlockedUntil, lastChildId }).catch(() => {
      // The next tick tries again.
      stored.current = {};
    });
  };

  const mirrorAtOnce = useEffectEvent(mirror);
  useEffect(() => mirrorAtOnce(), [unlocked, lastChildId]);
  useOnTick(mirror);
}
