import { useKeepAwake } from 'expo-keep-awake';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChildHeader } from '@/app/child/ChildHeader';
import { goHome } from '@/app/navigation/places';
import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { PaceTrack } from '@/components/timer/PaceTrack';
import { TimerDigits } from '@/components/timer/TimerDigits';
import { MainAction } from '@/components/ui/MainAction';
import { Stars } from '@/components/ui/Stars';
import { StepName } from '@/components/ui/StepName';
import { SPACE } from '@/constants/layout';
import type { Profile, Run, Step } from '@/domain/types';
import { useViewport } from '@/hooks/useViewport';
import { useTimer } from '@/stores/timer';

import { FlyingStars } from './FlyingStars';
import { Stage } from './Stage';
import { StepStrip } from './StepStrip';
import { useDone } from './useDone';
import { useStepCues } from './useStepCues';

const CONTROLS_SHARE = 0.46;
const DIGITS_SHARE = 0.066;

export function Player({ child, run, step }: { child: Profile; run: Run; step: Step }): ReactElement {
  const { t } = useTranslation();
  const { width, height, landscape, compact } = useViewport();
  const done = useDone(step);
  useStepCues(step);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => useTimer.setState({ startedAt: step.startedAt ?? 0 }), [step.startedAt]);

  const pageWidth = width - 2 * SPACE.medium;
  const controlsWidth = pageWidth * (landscape ? CONTROLS_SHARE : 1);
  const stage = <Stage child={child} step={step} />;

  return (
    <Box grow>
      <ChildHeader child={child} run={run}>
        <Button icon={House} label={t('common.home')} caption={null} onPress={goHome} />
      </ChildHeader>
      <Box grow row gap="huge">
        {landscape && stage}
        <Box style={[styles.column, { width: controlsWidth }]}>
          {!(landscape && compact) && (
            <StepStrip steps={run.steps} current={step} animal={child.animal} width={controlsWidth} />
          )}
          <Box grow centered gap="tiny" style={styles.middle}>
            {!landscape && stage}
            <StepName name={step.name} width={controlsWidth} />
            <TimerDigits step={step} fontSize={height * DIGITS_SHARE * (landscape ? 2 : 1)} />
          </Box>
          <PaceTrack run={run} animal={child.animal} />
          <MainAction
            testID="done"
            icon={Check}
            label={t('player.done')}
            deaf={done.deaf}
            accepted={done.deaf}
            onPress={done.press}
          >
            {done.flyingStars === null && <Stars count={step.stars} size={32} />}
          </MainAction>
        </Box>
      </Box>
      {done.flyingStars !== null && <FlyingStars count={done.flyingStars} width={pageWidth} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch' },
  // Whatever the text size, it is this part that gives way, and never Done.
  middle: { overflow: 'hidden' },
});
