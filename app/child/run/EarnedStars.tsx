import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Figure } from '@/components/common/Figure';
import { Text } from '@/components/common/Text';
import { FADE_IN, STAR_FLIGHT_MS, STEP_CHANGE_MS } from '@/constants/motion';
import { useViewport } from '@/hooks/useViewport';

const MAX_IN_ROW = 8;
const MAX_DRAWN = 2 * MAX_IN_ROW;

/** A run's stars appear one by one, to be counted. Too many to count are shown as a number. */
export function EarnedStars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const { contentWidth, compact } = useViewport();
  const drawn = count > MAX_DRAWN ? 1 : count;
  const inRow = drawn > MAX_IN_ROW ? Math.ceil(drawn / 2) : drawn;
  const size = Math.floor(Math.min(compact ? 36 : 56, (contentWidth * 0.85) / inRow));
  return (
    <Figure
      wrap
      centered
      gap="none"
      label={t('common.stars', { count })}
      style={drawn > 1 && { width: inRow * size + 1 }}
    >
      {Array.from({ length: drawn }, (_, index) => (
        <Animated.View
          key={index}
          style={
            reducedMotion ? FADE_IN : [motion.pop, { animationDelay: (index * STAR_FLIGHT_MS) / (drawn + 3) }]
          }
        >
          <Art drawing={PICTURES.star} size={size} />
        </Animated.View>
      ))}
      {count > MAX_DRAWN && <Text strong size="display">{` × ${count}`}</Text>}
    </Figure>
  );
}

const motion = css.create({
  pop: {
    animationName: { '0%': { transform: [{ scale: 0 }] }, '60%': { transform: [{ scale: 1.3 }] } },
    animationDuration: STEP_CHANGE_MS,
    animationFillMode: 'backwards',
  },
});
