import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useDevice } from '@/hooks/useDevice';

interface PhotoProps {
  path: string | null;
  size: number;
  round?: boolean;
  bouncing?: boolean;
  /** Shown without a photo, or when its file is gone. */
  children: ReactElement;
}

export function Photo({ path, size, round, bouncing, children }: PhotoProps): ReactElement {
  const { photos } = useDevice();
  const reducedMotion = useReducedMotion();
  const [missingPath, setMissingPath] = useState<string | null>(null);
  if (path === null || path === missingPath) return children;
  return (
    <Animated.View aria-hidden style={bouncing && !reducedMotion && motion.bounce}>
      <Image
        testID="photo"
        source={{ uri: photos.uriOf(path) }}
        onError={() => setMissingPath(path)}
        style={{ width: size, height: size, borderRadius: size / (round ? 2 : 4) }}
      />
    </Animated.View>
  );
}

const motion = css.create({
  bounce: {
    animationName: {
      from: { transform: [{ translateY: 4 }, { scale: 0.92 }] },
      to: { transform: [{ translateY: -6 }, { scale: 0.96 }] },
    },
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
