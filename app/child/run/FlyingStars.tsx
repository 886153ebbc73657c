import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { STAR_FLIGHT_MS } from '@/constants/motion';
import { useViewport } from '@/hooks/useViewport';

const SIZE = 96;
const STAGGER_MS = 60;
/** Where the header's star sits, from the top right corner of the page. */
const COUNTER = { top: 32, right: 108 };

const pose = (x: number, y: number, scale: number) => ({
  transform: [{ translateX: x }, { translateY: y }, { scale }],
});

/** The stars leap from Done, line up to be counted, and fly into the counter. A step without stars sends a heart. */
export const FlyingStars = memo(function FlyingStars({
  count,
  width,
}: {
  count: number;
  width: number;
}): ReactElement[] {
  const reducedMotion = useReducedMotion();
  const { height } = useViewport();
  const shown = Math.max(1, count);
  const middle = COUNTER.right - width / 2;
  const spacing = Math.min(SIZE, width / shown);

  return Array.from({ length: shown }, (_, index) => {
    const inLine = pose(middle + (index - (shown - 1) / 2) * spacing, height * 0.4, spacing / SIZE);
    const keyframes: CSSAnimationKeyframes = {
      '0%': { opacity: 0, ...(reducedMotion ? inLine : pose(middle, height - 110, 0.3)) },
      '30%': { opacity: 1, ...inLine },
      '55%': { opacity: 1, ...inLine },
      '100%': reducedMotion ? { opacity: 0, ...inLine } : { opacity: 1, ...pose(0, 0, 0.3) },
    };
    const flight = {
      animationName: keyframes,
      animationDelay: index * STAGGER_MS,
      animationDuration: STAR_FLIGHT_MS - shown * STAGGER_MS,
    };
    return (
      <Animated.View key={index} testID="flying-star" style={[styles.star, flight]}>
        <Art drawing={count > 0 ? PICTURES.star : PICTURES.heart} size={SIZE} />
      </Animated.View>
    );
  });
});

const styles = StyleSheet.create({
  star: {
    position: 'absolute',
    top: COUNTER.top - SIZE / 2,
    right: COUNTER.right - SIZE / 2,
    opacity: 0,
    pointerEvents: 'none',
  },
});
