import { useEffect, useEffectEvent } from 'react';

import { SECOND } from '@/domain/calendar';
import { plannedInterval } from '@/domain/timer';
import type { Step } from '@/domain/types';
import { useDevice } from '@/hooks/useDevice';
import { useOnTick } from '@/hooks/useOnTick';
import { useVoice } from '@/hooks/useVoice';

/** Coming back to a timer that ran out longer ago than this is met in silence. */
const STILL_NEWS = 5 * SECOND;

/** Says a step as it appears, and chimes once when its time is up. */
export function useStepCues(step: Step): void {
  const { speech } = useDevice();
  const { say, chime } = useVoice();

  const announce = useEffectEvent(() => say(step));
  useEffect(() => announce(), [step.id]);
  useEffect(() => () => speech.stop(), [speech]);

  useOnTick((now, before) => {
    const end = plannedInterval(step).to;
    if (before < end && end <= now && now - end < STILL_NEWS) chime('timeUp');
  });
}
