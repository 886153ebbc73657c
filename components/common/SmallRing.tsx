import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { useLook } from '@/hooks/useLook';

import { Box } from './Box';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE = 5;

interface SmallRingProps {
  size: number;
  /** From 0 to 1. */
  share: number | DerivedValue<number>;
  color: string;
}

/** SVG rather than Skia, because a list can hold many and graphics contexts are few. */
export function SmallRing({ size, share, color, children }: PropsWithChildren<SmallRingProps>): ReactElement {
  const { palette } = useLook();
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, fill: 'none', strokeWidth: STROKE };
  const length = 2 * Math.PI * circle.r;
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - (typeof share === 'number' ? share : share.get())),
  }));
  return (
    <Box centered style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.track} />
          <AnimatedCircle {...circle} stroke={color} strokeDasharray={length} animatedProps={arc} />
        </Svg>
      </View>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ fromTop: { transform: [{ rotate: '-90deg' }] } });
