import { useEffect } from 'react';

import { SECOND, wrap } from '@/domain/calendar';
import { useDevice } from '@/hooks/useDevice';
import { useTimer } from '@/stores/timer';

import { useOnForeground } from './useOnForeground';

/** The app's one timer. Each tick reads the clock afresh, so time spent in the background is never lost. */
export function useTicks(): void {
  const { clock } = useDevice();
  const startedAt = useTimer((timer) => timer.startedAt);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const now = clock.now();
      timeout = setTimeout(tick, SECOND - wrap(now - startedAt, SECOND));
      useTimer.setState({ now });
    };
    tick();
    return () => clearTimeout(timeout);
  }, [clock, startedAt]);

  useOnForeground(() => useTimer.setState({ now: clock.now() }));
}
