import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Tappable } from '@/components/common/Tappable';
import { SAND_BAR_HEIGHT, SandBar } from '@/components/timer/SandBar';
import { TimerRing } from '@/components/timer/TimerRing';
import { ActivityPicture } from '@/components/ui/ActivityPicture';
import { LeftoverRoom } from '@/components/ui/LeftoverRoom';
import { SPACE } from '@/constants/layout';
import { FADE_IN, STEP_CHANGE_MS } from '@/constants/motion';
import type { Child, Step } from '@/domain/types';
import { useVoice } from '@/hooks/useVoice';

const PICTURE_IN_RING = 0.66;

/** The step's moving picture, inside the ring or above the sand bar. */
export function Stage({ child, step }: { child: Child; step: Step }): ReactElement {
  const { t } = useTranslation();
  const { say } = useVoice();
  const entrance = useReducedMotion() ? FADE_IN : motion.slideIn;

  const picture = (size: number): ReactElement => (
    <Tappable centered label={t('player.hear', { name: step.name })} onPress={() => say(step)}>
      <Animated.View key={step.id} style={entrance}>
        <ActivityPicture activity={step} animal={child.animal} size={size} moving />
      </Animated.View>
    </Tappable>
  );

  const inRing = (size: number): ReactElement => (
    <>
      <View aria-hidden style={styles.behind}>
        <TimerRing step={step} size={size} />
      </View>
      {picture(size * PICTURE_IN_RING)}
    </>
  );

  const overSand = (width: number, height: number): ReactElement => (
    <>
      {picture(Math.min(width, height - SAND_BAR_HEIGHT - SPACE.small))}
      <View aria-hidden>
        <SandBar step={step} width={width} />
      </View>
    </>
  );

  return (
    <LeftoverRoom>
      {(width, height) =>
        child.timerStyle === 'ring' ? inRing(Math.min(width, height)) : overSand(width, height)
      }
    </LeftoverRoom>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute' } });

const motion = css.create({
  slideIn: {
    animationName: { from: { opacity: 0, transform: [{ translateX: 90 }] } },
    animationDuration: STEP_CHANGE_MS,
    animationTimingFunction: 'ease-out',
  },
});
