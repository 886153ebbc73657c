import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Box } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { ActivityPicture } from '@/components/ui/ActivityPicture';
import { Tick } from '@/components/ui/Tick';
import { SPACE } from '@/constants/layout';
import { STEP_CHANGE_MS } from '@/constants/motion';
import type { Animal } from '@/domain/catalog';
import { isFinished } from '@/domain/runs';
import type { Step } from '@/domain/types';
import { useViewport } from '@/hooks/useViewport';

interface StepStripProps {
  steps: Step[];
  current: Step;
  animal: Animal;
  width: number;
}

/** Done, now and next. It slides to keep the current step in view, and draws only the steps around it. */
export function StepStrip({ steps, current, animal, width }: StepStripProps): ReactElement {
  const { t } = useTranslation();
  const slides = !useReducedMotion();
  const size = useViewport().compact ? 46 : 62;
  const pitch = size + SPACE.small;
  const spare = width - (steps.length * pitch - SPACE.small);
  const centredOnCurrent = (width - size) / 2 - current.position * pitch;
  const offset = spare >= 0 ? spare / 2 : Math.max(spare, Math.min(0, centredOnCurrent));
  const inView = steps.slice(
    Math.max(0, Math.floor(-offset / pitch) - 1),
    Math.ceil((width - offset) / pitch) + 1,
  );

  return (
    <Figure
      label={t('common.step', { step: current.position + 1, total: steps.length })}
      style={[styles.window, { width }]}
    >
      <Animated.View style={[slides && motion.slide, { height: size, transform: [{ translateX: offset }] }]}>
        {inView.map((step) => (
          <Box
            key={step.id}
            centered
            surface={step.id === current.id ? 'highlight' : 'tint'}
            style={[styles.tile, { left: step.position * pitch, width: size, height: size }]}
          >
            <Box style={isFinished(step) && styles.faded}>
              <ActivityPicture activity={step} animal={animal} size={size - 10} />
            </Box>
            {isFinished(step) && <Tick size={size * 0.4} />}
          </Box>
        ))}
      </Animated.View>
    </Figure>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  tile: { position: 'absolute', borderRadius: 14 },
  faded: { opacity: 0.5 },
});

const motion = css.create({ slide: { transitionProperty: 'transform', transitionDuration: STEP_CHANGE_MS } });
