import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Animal } from '@/domain/catalog';

import { MovingScene } from './MovingScene';
import { SCRIPTS } from './scripts';
import { StillScene } from './StillScene';

interface SceneProps {
  sceneKey: keyof typeof SCRIPTS;
  animal: Animal;
  size: number;
  moving?: boolean;
  /** A slower loop, for evenings. */
  calm?: boolean;
}

export const Scene = memo(function Scene({
  sceneKey,
  animal,
  size,
  moving = false,
  calm = false,
}: SceneProps): ReactElement {
  const scene = { script: SCRIPTS[sceneKey], animal, size };
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      {moving && size > 0 ? <MovingScene key={sceneKey} {...scene} calm={calm} /> : <StillScene {...scene} />}
    </View>
  );
});
