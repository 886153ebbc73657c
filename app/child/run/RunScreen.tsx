import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import { ChildPage } from '@/app/child/ChildPage';
import { goHome } from '@/app/navigation/places';
import type { RootRoutes } from '@/app/navigation/routes';
import { isCelebrated } from '@/domain/agenda';
import { withId } from '@/domain/lists';
import { isPlayable, runningStep } from '@/domain/runs';
import { useChild } from '@/hooks/useChild';
import { useFamily } from '@/hooks/useFamily';

import { Player } from './Player';
import { RoutineDone } from './RoutineDone';

/** The stored run alone decides between the Player and Routine Done, so a last Done or an undo needs no navigation. */
export function RunScreen({ route }: BottomTabScreenProps<RootRoutes, 'Run'>): ReactElement | null {
  const family = useFamily();
  const run = withId(
    family.children.flatMap((child) => child.runs),
    route.params.runId,
  );
  const child = useChild(run?.childId);
  const step = run && isPlayable(run, family.readAt) ? runningStep(run) : undefined;
  const over = !run || (!step && !isCelebrated(run, child, family));

  useEffect(() => {
    if (over) goHome();
  }, [over]);

  if (over) return null;
  return (
    <ChildPage key={run.id} child={child} run={run} full={step !== undefined}>
      {step ? <Player child={child} run={run} step={step} /> : <RoutineDone child={child} run={run} />}
    </ChildPage>
  );
}
