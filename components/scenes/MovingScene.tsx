import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { poseAt, type Motion } from './motion';
import { Pieces } from './Pieces';
import { frameOf, STAGE } from './stage';
import { StillScene, type StillSceneProps } from './StillScene';

const CALM_SLOWDOWN = 1.6;

interface MoverProps {
  motion: Motion;
  loops: SharedValue<number>;
  unit: number;
  style: ViewStyle;
  children: ReactNode;
}

function Mover({ motion, loops, unit, style, children }: MoverProps): ReactElement {
  const posed = useAnimatedStyle(() => {
    const pose = poseAt(motion, loops.get());
    return {
      opacity: pose.opacity,
      transform: [
        { translateX: pose.x * unit },
        { translateY: pose.y * unit },
        { rotate: `${pose.turn.toFixed(2)}deg` },
        { scaleX: pose.scaleX },
        { scaleY: pose.scaleY },
      ],
    };
  });
  return <Animated.View style={[style, posed]}>{children}</Animated.View>;
}

type MovingSceneProps = StillSceneProps & { calm: boolean };

function Loop({ script, animal, size, calm }: MovingSceneProps): ReactElement[] {
  const loops = useSharedValue(script.still);
  const duration = script.seconds * 1000 * (calm ? CALM_SLOWDOWN : 1);
  const unit = size / STAGE;

  useEffect(() => {
    loops.set(withRepeat(withTiming(loops.get() + 1, { duration, easing: Easing.linear }), -1));
    return () => cancelAnimation(loops);
  }, [loops, duration]);

  return script.layers.map((layer, index) => {
    const { left, top, side } = frameOf(layer);
    // On phones Svg cuts its size down to whole points, which would shift the layers against each other.
    const points = Math.ceil(side * unit);
    const margin = (points / unit - side) / 2;
    const [x, y] = [left - margin, top - margin];
    const place: ViewStyle = {
      position: 'absolute',
      left: x * unit,
      top: y * unit,
      width: points,
      height: points,
    };
    const picture = (
      <Svg width={points} height={points} viewBox={`${x} ${y} ${points / unit} ${points / unit}`}>
        <Pieces layer={layer} animal={animal} />
      </Svg>
    );
    return layer.motion ? (
      <Mover key={index} motion={layer.motion} loops={loops} unit={unit} style={place}>
        {picture}
      </Mover>
    ) : (
      <View key={index} style={place}>
        {picture}
      </View>
    );
  });
}

export function MovingScene({ calm, ...scene }: MovingSceneProps): ReactElement {
  return useReducedMotion() ? <StillScene {...scene} /> : <Loop {...scene} calm={calm} />;
}
