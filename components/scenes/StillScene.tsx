import type { ReactElement } from 'react';
import { G, Svg } from 'react-native-svg';

import type { Animal } from '@/domain/catalog';

import { poseAt } from './motion';
import { Pieces } from './Pieces';
import type { Script } from './script';
import { poseTransform, STAGE } from './stage';

export interface StillSceneProps {
  script: Script;
  animal: Animal;
  size: number;
}

/** One Svg and no hooks, since lists show these by the hundred. */
export function StillScene({ script, animal, size }: StillSceneProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${STAGE} ${STAGE}`}>
      {script.layers.map((layer, index) => {
        if (!layer.motion) return <Pieces key={index} layer={layer} animal={animal} />;
        const pose = poseAt(layer.motion, script.still);
        if (pose.opacity === 0) return null;
        return (
          <G key={index} opacity={pose.opacity} transform={poseTransform(layer, pose)}>
            <Pieces layer={layer} animal={animal} />
          </G>
        );
      })}
    </Svg>
  );
}
