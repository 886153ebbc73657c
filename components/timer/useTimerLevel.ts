import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import { isOvertime, overtimeInterval, plannedInterval, sharePassed } from '@/domain/timer';
import type { Instant, Step } from '@/domain/types';
import { useSmoothNow } from '@/hooks/useSmoothNow';
import { useTimer } from '@/stores/timer';

interface TimerLevel {
  overtime: boolean;
  /** How full the timer is: it falls from 1 to 0 while time remains, and rises again in overtime. */
  level: DerivedValue<number>;
  now: SharedValue<Instant>;
}

export function useTimerLevel(step: Step): TimerLevel {
  const now = useSmoothNow();
  const overtime = useTimer((timer) => isOvertime(step, timer.now));
  const planned = plannedInterval(step);
  const { from, to } = overtime ? overtimeInterval(planned) : planned;
  const level = useDerivedValue(() => {
    const passed = sharePassed({ from, to }, now.get());
    return overtime ? passed : 1 - passed;
  });
  return { overtime, level, now };
}
