import { openChildPlace } from '@/app/navigation/places';
import { withId } from '@/domain/lists';
import { isFinished, runningStep, stepsOf } from '@/domain/runs';
import type { Profile, Run, Step } from '@/domain/types';
import { usePerform } from '@/hooks/usePerform';
import { startRun } from '@/services/player';

interface RunToPlay {
  steps: Step[];
  next: Step | undefined;
  /** Opens the Player, first starting the run if no step is running. */
  play: () => Promise<void>;
}

export function useRunToPlay(child: Profile, run: Run): RunToPlay {
  const perform = usePerform();
  const steps = stepsOf(run, withId(child.routines, run.routineId));
  const play = async (): Promise<void> => {
    if (runningStep(run) || (await perform(startRun, run.id))) {
      openChildPlace({ screen: 'player', childId: child.id, runId: run.id });
    }
  };
  return { steps, next: steps.find((step) => !isFinished(step)), play };
}
