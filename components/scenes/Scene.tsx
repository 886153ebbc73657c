import { memo, type ReactElement } from 'react';

import { ANIMAL_FACES } from '@/components/art/animals';
import { Art } from '@/components/art/Art';
import type { Animal, SceneKey } from '@/domain/catalog';

interface SceneProps {
  sceneKey:
    | SceneKey
    | 'celebrate'
    | 'goodnight'
    | 'freeTime'
    | 'allDone'
    | 'dayOff'
    | 'paused'
    | 'noRoutine'
    | 'welcome';
  animal: Animal;
  size: number;
  moving?: boolean;
  calm?: boolean;
}

export const Scene = memo(function Scene({ animal, size }: SceneProps): ReactElement {
  return <Art drawing={ANIMAL_FACES[animal]} size={size} />;
});
