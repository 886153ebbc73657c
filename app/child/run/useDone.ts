import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { STAR_FLIGHT_MS } from '@/constants/motion';
import type { Step } from '@/domain/types';
import { usePerform } from '@/hooks/usePerform';
import { useVoice } from '@/hooks/useVoice';
import { finishStep } from '@/services/player';

interface Done {
  press: () => Promise<void>;
  /** From the tap until the stars have landed, so that a mashed button can't finish the next step too. */
  deaf: boolean;
  /** Stars fly only once they are stored. */
  flyingStars: number | null;
}

export function useDone(step: Step): Done {
  const perform = usePerform();
  const { chime } = useVoice();
  const [busy, setBusy] = useState<{ flyingStars: number | null } | null>(null);
  const flyingStars = busy?.flyingStars ?? null;

  useEffect(() => {
    if (flyingStars === null) return;
    const landing = setTimeout(() => setBusy(null), STAR_FLIGHT_MS);
    return () => clearTimeout(landing);
  }, [flyingStars]);

  const press = async (): Promise<void> => {
    setBusy({ flyingStars: null });
    void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
    const move = (await perform(finishStep, step, 'done'))?.result;
    if (!move) return setBusy(null);
    setBusy({ flyingStars: step.stars });
    if (move.run.finishedAt === null) chime('done');
  };

  return { press, deaf: busy !== null, flyingStars };
}
