import { useEffect } from 'react';
import { Easing, useSharedValue, withSequence, withTiming, type SharedValue } from 'react-native-reanimated';

import { SECOND } from '@/domain/calendar';
import type { Instant } from '@/domain/types';
import { useTimer } from '@/stores/timer';

/** The clock, gliding from tick to tick on the UI thread, so that what follows it needs no React render. */
export function useSmoothNow(): SharedValue<Instant> {
  const smooth = useSharedValue(useTimer.getState().now);

  useEffect(() => {
    const glide = ({ now }: { now: Instant }): void =>
      smooth.set(
        withSequence(
          withTiming(now, { duration: 0 }),
          withTiming(now + SECOND, { duration: SECOND, easing: Easing.linear }),
        ),
      );
    glide(useTimer.getState());
    return useTimer.subscribe(glide);
  }, [smooth]);

  return smooth;
}
